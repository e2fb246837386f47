import { type GeoPoint, measureDistanceM } from '../../utils/geo';
import type { Course, Target } from './course';
import { measureChordM, projectOnEdge, toVector } from './vector';

const OFF_ROUTE_THRESHOLD_M = 200;
// The gap to the threshold above keeps receiver noise from toggling the warning.
const BACK_ON_ROUTE_THRESHOLD_M = 150;
// A longer jump between two fixes says nothing about the path that was driven.
const MAX_STEP_M = 2_000;
// The vehicle must follow the line this far before waypoints behind it count as missed,
// so that crossing a later part of the route skips nothing.
const MIN_FOLLOWED_M = 300;
// How far before a waypoint, along the line, the same pass of the line can begin.
const SAME_PASS_TOLERANCE_M = 500;

export interface Progress {
  /** Index in `course.targets`; equal to its length after the finish. */
  targetIndex: number;
  alongM: number;
  /** The crew went back to this target, so being beyond it does not skip it. */
  isTargetPinned: boolean;
  /** The previous target was reached, not skipped. An eclipse waypoint depends on it. */
  isPreviousValidated: boolean;
  position: GeoPoint | null;
  /** Distance driven forward along the line since the vehicle joined it. */
  followedM: number;
  /** The nearest point of the line while the vehicle is off route. */
  rejoinPoint: GeoPoint | null;
}

export const INITIAL_PROGRESS: Progress = {
  targetIndex: 0,
  alongM: 0,
  isTargetPinned: false,
  isPreviousValidated: true,
  position: null,
  followedM: 0,
  rejoinPoint: null,
};

/** `stepM` is null when no previous fix connects to `position`. */
function followLine(
  { line }: Course,
  progress: Progress,
  position: GeoPoint,
  stepM: number | null,
): Progress {
  if (!line) return progress;
  const thresholdM = progress.rejoinPoint ? BACK_ON_ROUTE_THRESHOLD_M : OFF_ROUTE_THRESHOLD_M;
  const alongM = line.findAlongM(position, progress.alongM + (stepM ?? 0), thresholdM);
  if (alongM === null)
    return { ...progress, followedM: 0, rejoinPoint: line.findNearest(position).point };

  const advanceM = alongM - progress.alongM;
  // Bends make the line longer than the step, but a jump to another pass is far longer.
  const isContinuous =
    !progress.rejoinPoint && stepM !== null && Math.abs(advanceM) <= 3 * stepM + 50;
  const followedM = isContinuous ? Math.max(progress.followedM + advanceM, 0) : 0;
  return { ...progress, alongM, followedM, rejoinPoint: null };
}

function isTargetReached(
  { line }: Course,
  progress: Progress,
  target: Target,
  path: [GeoPoint, GeoPoint],
): boolean {
  const center = toVector(target);
  const closest = projectOnEdge(center, toVector(path[0]), toVector(path[1]));
  if (measureChordM(center, closest) > target.radiusM) return false;
  // The start of a loop and the first pass of a crossing lie inside a later target's radius.
  const isEarlierPass = progress.alongM < target.alongM - target.radiusM - SAME_PASS_TOLERANCE_M;
  return !line || !isEarlierPass || line.findNearest(target).offsetM > OFF_ROUTE_THRESHOLD_M;
}

function isTargetMissed(course: Course, progress: Progress, target: Target): boolean {
  // Crews often drive to the start of a loop along its last kilometres.
  const isApproachingStart =
    course.isLoop && progress.targetIndex === 0 && progress.alongM > course.lengthM / 2;
  return (
    !progress.isTargetPinned &&
    !isApproachingStart &&
    progress.followedM >= MIN_FOLLOWED_M &&
    progress.alongM > target.alongM + target.radiusM + OFF_ROUTE_THRESHOLD_M
  );
}

/** Returns the progress after the vehicle moved to `position`. */
export function advanceProgress(course: Course, previous: Progress, position: GeoPoint): Progress {
  const isConnected =
    previous.position && measureDistanceM(previous.position, position) <= MAX_STEP_M;
  const origin = (isConnected && previous.position) || position;
  const stepM = isConnected ? measureDistanceM(origin, position) : null;
  let progress: Progress = { ...followLine(course, previous, position, stepM), position };

  for (const target of course.targets.slice(progress.targetIndex)) {
    const isReached = isTargetReached(course, progress, target, [origin, position]);
    if (!isReached && !isTargetMissed(course, progress, target)) break;
    progress = {
      ...progress,
      targetIndex: progress.targetIndex + 1,
      isTargetPinned: false,
      isPreviousValidated: isReached,
    };
  }
  return progress;
}

/** Returns the progress after the crew chose the target at `index` by hand. */
export function selectTarget(course: Course, progress: Progress, index: number): Progress {
  const targetIndex = Math.min(Math.max(index, 0), course.targets.length - 1);
  if (targetIndex === progress.targetIndex) return progress;
  const target = course.targets[targetIndex];
  const previousAlongM = course.targets[targetIndex - 1]?.alongM ?? 0;
  return {
    ...progress,
    targetIndex,
    // The choice also tells which pass of a loop or a crossing the vehicle is on.
    alongM: Math.min(Math.max(progress.alongM, previousAlongM), target?.alongM ?? Infinity),
    followedM: 0,
    isTargetPinned: targetIndex < progress.targetIndex,
    isPreviousValidated: targetIndex === 0,
  };
}
