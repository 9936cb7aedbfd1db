import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { isUnseenCritical } from '../../helpers/incidents';
import { useStageRoute } from '../../hooks/stages/useStageRoute';
import { useHazardsAhead } from '../../hooks/tracking/useHazardsAhead';
import { useTracker } from '../../hooks/tracking/useTracker';
import type { Incident, Stage } from '../../services/api/types';
import type { RouteMapProps } from '../../services/device';
import { toMapPins } from '../map/toMapPins';
import { useQueuedPins } from '../report/useQueuedPins';

type Props = Pick<RouteMapProps, 'camera' | 'edgeInsets' | 'onUserMove' | 'onPinPress'> & {
  stage: Stage;
  incidents: Incident[];
  /** Fades the map and ignores touches, behind a card that asks for location. */
  isBlocked: boolean;
};

/** Subscribes to the position itself, so that a fix re-renders the map and not the screen. */
export function StageRouteMap({ stage, incidents, isBlocked, ...mapProps }: Props): ReactElement {
  const { MapView } = useServices().device;
  const routePoints = useStageRoute(stage).data;
  const queuedPins = useQueuedPins(stage.id, routePoints);
  const hazardIds = useHazardsAhead((hazards) => hazards.map(({ incident }) => incident.id));
  const userPosition = useTracker(({ position, status }) => {
    if (!position) return null;
    const { lat, lng } = position.fix;
    return { lat, lng, heading: status === 'tracking' ? position.heading : null };
  });

  const routes = useMemo(
    () => (routePoints ? [{ id: stage.id, routePoints }] : []),
    [stage.id, routePoints],
  );
  const pins = useMemo(() => {
    const isPulsing = (incident: Incident): boolean =>
      hazardIds.includes(incident.id) || isUnseenCritical(incident);
    return [...toMapPins(incidents, isPulsing), ...queuedPins];
  }, [incidents, hazardIds, queuedPins]);

  return (
    <View aria-hidden={isBlocked} style={[StyleSheet.absoluteFill, isBlocked && styles.blocked]}>
      <MapView
        {...mapProps}
        routes={routes}
        routeMarkers="distance"
        pins={pins}
        userPosition={userPosition}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  blocked: { opacity: 0.25, pointerEvents: 'none' },
});
