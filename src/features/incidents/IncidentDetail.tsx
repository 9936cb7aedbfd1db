import type { ReactElement } from 'react';

import {
  Banner,
  OfflineNotice,
  PageHeader,
  Screen,
  SeverityIcon,
  Timeline,
} from '../../components/ui';
import { formatIncidentTitle } from '../../helpers/labels';
import { useOpenEvent } from '../../hooks/events/useOpenEvent';
import type { IncidentResult } from '../../hooks/incidents/useIncident';
import { useMarkSeen } from '../../hooks/incidents/useMarkSeen';
import { useStage } from '../../hooks/stages/useStages';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useServerNow } from '../../hooks/useServerNow';
import type { Incident, Role } from '../../services/api/types';
import { ControlActions } from './ControlActions';
import { IncidentActionButton } from './IncidentActionButton';
import { canAcknowledge, formatIncidentPosition } from './incidentDetailState';
import { IncidentLinks } from './IncidentLinks';
import { IncidentMap } from './IncidentMap';
import { IncidentPhotoCard } from './IncidentPhotoCard';
import { IncidentSummary } from './IncidentSummary';
import { buildIncidentTimeline } from './incidentTimeline';

type Props = IncidentResult & { incident: Incident; onBack: () => void };

function renderActions(incident: Incident, role: Role): ReactElement | null {
  if (canAcknowledge(incident, role))
    return <IncidentActionButton incidentId={incident.id} action="ack" />;
  if (role !== 'HQ') return null;
  return incident.status === 'resolved' ? (
    <IncidentActionButton incidentId={incident.id} action="reopen" />
  ) : (
    <ControlActions incident={incident} />
  );
}

export function IncidentDetail({
  incident,
  detailQuery,
  updatedAtMs,
  onBack,
}: Props): ReactElement {
  const { role, timezone } = useOpenEvent();
  const stage = useStage(incident.stageId);
  const nowMs = useServerNow();
  const isOffline = useIsOffline();
  useMarkSeen(incident);
  const refetchDetail = (): void => void detailQuery.refetch();

  return (
    <Screen
      header={
        <PageHeader
          title={formatIncidentTitle(incident)}
          subtitle={formatIncidentPosition(incident, stage)}
          onBack={onBack}
          trailing={
            <SeverityIcon
              severity={incident.severity}
              size={48}
              isResolved={incident.status === 'resolved'}
            />
          }
        />
      }
      footer={renderActions(incident, role)}
    >
      {isOffline && <OfflineNotice updatedAtMs={updatedAtMs} />}
      {incident.photoKey ? (
        <IncidentPhotoCard incidentId={incident.id} photoKey={incident.photoKey} />
      ) : (
        <IncidentMap incident={incident} stage={stage} />
      )}
      <IncidentSummary incident={incident} nowMs={nowMs} />
      <Timeline
        steps={buildIncidentTimeline(incident, detailQuery.data?.history, timezone, nowMs)}
      />
      {detailQuery.isError && (
        <Banner
          tone="neutral"
          icon="time-outline"
          title="The history may be incomplete"
          message="Tap to load it again."
          onPress={refetchDetail}
        />
      )}
      <IncidentLinks incident={incident} stage={stage} />
    </Screen>
  );
}
