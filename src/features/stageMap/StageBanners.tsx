import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '../../components/ui';
import { formatCount } from '../../helpers/format';
import { isActiveHazard } from '../../helpers/proximity';
import { useStageRoute } from '../../hooks/stages/useStageRoute';
import { useTracker } from '../../hooks/tracking/useTracker';
import type { Incident, Stage } from '../../services/api/types';
import { DeliveryBanners } from '../report/DeliveryBanners';
import { IncidentNoticeBanner } from './IncidentNoticeBanner';
import { NotificationBanner } from './NotificationBanner';

type Props = { stage: Stage; incidents: Incident[]; hasLocation: boolean };

/** Everything that the map cannot show or do at the moment, most urgent first. */
export function StageBanners({ stage, incidents, hasLocation }: Props): ReactElement {
  const navigation = useNavigation();
  const route = useStageRoute(stage);
  const hasTrackerFailed = useTracker(({ status }) => status === 'failed');
  const unlocatedCount = incidents.filter(isActiveHazard).filter(({ lat }) => lat === null).length;

  return (
    <>
      <DeliveryBanners stageId={stage.id} />
      {hasTrackerFailed && (
        <Banner
          tone="danger"
          icon="location-outline"
          title="Turn on your phone’s location"
          message="No km or hazard alerts without it."
          isFloating
        />
      )}
      <IncidentNoticeBanner stageId={stage.id} />
      {unlocatedCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(unlocatedCount, 'hazard')} with no position`}
          message="Not on the map, and no alert."
          isFloating
          onPress={() => navigation.navigate('StageIncidents', { stageId: stage.id })}
        />
      )}
      {route.isError && !route.data && (
        <Banner
          tone="warning"
          icon="map-outline"
          title="Route not loaded"
          message="Reports go without a km. Tap to retry."
          isFloating
          onPress={() => void route.refetch()}
        />
      )}
      {hasLocation && <NotificationBanner />}
    </>
  );
}
