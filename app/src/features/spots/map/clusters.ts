import type { Coordinates } from '@atobanashi/contract/features/geography';
import { MAX_ZOOM } from '../../../platform/map';
import { projectCoordinates, type Point } from './projection';

// In points. A pin's touch target is 44, so no two targets overlap.
const CLUSTER_SPACING = 48;
export const PIN_LABEL_WIDTH = 112;
const LABELED_PIN_HEIGHT = 68;

export interface Cluster<Item> {
  /** The cluster is drawn at its first item. */
  items: [Item, ...Item[]];
  point: Point;
}

function isWithinOffset(first: Point, second: Point, width: number, height: number): boolean {
  return Math.abs(first.x - second.x) < width && Math.abs(first.y - second.y) < height;
}

/** Groups the items whose pins would overlap at `zoom`. Earlier items keep their positions. */
export function createClusters<Item extends Coordinates>(
  items: Item[],
  zoom: number,
): Cluster<Item>[] {
  const clusters: Cluster<Item>[] = [];
  for (const item of items) {
    const point = projectCoordinates(item, zoom);
    const overlapping = clusters.find((cluster) =>
      isWithinOffset(cluster.point, point, CLUSTER_SPACING, CLUSTER_SPACING),
    );
    if (overlapping) overlapping.items.push(item);
    else clusters.push({ items: [item], point });
  }
  return clusters;
}

export function canShowLabel(cluster: Cluster<unknown>, clusters: Cluster<unknown>[]): boolean {
  return clusters.every(
    (other) =>
      other === cluster ||
      !isWithinOffset(cluster.point, other.point, PIN_LABEL_WIDTH, LABELED_PIN_HEIGHT),
  );
}

/** Returns the lowest integer zoom above `currentZoom` at which `items` split, if there is one. */
export function findExpansionZoom(items: Coordinates[], currentZoom: number): number | undefined {
  for (let zoom = Math.floor(currentZoom) + 1; zoom <= MAX_ZOOM; zoom += 1) {
    if (createClusters(items, zoom).length > 1) return zoom;
  }
  return undefined;
}
