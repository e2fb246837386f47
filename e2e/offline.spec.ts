import { createEvent } from './support/builders';
import { expect, test } from './support/fixtures';
import { setOffline } from './support/network';

test.use({ databaseLabel: 'offline' });

test('shows the saved events after a launch without a network', async ({ page, organizer }) => {
  const event = await createEvent(organizer, { status: 'upcoming' });
  await page.goto('/');
  await expect(page.getByText(event.name)).toBeVisible();

  await setOffline(page, true);
  await page.reload();

  await expect(page.getByText(event.name)).toBeVisible();
  await expect(page.getByText(/^Offline · showing what was saved at/)).toBeVisible();
});

test('removes the Offline banner when the network returns', async ({ page }) => {
  await setOffline(page, true);
  await page.goto('/account');
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();

  await setOffline(page, false);

  await expect(page.getByText('Offline', { exact: true })).toBeHidden();
});
