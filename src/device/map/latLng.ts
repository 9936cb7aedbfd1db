import type { LatLng } from 'react-native-maps';

import type { Coordinate } from '../../lib/position';

export function toLatLng({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}

export function fromLatLng({ latitude, longitude }: LatLng): Coordinate {
  return { lat: latitude, lng: longitude };
}
