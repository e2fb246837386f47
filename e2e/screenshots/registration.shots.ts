import type { EventSummary } from '../../src/api/generated/endpoints';
import type { ApiClient } from '../support/ApiClient';
import {
  chooseBirthDate,
  continueFlow,
  fillDriverStep,
  fillVehicleStep,
} from '../support/registration';
import { expect, test } from '../support/screenshots';

async function getOpenEventId(organizer: ApiClient) {
  const events = await organizer.get<EventSummary[]>('/events');
  return events.find(({ registrationOpen }) => registrationOpen)?.id;
}

test('flow', async ({ page, organizer, signIn, capture }) => {
  await signIn(page, 'newcomer+decline@example.com');
  await page.goto('/entries');
  await expect(page.getByText('Open for entries')).toBeVisible();
  await capture('entries-empty');

  await page.goto(`/events/${await getOpenEventId(organizer)}/register`);
  await page.getByRole('radio', { name: 'Cars' }).click();
  await capture('step-category');
  await continueFlow(page);
  await fillDriverStep(page, '2015-05-02');
  await page.getByRole('heading', { name: 'Driver' }).scrollIntoViewIfNeeded();
  await capture('step-driver');
  await chooseBirthDate(page, '1992-05-02');
  await continueFlow(page);
  await fillVehicleStep(page, '204');
  await expect(page.getByText('Number 204 is taken')).toBeVisible();
  await capture('step-vehicle');
  await continueFlow(page);
  await page.getByRole('checkbox', { name: 'Catering' }).click();
  await capture('step-logistics');
  await continueFlow(page);
  await capture('step-review');

  await page.getByRole('button', { name: /^Pay/ }).click();
  await expect(page.getByText('Payment not completed')).toBeVisible();
  await capture('status-declined');
  await page.getByRole('button', { name: /^Pay/ }).click();
  await expect(page.getByText('Awaiting approval')).toBeVisible();
  await capture('status-paid');

  await page.getByRole('button', { name: 'Withdraw entry' }).click();
  await capture('withdrawal-dialog');
  await page.getByRole('button', { name: 'Withdraw', exact: true }).click();
  await page.getByText('You have withdrawn').scrollIntoViewIfNeeded();
  await capture('status-withdrawn');
});

test('entries', async ({ page, signIn, capture }) => {
  await signIn(page, 'crew219@example.com');
  await page.goto('/entries');
  await expect(page.getByText('See what to correct')).toBeVisible();
  await capture('entries');
  await page.getByText('See what to correct').click();
  await capture('status-rejected');

  await page.getByRole('button', { name: 'Correct and resubmit' }).click();
  await continueFlow(page);
  await expect(page.getByRole('textbox', { name: 'Full name' })).toHaveValue('Rafael Duarte');
  await page.goto('/entries');
  await expect(page.getByText('On this phone')).toBeVisible();
  await capture('entries-draft');
  await page.getByText('Entered as number').first().click();
  await capture('status-approved');
});

test('unavailable', async ({ page, signIn, demo, capture }) => {
  await page.goto('/entries');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await capture('entries-signed-out');

  await signIn(page, 'latecomer@example.com');
  await page.goto(`/events/${demo.finished.id}/register`);
  await expect(page.getByText('Entries are closed')).toBeVisible();
  await capture('entries-closed');

  await page.goto(`/events/${demo.finished.id}/entry`);
  await expect(page.getByText('No entry to show')).toBeVisible();
  await capture('status-missing');
});

test('already entered', async ({ page, signIn, demo, capture }) => {
  await signIn(page, 'participant');
  await page.goto(`/events/${demo.live.id}/register`);
  await expect(page.getByText("You've already entered")).toBeVisible();
  await capture('already-entered');
});

test('console', async ({ page, organizer, signIn, capture }) => {
  await signIn(page, 'organizer');
  await page.goto(`/console/events/${await getOpenEventId(organizer)}/registrations`);
  const entryRow = page.getByRole('button', { name: '211 Tunde Okafor' });
  await expect(entryRow).toBeVisible();
  await capture('queue');
  await entryRow.click();
  await expect(page.getByText('Emergency contact')).toBeVisible();
  await capture('queue-detail');
  await page.getByRole('button', { name: 'Approve', exact: true }).click();
  await capture('queue-approval');

  await page.goto('/console/press');
  await expect(page.getByText('Iris Calloway')).toBeVisible();
  await capture('press-queue');
});

test('account', async ({ page, signIn, capture }) => {
  await signIn(page, 'leaving@example.com');
  await page.goto('/account');
  await page.getByRole('button', { name: 'Request press access' }).click();
  await capture('press-request');
  await page.getByRole('textbox', { name: 'Publication or agency' }).fill('Freelance');
  await page.getByRole('button', { name: 'Send request' }).click();
  await page.getByRole('button', { name: 'Delete my data' }).click();
  await capture('deletion-dialog');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete my data' }).click();
  await page.getByText('Deletion requested').scrollIntoViewIfNeeded();
  await capture('deletion-requested');
});

test('starting with open entries', async ({ page, signIn, demo, capture }) => {
  await signIn(page, 'organizer');
  await page.goto(`/console/events/${demo.upcoming.id}`);
  await page.getByRole('button', { name: 'Start the event' }).click();
  await expect(page.getByText('Close entries')).toBeVisible();
  await capture('start-dialog');
});
