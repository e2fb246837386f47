import { type GeoPoint, measureDistanceM } from '../../utils/geo';

const MAX_DISTANT_POINT_COUNT = 3_000;
const DETAIL_RADIUS_M = 5_000;

/**
 * Returns a line that a map can draw: every point near `center`, and a sample elsewhere.
 * Short routes are returned as they are.
 */
export function thinSegments(segments: GeoPoint[][], center: GeoPoint | null): GeoPoint[][] {
  const pointCount = segments.reduce((sum, segment) => sum + segment.length, 0);
  const stride = Math.ceil(pointCount / MAX_DISTANT_POINT_COUNT);
  if (stride <= 1) return segments;

  return segments.map((segment) =>
    segment
      .flatMap((point, index) => {
        if (index % stride !== 0) return [];
        const isNear = center !== null && measureDistanceM(center, point) <= DETAIL_RADIUS_M;
        return isNear ? segment.slice(index, index + stride) : [point];
      })
      .concat(segment.slice(-1)),
  );
}
