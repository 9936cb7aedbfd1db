import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatTimeAgo } from '../../helpers/format';
import { useDeviceNow } from '../../hooks/useDeviceNow';
import { colors, PINNED_TEXT_MAX_FONT_SCALE, radius, spacing, touchTarget } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  /** The device time of the last successful fetch, such as a query's `dataUpdatedAt`. */
  updatedAtMs: number;
  onRetry?: () => void;
};

/** Marks the data below it as cached and gives its age. */
export function OfflineNotice({ updatedAtMs, onRetry }: Props): ReactElement {
  const nowMs = useDeviceNow();

  return (
    <View style={styles.notice}>
      <Icon name="cloud-offline" color={colors.warning} />
      <Text
        variant="label"
        tone="warning"
        maxFontSizeMultiplier={PINNED_TEXT_MAX_FONT_SCALE}
        style={styles.message}
      >
        {`Offline. Last updated ${formatTimeAgo(nowMs - updatedAtMs)}.`}
      </Text>
      {onRetry && (
        <Touchable onPress={() => onRetry()} style={styles.retry}>
          <Text
            variant="label"
            tone="warning"
            isBold
            maxFontSizeMultiplier={PINNED_TEXT_MAX_FONT_SCALE}
          >
            Retry
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: touchTarget.standard,
    paddingLeft: 14,
    borderRadius: radius.control,
    backgroundColor: colors.warningTint,
  },
  message: { flex: 1, padding: spacing.sm },
  retry: { minHeight: touchTarget.standard, justifyContent: 'center', paddingHorizontal: 14 },
});
