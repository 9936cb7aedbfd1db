import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ConfirmationSheet, useBackButton } from '../../components/ui';
import { useAttachPhoto } from '../../hooks/reports/useAttachPhoto';
import type { RootStackParamList } from '../../navigation/routes';
import { spacing } from '../../theme';
import { CameraLayout } from './CameraLayout';

type Props = {
  temporaryUri: string;
  target: RootStackParamList['Camera'];
  onRetake: () => void;
  onClose: () => void;
};

export function PhotoReview({ temporaryUri, target, onRetake, onClose }: Props): ReactElement {
  const attachPhoto = useAttachPhoto(target);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const requestClose = (): void => setIsConfirmingClose(true);
  useBackButton(requestClose);

  return (
    <CameraLayout
      title="Use this photo?"
      onClose={requestClose}
      error={attachPhoto.isError ? 'This phone couldn’t save the photo. It may be full.' : null}
      controls={
        // Use photo is the wider button, so that it lies under the shutter.
        <View style={styles.buttons}>
          <Button
            label="Retake"
            variant="onPanel"
            size="gloved"
            isDisabled={attachPhoto.isPending}
            onPress={onRetake}
            style={styles.retake}
          />
          <Button
            label="Use photo"
            size="gloved"
            isPending={attachPhoto.isPending}
            onPress={() => attachPhoto.mutate(temporaryUri, { onSuccess: onClose })}
            style={styles.use}
          />
        </View>
      }
    >
      <Image
        source={{ uri: temporaryUri }}
        accessibilityLabel="Your photo"
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
      />
      <ConfirmationSheet
        isVisible={isConfirmingClose}
        title="Discard this photo?"
        message="It isn’t attached to your report yet."
        confirmLabel="Discard"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={onClose}
        onClose={() => setIsConfirmingClose(false)}
      />
    </CameraLayout>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.md },
  retake: { flex: 2 },
  use: { flex: 3 },
});
