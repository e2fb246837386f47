import { createCompetitor, createEvent, createRally } from './support/builders';
import { expect, test } from './support/fixtures';
import { setOffline } from './support/network';

// The first test needs a database without events, and the others run after it.
test.use({ databaseLabel: 'home' });

test('acceptance 1: Empty start', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByText('No events yet')).toBeVisible();
});

test('acceptance 2: Event publishing', async ({ page, organizer }) => {
  await page.goto('/');
  await expect(page.getByText('No events yet')).toBeVisible();
  const event = await createEvent(organizer, { status: 'upcoming' });

  await page.getByRole('button', { name: 'Check again' }).click();

  await expect(page.getByRole('button', { name: event.name })).toContainText('Upcoming');
});

test('a launch without a network shows the saved events under the Offline banner', async ({
  page,
  organizer,
}) => {
  const event = await createEvent(organizer, { status: 'upcoming' });
  await page.goto('/');
  await page.waitForFunction((name) => JSON.stringify(localStorage).includes(name), event.name);
  await expect(page.getByText(/^Offline/)).toBeHidden();

  await setOffline(page, true);
  await page.reload();

  await expect(page.getByText(/^Offline/)).toBeVisible();
  await expect(page.getByRole('button', { name: event.name })).toBeVisible();
});

test('a favourite survives a restart', async ({ page, organizer }) => {
  const { event, category } = await createRally(organizer, { status: 'upcoming' });
  const { id } = await createCompetitor(organizer, event, {
    categoryId: category.id,
    raceNumber: 204,
  });
  await page.goto('/');
  await page.getByRole('button', { name: event.name }).click();
  await page.getByRole('tab', { name: 'Competitors' }).click();

  await page.getByRole('button', { name: 'Add Driver 204 to favourites' }).click();
  await page.waitForFunction((id) => localStorage['persist:favourites']?.includes(id), id);
  await page.reload();

  await expect(page.getByRole('button', { name: 'Remove Driver 204 from' })).toBeVisible();
});
