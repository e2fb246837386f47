import { type GeoPoint, measureBearing, measureDistanceM } from '../../utils/geo';
import type { Course, Target } from './course';
import type { Progress } from './progress';

// The Dakar's usual radius, for a masked waypoint whose file gives none.
const DEFAULT_OPEN_RADIUS_M = 800;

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
  const direction = measureDirection(progress.position, target);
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
