import type { Page } from '@playwright/test';

import type { RouteOverview, RouteSummary } from '../src/api/generated/endpoints';
import { createRally } from './support/builders';
import { expect, test } from './support/fixtures';
import { setOffline } from './support/network';
import { setPosition } from './support/race';
import { buildGpx, chooseGpxFile, createRoute, getDesertPoint } from './support/routes';

const PACK_TIMEOUT_MS = 45_000;

async function downloadPack(page: Page, buttonName: string) {
  await page.getByRole('button', { name: buttonName }).click();
  await expect(page.getByText('Offline map ready')).toBeVisible({ timeout: PACK_TIMEOUT_MS });
}

test('acceptance 8: Offline navigation', async ({ page, organizer }) => {
  test.slow();
  const { event, stage } = await createRally(organizer);
  await createRoute(organizer, stage);
  await setPosition(page, getDesertPoint(500));
  await page.goto(`/events/${event.id}/navigation`);
  await downloadPack(page, 'Download for offline');
  await page.goto('/account');
  // Without the cached responses, only the pack can supply the stage and its route.
  await page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith('response'))
      .forEach((key) => localStorage.removeItem(key)),
  );

  await setOffline(page, true);
  await page.reload();
  await page.getByRole('button', { name: 'Offline maps' }).click();
  await page.getByRole('button', { name: /^Stage 1 · Salt Pan/ }).click();

  await expect(page.getByText('Next · WP 1 Dry Lake')).toBeVisible();
  await expect(page.getByText('1.5 km', { exact: true })).toBeVisible();
  await expect(page.getByLabel('Your position')).toBeVisible();
  await expect(page.locator('path[stroke="#2563eb"]').first()).toBeAttached();
  await expect(page.locator('canvas[data-pack-tile]').first()).toBeAttached();
});

test('acceptance 9: Off-route warning', async ({ page, organizer }) => {
  const { event, stage } = await createRally(organizer);
  await createRoute(organizer, stage);
  await setPosition(page, getDesertPoint(500));
  await page.goto(`/events/${event.id}/navigation`);
  await expect(page.getByText('1.5 km', { exact: true })).toBeVisible();
  await expect(page.getByText('Off route')).toBeHidden();

  await setPosition(page, getDesertPoint(500, 250));

  await expect(page.getByRole('alert')).toHaveText('Off routeRoute is 250 m away at 270°');
});

test('an edited route offers an update of its pack', async ({ page, organizer }) => {
  test.slow();
  const { event, stage } = await createRally(organizer);
  const route = await createRoute(organizer, stage);
  await setPosition(page, getDesertPoint(500));
  await page.goto(`/events/${event.id}/navigation`);
  await downloadPack(page, 'Download for offline');

  await organizer.patch(`/routes/${route.id}`, { waypoints: [{ number: 1, name: 'Wet Lake' }] });
  await expect(page.getByText('Update available')).toBeVisible();
  await downloadPack(page, 'Download update');

  await expect(page.getByText('Next · WP 1 Wet Lake')).toBeVisible();
});

test('an organizer saves one track of a file with an edited waypoint', async ({
  page,
  organizer,
  signIn,
}) => {
  const { event, stage } = await createRally(organizer);
  const tracks = {
    Liaison: [getDesertPoint(-9000), getDesertPoint(-8000)],
    Special: [getDesertPoint(0), getDesertPoint(5000)],
  };
  await signIn(page, 'organizer');
  await page.goto(`/console/events/${event.id}/stages/${stage.id}/route`);

  await chooseGpxFile(page, 'rally.gpx', buildGpx(tracks));
  await page.getByRole('radio', { name: 'Special' }).click();
  await page.getByRole('button', { name: /Dry Lake.*radius/ }).click();
  await page.getByLabel('Radius', { exact: true }).fill('200');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save route' }).click();
  await expect(page.getByText('Route saved')).toBeVisible();

  const [summary] = await organizer.get<RouteSummary[]>(`/events/${event.id}/routes`);
  const route = await organizer.get<RouteOverview>(`/routes/${summary?.id}/overview`);
  expect([route.lengthKm, route.waypoints[0]?.radiusM]).toEqual([5, 200]);
});
