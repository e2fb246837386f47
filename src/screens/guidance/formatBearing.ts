/** Returns whole degrees as three digits, the way a roadbook prints a compass heading. */
export function formatBearing(bearing: number): string {
  return String(Math.round(bearing) % 360).padStart(3, '0');
}
