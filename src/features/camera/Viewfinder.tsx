import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button, Icon, Text, Touchable } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import type { CameraHandle } from '../../services/device';
import { colors, radius, spacing } from '../../theme';
import { CameraLayout, SHUTTER_SIZE_DP } from './CameraLayout';

const TITLE = 'Take a photo';

type Props = { onCapture: (temporaryUri: string) => void; onClose: () => void };

export function Viewfinder({ onCapture, onClose }: Props): ReactElement {
  const { camera, alertPlayer } = useServices().device;
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const capture = useMutation({
    mutationFn: (handle: CameraHandle) => handle.takePhoto(),
    onSuccess: (temporaryUri) => onCapture(temporaryUri),
  });
  const isBusy = status === 'starting' || capture.isPending;

  function takePhoto(): void {
    alertPlayer.confirmTap();
    if (cameraRef.current) capture.mutate(cameraRef.current);
  }

  if (status === 'failed') {
    const restartCamera = (): void => setStatus('starting');
    return (
      <CameraLayout
        title={TITLE}
        onClose={onClose}
        controls={<Button label="Try again" icon="refresh" size="gloved" onPress={restartCamera} />}
      >
        <View role="alert" style={styles.failure}>
          <Icon name="camera-outline" size={48} color={colors.panelTextSecondary} />
          <Text variant="subtitle" tone="inverse" isCentered>
            The camera didn’t start
          </Text>
          <Text tone="panelSecondary" isCentered>
            Another app may be using it. Your report doesn’t need a photo.
          </Text>
        </View>
      </CameraLayout>
    );
  }

  return (
    <CameraLayout
      title={TITLE}
      onClose={onClose}
      error={capture.isError ? 'The photo wasn’t taken. Try again.' : null}
      controls={
        <Touchable
          aria-label="Take photo"
          disabled={isBusy}
          onPress={takePhoto}
          style={styles.shutter}
        >
          <View style={styles.shutterFill}>
            {isBusy && <ActivityIndicator color={colors.panel} aria-hidden />}
          </View>
        </Touchable>
      }
    >
      <camera.View
        ref={cameraRef}
        onReady={() => setStatus('ready')}
        onError={() => setStatus('failed')}
        style={StyleSheet.absoluteFill}
      />
    </CameraLayout>
  );
}

const styles = StyleSheet.create({
  failure: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
  },
  shutter: {
    width: SHUTTER_SIZE_DP,
    height: SHUTTER_SIZE_DP,
    alignSelf: 'center',
    padding: 5,
    borderWidth: 4,
    borderRadius: radius.pill,
    borderColor: colors.card,
  },
  shutterFill: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
});
