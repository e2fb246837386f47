import type { Page } from '@playwright/test';

import { createEmail } from './support/accounts';
import { expect, test } from './support/fixtures';
import { readSignInCode } from './support/mail';
import { setOffline } from './support/network';

async function requestCode(page: Page, email: string) {
  await page.goto('/account');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Check your e-mail')).toBeVisible();
}

test('signs in with the mailed code and returns to the previous screen', async ({
  page,
  server,
}) => {
  const email = createEmail();
  await requestCode(page, email);

  await page
    .getByRole('textbox', { name: '6-digit code' })
    .fill(await readSignInCode(server, email));

  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await expect(page.getByText(email, { exact: true })).toBeVisible();
});

test('says how many tries are left after a wrong code', async ({ page, server }) => {
  const email = createEmail();
  await requestCode(page, email);
  const wrongCode = (await readSignInCode(server, email)) === '000000' ? '111111' : '000000';

  await page.getByRole('textbox', { name: '6-digit code' }).fill(wrongCode);

  await expect(page.getByText("That code isn't right. Tries left: 4.")).toBeVisible();
});

test('stays signed in after a launch without a network', async ({ page, signIn }) => {
  const email = createEmail();
  await signIn(page, email);
  await page.goto('/account');
  await expect(page.getByText(email)).toBeVisible();

  await setOffline(page, true);
  await page.reload();

  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(page.getByText(email)).toBeVisible();
});

test('revokes the session on the server at sign-out', async ({ page, signIn }) => {
  const client = await signIn(page, createEmail());
  await page.goto('/account');
  const signOutResponse = page.waitForResponse('**/auth/sign-out');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await signOutResponse;

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(client.get('/me')).rejects.toThrow('401');
});
