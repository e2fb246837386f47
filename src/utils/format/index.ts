export { parseCalendarDate, toCalendarDate } from './calendarDate';
export { createFormatters, type Formatters } from './createFormatters';
export { formatDuration, formatGap, getFractionDigits } from './duration';
export { joinDetails } from './joinDetails';
export { dropSeconds, getTimeZoneCity } from './localTime';
