import { z } from 'zod/v3';

import type { LocationReading } from '../../adapters/location';
import type { KeyValueStorage } from '../../adapters/storage';
import { createObservableState } from '../../utils/createObservableState';
import { type GeoPoint, measureBearing, measureDistanceM } from '../../utils/geo';
import { parseStoredJson } from '../../utils/parseStoredJson';
import { isAccurate } from '../sharing/fixCadence';
import type { Course } from './course';
import { type Instruments, readInstruments } from './instruments';
import { advanceProgress, INITIAL_PROGRESS, type Progress, selectTarget } from './progress';

// A receiver's heading is noise below walking speed.
const MIN_HEADING_SPEED_KMH = 3;
const MIN_HEADING_STEP_M = 10;
const CHECKPOINT_DISTANCE_M = 200;

const checkpointSchema = z.object({
  courseSignature: z.string(),
  targetIndex: z.number().int().nonnegative(),
  alongM: z.number(),
  isTargetPinned: z.boolean(),
  isPreviousValidated: z.boolean(),
});

export interface GuidanceState extends Instruments {
  targetIndex: number;
  alongM: number;
  /** The newest reading that was accurate enough to use. */
  reading: LocationReading | null;
  /** The direction of travel, kept while the vehicle stands still. */
  heading: number | null;
}

function deriveHeading(from: GeoPoint | null, to: GeoPoint): number | null {
  return from && measureDistanceM(from, to) >= MIN_HEADING_STEP_M ? measureBearing(from, to) : null;
}

export type Guidance = Awaited<ReturnType<typeof createGuidance>>;

/** Starts guidance on a stage, from the progress that was saved for it. */
export async function createGuidance(course: Course, stageId: string, storage: KeyValueStorage) {
  const storageKey = `guidance:${stageId}`;
  // A renamed waypoint or a new radius keeps the progress; another line discards it.
  const courseSignature = `${course.lengthM}:${course.targets.length}`;
  const checkpoint = parseStoredJson(
    await storage.getItem(storageKey).catch(() => null),
    checkpointSchema,
  );

  let progress: Progress = {
    ...INITIAL_PROGRESS,
    ...(checkpoint?.courseSignature === courseSignature && checkpoint),
  };
  let savedProgress = progress;
  let reading: LocationReading | null = null;
  let heading: number | null = null;
  const { getState, subscribe, updateState } = createObservableState(buildState());

  function buildState(): GuidanceState {
    const { targetIndex, alongM } = progress;
    return { ...readInstruments(course, progress), targetIndex, alongM, reading, heading };
  }

  function saveCheckpoint() {
    savedProgress = progress;
    // Parsing drops the position, which does not belong in storage.
    const text = JSON.stringify(checkpointSchema.parse({ ...progress, courseSignature }));
    storage
      .setItem(storageKey, text)
      .catch((error: unknown) => console.warn('Failed to save guidance progress', error));
  }

  function setProgress(nextProgress: Progress) {
    progress = nextProgress;
    const hasMoved = Math.abs(progress.alongM - savedProgress.alongM) >= CHECKPOINT_DISTANCE_M;
    if (hasMoved || progress.targetIndex !== savedProgress.targetIndex) saveCheckpoint();
    updateState(buildState());
  }

  /** Returns false for a reading that is too inaccurate to use. */
  function handleReading(nextReading: LocationReading): boolean {
    if (!isAccurate(nextReading)) return false;
    const { lat, lng, speedKmh } = nextReading;
    if ((speedKmh ?? 0) >= MIN_HEADING_SPEED_KMH) {
      heading = nextReading.heading ?? deriveHeading(reading, nextReading) ?? heading;
    }
    reading = nextReading;
    setProgress(advanceProgress(course, progress, { lat, lng }));
    return true;
  }

  return {
    course,
    getState,
    subscribe,
    handleReading,
    selectPreviousTarget: () =>
      setProgress(selectTarget(course, progress, progress.targetIndex - 1)),
    selectNextTarget: () => setProgress(selectTarget(course, progress, progress.targetIndex + 1)),
    restart: () => setProgress({ ...INITIAL_PROGRESS, position: progress.position }),
  };
}
