import type { UserRead } from '../src/api/generated/endpoints';
import { createEmail } from './support/accounts';
import { expect, test } from './support/fixtures';

test('acceptance 12: Data deletion', async ({ page, signIn }) => {
  const client = await signIn(page, createEmail());
  await page.goto('/account');

  await page.getByRole('button', { name: 'Delete my data' }).click();
  await expect(page.getByText('What stays')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete my data' }).click();

  await expect(page.getByText('Deletion requested')).toBeVisible();
  expect((await client.get<UserRead>('/me')).deletionRequestedAt).not.toBeNull();
});

test('shows press access once an organizer approves it', async ({ page, signIn, openPage }) => {
  await signIn(page, createEmail());
  await page.goto('/account');
  await page.getByRole('button', { name: 'Request press access' }).click();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Iris Calloway');
  await page.getByRole('textbox', { name: 'Publication or agency' }).fill('Dirt Line');
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByText('Waiting', { exact: true })).toBeVisible();

  const consolePage = await openPage('organizer');
  await consolePage.goto('/console/press');
  await expect(consolePage.getByText('Iris Calloway')).toBeVisible();
  await consolePage.getByRole('button', { name: 'Approve', exact: true }).click();

  await expect(page.getByText('You can download original photos')).toBeVisible();
});
