import type { ReactElement } from 'react';

import { Button, ConnectionChip, PageHeader, QueryView, Screen } from '../../components/ui';
import { formatStageTitle } from '../../helpers/labels';
import { isControlRole } from '../../helpers/roles';
import { useOpenEvent } from '../../hooks/events/useOpenEvent';
import { useStageIncidents } from '../../hooks/incidents/useStageIncidents';
import { useStartReport } from '../../hooks/reports/useStartReport';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { Stage } from '../../services/api/types';
import { HazardBanner } from '../alerts/HazardBanner';
import { DeliveryBanners } from '../report/DeliveryBanners';
import { StageIncidentList } from './StageIncidentList';

type Props = { stage: Stage; onBack: () => void };

export function StageIncidentsView({ stage, onBack }: Props): ReactElement {
  const incidentsQuery = useStageIncidents(stage.id);
  const hasIncidentList = incidentsQuery.data !== undefined;
  const deliveryBanners = <DeliveryBanners stageId={stage.id} />;
  const connectionStatus = useConnectionStatus();
  const isOffline = useIsOffline();
  // HQ and SC are far from the scene, so their report starts with a typed km.
  const isRadioCall = isControlRole(useOpenEvent().role);
  const startReport = useStartReport();

  return (
    <Screen
      isScrollable={!hasIncidentList}
      header={
        <PageHeader
          title="Incidents"
          subtitle={formatStageTitle(stage)}
          trailing={<ConnectionChip status={connectionStatus} />}
          onBack={onBack}
        />
      }
      footer={
        <Button
          label={isRadioCall ? 'Log a radio call' : 'Report'}
          icon={isRadioCall ? 'radio-outline' : 'warning'}
          size="gloved"
          onPress={() => startReport(stage, { isRadioCall })}
        />
      }
    >
      <HazardBanner />
      {!hasIncidentList && deliveryBanners}
      <QueryView query={incidentsQuery} errorTitle="Can’t load the incidents" isOffline={isOffline}>
        {(incidents) => (
          <StageIncidentList
            header={deliveryBanners}
            incidents={incidents}
            isConnected={connectionStatus === 'connected'}
          />
        )}
      </QueryView>
    </Screen>
  );
}
