import type { Page } from '@playwright/test';

interface ChosenFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** A string must match the whole name of the button. */
export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function fillField(page: Page, label: string, text: string) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export async function pickDate(page: Page, label: string, date: string) {
  await pressButton(page, label);
  await page.getByTestId('date-picker').fill(date);
  await pressButton(page, 'Done');
}

/** Presses the button that opens a file picker, and chooses `file` in it. */
export async function chooseFile(page: Page, buttonName: string | RegExp, file: ChosenFile) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

export function createCsvFile(content: string): ChosenFile {
  return { name: 'entries.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
}
