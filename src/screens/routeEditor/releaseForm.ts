import { toInstant, toZonedTime, type ZonedTime } from '../../utils/format/zonedTime';

/** A release time as the organizer sees it: on the event's clock. */
export interface ReleaseValues extends ZonedTime {
  isScheduled: boolean;
}

const DEFAULT_TIME = '06:00';

export function toReleaseValues(
  releaseAt: string | null,
  stageDate: string,
  timeZone: string,
): ReleaseValues {
  if (!releaseAt) return { isScheduled: false, date: stageDate, time: DEFAULT_TIME };
  return { isScheduled: true, ...toZonedTime(releaseAt, timeZone) };
}

export function toReleaseAt(release: ReleaseValues, timeZone: string): string | null {
  return release.isScheduled ? toInstant(release, timeZone) : null;
}
