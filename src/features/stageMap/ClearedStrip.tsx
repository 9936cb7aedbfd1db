import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, Text } from '../../components/ui';
import { formatCount } from '../../helpers/format';
import type { Stage } from '../../services/api/types';
import { colors, radius, spacing, tones } from '../../theme';

type Props = { stage: Stage; isConnected: boolean };

type Appearance = { text: string; icon: IconName; iconColor: string; tone: 'panel' | 'critical' };

/** A Critical incident can arrive unnoticed while offline, so only a live connection says "may". */
function getAppearance({ stage, isConnected }: Props): Appearance {
  if (stage.blockingIncidentCount > 0) {
    const incidents = formatCount(stage.blockingIncidentCount, 'Critical incident');
    return {
      text: `Not clear: ${incidents}. Cars may be running.`,
      icon: 'warning',
      iconColor: colors.textInverse,
      tone: 'critical',
    };
  }
  if (!isConnected) {
    return {
      text: 'Can’t confirm the stage is still cleared. Stay off the road.',
      icon: 'help-circle',
      iconColor: colors.onPanel.warning,
      tone: 'panel',
    };
  }
  return {
    text: 'Cleared: cars may start. Stay off the road.',
    icon: 'flag',
    iconColor: colors.onPanel.success,
    tone: 'panel',
  };
}

/** Explains what a cleared stage means for the people on it. */
export function ClearedStrip(props: Props): ReactElement {
  const { text, icon, iconColor, tone } = getAppearance(props);

  return (
    <View role="alert" style={[styles.strip, { backgroundColor: tones[tone].background }]}>
      <Icon name={icon} size={18} color={iconColor} />
      <Text variant="label" tone="inverse" isBold maxFontSizeMultiplier={1.3} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  text: { flex: 1 },
});
