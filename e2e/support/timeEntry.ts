import type { Page } from '@playwright/test';

export async function pressKeys(page: Page, digits: string): Promise<void> {
  for (const name of digits) await page.getByRole('button', { name, exact: true }).click();
}

/** Enters one time on the finish-line keypad; `timeDigits` is `hmmss`. */
export async function enterTime(page: Page, raceNumber: number, timeDigits: string): Promise<void> {
  await pressKeys(page, String(raceNumber));
  await page.getByRole('button', { name: 'Next' }).click();
  await pressKeys(page, timeDigits);
  await page.getByRole('button', { name: 'Save time' }).click();
}
