import type { Page } from '@playwright/test';

import type { StreamRead } from '../src/api/generated/endpoints';
import type { ApiClient } from './support/ApiClient';
import { createEvent } from './support/builders';
import { expect, test } from './support/fixtures';
import { stallRequests } from './support/network';

const PLAYLIST_PATH = /^\/demo-clip\/main\.m3u8$/;
const STALL_TIMEOUT_MS = 15_000;

async function openLiveTab(page: Page, organizer: ApiClient, isLive = true) {
  const event = await createEvent(organizer);
  const stream = await organizer.post<StreamRead>(`/events/${event.id}/streams`, {
    title: 'Finish line',
    hlsUrl: `${organizer.apiUrl}/demo-clip/main.m3u8`,
    isLive,
  });
  await page.goto(`/events/${event.id}?tab=live`);
  return stream;
}

const openPlayer = (page: Page) => page.getByRole('button', { name: /^Finish line/ }).click();

async function waitForPlayback(page: Page, seconds = 0.5) {
  const getPosition = () =>
    page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
  await expect.poll(getPosition).toBeGreaterThan(seconds);
}

async function expectUnavailable(page: Page) {
  await expect(page.getByText('Stream unavailable')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
}

test('acceptance 11: Stream failure', async ({ page, organizer }) => {
  await page.route('**/demo-clip/**', (route) => route.abort('addressunreachable'));
  await openLiveTab(page, organizer);

  await openPlayer(page);
  await expectUnavailable(page);

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await waitForPlayback(page);
});

test('acceptance 11: Stream failure, when the server never answers', async ({
  page,
  organizer,
}) => {
  await page.clock.install();
  await stallRequests(page, PLAYLIST_PATH);
  await openLiveTab(page, organizer);
  await openPlayer(page);
  await expect(page.locator('video')).toBeAttached();

  await page.clock.fastForward(STALL_TIMEOUT_MS);

  await expectUnavailable(page);
});

// This one waits in real time: a forwarded clock would also time out a stream that plays.
test('a stream that freezes while playing becomes unavailable', async ({ page, organizer }) => {
  await openLiveTab(page, organizer);
  await openPlayer(page);
  await waitForPlayback(page);

  await stallRequests(page, /\.m4s$/);
  await page.locator('video').evaluate((video: HTMLVideoElement) => {
    video.currentTime = video.buffered.end(0) + 60;
  });

  await expect(page.getByText('Stream unavailable')).toBeVisible({ timeout: 2 * STALL_TIMEOUT_MS });
});

test('the data saver plays the lowest rendition', async ({ page, organizer }) => {
  await openLiveTab(page, organizer);
  await openPlayer(page);

  await page.getByRole('button', { name: 'Data saver' }).click();

  await expect(page.locator('video')).toHaveAttribute('src', /low\.m3u8$/);
  // Past the clip's four seconds, which also covers the joint of the demo's loop.
  await waitForPlayback(page, 4.5);
});

test("the console's live switch reaches a spectator", async ({ page, organizer, openPage }) => {
  const stream = await openLiveTab(page, organizer, false);
  await expect(page.getByRole('button', { name: 'Finish line, Offline' })).toBeVisible();
  const consolePage = await openPage('organizer');
  await consolePage.goto(`/console/events/${stream.eventId}/streams`);

  await consolePage.getByRole('switch', { name: 'Live now' }).click();

  await expect(page.getByRole('button', { name: 'Finish line, Live' })).toBeVisible();
});
