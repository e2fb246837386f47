const CENTS_PER_UNIT = 100;

function toCents(amount: number): number {
  return Math.round(amount * CENTS_PER_UNIT);
}

/** Adds in whole cents, so that no binary rounding error accumulates. */
export function sumAmounts(amounts: number[]): number {
  return amounts.reduce((sum, amount) => sum + toCents(amount), 0) / CENTS_PER_UNIT;
}

/** Returns how far `amount` exceeds `deduction`, and zero when it does not. */
export function getExcess(amount: number, deduction: number): number {
  return Math.max(toCents(amount) - toCents(deduction), 0) / CENTS_PER_UNIT;
}

export function isZeroAmount(amount: number): boolean {
  return toCents(amount) === 0;
}
