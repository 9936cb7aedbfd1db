import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Chip, Row, RowGroup } from '../../components/ui';
import { useQueueSummary } from '../../hooks/reports/useQueueSummary';
import { getQueueChip } from './describeQueue';

export function QueuedReportsRow(): ReactElement {
  const navigation = useNavigation();
  const summary = useQueueSummary();

  return (
    <Row
      icon="cloud-upload-outline"
      title="Queued reports"
      subtitle={summary.hasUnsentCritical ? 'Not sent. Use the radio.' : undefined}
      tone={summary.hasUnsentCritical ? 'danger' : 'info'}
      trailing={<Chip {...getQueueChip(summary)} />}
      onPress={() => navigation.navigate('ReportQueue')}
    />
  );
}

/** The row in a card of its own, shown only while something is unsent. */
export function QueuedReportsCard(): ReactElement | null {
  const { unsentCount, hasUnsentCritical } = useQueueSummary();
  if (unsentCount === 0) return null;

  return (
    <RowGroup variant={hasUnsentCritical ? 'danger' : 'plain'}>
      <QueuedReportsRow />
    </RowGroup>
  );
}
