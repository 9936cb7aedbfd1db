import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, RowGroup } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import type { RoutePoint } from '../../services/api/types';
import { colors } from '../../theme';

const MAP_HEIGHT_RATIO = 0.32;

type Props = {
  routePoints: RoutePoint[] | undefined;
  /** Replaces the map while `routePoints` is undefined. */
  placeholder?: ReactNode;
  /** The rows below the map. */
  children: ReactNode;
};

export function RouteCard({ routePoints, placeholder, children }: Props): ReactElement {
  const { MapView } = useServices().device;
  const minHeight = useWindowDimensions().height * MAP_HEIGHT_RATIO;
  const routes = useMemo(() => routePoints && [{ id: 'route', routePoints }], [routePoints]);

  return (
    <Card style={styles.card}>
      {routes ? (
        <View style={[styles.map, { height: minHeight }]}>
          <MapView routes={routes} routeMarkers="distance" camera={{ mode: 'fitRoutes' }} />
        </View>
      ) : (
        <View style={[styles.placeholder, { minHeight }]}>{placeholder}</View>
      )}
      <RowGroup style={styles.rows}>{children}</RowGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  // A drag that starts on the map scrolls the page.
  map: { pointerEvents: 'none' },
  placeholder: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.map },
  rows: { borderWidth: 0 },
});
