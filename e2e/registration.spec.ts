import type { Page } from '@playwright/test';

import type { RegistrationProgress } from '../src/api/generated/endpoints';
import { createEmail } from './support/accounts';
import type { ApiClient } from './support/ApiClient';
import { createRally } from './support/builders';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/forms';
import { readMail, readSignInCode } from './support/mail';
import { setOffline } from './support/network';
import {
  completeCategoryStep,
  continueFlow,
  fillDriverStep,
  fillVehicleStep,
} from './support/registration';

async function createOpenEvent(organizer: ApiClient) {
  const { event } = await createRally(organizer, {
    status: 'upcoming',
    startDate: '2030-04-17',
    endDate: '2030-04-19',
    registrationOpen: true,
    entryFee: 450,
    currency: 'USD',
  });
  await organizer.post(`/events/${event.id}/logistics-options`, { name: 'Catering', price: 80 });
  return event;
}

async function submitAndPay(page: Page) {
  await completeCategoryStep(page);
  await fillDriverStep(page);
  await continueFlow(page);
  await fillVehicleStep(page);
  await continueFlow(page);
  await page.getByRole('checkbox', { name: 'Catering' }).click();
  await continueFlow(page);
  await page.getByRole('button', { name: 'Pay US$530.00' }).click();
}

test('acceptance 3: Registration validation', async ({ page, organizer, signIn }) => {
  const event = await createOpenEvent(organizer);
  await signIn(page, createEmail());
  await page.goto(`/events/${event.id}/register`);
  await completeCategoryStep(page);
  await fillDriverStep(page, '2012-04-18');

  await continueFlow(page);

  await expect(page.getByText(/You must be 18 or over on .*2030\./)).toBeVisible();
  await expect(page.getByText('Step 2 of 5')).toBeVisible();
});

test('acceptance 4: Registration completion', async ({ page, organizer, openPage, server }) => {
  const event = await createOpenEvent(organizer);
  const email = createEmail();
  await page.goto(`/events/${event.id}`);
  await page.getByRole('button', { name: 'Register' }).click();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  const code = await readSignInCode(server, email);
  await page.getByRole('textbox', { name: '6-digit code' }).fill(code);

  await submitAndPay(page);
  await expect(page.getByText('Paid', { exact: true })).toBeVisible();

  const consolePage = await openPage('organizer');
  await consolePage.goto(`/console/events/${event.id}/registrations`);
  await consolePage.getByRole('button', { name: 'Noor Rahimi' }).click();
  await consolePage.getByRole('button', { name: 'Approve', exact: true }).click();
  await consolePage.getByRole('button', { name: 'Approve entry' }).click();

  await expect(page.getByText('You race as number 42.')).toBeVisible();
  await page.getByRole('button', { name: 'Open event' }).click();
  await page.getByRole('tab', { name: 'Competitors' }).click();
  await expect(page.getByRole('button', { name: /42.*Noor Rahimi/ })).toBeVisible();
  await expect
    .poll(async () => (await readMail(server, email)).at(-1)?.text, { timeout: 20_000 })
    .toContain('Your race number is 42.');
});

for (const [outcome, message] of [
  ['decline', 'The payment was declined'],
  ['timeout', "We couldn't confirm the payment"],
] as const) {
  test(`pays once when retrying after a ${outcome}`, async ({ page, organizer, signIn }) => {
    const event = await createOpenEvent(organizer);
    const crew = await signIn(page, `crew-${event.id}+${outcome}@example.com`);
    await page.goto(`/events/${event.id}/register`);
    await submitAndPay(page);
    await expect(page.getByText(message)).toBeVisible();
    await expect(page.getByText('Submitted', { exact: true })).toBeVisible();

    await page.getByRole('button', { name: 'Pay US$530.00' }).click();

    await expect(page.getByText('Paid', { exact: true })).toBeVisible();
    const [registration] = await crew.get<RegistrationProgress[]>('/me/registrations');
    expect(registration?.amountPaid).toBe(530);
  });
}

test('keeps the draft after a restart without a network', async ({ page, organizer, signIn }) => {
  const event = await createOpenEvent(organizer);
  await signIn(page, createEmail());
  await page.goto(`/events/${event.id}/register`);
  await completeCategoryStep(page);
  await page.getByRole('textbox', { name: 'Licence number' }).fill('MA-20417');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('MA-20417');

  await setOffline(page, true);
  await page.reload();

  await expect(page.getByRole('textbox', { name: 'Licence number' })).toHaveValue('MA-20417');
});

test('a crew withdraws after its approval, and enters again without paying twice', async ({
  page,
  organizer,
  signIn,
}) => {
  const event = await createOpenEvent(organizer);
  const crew = await signIn(page, createEmail());
  await page.goto(`/events/${event.id}/register`);
  await submitAndPay(page);
  await expect(page.getByText('Paid', { exact: true })).toBeVisible();
  const [registration] = await crew.get<RegistrationProgress[]>('/me/registrations');
  await organizer.post(`/registrations/${registration?.id}/approve`, {});
  await expect(page.getByText("You're in")).toBeVisible();

  await pressButton(page, 'Withdraw entry');
  await pressButton(page, 'Withdraw');
  await pressButton(page, 'Enter again');
  for (const stepNumber of [1, 2, 3, 4]) {
    await expect(page.getByText(`Step ${stepNumber} of 5`)).toBeVisible();
    await continueFlow(page);
  }
  await pressButton(page, 'Submit entry');

  await expect(page.getByText('Awaiting approval')).toBeVisible();
});
