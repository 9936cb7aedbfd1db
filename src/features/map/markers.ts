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
  /** The vertical shift that keeps the label clear of pins and other labels. */
  offsetY: number;
};

export type DistanceMarker = MarkerBase & { kind: 'distance'; distanceKm: number };

export type MapMarker = PinMarker | LabelMarker | DistanceMarker;

/** The box of a pin or the user's marker, including its halo. */
export const HALO_SIZE: Size = { width: 80, height: 80 };
export const PIN_SIZE_DP = 36;
export const LABEL_HEIGHT_DP = 26;
export const DISTANCE_MARKER_SIZE_DP = 24;
