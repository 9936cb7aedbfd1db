import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Button, ButtonRow, Sheet, Text, Touchable } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { usePermissions } from '../../hooks/device/usePermissions';
import type { ReportDraft } from '../../services/reportDrafts/types';
import { colors, radius, spacing, touchTarget } from '../../theme';

type Props = { draft: ReportDraft; style?: StyleProp<ViewStyle> };

/** Opens the camera, or the photo that the draft already has. Hidden when the camera is denied. */
export function DraftPhotoButton({ draft, style }: Props): ReactElement | null {
  const navigation = useNavigation();
  const { device, reportDrafts } = useServices();
  const isCameraDenied = usePermissions().camera === 'denied';
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openCamera(): void {
    setIsSheetVisible(false);
    navigation.navigate('Camera', { draftId: draft.id });
  }

  function removePhoto(): void {
    setIsSheetVisible(false);
    reportDrafts.setPhoto(draft.id, null);
  }

  if (!draft.photoFileName) {
    if (isCameraDenied) return null;
    return (
      <Button
        label="Photo"
        icon="camera"
        variant="secondary"
        onPress={openCamera}
        style={[styles.button, style]}
      />
    );
  }

  const source = { uri: device.photoStorage.getPhotoUri(draft.photoFileName) };
  return (
    <>
      <Touchable
        aria-label="Photo attached"
        onPress={() => setIsSheetVisible(true)}
        style={[styles.button, styles.attached, style]}
      >
        <Image source={source} cachePolicy="none" style={StyleSheet.absoluteFill} />
        <Text variant="caption" tone="inverse" isBold isCentered style={styles.caption}>
          Photo added
        </Text>
      </Touchable>
      <Sheet
        isVisible={isSheetVisible}
        title="Photo"
        onClose={() => setIsSheetVisible(false)}
        footer={
          <ButtonRow>
            <Button label="Remove" icon="trash" variant="secondary" onPress={removePhoto} />
            {!isCameraDenied && <Button label="Retake" icon="camera" onPress={openCamera} />}
          </ButtonRow>
        }
      >
        <Image
          source={source}
          cachePolicy="none"
          accessibilityLabel="Your photo"
          style={styles.preview}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: touchTarget.gloved },
  attached: {
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.panelRaised,
  },
  caption: { paddingVertical: spacing.xs / 2, backgroundColor: colors.panel },
  preview: { aspectRatio: 1, borderRadius: radius.control, backgroundColor: colors.panel },
});
