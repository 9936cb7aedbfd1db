import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useStageRoutes } from '../../hooks/stages/useStageRoute';
import type { Incident, Stage } from '../../services/api/types';
import { colors, radius } from '../../theme';
import { toMapPins } from '../map/toMapPins';

type Props = { incident: Incident; stage: Stage | undefined };

/** Renders nothing for an incident without a position. */
export function IncidentMap({ incident, stage }: Props): ReactElement | null {
  const { MapView } = useServices().device;
  const [routePoints] = useStageRoutes(stage ? [stage] : []);
  const routes = useMemo(
    () => (routePoints ? [{ id: incident.stageId, routePoints }] : []),
    [incident.stageId, routePoints],
  );
  const pins = useMemo(() => toMapPins([incident]), [incident]);
  const [pin] = pins;
  if (!pin) return null;

  return (
    <View style={styles.frame}>
      <MapView
        routes={routes}
        routeMarkers="distance"
        pins={pins}
        camera={{ mode: 'focus', center: pin }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 2,
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    // A drag that starts on the map scrolls the page.
    pointerEvents: 'none',
  },
});
