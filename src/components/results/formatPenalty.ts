import { formatGap, getFractionDigits } from '../../utils/format';

/** Formats a penalty or credit with its sign, and with a fraction only if it has one. */
export function formatPenalty(penaltyMs: number): string {
  return formatGap(penaltyMs, getFractionDigits([penaltyMs]));
}
