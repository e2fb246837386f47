import { readFileSync } from 'node:fs';
import path from 'node:path';

import { buildRoute, buildWaypoint } from '../../../../test/buildRoute';
import {
  EARTH_RADIUS_M,
  type GeoPoint,
  measureBearing,
  measureDistanceM,
  RADIANS_PER_DEGREE,
} from '../../../utils/geo';
import { buildCourse } from '../course';
import { advanceProgress, INITIAL_PROGRESS, type Progress } from '../progress';

const dataDirectory = process.env.REFERENCE_DATA_DIRECTORY;
const describeWithData = dataDirectory ? describe : describe.skip;

function readTrack(): GeoPoint[] {
  const text = readFileSync(
    path.join(dataDirectory!, 'gpx/death_valley_recorded_loop.gpx'),
    'utf8',
  );
  return [...text.matchAll(/<trkpt lat="(.+?)" lon="(.+?)"/g)].map(([, lat, lng]) => ({
    lat: Number(lat),
    lng: Number(lng),
  }));
}

function replay(route: ReturnType<typeof buildRoute>, positions: GeoPoint[]): Progress[] {
  const course = buildCourse(route);
  let progress = INITIAL_PROGRESS;
  return positions.map((position) => (progress = advanceProgress(course, progress, position)));
}

function shiftPoint({ lat, lng }: GeoPoint, bearing: number, distanceM: number): GeoPoint {
  const degrees = distanceM / EARTH_RADIUS_M / RADIANS_PER_DEGREE;
  return {
    lat: lat + degrees * Math.cos(bearing * RADIANS_PER_DEGREE),
    lng:
      lng + (degrees * Math.sin(bearing * RADIANS_PER_DEGREE)) / Math.cos(lat * RADIANS_PER_DEGREE),
  };
}

describeWithData('the recorded Death Valley loop', () => {
  it('never warns when replayed along itself', () => {
    const points = readTrack();

    const steps = replay(buildRoute({ points, waypoints: [] }), points);

    expect(steps.filter((step) => step.rejoinPoint)).toEqual([]);
    expect(steps).toHaveLength(1000);
  });

  it('warns when its longest straight is shifted 250 m sideways', () => {
    const points = readTrack();
    const lengthsM = points.slice(1).map((end, index) => measureDistanceM(points[index]!, end));
    const index = lengthsM.indexOf(Math.max(...lengthsM));
    const bearing = measureBearing(points[index]!, points[index + 1]!);
    const shiftedPoints = [0.4, 0.5, 0.6].map((fraction) =>
      shiftPoint(
        shiftPoint(points[index]!, bearing, lengthsM[index]! * fraction),
        bearing + 90,
        250,
      ),
    );

    const steps = replay(buildRoute({ points, waypoints: [] }), [
      ...points.slice(0, index + 1),
      ...shiftedPoints,
    ]);

    expect(steps.slice(-4).map((step) => step.rejoinPoint !== null)).toEqual([
      false,
      true,
      true,
      true,
    ]);
  });

  it('reaches waypoints along it in order, and then the finish', () => {
    const points = readTrack();
    const pointIndexes = [100, 250, 400, 550, 700, 850];
    const waypoints = pointIndexes.map((pointIndex, index) => {
      const alongM = buildRoute({ points: points.slice(0, pointIndex + 1) }).lengthKm * 1000;
      return buildWaypoint(index + 1, alongM, points[pointIndex]);
    });

    const steps = replay(buildRoute({ points, waypoints }), points);

    expect([...pointIndexes, 999].map((pointIndex) => steps[pointIndex]?.targetIndex)).toEqual([
      1, 2, 3, 4, 5, 6, 7,
    ]);
  });
});
