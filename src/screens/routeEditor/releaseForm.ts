import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';

import { toIntlTimeZone } from '../../utils/format/timeZoneAliases';

/** A release time as the organizer sees it: on the event's clock. */
export interface ReleaseValues {
  isScheduled: boolean;
  date: string;
  time: string;
}

const DEFAULT_TIME = '06:00';

export function toReleaseValues(
  releaseAt: string | null,
  stageDate: string,
  timeZone: string,
): ReleaseValues {
  if (!releaseAt) return { isScheduled: false, date: stageDate, time: DEFAULT_TIME };
  const localTime = new TZDate(releaseAt, toIntlTimeZone(timeZone));
  return {
    isScheduled: true,
    date: format(localTime, 'yyyy-MM-dd'),
    time: format(localTime, 'HH:mm'),
  };
}

export function toReleaseAt(
  { isScheduled, date, time }: ReleaseValues,
  timeZone: string,
): string | null {
  if (!isScheduled) return null;
  const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return new Date(
    new TZDate(year, month - 1, day, hours, minutes, toIntlTimeZone(timeZone)).getTime(),
  ).toISOString();
}
