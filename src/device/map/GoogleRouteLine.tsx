import { memo, useMemo, type ReactElement } from 'react';
import { Polyline } from 'react-native-maps';

import { CASING_DP, getRouteColor } from '../../features/map/routeStyle';
import type { MapRoute } from '../../services/device';
import { colors } from '../../theme';
import { toLatLng } from './latLng';

type Props = Pick<MapRoute, 'routePoints' | 'isMuted'> & { width: number };

export const GoogleRouteLine = memo(function GoogleRouteLine({
  routePoints,
  isMuted,
  width,
}: Props): ReactElement {
  const coordinates = useMemo(() => routePoints.map(toLatLng), [routePoints]);
  const line = { coordinates, lineCap: 'round', lineJoin: 'round' } as const;
  // A closed run never covers a live run of the same road.
  const zIndex = isMuted ? 1 : 3;
  return (
    <>
      <Polyline
        {...line}
        strokeColor={colors.card}
        strokeWidth={width + CASING_DP}
        zIndex={zIndex}
      />
      <Polyline
        {...line}
        strokeColor={getRouteColor(isMuted)}
        strokeWidth={width}
        zIndex={zIndex + 1}
      />
    </>
  );
});
