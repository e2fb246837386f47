const CENTS_PER_UNIT = 100;

function toCents(amount: string): number {
  return Math.round(Number(amount) * CENTS_PER_UNIT);
}

/** Adds decimal strings in whole cents, so that no binary rounding error accumulates. */
export function sumAmounts(amounts: string[]): string {
  const totalCents = amounts.reduce((sum, amount) => sum + toCents(amount), 0);
  return (totalCents / CENTS_PER_UNIT).toFixed(2);
}

/** Returns how far `amount` exceeds `deduction`, and zero when it does not. */
export function getExcess(amount: string, deduction: string): string {
  return (Math.max(toCents(amount) - toCents(deduction), 0) / CENTS_PER_UNIT).toFixed(2);
}

export function isZeroAmount(amount: string): boolean {
  return toCents(amount) === 0;
}
