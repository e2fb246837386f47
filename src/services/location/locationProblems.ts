import type { LocationAccess } from '../../adapters/location';

/** Each problem has its own explanation and its own remedy. */
export type LocationProblem =
  | 'serviceDisabled'
  | 'foregroundRequestable'
  | 'foregroundBlocked'
  | 'approximate'
  | 'backgroundRequestable'
  | 'backgroundBlocked'
  | 'batteryRestricted';

/** Returns what keeps the app from getting a usable position at all. */
export function findForegroundProblem(access: LocationAccess): LocationProblem | null {
  // First, because iOS also reports the permission as denied while location is switched off.
  if (!access.isServiceEnabled) return 'serviceDisabled';
  if (access.foreground === 'requestable') return 'foregroundRequestable';
  if (access.foreground === 'blocked') return 'foregroundBlocked';
  return access.isPrecise ? null : 'approximate';
}

/** Returns what would interrupt sharing on a locked phone. */
export function findBackgroundProblem(
  access: LocationAccess,
  isBatteryRestricted: boolean,
): LocationProblem | null {
  if (access.background === 'requestable') return 'backgroundRequestable';
  if (access.background === 'blocked') return 'backgroundBlocked';
  return isBatteryRestricted ? 'batteryRestricted' : null;
}
