import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorText, IconButton, PanelHeader } from '../../components/ui';
import { colors, CONTENT_MAX_WIDTH_DP, radius, spacing } from '../../theme';

export const SHUTTER_SIZE_DP = 96;

type Props = {
  title: string;
  onClose: () => void;
  /** Fills the frame. */
  children?: ReactNode;
  controls?: ReactNode;
  error?: string | null;
};

/** The frame keeps its size from the viewfinder to the review, so the photo does not jump. */
export function CameraLayout({ title, onClose, children, controls, error }: Props): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;

  return (
    <View style={styles.screen}>
      <PanelHeader
        title={title}
        trailing={
          <IconButton
            icon="close"
            label="Close camera"
            variant="onPanel"
            size="gloved"
            onPress={onClose}
          />
        }
      />
      <View style={styles.frame}>{children}</View>
      <View style={[styles.footer, { paddingBottom }]}>
        <ErrorText message={error} isOnPanel />
        <View style={styles.controls}>{controls}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.panel },
  frame: {
    flex: 1,
    marginHorizontal: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.panelRaised,
  },
  footer: {
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH_DP,
    alignSelf: 'center',
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.gutter,
  },
  controls: { minHeight: SHUTTER_SIZE_DP, justifyContent: 'center' },
});
