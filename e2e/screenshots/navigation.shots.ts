import type { Page } from '@playwright/test';

import type { EventSummary, RouteRead } from '../../src/api/generated/endpoints';
import type { GeoPoint } from '../../src/utils/geo';
import type { ApiClient } from '../support/ApiClient';
import { createRally } from '../support/builders';
import { failRequests, stallRequests } from '../support/network';
import { setPosition } from '../support/race';
import { buildGpx, chooseGpxFile, createRoute, getDesertPoint } from '../support/routes';
import { expect, test } from '../support/screenshots';

const PACK_TIMEOUT_MS = 180_000;
const OPENRALLY_NAMESPACE = 'http://www.openrally.org/xmlschemas/GpxExtensions/v1.0.3';
const TILE_DELAY_MS = 2_000;
const SPEED_MPS = 26.7;

/** Playwright's own geolocation has no speed. */
async function setMovingPosition(page: Page, { lat, lng }: GeoPoint) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setGeolocationOverride', {
    latitude: lat,
    longitude: lng,
    accuracy: 5,
    speed: SPEED_MPS,
  });
}

/** Opens Navigation on the demo's live stage, about 1.5 km before its fourth waypoint. */
async function driveLiveStage(page: Page, organizer: ApiClient, event: EventSummary) {
  const route = await organizer.get<RouteRead>(`/routes/${event.currentStage?.routeId}`);
  const endIndex = Math.round((route.waypoints[3]?.alongM ?? 0) / 100) - 15;
  const points = route.points.slice(endIndex - 12, endIndex);
  await setPosition(page, points[0]!);
  await page.goto(`/events/${event.id}/navigation?stageId=${route.stageId}`);
  await expect(page.getByLabel('Your position')).toBeVisible();
  for (const point of points) {
    await setPosition(page, point);
    await page.waitForTimeout(500);
  }
  await expect(page.getByText(/WP 4/)).toBeVisible();
  await setMovingPosition(page, points.at(-1)!);
  await page.waitForTimeout(TILE_DELAY_MS);
  return points.at(-1)!;
}

test('guidance and offline maps', async ({ page, organizer, signIn, demo, capture }) => {
  test.setTimeout(2 * PACK_TIMEOUT_MS);
  await signIn(page, 'participant');
  const position = await driveLiveStage(page, organizer, demo.live);
  await capture('panel-download');

  await page.getByRole('button', { name: 'Download for offline' }).click();
  await expect(page.getByText('Offline map ready')).toBeVisible({ timeout: PACK_TIMEOUT_MS });
  await setMovingPosition(page, position);
  await page.waitForTimeout(TILE_DELAY_MS);
  await capture('panel');

  await setMovingPosition(page, { lat: position.lat + 0.004, lng: position.lng + 0.005 });
  await expect(page.getByText('Off route')).toBeVisible();
  await capture('off-route');

  await page.getByRole('button', { name: /Offline map ready/ }).click();
  await capture('stage-picker');

  await failRequests(page, /\/pack$/);
  await page.getByRole('radio').first().click();
  await page.getByRole('button', { name: 'Download for offline' }).click();
  await expect(page.getByText('Download failed')).toBeVisible();
  await capture('download-failed');

  await page.goto('/account/offline-maps');
  await expect(page.getByText('Offline map ready')).toBeVisible();
  await capture('offline-maps');
});

test('navigation states', async ({ page, organizer, signIn, demo, capture }) => {
  await signIn(page, 'participant');
  await page.goto('/account/offline-maps');
  await expect(page.getByText('No offline maps')).toBeVisible();
  await capture('offline-maps-empty');

  await stallRequests(page, /\/pack$/);
  await page.goto(`/events/${demo.live.id}/navigation`);
  await page.getByRole('button', { name: 'Download for offline' }).click();
  await capture('no-permission');

  const { event, stage } = await createRally(organizer, { status: 'upcoming' });
  await page.goto(`/events/${event.id}/navigation`);
  await expect(page.getByText('No routes yet')).toBeVisible();
  await capture('no-routes');

  const route = await createRoute(organizer, stage);
  await organizer.patch(`/routes/${route.id}`, { releaseAt: new Date(Date.now() + 86_400_000) });
  await page.reload();
  await expect(page.getByText('Route not released yet')).toBeVisible();
  await capture('not-released');
  await organizer.patch(`/events/${event.id}`, { status: 'draft' });
});

test('miles', async ({ page, signIn, demo, capture }) => {
  await signIn(page, 'organizer');
  await page.goto('/account');
  await page.getByText('Miles').click();
  await page.goto(`/console/events/${demo.live.id}/stages/${demo.live.currentStage?.id}/route`);
  await page
    .getByRole('button', { name: /ft radius/ })
    .nth(2)
    .click();
  await capture('editor-waypoint-miles');
});

test('route editor', async ({ page, organizer, signIn, demo, capture }) => {
  await signIn(page, 'organizer');
  await page.goto(`/console/events/${demo.live.id}/stages/${demo.live.currentStage?.id}/route`);
  await page.getByRole('switch').click();
  await page.waitForTimeout(TILE_DELAY_MS);
  await capture('editor');

  await page
    .getByRole('button', { name: /radius/ })
    .nth(2)
    .click();
  await capture('editor-waypoint');

  const { event, stage } = await createRally(organizer, { status: 'draft' });
  await page.goto(`/console/events/${event.id}/stages/${stage.id}/route`);
  await expect(page.getByText('No route yet')).toBeVisible();
  await capture('editor-empty');

  await chooseGpxFile(page, 'stage-1.gpx', buildGpx().slice(0, -20));
  await expect(page.getByText("Couldn't use stage-1.gpx")).toBeVisible();
  await capture('editor-refused');

  const tracks = {
    Liaison: [getDesertPoint(-9000), getDesertPoint(-8000)],
    'SS 1': [getDesertPoint(0), getDesertPoint(5000)],
  };
  await chooseGpxFile(page, 'rally.gpx', buildGpx(tracks));
  await expect(page.getByRole('radio', { name: 'SS 1' })).toBeVisible();
  await capture('editor-tracks');
  await page.getByRole('radio', { name: 'SS 1' }).click();

  const zoneStart = `<extensions><dz xmlns="${OPENRALLY_NAMESPACE}" clear="2500"/></extensions>`;
  await chooseGpxFile(page, 'roadbook.gpx', buildGpx().replace('</wpt>', `${zoneStart}</wpt>`));
  await page.getByText(/overlaps the next one/).scrollIntoViewIfNeeded();
  await capture('editor-warnings');
});

test('route for crews only', async ({ page, demo, capture }) => {
  await failRequests(page, /^\/routes\/[^/]+$/, { status: 403, code: 'route_for_crews' });
  await page.goto(`/events/${demo.live.id}/navigation`);
  await expect(page.getByText('For crews only')).toBeVisible();
  await capture('crews-only');
});
