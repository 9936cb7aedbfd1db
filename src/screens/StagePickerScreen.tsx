import type { ReactElement } from 'react';

import { PageHeader, QueryView, RoleBadge, Screen } from '../components/ui';
import { ClearanceCards } from '../features/clearance/ClearanceCards';
import { QueuedReportsCard } from '../features/settings/QueuedReportsRow';
import { AssignmentList } from '../features/stages/AssignmentList';
import { StagePickerActions } from '../features/stages/StagePickerActions';
import { StageList } from '../features/stages/StageList';
import { formatDateRange } from '../helpers/dates';
import { joinDetails } from '../helpers/format';
import { ROLE_LABELS } from '../helpers/labels';
import { hasClearanceStep, isResponseRole } from '../helpers/roles';
import { useEventNavigation } from '../hooks/events/useEventNavigation';
import { useOpenEvent } from '../hooks/events/useOpenEvent';
import { useStages } from '../hooks/stages/useStages';
import { useIsOffline } from '../hooks/useIsOffline';

export function StagePickerScreen(): ReactElement {
  const { name, role, startDate, endDate } = useOpenEvent();
  const { closeEvent } = useEventNavigation();
  const stagesQuery = useStages();
  const isOffline = useIsOffline();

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
                <ClearanceCards />
                <StagePickerActions stages={stages} />
              </>
            )}
            <StageList stages={stages} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
