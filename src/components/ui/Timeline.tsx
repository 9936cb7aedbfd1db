import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Subtitle } from './Subtitle';
import { Text } from './Text';

const MARKERS = {
  done: { name: 'checkmark-circle', color: colors.success },
  current: { name: 'radio-button-on', color: colors.accent },
  upcoming: { name: 'ellipse-outline', color: colors.inactive },
  warning: { name: 'alert-circle', color: colors.warning },
  failed: { name: 'close-circle', color: colors.danger },
} as const satisfies Record<string, { name: IconName; color: string }>;

export type TimelineStep = {
  key: string;
  title: string;
  detail?: string;
  /** A formatted clock time. */
  time?: string;
  state: keyof typeof MARKERS;
};

type Props = { steps: readonly TimelineStep[] };

export function Timeline({ steps }: Props): ReactElement {
  return (
    <Card>
      <View role="list">
        {steps.map(({ key, title, detail, time, state }, index) => {
          const hasNext = index < steps.length - 1;
          return (
            <View key={key} role="listitem" accessible style={styles.step}>
              <View style={styles.rail}>
                <Icon {...MARKERS[state]} size={22} />
                {hasNext && <View style={styles.connector} />}
              </View>
              <View style={[styles.texts, hasNext && styles.spacedTexts]}>
                <View style={styles.titleLine}>
                  <Text
                    isBold
                    tone={state === 'upcoming' ? 'secondary' : 'primary'}
                    style={styles.title}
                  >
                    {title}
                  </Text>
                  {time ? (
                    <Text variant="label" tone="secondary" isTabular style={styles.time}>
                      {time}
                    </Text>
                  ) : null}
                </View>
                <Subtitle text={detail} />
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  texts: { flex: 1 },
  spacedTexts: { paddingBottom: 14 },
  // The time moves below a title that leaves it no room.
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  time: { paddingTop: 2 },
});
