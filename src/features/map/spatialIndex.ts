import type { Point } from './mercator';

export type SpatialIndex<Item> = {
  addItem: (point: Point, item: Item) => void;
  /** Returns the closest item within the index's radius of `point`. */
  findNearest: (point: Point) => Item | undefined;
};

/** More cells than span the world at the highest zoom, and small enough for an exact key. */
const MAX_CELLS_PER_AXIS = 2 ** 26;

/** Creates a grid hash whose lookups take constant time while its items do not overlap. */
export function createSpatialIndex<Item>(radius: number): SpatialIndex<Item> {
  const cells = new Map<number, { point: Point; item: Item }[]>();
  const getCellKey = (x: number, y: number): number =>
    Math.floor(x / radius) * MAX_CELLS_PER_AXIS + Math.floor(y / radius);

  return {
    addItem(point, item) {
      const key = getCellKey(point.x, point.y);
      cells.set(key, [...(cells.get(key) ?? []), { point, item }]);
    },
    findNearest({ x, y }) {
      let nearest: Item | undefined;
      let nearestDistance = radius;
      for (const offsetX of [-radius, 0, radius]) {
        for (const offsetY of [-radius, 0, radius]) {
          for (const { point, item } of cells.get(getCellKey(x + offsetX, y + offsetY)) ?? []) {
            const distance = Math.hypot(point.x - x, point.y - y);
            if (distance < nearestDistance) {
              nearest = item;
              nearestDistance = distance;
            }
          }
        }
      }
      return nearest;
    },
  };
}
