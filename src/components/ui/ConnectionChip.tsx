import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme';
import { Chip } from './Chip';

const APPEARANCES = {
  connected: { label: 'Connected', tone: 'success' },
  reconnecting: { label: 'Reconnecting', tone: 'warning' },
  noSignal: { label: 'No signal', tone: 'warning' },
  unreachable: { label: 'Can’t reach server', tone: 'danger' },
} as const;

type Props = { status: keyof typeof APPEARANCES; isOnPanel?: boolean };

export function ConnectionChip({ status, isOnPanel }: Props): ReactElement {
  const { label, tone } = APPEARANCES[status];

  return (
    <View role="status" aria-live="polite" style={styles.status}>
      <Chip
        label={label}
        tone={isOnPanel ? 'panel' : tone}
        dotColor={isOnPanel ? colors.onPanel[tone] : colors[tone]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // With large text the label wraps, which leaves the header's title its width.
  status: { maxWidth: 150 },
});
