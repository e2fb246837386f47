import { createEmail } from '../support/accounts';
import { failRequests, setOffline } from '../support/network';
import { expect, test } from '../support/screenshots';

test('account', async ({ page, signIn, capture }) => {
  await signIn(page, 'organizer');
  await page.goto('/account');
  await expect(page.getByText('Preferences')).toBeVisible();
  await capture('account');

  await setOffline(page, true);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await capture('sign-out-offline');
});

test('display name', async ({ page, signIn, capture }) => {
  const client = await signIn(page, createEmail());
  await client.patch('/me', {
    displayName: 'Maximiliana Wolfeschlegelsteinhausen de la Cruz y Montenegro',
  });
  await page.goto('/account');
  await expect(page.getByText('Maximiliana')).toBeVisible();
  await capture('account-long-name');

  await page.getByRole('button', { name: 'Edit display name' }).click();
  await capture('display-name');
});

test('sign-in', async ({ page, capture }) => {
  await page.goto('/account');
  await expect(page.getByText('Preferences')).toBeVisible();
  await capture('account-signed-out');

  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(createEmail());
  await capture('sign-in-email');

  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('textbox', { name: '6-digit code' }).fill('482');
  await capture('sign-in-code');

  await failRequests(page, /^\/auth\/verify$/, { status: 401, code: 'code_expired' });
  await page.getByRole('textbox', { name: '6-digit code' }).fill('482913');
  await expect(page.getByText('That code has expired')).toBeVisible();
  await capture('sign-in-code-error');
});

test('sign-in required', async ({ page, capture }) => {
  await page.goto('/entries');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await capture('sign-in-required');
});

test('no permission', async ({ page, signIn, capture }) => {
  await signIn(page, 'spectator');
  await page.goto('/console');
  await expect(page.getByText('For organizers only')).toBeVisible();
  await capture('organizers-only');
});

test('press access and deletion', async ({ page, signIn, capture }) => {
  await signIn(page, createEmail());
  await page.goto('/account');
  await page.getByRole('button', { name: 'Request press access' }).click();
  await capture('press-request');

  await page.getByLabel('Publication or agency').fill('Dust Magazine');
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByText('Waiting')).toBeVisible();
  await page.getByRole('button', { name: 'Delete my data' }).click();
  await capture('deletion');

  await page.getByRole('dialog').getByRole('button', { name: 'Delete my data' }).click();
  await page.getByText('Deletion requested').scrollIntoViewIfNeeded();
  await capture('deletion-requested');
});
