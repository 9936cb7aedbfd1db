import type { Coordinate } from '../lib/position';
import type { Incident, RoutePoint } from '../services/api/types';
import { measureBearing, measureDistance, toRadians } from './geometry';
import type { Movement, MovementStep, RoutePosition } from './movement';
import { findRoutePasses, OFF_ROUTE_OFFSET_M } from './routePasses';

/** Passes this close to each other can be the same road. */
const SAME_ROAD_MARGIN_M = 15;

/** The stretch of the route around a hazard that lies within the alert radius. */
type AlertZone = { startM: number; hazardM: number; endM: number };

export type Hazard = Coordinate & {
  incident: Incident;
  /** One per lap that passes the hazard. Empty when it is off route. */
  zones: AlertZone[];
};

export type HazardAhead = {
  incident: Incident;
  /** By road while the user follows the route, otherwise in a straight line. */
  distanceM: number;
  /** False while the road to the hazard still leaves the alert radius, as on a loop. */
  isFinalApproach: boolean;
};

/** An acknowledged incident is still a hazard; only resolving it ends that. */
export function isActiveHazard(incident: Incident): boolean {
  return incident.isHazard && incident.status !== 'resolved';
}

/** `routePoints` is empty while the route has not loaded. */
export function locateHazards(
  incidents: Incident[],
  routePoints: RoutePoint[],
  alertRadiusM: number,
): Hazard[] {
  return incidents.filter(isActiveHazard).flatMap((incident) => {
    const { lat, lng, distanceFromStartM } = incident;
    if (lat === null || lng === null) return [];

    const routeDistancesM = findRoutePasses(routePoints, { lat, lng }, SAME_ROAD_MARGIN_M)
      .filter((pass) => pass.offsetM <= OFF_ROUTE_OFFSET_M)
      .map((pass) => pass.distanceFromStartM);
    // The reporter's km can name a hairpin leg other than the one nearest to their fix.
    if (routeDistancesM.length > 0 && distanceFromStartM !== null) {
      routeDistancesM.push(distanceFromStartM);
    }
    const isOutsideRadius = (point: RoutePoint): boolean =>
      measureDistance(point, { lat, lng }) > alertRadiusM;
    const zones = routeDistancesM.map((hazardM) =>
      findAlertZone(routePoints, hazardM, isOutsideRadius),
    );
    return { incident, lat, lng, zones };
  });
}

function findAlertZone(
  routePoints: RoutePoint[],
  hazardM: number,
  isOutsideRadius: (point: RoutePoint) => boolean,
): AlertZone {
  const start = routePoints.findLast(
    (point) => point.distanceM < hazardM && isOutsideRadius(point),
  );
  const end = routePoints.find((point) => point.distanceM > hazardM && isOutsideRadius(point));
  return { startM: start?.distanceM ?? -Infinity, hazardM, endM: end?.distanceM ?? Infinity };
}

type ProximityInput = {
  hazards: Hazard[];
  position: RoutePosition;
  movement: Movement;
  alertRadiusM: number;
  /** The previous result. A user who stops keeps these hazards and gains no others. */
  previousHazardsAhead: HazardAhead[];
};

/** Returns the hazards within the radius that the user is moving toward, nearest first. */
export function findHazardsAhead(input: ProximityInput): HazardAhead[] {
  const { hazards, position, movement, alertRadiusM, previousHazardsAhead } = input;
  const { lastStep, isMoving } = movement;
  if (!lastStep) return [];

  const previousIds = new Set(previousHazardsAhead.map(({ incident }) => incident.id));
  return hazards
    .filter((hazard) => isMoving || previousIds.has(hazard.incident.id))
    .filter((hazard) => measureDistance(position.fix, hazard) <= alertRadiusM)
    .map((hazard) => measureApproach(hazard, position, lastStep))
    .filter(({ distanceM }) => distanceM > 0)
    .sort((first, second) => first.distanceM - second.distanceM);
}

/** The result's `distanceM` is negative when the hazard is behind. */
function measureApproach(
  hazard: Hazard,
  { fix, distanceFromStartM }: RoutePosition,
  { bearing, routeDirection }: MovementStep,
): HazardAhead {
  const { incident, zones } = hazard;
  if (routeDirection === null || distanceFromStartM === null || zones.length === 0) {
    const alignment = Math.cos(toRadians(measureBearing(fix, hazard) - bearing));
    const distanceM = measureDistance(fix, hazard) * Math.sign(alignment);
    return { incident, distanceM, isFinalApproach: true };
  }

  // Only the nearest pass counts: a hazard just passed is not ahead because of the next lap.
  return zones
    .map(({ startM, hazardM, endM }) => ({
      incident,
      distanceM: (hazardM - distanceFromStartM) * routeDirection,
      isFinalApproach: startM <= distanceFromStartM && distanceFromStartM <= endM,
    }))
    .reduce((first, second) =>
      Math.abs(second.distanceM) < Math.abs(first.distanceM) ? second : first,
    );
}
