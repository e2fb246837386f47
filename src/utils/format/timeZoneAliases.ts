/**
 * Hermes throws for a zone that is missing from the system's list: iOS lists only the former name
 * of some zones, and an older phone lacks the recent ones. These names are in every list.
 */
const ESTABLISHED_NAMES: Record<string, string> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Nuuk': 'America/Godthab',
  'Asia/Kathmandu': 'Asia/Katmandu',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Etc/UTC': 'UTC',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

/** Returns the name to pass to `Intl` for the IANA zone `timeZone`. */
export function toIntlTimeZone(timeZone: string): string {
  return ESTABLISHED_NAMES[timeZone] ?? timeZone;
}
