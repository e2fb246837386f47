import { addDays } from 'date-fns/addDays';

import type { EventRead, StageRead } from '../../../api/generated/endpoints';
import { parseCalendarDate, toCalendarDate } from '../../../utils/format';

/** Returns the number and day that follow the last of `stages`, within the event's dates. */
export function suggestNextStage(
  event: Pick<EventRead, 'startDate' | 'endDate'>,
  stages: Pick<StageRead, 'number' | 'date'>[],
) {
  const lastStage = stages.at(-1);
  if (!lastStage) return { number: 1, date: event.startDate };
  const nextDay = toCalendarDate(addDays(parseCalendarDate(lastStage.date), 1));
  return { number: lastStage.number + 1, date: nextDay < event.endDate ? nextDay : event.endDate };
}
