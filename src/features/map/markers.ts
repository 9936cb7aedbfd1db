import type { MapPin } from '../../services/device';
import type { Point, Size } from './mercator';

/** A marker's box measures `size` dp and is centred on the world point `point`. */
type MarkerBase = { key: string; point: Point; size: Size };

export type PinMarker = MarkerBase & {
  kind: 'pin';
  /** The most urgent pin of the group, which decides the marker's look and position. */
  leadPin: MapPin;
  pinIds: string[];
};

export type LabelMarker = MarkerBase & {
  kind: 'label';
  text: string;
  tone: 'start' | 'default' | 'muted';
  /** The routes that a press selects. Empty for Start and Finish. */
  routeIds: string[];
  /** The width of the label itself. `size` also covers `offset`. */
  width: number;
  /** The shift in dp that keeps the label clear of pins and other labels. */
  offset: Point;
};

export type DistanceMarker = MarkerBase & { kind: 'distance'; distanceKm: number };

export type MapMarker = PinMarker | LabelMarker | DistanceMarker;

/** The box of a pulsing pin or the user's marker, including its halo. */
export const HALO_SIZE: Size = { width: 80, height: 80 };
/** The box of any other pin, including its count badge and dashed ring. */
export const PIN_BOX_SIZE: Size = { width: 60, height: 52 };
export const PIN_SIZE_DP = 36;
export const LABEL_HEIGHT_DP = 24;
export const DISTANCE_MARKER_SIZE_DP = 24;

/** A marker's visible area, centred on `x` and `y`, in dp from the world's origin. */
export type Footprint = Point & Size;

const MARKER_GAP_DP = 2;

function getFootprint(marker: MapMarker, scale: number): Footprint {
  const x = marker.point.x * scale;
  const y = marker.point.y * scale;
  switch (marker.kind) {
    case 'pin':
      return { x, y, width: PIN_SIZE_DP, height: PIN_SIZE_DP };
    case 'label':
      return {
        x: x + marker.offset.x,
        y: y + marker.offset.y,
        width: marker.width,
        height: LABEL_HEIGHT_DP,
      };
    case 'distance':
      return { x, y, ...marker.size };
  }
}

export function hasCollision(marker: MapMarker, others: MapMarker[], scale: number): boolean {
  const footprint = getFootprint(marker, scale);
  return others.some((otherMarker) => {
    const other = getFootprint(otherMarker, scale);
    return (
      Math.abs(footprint.x - other.x) < (footprint.width + other.width) / 2 + MARKER_GAP_DP &&
      Math.abs(footprint.y - other.y) < (footprint.height + other.height) / 2 + MARKER_GAP_DP
    );
  });
}

/** Two markers with the same appearance key are drawn identically. */
export function getAppearanceKey(marker: MapMarker): string {
  switch (marker.kind) {
    case 'pin': {
      const { severity, variant, isPulsing } = marker.leadPin;
      return [marker.key, severity, variant, isPulsing, marker.pinIds.length].join();
    }
    case 'label':
      return [marker.key, marker.tone, marker.offset.x, marker.offset.y].join();
    case 'distance':
      return marker.key;
  }
}
