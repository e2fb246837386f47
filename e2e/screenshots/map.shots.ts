import type { Page } from '@playwright/test';

import { failRequests, setOffline, stallRequests } from '../support/network';
import { expect, test } from '../support/screenshots';

test.use({ hasSimulator: true });

/** The demo renders each tile on its first request. */
async function waitForTiles(page: Page) {
  // The camera animation reports no end.
  await page.waitForTimeout(1500);
  await expect(page.locator('img[src*="/basemap/"]').first()).toBeAttached();
  const pendingTiles = page.locator('img[src*="/basemap/"]:not(.leaflet-tile-loaded)');
  await expect(pendingTiles).toHaveCount(0, { timeout: 60_000 });
}

test('live map', async ({ page, demo, capture }) => {
  await page.goto(`/events/${demo.live.id}?tab=map`);
  await expect(page.getByRole('button', { name: /vehicles$/ }).first()).toBeVisible();
  await waitForTiles(page);
  await capture('overview');

  await page.getByRole('button', { name: 'Find a competitor' }).click();
  await page.getByPlaceholder('Number or name').fill('20');
  await capture('search');

  await page.getByPlaceholder('Number or name').fill('204');
  await page.getByRole('dialog').getByText('204', { exact: true }).click();
  await expect(page.getByRole('button', { name: 'Follow' })).toBeVisible();
  await waitForTiles(page);
  await capture('selected');

  await setOffline(page, true);
  await expect(page.getByText('Showing last known positions')).toBeVisible();
  await capture('offline');
});

test('before the start', async ({ page, demo, capture }) => {
  await page.goto(`/events/${demo.upcoming.id}?tab=map`);
  await expect(page.getByRole('button', { name: 'Show the whole route' })).toBeVisible();
  await waitForTiles(page);
  await capture('upcoming');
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
