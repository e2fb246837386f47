import type { CompetitorRead, StageRead } from '../../src/api/generated/endpoints';
import type { ApiClient } from '../support/ApiClient';
import { expect, test } from '../support/screenshots';

/** The splits job first works through the demo's trails. */
const SPLITS_TIMEOUT = { timeout: 90_000 };
/** Map tiles report no end of loading. */
const TILE_DELAY_MS = 3000;

test.use({ hasSimulator: true });
test.slow();

async function getTrackedStageId(organizer: ApiClient, eventId: string) {
  const stages = await organizer.get<StageRead[]>(`/events/${eventId}/stages`);
  return stages.find(({ number }) => number === 2)?.id;
}

test('replay', async ({ page, demo, organizer, capture }) => {
  await page.goto(`/stages/${await getTrackedStageId(organizer, demo.live.id)}/replay`);
  await page.getByRole('slider').click();
  await page.waitForTimeout(TILE_DELAY_MS);
  await capture('replay');

  await page.getByRole('button', { name: 'All start together' }).click();
  for (const index of [0, 2, 4]) await page.getByRole('checkbox').nth(index).click();
  await capture('replay-picker');

  await page.getByRole('button', { name: 'Compare' }).click();
  await page.getByRole('slider').click();
  await page.waitForTimeout(TILE_DELAY_MS);
  await capture('replay-together');
});

test('splits', async ({ page, demo, organizer, capture }) => {
  await page.goto(`/events/${demo.live.id}?tab=results`);
  await page.getByRole('button', { name: 'Stage 3', exact: true }).click();
  await page.getByRole('button', { name: /^Change view/ }).click();
  await page.getByRole('radio', { name: 'Splits' }).click();
  await expect(page.getByRole('button', { name: /^8th/ }).first()).toBeVisible(SPLITS_TIMEOUT);
  await capture('splits');

  const competitors = await organizer.get<CompetitorRead[]>(`/events/${demo.live.id}/competitors`);
  const competitorId = competitors.at(-1)?.id;
  await page.goto(`/events/${demo.live.id}?tab=map&competitorId=${competitorId}`);
  await expect(page.getByText(/^km \d+/)).toBeVisible();
  await capture('map-sheet');

  await page.getByRole('button', { name: 'Profile' }).click();
  await expect(page.getByRole('button', { name: /Show on/ })).toBeVisible();
  await capture('profile');
});

test('trackers', async ({ page, demo, signIn, capture }) => {
  await signIn(page, 'organizer');
  await page.goto(`/console/events/${demo.live.id}`);
  await expect(page.getByRole('button', { name: /^Moving ?[1-9]/i })).toBeVisible(SPLITS_TIMEOUT);
  await capture('console');

  await page.getByRole('button', { name: /^Trackers/ }).click();
  await page.waitForTimeout(TILE_DELAY_MS);
  await capture('trackers');

  await page
    .getByRole('button', { name: /^Tracker set-up/ })
    .nth(2)
    .click();
  await expect(page.getByText('Reporting interval')).toBeVisible();
  await capture('tracker-setup');

  await page.getByRole('button', { name: 'Issue a key' }).click();
  await expect(page.getByText('OwnTracks', { exact: true })).toBeVisible();
  await capture('tracker-key');

  await page.getByRole('tab', { name: 'OsmAnd' }).click();
  await capture('tracker-key-osmand');
});

test('missed waypoints', async ({ page, demo, signIn, capture }) => {
  await signIn(page, 'organizer');
  await page.goto(`/console/events/${demo.live.id}/waypoints`);
  await expect(page.getByText('No missed waypoints')).toBeVisible();
  await capture('waypoints-empty');

  await page.getByRole('button', { name: 'Stage 2' }).click();
  const row = page.getByRole('button', { name: /away/ }).first();
  await expect(row).toBeVisible(SPLITS_TIMEOUT);
  await capture('waypoints');

  await row.click();
  await page.waitForTimeout(TILE_DELAY_MS);
  await capture('waypoint-evidence');
});
