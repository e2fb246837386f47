import fc from 'fast-check';

import { buildPoint } from '../../../../test/buildRoute';
import { RouteLine } from '../RouteLine';
import { thinSegments } from '../thinSegments';

const coordinate = fc.integer({ min: -3000, max: 3000 });
const point = fc.tuple(coordinate, coordinate).map(([eastM, northM]) => buildPoint(eastM, northM));

describe('RouteLine', () => {
  it('finds the same offset as a search of every edge', () => {
    const property = fc.property(
      fc.array(point, { minLength: 2, maxLength: 80, size: 'max' }),
      point,
      (points, position) => {
        const edges = points
          .slice(1)
          .map((_end, index) => new RouteLine([points.slice(index, index + 2)]));
        const expectedM = Math.min(...edges.map((edge) => edge.findNearest(position).offsetM));

        expect(new RouteLine([points]).findNearest(position).offsetM).toBeCloseTo(expectedM, 3);
      },
    );
    fc.assert(property, { seed: 5, numRuns: 60 });
  });

  it('follows the surface along a 200 km edge', () => {
    const line = new RouteLine([[buildPoint(0), buildPoint(200_000)]]);

    expect(line.findNearest(buildPoint(101_000)).offsetM).toBeLessThan(1);
  });

  it('measures a line across longitude 180', () => {
    const line = new RouteLine([
      [
        { lat: 0, lng: 179.99 },
        { lat: 0, lng: -179.99 },
      ],
    ]);

    expect(line.findAlongM({ lat: 0, lng: 180 }, 0, 200)).toBeCloseTo(1112, 0);
  });
});

describe('thinSegments', () => {
  const segment = Array.from({ length: 30_000 }, (_value, index) => buildPoint(index * 10));
  const thinned = thinSegments([segment], buildPoint(150_000)).flat();

  it('bounds the number of points of a long route', () => {
    expect(thinned.length).toBeLessThan(4_100);
  });

  it('keeps every point near the vehicle', () => {
    expect(thinned).toEqual(expect.arrayContaining(segment.slice(14_990, 15_010)));
  });
});
