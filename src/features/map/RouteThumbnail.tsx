import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { RoutePoint } from '../../services/api/types';
import { colors } from '../../theme';
import { getScale, getWorldBounds, toWorldPoint, type Size } from './mercator';
import { buildRoutePath } from './routePath';
import { NO_INSETS } from './useCameraViewport';
import { fitViewport } from './viewport';

type Props = {
  /** While undefined, the thumbnail is blank and keeps its size. */
  routePoints: RoutePoint[] | undefined;
  width?: number;
  height?: number;
};

const STROKE_WIDTH_DP = 2.5;

function buildThumbnailPath(routePoints: RoutePoint[], size: Size): string | null {
  const bounds = getWorldBounds(routePoints);
  if (!bounds) return null;
  const { center, zoom } = fitViewport(bounds, size, NO_INSETS, STROKE_WIDTH_DP);
  const scale = getScale(zoom);
  const origin = { x: center.x - size.width / 2 / scale, y: center.y - size.height / 2 / scale };
  return buildRoutePath(routePoints.map(toWorldPoint), origin, zoom);
}

export function RouteThumbnail({ routePoints, width = 48, height = 44 }: Props): ReactElement {
  const path = useMemo(
    () => buildThumbnailPath(routePoints ?? [], { width, height }),
    [routePoints, width, height],
  );
  return (
    <View aria-hidden style={{ width, height }}>
      {path && (
        <Svg width={width} height={height}>
          <Path
            d={path}
            fill="none"
            stroke={colors.accent}
            strokeWidth={STROKE_WIDTH_DP}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}
