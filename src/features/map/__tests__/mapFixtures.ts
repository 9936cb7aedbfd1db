import { fireEvent, screen } from '@testing-library/react-native';
import * as fc from 'fast-check';

import { buildRoutePoint, buildStageRoute } from '../../../../__integration__/support/factories';
import type { MapPin, MapRoute } from '../../../services/device';

export const MAP_SIZE = { width: 390, height: 600 };

/** A 10 km route that runs due north. */
export function buildMapRoute(overrides: Partial<MapRoute> = {}): MapRoute {
  return { id: 'stage-1', label: 'SS1', routePoints: buildStageRoute().routePoints, ...overrides };
}

export function buildPin(id: string, distanceM: number, overrides: Partial<MapPin> = {}): MapPin {
  const { lat, lng } = buildRoutePoint(distanceM);
  const appearance = { severity: 2, variant: 'unresolved', isPulsing: false } as const;
  return { id, lat, lng, ...appearance, accessibilityLabel: id, ...overrides };
}

export function layOutView(testID: string) {
  fireEvent(screen.getByTestId(testID), 'layout', { nativeEvent: { layout: MAP_SIZE } });
}

export function createNumberArbitrary(min: number, max: number) {
  return fc.integer({ min: 0, max: 10_000 }).map((step) => min + ((max - min) * step) / 10_000);
}

export const zoomArbitrary = createNumberArbitrary(8, 18);

export const pinsArbitrary = fc
  .array(
    fc.record({
      lat: createNumberArbitrary(50, 50.09),
      lng: createNumberArbitrary(4.98, 5.02),
      severity: fc.constantFrom(1, 2, 3),
      variant: fc.constantFrom('unresolved', 'resolved', 'queued'),
    }),
    { maxLength: 40, size: 'max' },
  )
  .map((pins) => pins.map((pin, index) => buildPin(`pin-${index}`, 0, pin)));
