import type { Coordinate } from '../../lib/position';
import type { MapRoute } from '../../services/device';
import {
  hasCollision,
  LABEL_HEIGHT_DP,
  PIN_SIZE_DP,
  type LabelMarker,
  type MapMarker,
} from './markers';
import { getScale, toWorldPoint } from './mercator';
import { createSpatialIndex } from './spatialIndex';

type Label = Pick<LabelMarker, 'text' | 'tone' | 'routeIds'> & { coordinate: Coordinate };

const MERGE_RADIUS_DP = 24;
const MAX_MERGED_NAME_COUNT = 3;
const CHARACTER_WIDTH_DP = 8;
const NARROW_CHARACTERS = /[ ·1irt]/g;
const LABEL_PADDING_DP = 20;
const PIN_CLEARANCE_DP = PIN_SIZE_DP / 2 + 3;

export function listEndpointLabels(routes: MapRoute[]): Label[] {
  return routes.flatMap(({ routePoints }): Label[] => {
    const start = routePoints[0];
    const finish = routePoints[routePoints.length - 1];
    if (!start || !finish) return [];
    return [
      { text: 'Start', tone: 'start', routeIds: [], coordinate: start },
      { text: 'Finish', tone: 'default', routeIds: [], coordinate: finish },
    ];
  });
}

export function listRouteLabels(routes: MapRoute[]): Label[] {
  return routes.flatMap(({ id, label, isMuted, routePoints: [start] }): Label[] =>
    start && label
      ? [{ text: label, tone: isMuted ? 'muted' : 'default', routeIds: [id], coordinate: start }]
      : [],
  );
}

/** Merges labels that share a point, as repeated runs do, and shifts each clear of `obstacles`. */
export function layOutLabels(labels: Label[], obstacles: MapMarker[], zoom: number): LabelMarker[] {
  const scale = getScale(zoom);
  const markers: LabelMarker[] = [];
  for (const label of mergeLabels(labels, scale)) {
    const marker = listCandidates(label).find(
      (candidate) =>
        !hasCollision(candidate, markers, scale) && !hasCollision(candidate, obstacles, scale),
    );
    // A label without a free position appears at a higher zoom.
    if (marker) markers.push(marker);
  }
  return markers;
}

function mergeLabels(labels: Label[], scale: number): Label[] {
  const index = createSpatialIndex<Label[]>(MERGE_RADIUS_DP);
  const groups: [Label, ...Label[]][] = [];
  for (const label of labels) {
    const { x, y } = toWorldPoint(label.coordinate);
    const scaledPoint = { x: x * scale, y: y * scale };
    const nearbyGroup = index.findNearest(scaledPoint);
    if (nearbyGroup) {
      nearbyGroup.push(label);
    } else {
      const group: [Label] = [label];
      index.addItem(scaledPoint, group);
      groups.push(group);
    }
  }

  return groups.map((group) => ({
    coordinate: group[0].coordinate,
    text:
      group.length > MAX_MERGED_NAME_COUNT
        ? `${group[0].text} +${group.length - 1}`
        : group.map((label) => label.text).join(' · '),
    tone: group.find((label) => label.tone !== 'muted')?.tone ?? 'muted',
    routeIds: group.flatMap((label) => label.routeIds),
  }));
}

function estimateWidth(text: string): number {
  const narrowCount = text.match(NARROW_CHARACTERS)?.length ?? 0;
  return (text.length - narrowCount / 2) * CHARACTER_WIDTH_DP + LABEL_PADDING_DP;
}

/**
 * Returns the label in each position that still identifies its point, in order of preference:
 * centred on the point, touching it with an edge, and beside a pin on the point.
 */
function listCandidates({ coordinate, ...label }: Label): LabelMarker[] {
  const width = estimateWidth(label.text);
  const edge = { x: width / 2, y: LABEL_HEIGHT_DP / 2 };
  const pastPin = { x: edge.x + PIN_CLEARANCE_DP, y: edge.y + PIN_CLEARANCE_DP };
  // The positions that are least likely to leave a fitted view come first.
  const offsets = [
    { x: 0, y: 0 },
    ...[edge.y, -edge.y].map((y) => ({ x: 0, y })),
    ...[edge.x, -edge.x, pastPin.x, -pastPin.x].map((x) => ({ x, y: 0 })),
    ...[-pastPin.y, pastPin.y].map((y) => ({ x: 0, y })),
  ];
  return offsets.map((offset) => ({
    ...label,
    kind: 'label',
    key: `label:${label.text}:${label.routeIds.join()}`,
    point: toWorldPoint(coordinate),
    size: {
      width: width + 2 * Math.abs(offset.x),
      height: LABEL_HEIGHT_DP + 2 * Math.abs(offset.y),
    },
    width,
    offset,
  }));
}
