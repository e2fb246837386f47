import type { GeoPoint } from '../../utils/geo';
import {
  getWorldSize,
  projectLatitude,
  unprojectLatitude,
  wrapLongitude,
} from '../../utils/mapCamera';

/** In screen points: keeps a plate clear of the larger, selected one. */
const PLATE_SPACING = { x: 56, y: 40 };
const CELL_OFFSETS = [0, -1, 1, -2, 2, -3, 3, -4, 4];

/** Displacements in screen points, the shortest first. */
const DISPLACEMENTS = CELL_OFFSETS.flatMap((row) =>
  CELL_OFFSETS.map((column) => ({ x: column * PLATE_SPACING.x, y: row * PLATE_SPACING.y })),
).sort((first, second) => Math.hypot(first.x, first.y) - Math.hypot(second.x, second.y));

interface ScreenPoint {
  x: number;
  y: number;
}

function isOverlapping(first: ScreenPoint, second: ScreenPoint): boolean {
  return (
    Math.round(Math.abs(first.x - second.x)) < PLATE_SPACING.x &&
    Math.round(Math.abs(first.y - second.y)) < PLATE_SPACING.y
  );
}

/**
 * Gives each item a `platePosition` that no earlier plate covers at `zoom`. It is the item's own
 * `position` object when that is free.
 */
export function spreadPlates<Item extends { position: GeoPoint }>(
  items: readonly Item[],
  zoom: number,
): (Item & { platePosition: GeoPoint })[] {
  const worldSize = getWorldSize(zoom);
  const referenceLng = items[0]?.position.lng;
  const plates: ScreenPoint[] = [];

  return items.map((item) => {
    const x = (wrapLongitude(item.position.lng, referenceLng) / 360) * worldSize;
    const y = projectLatitude(item.position.lat) * worldSize;
    const plate = DISPLACEMENTS.map((offset) => ({ x: x + offset.x, y: y + offset.y })).find(
      (candidate) => !plates.some((other) => isOverlapping(candidate, other)),
    ) ?? { x, y };
    plates.push(plate);

    if (plate.x === x && plate.y === y) return { ...item, platePosition: item.position };
    const lat = unprojectLatitude(plate.y / worldSize);
    return { ...item, platePosition: { lat, lng: wrapLongitude((plate.x / worldSize) * 360) } };
  });
}
