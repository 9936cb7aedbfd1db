import type { StyleProp, ViewStyle } from 'react-native';

import type { Coordinate } from '../../lib/position';
import type { RoutePoint, Severity } from '../api/types';

export type MapRoute = {
  id: string;
  routePoints: RoutePoint[];
  /** Shown at the start when `routeMarkers` is `label`, for example "SS4". */
  label?: string;
  isMuted?: boolean;
};

export type MapPin = Coordinate & {
  id: string;
  severity: Severity;
  variant: 'unresolved' | 'resolved' | 'queued';
  isPulsing: boolean;
  accessibilityLabel: string;
};

export type MapCamera =
  | { mode: 'fitRoutes' }
  | { mode: 'followUser' }
  | { mode: 'focus'; center: Coordinate }
  /** The user controls the camera. */
  | { mode: 'free' };

export type MapEdgeInsets = { top: number; right: number; bottom: number; left: number };

/** Memoise `routes` and `pins`: the map lays them out again whenever their identity changes. */
export type RouteMapProps = {
  routes: MapRoute[];
  /** `distance` draws Start, Finish and km markers; `label` draws each route's label. */
  routeMarkers: 'distance' | 'label';
  pins?: MapPin[];
  userPosition?: (Coordinate & { heading: number | null }) | null;
  camera: MapCamera;
  /** The parts of the map that panels and buttons cover, in dp. */
  edgeInsets?: MapEdgeInsets;
  /** Called when the user pans or zooms; set `camera` to `free`. Without it the map ignores gestures. */
  onUserMove?: () => void;
  /** Receives several ids when the pressed pins overlap. */
  onPinPress?: (pinIds: string[]) => void;
  /** Receives several ids when the pressed label stands for repeated runs of one route. */
  onRoutePress?: (routeIds: string[]) => void;
  style?: StyleProp<ViewStyle>;
};
