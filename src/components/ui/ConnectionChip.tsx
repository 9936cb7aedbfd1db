import type { ReactElement } from 'react';
import { View } from 'react-native';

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
    <View role="status" aria-live="polite">
      <Chip
        label={label}
        tone={isOnPanel ? 'panel' : tone}
        dotColor={isOnPanel ? colors.onPanel[tone] : colors[tone]}
      />
    </View>
  );
}
