import type { ReactElement } from 'react';

import {
  Banner,
  Button,
  EmptyState,
  ErrorState,
  PageHeader,
  Screen,
  SkeletonList,
} from '../components/ui';
import { useServices } from '../context/ServicesContext';
import { getQueueScreenState } from '../features/report/queueScreenState';
import { QueueList } from '../features/report/QueueList';
import { useReportQueue } from '../hooks/reports/useReportQueue';
import { useSendNow } from '../hooks/reports/useSendNow';
import { useCloseScreen } from '../hooks/useCloseScreen';

export function ReportQueueScreen(): ReactElement {
  const closeScreen = useCloseScreen();
  const { reportQueue } = useServices();
  const { sendNow, isPending } = useSendNow();
  const { view, sections, notices, hasWaitingEntries } = getQueueScreenState(useReportQueue());

  return (
    <Screen
      header={<PageHeader title="Queued reports" onBack={closeScreen} />}
      footer={
        hasWaitingEntries && (
          <Button label="Try now" icon="refresh" isPending={isPending} onPress={sendNow} />
        )
      }
    >
      {view === 'loading' && <SkeletonList />}
      {view === 'error' && (
        <ErrorState
          title="Can’t read saved reports"
          message="Reports on this phone may not have been sent. Check with HQ by radio."
          onRetry={reportQueue.flush}
        />
      )}
      {view === 'empty' && (
        <EmptyState
          icon="cloud-done-outline"
          tone="success"
          title="Nothing waiting"
          message="A report filed without signal waits here, and sends itself when the signal returns."
        />
      )}
      {notices.map((notice) => (
        <Banner key={notice.icon} {...notice} />
      ))}
      <QueueList sections={sections} />
    </Screen>
  );
}
