import { formatDistance } from '../../helpers/format';
import { MAX_GPX_MEGABYTES } from '../../hooks/stages/useRoutePreview';
import { ApiError } from '../../lib/errors';
import { getErrorText } from '../../lib/errorText';
import type { RouteOption } from '../../services/api/types';

const MAX_UNREPORTED_GAP_M = 200;

const UNKNOWN_CAUSE_TEXT = 'Export the stage again as a GPX track.';

/** By the cause token that the server sends in `fields.gpx`. */
const CAUSE_TEXTS: Record<string, string> = {
  not_gpx: 'This isn’t a GPX file. Choose a file that ends in .gpx.',
  kml: 'This is a KML file. Export or convert it to GPX.',
  truncated: 'The file is cut off before its end. Download or export it again.',
  malformed: 'The file is damaged. Export it again.',
  waypoints_only: 'The file has only waypoints. Export the stage as a track or a route.',
  empty: 'The file is empty, or its track never moves. Export the whole stage as a track.',
  invalid_coordinates: 'A point has a missing or impossible position. Export the file again.',
  entity_declaration: 'The file defines XML entities, which aren’t allowed. Export plain GPX.',
  too_many_points: 'The file has over 200,000 points. Export only this stage, or simplify it.',
  too_many_routes: 'The file has over 200 separate tracks. Export only this stage.',
  crosses_antimeridian: 'The route crosses the 180th meridian, where Stagewatch can’t map it.',
};

type GpxNotice = { title: string; message: string };

/** `canRetry` is true when the same file could succeed on another attempt. */
export function describeGpxError(error: Error): GpxNotice & { canRetry: boolean } {
  if (!(error instanceof ApiError)) {
    const message = 'Save it on this phone first, then choose it again.';
    return { title: 'Can’t open that file', message, canRetry: false };
  }
  if (error.code === 'no_track_points') {
    const message = CAUSE_TEXTS[error.fields?.gpx ?? ''] ?? UNKNOWN_CAUSE_TEXT;
    return { title: getErrorText(error), message, canRetry: false };
  }
  if (error.code === 'payload_too_large') {
    const message = `The limit is ${MAX_GPX_MEGABYTES} MB. Export only this stage, or simplify it.`;
    return { title: 'That file is too large', message, canRetry: false };
  }
  const canRetry = error.kind !== 'rejected';
  return { title: 'The file wasn’t read', message: getErrorText(error), canRetry };
}

export function describeGap({ maxGapM }: Pick<RouteOption, 'maxGapM'>): GpxNotice | null {
  if (maxGapM <= MAX_UNREPORTED_GAP_M) return null;
  return {
    title: `This route has a gap of ${formatDistance(maxGapM)}`,
    message: 'Gaps count as straight lines, so every km after one may be wrong. Check the map.',
  };
}
