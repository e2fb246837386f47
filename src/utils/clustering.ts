import type { GeoPoint } from './geo';
import { getWorldSize, type MapViewport, projectLatitude, wrapLongitude } from './mapCamera';

/** Markers closer than this on screen would cover each other's number. */
export const CLUSTER_CELL = { width: 48, height: 36 };

const ROW_STRIDE = 1024;

/** The first member is the anchor: the cluster is drawn at its position and keyed by it. */
export type Cluster<Item> = [Item, ...Item[]];

interface Anchor<Item> {
  x: number;
  y: number;
  members: Cluster<Item>;
}

function findOverlappingAnchor<Item>(anchors: Map<number, Anchor<Item>>, x: number, y: number) {
  for (let row = Math.floor(y) - 1; row <= y + 1; row += 1) {
    for (let column = Math.floor(x) - 1; column <= x + 1; column += 1) {
      const anchor = anchors.get(row * ROW_STRIDE + column);
      if (anchor && Math.abs(anchor.x - x) < 1 && Math.abs(anchor.y - y) < 1) return anchor;
    }
  }
  return undefined;
}

/**
 * Groups the items that would overlap, in linear time. Each item joins an earlier anchor or
 * becomes one, so a stable item order keeps the clusters stable while vehicles move. Items more
 * than half a viewport outside the view are left out.
 */
export function clusterItems<Item extends { position: GeoPoint }>(
  items: readonly Item[],
  { camera, size }: MapViewport,
): Cluster<Item>[] {
  // Half-level steps keep a small pinch from regrouping everything.
  const worldSize = getWorldSize(Math.floor(camera.zoom * 2) / 2);
  const centerY = projectLatitude(camera.center.lat);
  const anchors = new Map<number, Anchor<Item>>();

  for (const item of items) {
    const offsetX = (wrapLongitude(item.position.lng - camera.center.lng) / 360) * worldSize;
    const offsetY = (projectLatitude(item.position.lat) - centerY) * worldSize;
    if (Math.abs(offsetX) > size.width || Math.abs(offsetY) > size.height) continue;

    const x = offsetX / CLUSTER_CELL.width;
    const y = offsetY / CLUSTER_CELL.height;
    const anchor = findOverlappingAnchor(anchors, x, y);
    if (anchor) anchor.members.push(item);
    else anchors.set(Math.floor(y) * ROW_STRIDE + Math.floor(x), { x, y, members: [item] });
  }
  return Array.from(anchors.values(), ({ members }) => members);
}
