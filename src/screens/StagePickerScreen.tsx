import type { ReactElement } from 'react';

import { PageHeader, QueryView, RoleBadge, Screen } from '../components/ui';
import { QueuedReportsCard } from '../features/settings/QueuedReportsRow';
import { ActiveClearanceList } from '../features/stages/ActiveClearanceList';
import { AssignmentList } from '../features/stages/AssignmentList';
import { hasClearanceStep } from '../features/stages/clearanceShortcuts';
import { StageActions } from '../features/stages/StageActions';
import { StageList } from '../features/stages/StageList';
import { formatDateRange } from '../helpers/dates';
import { joinDetails } from '../helpers/format';
import { ROLE_LABELS } from '../helpers/labels';
import { isResponseRole } from '../helpers/roles';
import { useEventNavigation } from '../hooks/events/useEventNavigation';
import { useOpenEvent } from '../hooks/events/useOpenEvent';
import { useStages } from '../hooks/stages/useStages';
import { useConnectionStatus } from '../hooks/useConnectionStatus';

export function StagePickerScreen(): ReactElement {
  const { name, role, startDate, endDate } = useOpenEvent();
  const { closeEvent } = useEventNavigation();
  const stagesQuery = useStages();
  const connectionStatus = useConnectionStatus();
  const isOffline = connectionStatus === 'noSignal' || connectionStatus === 'unreachable';

  return (
    <Screen
      header={
        <PageHeader
          title={name}
          subtitle={joinDetails(formatDateRange(startDate, endDate), ROLE_LABELS[role])}
          onBack={closeEvent}
          trailing={<RoleBadge role={role} />}
        />
      }
    >
      <QueuedReportsCard />
      {isResponseRole(role) && <AssignmentList />}
      <QueryView query={stagesQuery} errorTitle="Can’t load the stages" isOffline={isOffline}>
        {(stages) => (
          <>
            {hasClearanceStep(role) && (
              <>
                <ActiveClearanceList stages={stages} />
                <StageActions stages={stages} />
              </>
            )}
            <StageList stages={stages} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
