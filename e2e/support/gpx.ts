import { offsetCoordinate } from '../../src/helpers/geometry';
import type { Coordinate } from '../../src/lib/position';

const FIRST_START = { lat: 50.4, lng: 5.9 };
const START_SPACING_M = 3500;
const POINT_SPACING_M = 25;

/** Returns a winding route that never crosses itself. Each stage number has its own. */
export function buildRoute(stageNumber = 1, lengthM = 10_000): Coordinate[] {
  let point = offsetCoordinate(FIRST_START, (stageNumber - 1) * START_SPACING_M, 0);
  const points = [point];
  for (let distanceM = 0; distanceM < lengthM; distanceM += POINT_SPACING_M) {
    const heading = Math.sin(distanceM / 700 + stageNumber) + 0.5 * Math.sin(distanceM / 230);
    const eastM = Math.sin(heading) * POINT_SPACING_M;
    point = offsetCoordinate(point, eastM, Math.cos(heading) * POINT_SPACING_M);
    points.push(point);
  }
  return points;
}

/** Returns a GPX document with one track for each entry of `tracks`. */
export function buildGpx(tracks: { name?: string; points: Coordinate[] }[]) {
  const trackElements = tracks.map(({ name, points }) => {
    const nameElement = name ? `<name>${name}</name>` : '';
    const pointElements = points.map(({ lat, lng }) => `<trkpt lat="${lat}" lon="${lng}"/>`);
    return `<trk>${nameElement}<trkseg>${pointElements.join('')}</trkseg></trk>`;
  });
  return `<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${trackElements.join('')}</gpx>`;
}
