import * as fc from 'fast-check';

import { buildIncident } from '../../../../__integration__/support/factories';
import { hasCollision } from '../markers';
import { getScale } from '../mercator';
import { groupPins, PIN_SPACING_DP } from '../pinMarkers';
import { toMapPins } from '../toMapPins';
import { layOutMarkers } from '../useMapMarkers';
import { buildMapRoute, buildPin, pinsArbitrary, zoomArbitrary } from './mapFixtures';

describe('groupPins', () => {
  test('every pin is in exactly one group', () => {
    fc.assert(
      fc.property(pinsArbitrary, zoomArbitrary, (pins, zoom) => {
        const groupedIds = groupPins(pins, zoom).flatMap(({ pinIds }) => pinIds);
        expect(groupedIds.sort()).toEqual(pins.map(({ id }) => id).sort());
      }),
    );
  });

  test('a group shows its worst unresolved severity', () => {
    const getUrgency = (pin) => (pin.variant === 'resolved' ? 0 : pin.severity);
    fc.assert(
      fc.property(pinsArbitrary, zoomArbitrary, (pins, zoom) =>
        groupPins(pins, zoom).every(({ leadPin, pinIds }) =>
          pins.every((pin) => !pinIds.includes(pin.id) || getUrgency(pin) <= getUrgency(leadPin)),
        ),
      ),
    );
  });

  test('groups never overlap', () => {
    fc.assert(
      fc.property(pinsArbitrary, zoomArbitrary, (pins, zoom) => {
        const points = groupPins(pins, zoom).map(({ point }) => point);
        const getDistanceDp = (a, b) => Math.hypot(a.x - b.x, a.y - b.y) * getScale(zoom);
        return points.every((a) =>
          points.every((b) => a === b || getDistanceDp(a, b) >= PIN_SPACING_DP),
        );
      }),
    );
  });

  test('zooming in separates a group', () => {
    const pins = [buildPin('a', 1000), buildPin('b', 1200)];

    expect([groupPins(pins, 12).length, groupPins(pins, 16).length]).toEqual([1, 2]);
  });
});

describe('layOutMarkers', () => {
  const route = buildMapRoute();
  const listKm = (zoom) =>
    layOutMarkers([route], 'distance', [], zoom).flatMap(({ distanceKm }) => distanceKm ?? []);

  test('km markers thin out as the map zooms out', () => {
    expect([15, 13, 12, 8].map(listKm)).toEqual([
      [1, 2, 3, 4, 5, 6, 7, 8, 9],
      [2, 4, 6, 8],
      [5],
      [],
    ]);
  });

  test('a km marker or label never collides with another marker', () => {
    fc.assert(
      fc.property(pinsArbitrary, zoomArbitrary, (pins, zoom) => {
        const markers = layOutMarkers([route], 'distance', pins, zoom);
        return markers
          .filter(({ kind }) => kind !== 'pin')
          .every(
            (marker) =>
              !hasCollision(
                marker,
                markers.filter((other) => other !== marker),
                getScale(zoom),
              ),
          );
      }),
    );
  });

  test('a lap has one label for its start and finish', () => {
    const routePoints = [...route.routePoints, { ...route.routePoints[0], distanceM: 20_000 }];

    const markers = layOutMarkers([buildMapRoute({ routePoints })], 'distance', [], 12);

    expect(markers.flatMap(({ text }) => text ?? [])).toEqual(['Start · Finish']);
  });

  test('repeated runs share a label, which is muted only if all of them are', () => {
    const runs = [
      buildMapRoute({ id: 'a', label: 'SS3', isMuted: true }),
      buildMapRoute({ id: 'b', label: 'SS6' }),
    ];

    expect(layOutMarkers(runs, 'label', [], 12)).toMatchObject([
      { text: 'SS3 · SS6', routeIds: ['a', 'b'], tone: 'default' },
    ]);
  });

  test('a label of many routes gives their count', () => {
    const runs = [1, 2, 3, 4].map((number) =>
      buildMapRoute({ id: `${number}`, label: `SS${number}` }),
    );

    expect(layOutMarkers(runs, 'label', [], 12)).toMatchObject([{ text: 'SS1 +3' }]);
  });

  test('a label moves out from under a pin at the start', () => {
    const [label, pin] = layOutMarkers([route], 'label', [buildPin('a', 0)], 12);

    expect(hasCollision(label, [pin], getScale(12))).toBe(false);
  });
});

describe('toMapPins', () => {
  test('an incident without a position has no pin', () => {
    expect(toMapPins([buildIncident({ distanceFromStartM: null })])).toEqual([]);
  });

  test('an acknowledged incident keeps its colour', () => {
    expect(toMapPins([buildIncident({ status: 'acknowledged' })])[0].variant).toBe('unresolved');
  });

  test('a Critical pin pulses until it is seen', () => {
    const incidents = [null, '2027-03-13T10:00:05Z'].map((seenAt) =>
      buildIncident({ severity: 3, seenAt }),
    );

    expect(toMapPins(incidents).map(({ isPulsing }) => isPulsing)).toEqual([true, false]);
  });
});
