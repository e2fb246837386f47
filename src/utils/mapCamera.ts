import { type GeoPoint, RADIANS_PER_DEGREE } from './geo';

export interface MapCamera {
  center: GeoPoint;
  /** The world is 256 × 2^zoom points wide. */
  zoom: number;
}

export interface ViewportSize {
  width: number;
  height: number;
}

export interface MapViewport {
  camera: MapCamera;
  size: ViewportSize;
}

export interface ViewportPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

const MAX_MERCATOR_LAT = 85.05;

export function getWorldSize(zoom: number): number {
  return 256 * 2 ** zoom;
}

/** Returns the longitude equivalent to `lng` that is within 180° of `referenceLng`. */
export function wrapLongitude(lng: number, referenceLng = 0): number {
  const offset = lng - referenceLng;
  return Math.abs(offset) <= 180 ? lng : lng - 360 * Math.round(offset / 360);
}

/** Returns the Web Mercator y coordinate: 0 at the northern edge, 1 at the southern edge. */
export function projectLatitude(lat: number): number {
  const clampedLat = Math.max(-MAX_MERCATOR_LAT, Math.min(MAX_MERCATOR_LAT, lat));
  return 0.5 - Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
}

export function unprojectLatitude(y: number): number {
  return Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}

/** Returns the camera that shows `point` in the middle of the area that `padding` leaves. */
export function centerCamera(point: GeoPoint, zoom: number, padding: ViewportPadding): MapCamera {
  const worldSize = getWorldSize(zoom);
  const offsetX = (padding.right - padding.left) / 2 / worldSize;
  const offsetY = (padding.bottom - padding.top) / 2 / worldSize;
  const lat = unprojectLatitude(projectLatitude(point.lat) + offsetY);
  return { center: { lat, lng: wrapLongitude(point.lng + offsetX * 360) }, zoom };
}

/** Returns the closest camera that shows all `points`, or null when there are none. */
export function fitCamera(
  points: readonly GeoPoint[],
  viewport: ViewportSize & { padding: ViewportPadding; maxZoom: number },
): MapCamera | null {
  const firstPoint = points[0];
  if (!firstPoint) return null;

  let [west, east, south, north] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const point of points) {
    const lng = wrapLongitude(point.lng, firstPoint.lng);
    west = Math.min(west, lng);
    east = Math.max(east, lng);
    south = Math.min(south, point.lat);
    north = Math.max(north, point.lat);
  }

  const { padding } = viewport;
  const width = Math.max(1, viewport.width - padding.left - padding.right);
  const height = Math.max(1, viewport.height - padding.top - padding.bottom);
  const [top, bottom] = [projectLatitude(north), projectLatitude(south)];
  const worldSize = Math.min(width / ((east - west) / 360), height / (bottom - top));
  const zoom = Math.max(0, Math.min(viewport.maxZoom, Math.log2(worldSize / getWorldSize(0))));
  const middle = { lat: unprojectLatitude((top + bottom) / 2), lng: (west + east) / 2 };
  return centerCamera(middle, zoom, padding);
}
