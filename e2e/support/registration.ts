import type { Page } from '@playwright/test';

export async function continueFlow(page: Page) {
  await page.getByRole('button', { name: 'Continue', exact: true }).click();
}

export async function chooseBirthDate(page: Page, birthDate: string) {
  await page.getByRole('button', { name: 'Birth date' }).click();
  await page.getByTestId('date-picker').fill(birthDate);
  await page.getByRole('button', { name: 'Done' }).click();
}

export async function completeCategoryStep(page: Page) {
  await page.getByRole('radio', { name: 'Cars' }).click();
  await continueFlow(page);
}

export async function fillDriverStep(page: Page, birthDate = '1992-05-02') {
  await page.getByRole('textbox', { name: 'Full name' }).fill('Noor Rahimi');
  await chooseBirthDate(page, birthDate);
  await page.getByRole('button', { name: 'Nationality' }).click();
  await page.getByRole('dialog').getByPlaceholder('Search').fill('Morocco');
  await page.getByRole('radio', { name: 'Morocco' }).click();
  await page.getByRole('textbox', { name: 'Licence number' }).fill('MA-20417');
  await page.getByRole('button', { name: 'A+', exact: true }).click();
  await page.getByRole('textbox', { name: 'Contact name' }).fill('Samira Rahimi');
  await page.getByRole('textbox', { name: 'Contact phone' }).fill('+212 612-345-678');
}

export async function fillVehicleStep(page: Page, raceNumber = '42') {
  await page.getByRole('textbox', { name: 'Make' }).fill('Toyota');
  await page.getByRole('textbox', { name: 'Model' }).fill('Hilux T1+');
  await page.getByRole('textbox', { name: 'Race number request' }).fill(raceNumber);
}
