import type { ReactElement } from 'react';

import { Banner } from '../../components/ui';
import { useIncidents } from '../../hooks/incidents/useIncidents';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { useDeviceNow } from '../../hooks/useDeviceNow';
import { getIncidentNotice } from './incidentNotice';

type Props = { stageId: string };

export function IncidentNoticeBanner({ stageId }: Props): ReactElement | null {
  const { data, dataUpdatedAt } = useIncidents(stageId);
  const nowMs = useDeviceNow();
  const notice = getIncidentNotice({
    connectionStatus: useConnectionStatus(),
    ageMs: data ? nowMs - dataUpdatedAt : null,
  });
  return notice && <Banner {...notice} icon="time-outline" isFloating />;
}
