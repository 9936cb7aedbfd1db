import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { colors } from '../../theme';
import type { Size } from './mercator';
import { toScreenPoint, type Viewport } from './viewport';

type Props = { viewport: Viewport; size: Size };

const MIN_CELL_SIZE_DP = 36;

function listLinePositions(origin: number, cellSize: number, length: number): number[] {
  const first = ((origin % cellSize) + cellSize) % cellSize;
  return Array.from(
    { length: Math.ceil(length / cellSize) },
    (_, index) => first + index * cellSize,
  );
}

/** The grid is fixed to the ground, so a pan or zoom is visible where no route is in view. */
export function MapGrid({ viewport, size }: Props): ReactElement {
  const cellSize = MIN_CELL_SIZE_DP * 2 ** (viewport.zoom - Math.floor(viewport.zoom));
  const origin = toScreenPoint({ x: 0, y: 0 }, viewport, size);
  const lines = [
    ...listLinePositions(origin.x, cellSize, size.width).map((x) => `M${x} 0V${size.height}`),
    ...listLinePositions(origin.y, cellSize, size.height).map((y) => `M0 ${y}H${size.width}`),
  ];
  return <Path d={lines.join('')} stroke={colors.panel} strokeOpacity={0.04} />;
}
