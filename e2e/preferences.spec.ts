import { createEvent, createRally } from './support/builders';
import { expect, test } from './support/fixtures';
import { createRoute } from './support/routes';

test.describe('on a phone set to Canadian French', () => {
  test.use({ locale: 'fr-CA' });

  test('shows an event in French', async ({ page, organizer }) => {
    const dates = { startDate: '2031-04-17', endDate: '2031-04-19' };
    const event = await createEvent(organizer, { status: 'upcoming', ...dates });

    await page.goto(`/events/${event.id}?tab=competitors`);

    await expect(page.getByRole('tab', { name: 'Résultats' })).toBeVisible();
    await expect(page.getByText('Pas encore de concurrents')).toBeVisible();
    await expect(page.getByText(/17–19 avr\./).last()).toBeVisible();
  });
});

test('shows distances in miles once they are chosen in Account', async ({ page, organizer }) => {
  const { event, stage } = await createRally(organizer);
  const route = await createRoute(organizer, stage);
  const expectedMiles = Number((route.lengthKm / 1.609344).toFixed(2));

  await page.goto('/account');
  await page.getByRole('tab', { name: 'Miles' }).click();
  await expect(page.getByRole('tab', { name: 'Miles', selected: true })).toBeVisible();
  await page.goto(`/events/${event.id}?tab=info`);

  await expect(
    page.getByText(`${expectedMiles} mi`).filter({ visible: true }).first(),
  ).toBeVisible();
  await expect(page.getByText(/\d km/)).toHaveCount(0);
});
