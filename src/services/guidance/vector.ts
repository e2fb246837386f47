import { EARTH_RADIUS_M, type GeoPoint, RADIANS_PER_DEGREE } from '../../utils/geo';

/** Metres from the Earth's centre. Longitude 180 and the poles are ordinary positions here. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

export function toVector({ lat, lng }: GeoPoint): Vector {
  const parallelRadiusM = EARTH_RADIUS_M * Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    x: parallelRadiusM * Math.cos(lng * RADIANS_PER_DEGREE),
    y: parallelRadiusM * Math.sin(lng * RADIANS_PER_DEGREE),
    z: EARTH_RADIUS_M * Math.sin(lat * RADIANS_PER_DEGREE),
  };
}

/** Returns the point on the surface above `vector`. */
export function toGeoPoint({ x, y, z }: Vector): GeoPoint {
  return {
    lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS_PER_DEGREE,
    lng: Math.atan2(y, x) / RADIANS_PER_DEGREE,
  };
}

export function measureChordM(from: Vector, to: Vector): number {
  const x = to.x - from.x;
  const y = to.y - from.y;
  const z = to.z - from.z;
  return Math.sqrt(x * x + y * y + z * z);
}

export function interpolate(from: Vector, to: Vector, fraction: number): Vector {
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
    z: from.z + (to.z - from.z) * fraction,
  };
}

/** Returns the point between `start` and `end` that is closest to `target`. */
export function projectOnEdge(target: Vector, start: Vector, end: Vector): Vector {
  const x = end.x - start.x;
  const y = end.y - start.y;
  const z = end.z - start.z;
  const squaredLength = x * x + y * y + z * z;
  if (squaredLength === 0) return start;
  const product = (target.x - start.x) * x + (target.y - start.y) * y + (target.z - start.z) * z;
  return interpolate(start, end, Math.min(Math.max(product / squaredLength, 0), 1));
}
