import { formatAccuracy, formatKm, formatKmPosition } from '../../helpers/format';
import { GOOD_ACCURACY_MAX_M } from '../../services/tracking/fixLimits';
import type { TrackerState } from '../../services/tracking/types';

export const UNKNOWN_VALUE = '–';

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

type ReadoutState = {
  /** The current km, such as "5.1". Without one, `headline` and `detail` say why. */
  km: string | null;
  headline: string | null;
  detail: string | null;
  heading: string;
  accuracy: string;
  isLowAccuracy: boolean;
};

const EMPTY_READOUT: ReadoutState = {
  km: null,
  headline: null,
  detail: null,
  heading: UNKNOWN_VALUE,
  accuracy: UNKNOWN_VALUE,
  isLowAccuracy: false,
};

/** Only a current fix is shown as a measurement. */
export function getReadoutState({ status, position }: TrackerState): ReadoutState {
  if (status === 'failed') return { ...EMPTY_READOUT, headline: 'No GPS', detail: 'km unknown' };
  if (!position) return { ...EMPTY_READOUT, headline: 'Finding you', detail: 'Waiting for GPS' };

  const { fix, heading, distanceFromStartM, isOffRoute } = position;
  const kmPosition = formatKmPosition(distanceFromStartM);
  if (status !== 'tracking') {
    const wasOnRoute = distanceFromStartM !== null && !isOffRoute;
    const detail = wasOnRoute ? `Last at ${kmPosition}` : 'km unknown';
    return { ...EMPTY_READOUT, headline: 'GPS lost', detail };
  }

  const readout = {
    ...EMPTY_READOUT,
    heading: formatHeading(heading),
    accuracy: fix.accuracyM ? formatAccuracy(fix.accuracyM) : UNKNOWN_VALUE,
    isLowAccuracy: (fix.accuracyM ?? 0) > GOOD_ACCURACY_MAX_M,
  };
  if (distanceFromStartM === null) return { ...readout, headline: 'No route', detail: kmPosition };
  if (isOffRoute) return { ...readout, headline: 'Off route', detail: `Nearest ${kmPosition}` };
  return { ...readout, km: formatKm(distanceFromStartM) };
}

/** "NE 42°" */
function formatHeading(heading: number | null): string {
  if (heading === null) return UNKNOWN_VALUE;
  const pointIndex = Math.round(heading / 45) % COMPASS_POINTS.length;
  return `${COMPASS_POINTS[pointIndex]} ${Math.round(heading) % 360}°`;
}
