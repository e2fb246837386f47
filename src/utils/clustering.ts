import type { GeoPoint } from './geo';
import { getWorldSize, type MapViewport, projectLatitude, wrapLongitude } from './mapCamera';

/** Markers closer than this on screen would cover each other's number. */
export const CLUSTER_CELL = { width: 48, height: 36 };

/**
 * How far, in cells, a member may drift from its anchor before it leaves. Vehicles report at
 * different times, so neighbours at one threshold would split and merge with every message.
 */
const MAX_MEMBER_DISTANCE = 1.3;

const ROW_STRIDE = 1024;

/** The first member is the anchor: the cluster is drawn at its position and keyed by it. */
export type Cluster<Item> = [Item, ...Item[]];

interface Anchor<Item> {
  id: string;
  x: number;
  y: number;
  members: Cluster<Item>;
}

function isWithin<Item>(anchor: Anchor<Item>, x: number, y: number, distance: number): boolean {
  return Math.abs(anchor.x - x) < distance && Math.abs(anchor.y - y) < distance;
}

function findOverlappingAnchor<Item>(anchors: Map<number, Anchor<Item>>, x: number, y: number) {
  for (let row = Math.floor(y) - 1; row <= y + 1; row += 1) {
    for (let column = Math.floor(x) - 1; column <= x + 1; column += 1) {
      const anchor = anchors.get(row * ROW_STRIDE + column);
      if (anchor && isWithin(anchor, x, y, 1)) return anchor;
    }
  }
  return undefined;
}

/**
 * Returns a function that groups the items that would overlap, in linear time. Each item stays with
 * its anchor of the previous call at this zoom, joins an earlier anchor or becomes one, so keep the
 * item order stable. Items more than half a viewport outside the view are left out.
 */
export function createClusterer<Item extends { position: GeoPoint }>(
  getId: (item: Item) => string,
) {
  let previous = { worldSize: 0, anchorIds: new Map<string, string>() };

  return function clusterItems(
    items: readonly Item[],
    { camera, size }: MapViewport,
  ): Cluster<Item>[] {
    // Half-level steps keep a small pinch from regrouping everything.
    const worldSize = getWorldSize(Math.floor(camera.zoom * 2) / 2);
    if (worldSize !== previous.worldSize) previous.anchorIds.clear();
    const centerY = projectLatitude(camera.center.lat);
    const anchorsByCell = new Map<number, Anchor<Item>>();
    const anchorsById = new Map<string | undefined, Anchor<Item>>();
    const anchorIds = new Map<string, string>();

    for (const item of items) {
      const offsetX = (wrapLongitude(item.position.lng - camera.center.lng) / 360) * worldSize;
      const offsetY = (projectLatitude(item.position.lat) - centerY) * worldSize;
      if (Math.abs(offsetX) > size.width || Math.abs(offsetY) > size.height) continue;

      const id = getId(item);
      const x = offsetX / CLUSTER_CELL.width;
      const y = offsetY / CLUSTER_CELL.height;
      const previousAnchor = anchorsById.get(previous.anchorIds.get(id));
      const anchor =
        previousAnchor && isWithin(previousAnchor, x, y, MAX_MEMBER_DISTANCE)
          ? previousAnchor
          : findOverlappingAnchor(anchorsByCell, x, y);
      if (anchor) {
        anchor.members.push(item);
        anchorIds.set(id, anchor.id);
      } else {
        const newAnchor: Anchor<Item> = { id, x, y, members: [item] };
        anchorsByCell.set(Math.floor(y) * ROW_STRIDE + Math.floor(x), newAnchor);
        anchorsById.set(id, newAnchor);
      }
    }
    previous = { worldSize, anchorIds };
    return Array.from(anchorsById.values(), ({ members }) => members);
  };
}
