export type Coordinate = { lat: number; lng: number };

/** One GPS reading. A value that the platform reports as unknown is null. */
export type PositionFix = Coordinate & {
  accuracyM: number | null;
  /** Direction of travel in degrees clockwise from north. */
  heading: number | null;
  speedMps: number | null;
  /** Comparable with `Date.now()` on this device. */
  timestampMs: number;
};
