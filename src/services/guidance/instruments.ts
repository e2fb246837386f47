import { type GeoPoint, measureBearing, measureDistanceM } from '../../utils/geo';
import type { Course, Target } from './course';
import type { Progress } from './progress';
import type { RouteLine } from './RouteLine';

// The Dakar's usual radius, for a masked waypoint whose file gives none.
const DEFAULT_OPEN_RADIUS_M = 800;
// How far ahead on the line the arrow points while no waypoint is left.
const LOOK_AHEAD_M = 200;

export interface Direction {
  destination: GeoPoint;
  distanceM: number;
  bearing: number;
}

export interface Instruments {
  /** Null after the finish. */
  target: Target | null;
  /** The roadbook's rules forbid pointing at the target from here. */
  isTargetMasked: boolean;
  /** Null without a position, and while the target is masked. */
  toTarget: Direction | null;
  /** The way back to the line; null while on route. */
  toRoute: Direction | null;
  remainingM: number | null;
}

function measureDirection(from: GeoPoint | null, to: GeoPoint | null): Direction | null {
  return (
    from &&
    to && {
      destination: to,
      distanceM: measureDistanceM(from, to),
      bearing: measureBearing(from, to),
    }
  );
}

/** A straight line to the finish can lead away from the route, and on a loop it points back. */
function measureDirectionAlongLine(
  line: RouteLine,
  finish: Target,
  { position, alongM }: Progress,
): Direction | null {
  const direction = measureDirection(position, line.findPointAt(alongM + LOOK_AHEAD_M));
  return direction && { ...direction, distanceM: Math.max(finish.alongM - alongM, 0) };
}

function isMasked(target: Target, progress: Progress, direction: Direction | null): boolean {
  if (target.guidance === 'always') return false;
  if (target.guidance === 'after_previous' && progress.isPreviousValidated) return false;
  return !direction || direction.distanceM > (target.openRadiusM ?? DEFAULT_OPEN_RADIUS_M);
}

export function readInstruments(course: Course, progress: Progress): Instruments {
  const target = course.targets[progress.targetIndex];
  if (!target) {
    return { target: null, isTargetMasked: false, toTarget: null, toRoute: null, remainingM: 0 };
  }
  const direction =
    course.line && !target.label
      ? measureDirectionAlongLine(course.line, target, progress)
      : measureDirection(progress.position, target);
  const isTargetMasked = isMasked(target, progress, direction);
  const toTarget = isTargetMasked ? null : direction;
  const remainingM = course.line
    ? Math.max(course.lengthM - progress.alongM, 0)
    : toTarget && toTarget.distanceM + course.lengthM - target.alongM;
  return {
    target,
    isTargetMasked,
    toTarget,
    toRoute: measureDirection(progress.position, progress.rejoinPoint),
    remainingM,
  };
}
