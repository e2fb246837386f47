import { type GeoPoint, RADIANS_PER_DEGREE } from '../../utils/geo';
import { wrapLongitude } from '../../utils/mapCamera';

interface Point {
  x: number;
  y: number;
}

/**
 * Scales a route's segments to fit `width` by `height`, centred and undistorted.
 * A route that runs north to south is turned a quarter, because the box is wide.
 */
export function projectOutline(segments: GeoPoint[][], width: number, height: number): Point[][] {
  const origin = segments.flat()[0];
  if (!origin) return [];
  const longitudeScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const northUp = segments.map((segment) =>
    segment.map(({ lat, lng }) => ({
      // Wrapping the difference keeps a route across longitude 180 in one piece.
      x: wrapLongitude(lng - origin.lng) * longitudeScale,
      y: origin.lat - lat,
    })),
  );
  const isTall = measureExtent(northUp, 'y').size > measureExtent(northUp, 'x').size;
  const lines = isTall ? northUp.map((line) => line.map(({ x, y }) => ({ x: -y, y: x }))) : northUp;

  const horizontal = measureExtent(lines, 'x');
  const vertical = measureExtent(lines, 'y');
  if (horizontal.size === 0) return [];
  const scale = Math.min(width / horizontal.size, height / vertical.size);
  return lines.map((line) =>
    line.map(({ x, y }) => ({
      x: width / 2 + (x - horizontal.center) * scale,
      y: height / 2 + (y - vertical.center) * scale,
    })),
  );
}

function measureExtent(lines: Point[][], axis: keyof Point) {
  const values = lines.flat().map((point) => point[axis]);
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { size: max - min, center: (min + max) / 2 };
}
