import type { RouteRead, WaypointRead } from '../../api/generated/endpoints';
import { type GeoPoint, measureDistanceM } from '../../utils/geo';
import { RouteLine } from './RouteLine';

const FINISH_RADIUS_M = 90;
// A last waypoint this close to the end of the line is the finish.
const FINISH_TOLERANCE_M = 200;
const MAX_LOOP_GAP_M = 500;

type RouteGeometry = Pick<
  RouteRead,
  'points' | 'segmentStartIndexes' | 'hasLine' | 'lengthKm' | 'waypoints'
>;

export interface Target extends Omit<WaypointRead, 'number' | 'name' | 'type'> {
  /** Null for the end of a line that no waypoint marks. */
  label: Pick<WaypointRead, 'number' | 'name'> | null;
}

/** A route, prepared for guidance. */
export interface Course {
  /** Null for a route of waypoints only. */
  line: RouteLine | null;
  segments: GeoPoint[][];
  lengthM: number;
  isLoop: boolean;
  targets: Target[];
}

function splitSegments({ points, segmentStartIndexes }: RouteGeometry): GeoPoint[][] {
  return segmentStartIndexes.map((start, index) =>
    points.slice(start, segmentStartIndexes[index + 1]),
  );
}

export function buildCourse(route: RouteGeometry): Course {
  const start = route.points[0];
  const end = route.points.at(-1);
  if (!start || !end) throw new Error('route.points must not be empty');

  const lengthM = route.lengthKm * 1000;
  const targets: Target[] = route.waypoints
    .filter((waypoint) => waypoint.guidance !== 'never')
    .map(({ number, name, type: _type, ...waypoint }) => ({
      ...waypoint,
      label: { number, name },
    }));
  const lastTarget = targets.at(-1);
  if (!lastTarget || (route.hasLine && lengthM - lastTarget.alongM > FINISH_TOLERANCE_M)) {
    targets.push({
      ...end,
      label: null,
      alongM: lengthM,
      radiusM: FINISH_RADIUS_M,
      openRadiusM: null,
      // Without a line, this is a waypoint that gives no guidance.
      guidance: route.hasLine ? 'always' : 'within_open_radius',
    });
  }

  const segments = splitSegments(route);
  return {
    line: route.hasLine ? new RouteLine(segments) : null,
    segments,
    lengthM,
    isLoop: measureDistanceM(start, end) <= MAX_LOOP_GAP_M,
    targets,
  };
}
