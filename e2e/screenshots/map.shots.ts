import type { CompetitorRead, PositionFix } from '../../src/api/generated/endpoints';
import type { ApiClient } from '../support/ApiClient';
import { failRequests, setOffline, stallRequests, stubRequests } from '../support/network';
import { expect, test } from '../support/screenshots';

test.use({ hasSimulator: true });

// The camera animation reports no end.
const CAMERA_DELAY_MS = 1500;
const MIN_RACING_SPEED_KMH = 60;
const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen de la Cruz y Montenegro';

async function findMovingCar(organizer: ApiClient, eventId: string): Promise<CompetitorRead> {
  const positions = await organizer.get<PositionFix[]>(`/events/${eventId}/positions`);
  const competitors = await organizer.get<CompetitorRead[]>(`/events/${eventId}/competitors`);
  const movingIds = positions
    .filter(({ speedKmh }) => (speedKmh ?? 0) > MIN_RACING_SPEED_KMH)
    .map(({ competitorId }) => competitorId);
  const car = competitors.find(({ id, raceNumber }) => raceNumber > 210 && movingIds.includes(id));
  if (!car) throw new Error(`No car has speedKmh above ${MIN_RACING_SPEED_KMH}`);
  return car;
}

test('live map', async ({ page, demo, organizer, capture }) => {
  await page.goto(`/events/${demo.live.id}?tab=map`);
  await expect(page.getByRole('button', { name: /vehicles$/ }).first()).toBeVisible();
  await page.waitForTimeout(CAMERA_DELAY_MS);
  await capture('overview');

  await page.getByRole('button', { name: 'Find a competitor' }).click();
  await page.getByPlaceholder('Number or name').fill('20');
  await capture('search');

  const { name } = await findMovingCar(organizer, demo.live.id);
  await page.getByPlaceholder('Number or name').fill(name);
  await page.getByRole('dialog').getByText(name).click();
  await expect(page.getByRole('button', { name: 'Follow' })).toBeVisible();
  await page.waitForTimeout(CAMERA_DELAY_MS);
  await capture('selected');

  await setOffline(page, true);
  await expect(page.getByText('Showing last known positions')).toBeVisible();
  await capture('offline');
});

test('before the start', async ({ page, demo, capture }) => {
  await page.goto(`/events/${demo.upcoming.id}?tab=map`);
  await expect(page.getByRole('button', { name: 'Show the whole route' })).toBeVisible();
  await page.waitForTimeout(CAMERA_DELAY_MS);
  await capture('upcoming');
});

test('a long name without a position', async ({ page, demo, organizer, capture }) => {
  const [competitor] = await organizer.get<CompetitorRead[]>(
    `/events/${demo.upcoming.id}/competitors`,
  );
  await stubRequests(page, /\/competitors$/, [{ ...competitor, name: LONG_NAME }]);
  await page.goto(`/events/${demo.upcoming.id}?tab=map&competitorId=${competitor?.id}`);
  await expect(page.getByRole('button', { name: 'Profile' })).toBeVisible();
  await page.waitForTimeout(CAMERA_DELAY_MS);
  await capture('long-name');
});

test('loading', async ({ page, demo, capture }) => {
  await stallRequests(page, /\/competitors$/);
  await page.goto(`/events/${demo.live.id}?tab=map`);
  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
  await capture('loading');
});

test('positions failed, without a basemap', async ({ page, demo, capture }) => {
  await failRequests(page, /\/(positions|basemap)$/);
  await page.goto(`/events/${demo.live.id}?tab=map`);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('failed');
});
