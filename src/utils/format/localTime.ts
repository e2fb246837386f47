/** Shortens the API's `HH:mm:ss` local time to `HH:mm`. */
export function dropSeconds(localTime: string): string {
  return localTime.slice(0, 'HH:mm'.length);
}

/** Returns `Los Angeles` for `America/Los_Angeles`. */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.replace(/.*\//, '').replaceAll('_', ' ');
}
