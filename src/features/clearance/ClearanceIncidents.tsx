import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner, Row, RowGroup, SkeletonList } from '../../components/ui';
import { formatCount } from '../../helpers/format';
import { useOpenEvent } from '../../hooks/events/useOpenEvent';
import { useIncidentPolling } from '../../hooks/incidents/useIncidentPolling';
import { useStageIncidents } from '../../hooks/incidents/useStageIncidents';
import { useIsConnected } from '../../hooks/useIsConnected';
import { useServerNow } from '../../hooks/useServerNow';
import type { Stage } from '../../services/api/types';
import { IncidentRow } from '../incidents/IncidentRow';
import { getIncidentCheck } from './incidentCheck';
import { OverrideAction } from './OverrideAction';

type Props = { stage: Stage };

/** The Critical incidents that block the release, or a one-line summary of the stage. */
export function ClearanceIncidents({ stage }: Props): ReactElement {
  const navigation = useNavigation();
  const { role } = useOpenEvent();
  const nowMs = useServerNow();
  const isConnected = useIsConnected();
  const { data: incidents = [], isPending, isSuccess } = useStageIncidents(stage.id);
  useIncidentPolling(stage);

  if (stage.blockingIncidentCount === 0) {
    if (isPending) return <SkeletonList rowCount={1} />;
    return (
      <RowGroup>
        <Row
          {...getIncidentCheck(incidents, isConnected && isSuccess)}
          isTitleBold
          onPress={() => navigation.navigate('StageIncidents', { stageId: stage.id })}
        />
      </RowGroup>
    );
  }

  const blockingIncidents = incidents.filter(({ isClearanceBlocking }) => isClearanceBlocking);
  return (
    <>
      <Banner
        tone="danger"
        title={`Blocked by ${formatCount(stage.blockingIncidentCount, 'Critical incident')}`}
        message={
          role === 'HQ' ? 'Resolve or override to go ahead.' : 'HQ must resolve or override first.'
        }
      />
      {blockingIncidents.map((incident) => (
        <IncidentRow
          key={incident.id}
          incident={incident}
          viewerRole={role}
          nowMs={nowMs}
          onPress={(incidentId) => navigation.navigate('IncidentDetail', { incidentId })}
        />
      ))}
      {role === 'HQ' && blockingIncidents.length > 0 && (
        <OverrideAction
          stageId={stage.id}
          blockingIncidentIds={blockingIncidents.map(({ id }) => id)}
        />
      )}
    </>
  );
}
