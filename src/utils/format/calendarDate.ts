import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { DateLocale, DateStyle } from './dateLocales';

/** Parses `YYYY-MM-DD` as local midnight; `new Date` would shift it a day west of Greenwich. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

/** Returns the local day of `date` as `YYYY-MM-DD`. */
export function toCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function formatCalendarDate(
  calendarDate: string,
  style: DateStyle,
  { locale, patterns }: DateLocale,
): string {
  return format(parseCalendarDate(calendarDate), patterns[style], { locale });
}

/** Formats as `9–13 Mar` or `30 Mar – 2 Apr`. A range across two years always names both. */
export function formatDateRange(
  startDate: string,
  endDate: string,
  { locale, hasYear = false }: { locale: DateLocale; hasYear?: boolean },
): string {
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  const end = formatCalendarDate(endDate, hasYear || !isSameYear ? 'medium' : 'short', locale);
  if (startDate === endDate) return end;
  if (isSameMonth) return `${formatCalendarDate(startDate, 'day', locale)}–${end}`;
  return `${formatCalendarDate(startDate, isSameYear ? 'short' : 'medium', locale)} – ${end}`;
}
