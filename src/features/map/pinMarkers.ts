import type { MapPin } from '../../services/device';
import { HALO_SIZE, PIN_BOX_SIZE, type PinMarker } from './markers';
import { getScale, toWorldPoint } from './mercator';
import { createSpatialIndex } from './spatialIndex';

/** A pin's width plus its count badge. */
export const PIN_SPACING_DP = 42;

function compareUrgency(a: MapPin, b: MapPin): number {
  return (
    Number(a.variant === 'resolved') - Number(b.variant === 'resolved') ||
    b.severity - a.severity ||
    Number(b.isPulsing) - Number(a.isPulsing)
  );
}

/**
 * Groups the pins that would overlap at `zoom`, most urgent group first. The most urgent pin leads
 * its group, so a resolved or minor pin never hides a worse one.
 */
export function groupPins(pins: MapPin[], zoom: number): PinMarker[] {
  const scale = getScale(zoom);
  const index = createSpatialIndex<PinMarker>(PIN_SPACING_DP);
  const markers: PinMarker[] = [];

  for (const pin of [...pins].sort(compareUrgency)) {
    const point = toWorldPoint(pin);
    const scaledPoint = { x: point.x * scale, y: point.y * scale };
    const group = index.findNearest(scaledPoint);
    if (group) {
      group.pinIds.push(pin.id);
      continue;
    }
    const marker: PinMarker = {
      kind: 'pin',
      key: `pin:${pin.id}`,
      point,
      size: pin.isPulsing ? HALO_SIZE : PIN_BOX_SIZE,
      leadPin: pin,
      pinIds: [pin.id],
    };
    index.addItem(scaledPoint, marker);
    markers.push(marker);
  }
  return markers;
}
