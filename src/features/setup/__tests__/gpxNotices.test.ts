import { ApiError } from '../../../lib/errors';
import { describeGap, describeGpxError } from '../gpxNotices';

function buildRefusal(cause: string) {
  const body = { code: 'no_track_points', message: cause, fields: { gpx: cause } } as const;
  return new ApiError('rejected', { status: 422, body });
}

test.each([
  ['not_gpx', /isn’t a GPX file/],
  ['kml', /KML/],
  ['truncated', /cut off/],
  ['malformed', /damaged/],
  ['waypoints_only', /only waypoints/],
  ['empty', /empty/],
  ['invalid_coordinates', /impossible position/],
  ['entity_declaration', /entities/],
  ['too_many_routes', /200 separate tracks/],
  ['crosses_antimeridian', /180th meridian/],
  ['too_many_points', /200,000 points/],
  ['cause_from_a_newer_server', /Export the stage again/],
])('the refusal %s has its own second line', (cause, expected) => {
  expect(describeGpxError(buildRefusal(cause))).toEqual({
    title: 'No track points found',
    message: expect.stringMatching(expected),
    canRetry: false,
  });
});

test('an upload that timed out can be retried', () => {
  expect(describeGpxError(new ApiError('timeout')).canRetry).toBe(true);
});

test.each([
  [200, undefined],
  [201, 'This route has a gap of 201 m'],
  [45_880, 'This route has a gap of 45.9 km'],
])('maxGapM %i gives the warning %p', (maxGapM, expected) => {
  expect(describeGap({ maxGapM })?.title).toBe(expected);
});
