import type { GeoPoint } from './geo';

/** Decimal degrees with a point in every language, as map apps and rescue services read them. */
export function formatCoordinates({ lat, lng }: GeoPoint): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
