import type { Locator } from '@playwright/test';

import type {
  CompetitorProgress,
  CompetitorRead,
  TrackerKey,
} from '../src/api/generated/endpoints';
import type { ApiClient } from './support/ApiClient';
import { createCompetitor, createRally, getDateAfter } from './support/builders';
import { expect, test } from './support/fixtures';
import { createRoute, getDesertPoint } from './support/routes';

const FIX_COUNT = 21;
const FIX_INTERVAL_MS = 15_000;

/** Reports the 5 km of the test route, driven in 5 minutes, as an OsmAnd tracker does. */
async function driveRoute(organizer: ApiClient, competitor: CompetitorRead, startTime: number) {
  const { key } = await organizer.post<TrackerKey>(`/competitors/${competitor.id}/tracker-key`, {});
  for (let index = 0; index < FIX_COUNT; index += 1) {
    const { lat, lng } = getDesertPoint(index * 250);
    const timestamp = startTime + index * FIX_INTERVAL_MS;
    const query = `id=${key}&lat=${lat}&lon=${lng}&timestamp=${timestamp}`;
    expect((await fetch(`${organizer.apiUrl}/trackers/osmand?${query}`)).status).toBe(200);
  }
}

async function waitUntilFinished(organizer: ApiClient, competitor: CompetitorRead) {
  const path = `/competitors/${competitor.id}/stage-progress`;
  const getPhase = async () => (await organizer.get<CompetitorProgress>(path)).progress?.phase;
  // The splits job runs every 10 s.
  await expect.poll(getPhase, { timeout: 30_000 }).toBe('finished');
}

async function measureVerticalDistance(first: Locator, second: Locator): Promise<number> {
  const [firstY = NaN, secondY = NaN] = (
    await Promise.all([first.boundingBox(), second.boundingBox()])
  ).map((box) => (box ? box.y + box.height / 2 : NaN));
  return Math.abs(firstY - secondY);
}

test('a finished stage replays from start to finish', async ({ page, organizer }) => {
  const startTime = Date.now() - 3_600_000;
  const { event, category, stage } = await createRally(organizer, {
    startDate: getDateAfter(-1 / 24),
  });
  await createRoute(organizer, stage);
  const crew = await createCompetitor(organizer, event, { categoryId: category.id, raceNumber: 7 });
  await driveRoute(organizer, crew, startTime);
  await waitUntilFinished(organizer, crew);
  await organizer.patch(`/events/${event.id}`, { status: 'finished' });
  await page.goto(`/events/${event.id}?tab=results`);
  await page.getByRole('button', { name: 'Stage 1', exact: true }).click();
  await page.getByRole('button', { name: 'Replay this stage' }).click();
  const vehicle = page.getByRole('button', { name: /Driver 7/ });
  const getDistanceTo = (name: RegExp) =>
    measureVerticalDistance(vehicle, page.getByRole('img', { name }));
  await expect.poll(() => getDistanceTo(/start/i)).toBeLessThan(3);

  await page.getByRole('button', { name: 'Play', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Play again' })).toBeVisible();
  await expect(page.getByText('5:00 / 5:00')).toBeVisible();
  await expect.poll(() => getDistanceTo(/finish/i)).toBeLessThan(3);
});
