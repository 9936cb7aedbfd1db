import type { ReactElement } from 'react';

import { useOpenEvent } from '../../hooks/events/useOpenEvent';
import { usePermissions } from '../../hooks/device/usePermissions';
import { useStageIncidents } from '../../hooks/incidents/useStageIncidents';
import { useStartReport } from '../../hooks/reports/useStartReport';
import { useKnownIncidents } from '../../hooks/tracking/useKnownIncidents';
import { useServerNow } from '../../hooks/useServerNow';
import type { Stage } from '../../services/api/types';
import { HintTour } from '../hints/HintTour';
import { PinChoiceSheet } from '../map/PinChoiceSheet';
import { type PinChoice, usePinChoice } from '../map/usePinChoice';
import { LocationCard } from './LocationCard';
import { RecenterButton } from './RecenterButton';
import { StageMapActions } from './StageMapActions';
import { StageBanners } from './StageBanners';
import { StageMapLayout } from './StageMapLayout';
import { StagePanel } from './StagePanel';
import { StageRouteMap } from './StageRouteMap';
import { useStageCamera } from './useStageCamera';

type Props = { stage: Stage; onBack: () => void };

export function StageMapView({ stage, onBack }: Props): ReactElement {
  const knownIncidents = useKnownIncidents(stage.id);
  const incidents = useStageIncidents(stage.id).data ?? knownIncidents;
  const { location } = usePermissions();
  const stageCamera = useStageCamera();
  const pinChoice = usePinChoice(incidents);
  const startReport = useStartReport();
  const hasLocation = location === 'granted';
  const stageProps = { stage, incidents, hasLocation };
  const handleReport = (): void => startReport(stage);

  return (
    <HintTour isEnabled={hasLocation} onReport={handleReport}>
      <StageMapLayout
        renderMap={(edgeInsets) => (
          <StageRouteMap
            stage={stage}
            incidents={incidents}
            isBlocked={!hasLocation}
            camera={stageCamera.camera}
            edgeInsets={edgeInsets}
            onUserMove={() => stageCamera.setMode('free')}
            onPinPress={pinChoice.handlePinPress}
          />
        )}
        panel={<StagePanel {...stageProps} onBack={onBack} />}
        banners={<StageBanners {...stageProps} />}
        card={location !== 'granted' && <LocationCard permission={location} />}
        mapButton={<RecenterButton {...stageCamera} />}
        actions={
          <StageMapActions
            stageId={stage.id}
            unresolvedCount={incidents.filter(({ status }) => status !== 'resolved').length}
            onReport={handleReport}
          />
        }
      />
      <StagePinChoiceSheet choice={pinChoice} />
    </HintTour>
  );
}

/** Holds the clock for the rows' ages, so that its tick does not re-render the map. */
function StagePinChoiceSheet({ choice }: { choice: PinChoice }): ReactElement {
  return <PinChoiceSheet choice={choice} viewerRole={useOpenEvent().role} nowMs={useServerNow()} />;
}
