import { reverseRoute } from '../reverseRoute';

test('distances are measured from the former finish', () => {
  const routePoints = [0, 100, 400].map((distanceM, lat) => ({ lat, lng: 0, distanceM }));

  expect(reverseRoute(routePoints)).toEqual([
    { lat: 2, lng: 0, distanceM: 0 },
    { lat: 1, lng: 0, distanceM: 300 },
    { lat: 0, lng: 0, distanceM: 400 },
  ]);
});
