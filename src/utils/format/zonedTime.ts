import { getDateTimeFormat } from './intlFormats';

/** A clock's reading as `yyyy-MM-dd` and `HH:mm`. */
export interface ZonedTime {
  date: string;
  time: string;
}

const NUMERIC_DATE = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;

/** Reads digits only, because Hermes does not format a zone's offset reliably. */
export function toZonedTime(instant: string | number, timeZone: string): ZonedTime {
  const text = getDateTimeFormat({ tag: 'en-GB', timeZone, ...NUMERIC_DATE }).format(
    new Date(instant),
  );
  const [day, month, year, hours, minutes] = text.match(/\d+/g) ?? [];
  return { date: `${year}-${month}-${day}`, time: `${hours}:${minutes}` };
}

function parseAsUtc({ date, time }: ZonedTime): number {
  return Date.parse(`${date}T${time}:00Z`);
}

/** Returns the instant, in ISO 8601, at which the clocks of `timeZone` read `zonedTime`. */
export function toInstant(zonedTime: ZonedTime, timeZone: string): string {
  const getOffsetMs = (instantMs: number) =>
    parseAsUtc(toZonedTime(instantMs, timeZone)) - instantMs;
  const clockMs = parseAsUtc(zonedTime);
  // The second pass corrects an estimate on the other side of a daylight saving change.
  const estimateMs = clockMs - getOffsetMs(clockMs);
  return new Date(clockMs - getOffsetMs(estimateMs)).toISOString();
}
