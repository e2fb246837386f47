import type { GeoPoint } from './geo';
import { wrapLongitude } from './mapCamera';

/** Cuts a line where it crosses longitude 180, which maps otherwise draw around the world. */
export function splitAtAntimeridian(points: readonly GeoPoint[]): GeoPoint[][] {
  let part: GeoPoint[] = [];
  const parts = [part];
  for (const point of points) {
    const previous = part[part.length - 1];
    if (previous && Math.abs(point.lng - previous.lng) > 180) {
      const edgeLng = Math.sign(previous.lng) * 180;
      const spanLng = wrapLongitude(point.lng, previous.lng) - previous.lng;
      const fraction = spanLng === 0 ? 0 : (edgeLng - previous.lng) / spanLng;
      const lat = previous.lat + (point.lat - previous.lat) * fraction;
      part.push({ lat, lng: edgeLng });
      part = [{ lat, lng: -edgeLng }];
      parts.push(part);
    }
    part.push(point);
  }
  return parts.filter(({ length }) => length > 1);
}
