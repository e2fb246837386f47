import type { Page } from '@playwright/test';

import type { Race } from '../src/api/generated/endpoints';
import type { ApiClient } from './support/ApiClient';
import { expect, test } from './support/fixtures';
import { getLiveRace } from './support/race';

// The demo's crews are the accounts that may share a position.
test.use({ hasDemo: true });

const STALE_PLATE_COLOUR = 'rgb(95, 104, 119)';

function sendFix(crew: ApiClient, race: Race, lng = -116.2) {
  const recordedAt = new Date().toISOString();
  return crew.post(`/events/${race.eventId}/fixes`, {
    fixes: [{ lat: 36.4, lng, accuracyM: 5, speedKmh: 90, recordedAt }],
  });
}

async function openMapOnCrew(page: Page, race: Race) {
  await page.goto(`/events/${race.eventId}?tab=map&competitorId=${race.competitorId}`);
  await expect(page.getByRole('button', { name: 'Follow' })).toBeVisible();
  return page.getByLabel(new RegExp(`^${race.raceNumber} ${race.competitorName}`));
}

test('acceptance 7: Stale marker', async ({ page, getClient }) => {
  const crew = await getClient('participant');
  const race = await getLiveRace(crew);
  await page.clock.install({ time: Date.now() - 3_600_000 });
  const marker = await openMapOnCrew(page, race);
  await sendFix(crew, race);
  await expect(page.getByText('90', { exact: true })).toBeVisible();
  await expect(marker).not.toContainText('last seen');

  // Only the phone's clock can be advanced, and a reconnect would set it back to the server's.
  await page.context().setOffline(true);
  await page.clock.fastForward('03:05');

  await expect(marker).toContainText('last seen 3 min ago');
  const plate = marker.getByText(String(race.raceNumber), { exact: true }).locator('..');
  await expect(plate).toHaveCSS('background-color', STALE_PLATE_COLOUR);
});

test("a participant's fix moves the marker on a spectator's map", async ({ page, getClient }) => {
  const crew = await getClient('participant');
  const race = await getLiveRace(crew);
  await sendFix(crew, race, -116.2);
  const marker = await openMapOnCrew(page, race);
  const getMarkerCenter = async () => {
    const box = await marker.boundingBox();
    return box ? box.x + box.width / 2 : NaN;
  };
  // The map centres the marker between its side paddings, at 185 of 390 points.
  await expect.poll(getMarkerCenter).toBeCloseTo(185, -1);

  await sendFix(crew, race, -116.15);

  // 0.05° of longitude is 103 points at zoom 11.5.
  await expect.poll(getMarkerCenter).toBeCloseTo(185 + 103, -1);
});
