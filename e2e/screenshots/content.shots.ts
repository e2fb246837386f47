import type { Page } from '@playwright/test';

import type { NewsItemSummary, StreamRead } from '../../src/api/generated/endpoints';
import { failRequests, setOffline, stallRequests, stubRequests } from '../support/network';
import { expect, test } from '../support/screenshots';

const EMPTY_PAGE = { items: [], totalCount: 0, nextOffset: null };
// Chromium's viewer does not report when it has drawn the page.
const PDF_VIEWER_DELAY_MS = 3000;
const LONG_TITLE = 'Helicopter camera over the dunes south of the second refuelling point';

const TABS = [
  { tab: 'live', path: /\/streams$/, empty: [], title: 'No streams yet' },
  { tab: 'news', path: /\/news$/, empty: EMPTY_PAGE, title: 'No news yet' },
  { tab: 'gallery', path: /\/photo-albums$/, empty: [], title: 'No photos yet' },
];

const clickButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).first().click();

for (const { tab, path, empty, title } of TABS) {
  test(`${tab} without content`, async ({ page, demo, capture }) => {
    const url = `/events/${demo.upcoming.id}?tab=${tab}`;
    await stallRequests(page, path);
    await page.goto(url);
    await expect(page.getByRole('tab', { name: 'Info' })).toBeAttached();
    await capture(`${tab}-loading`);

    await failRequests(page, path);
    await page.goto(url);
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await capture(`${tab}-error`);

    await stubRequests(page, path, empty);
    await clickButton(page, 'Retry');
    await expect(page.getByText(title)).toBeVisible();
    await capture(`${tab}-empty`);
  });
}

test('streams and the player', async ({ page, demo, capture }) => {
  await page.goto(`/events/${demo.live.id}?tab=live`);
  await expect(page.getByText('Helicopter camera')).toBeVisible();
  await capture('live');

  await clickButton(page, 'Helicopter camera');
  await expect(page.locator('video')).toHaveJSProperty('paused', false);
  await clickButton(page, 'Pause');
  await capture('player');

  await clickButton(page, 'Close');
  await clickButton(page, 'Finish line');
  await expect(page.getByText('Stream unavailable')).toBeVisible();
  await capture('player-unavailable');
});

test('streams with long titles', async ({ page, demo, organizer, capture }) => {
  const streams = await organizer.get<StreamRead[]>(`/events/${demo.live.id}/streams`);
  const renamedStreams = streams.map((stream) => ({ ...stream, title: LONG_TITLE }));
  await stubRequests(page, /\/streams$/, renamedStreams);
  await page.goto(`/events/${demo.live.id}?tab=live`);
  await expect(page.getByText(LONG_TITLE).first()).toBeVisible();
  await capture('live-long-titles');
});

test('news', async ({ page, demo, capture }) => {
  await page.goto(`/events/${demo.live.id}?tab=news`);
  await expect(page.getByText(/^Bulletin 3/)).toBeVisible();
  await capture('news');

  await clickButton(page, /^Funeral Peak is under way/);
  await expect(page.getByText('Where it will be won', { exact: true })).toBeAttached();
  await capture('news-detail');

  await page.getByText('helicopter camera', { exact: true }).scrollIntoViewIfNeeded();
  await capture('news-detail-end');
});

test('news with long titles and no covers', async ({ page, demo, organizer, capture }) => {
  const news = await organizer.get<{ items: NewsItemSummary[] }>(`/events/${demo.live.id}/news`);
  const changes = { title: LONG_TITLE, coverUrl: null, coverThumbUrl: null };
  const items = news.items.map((item) => ({ ...item, ...changes }));
  await stubRequests(page, /\/news$/, { ...news, items });
  await page.goto(`/events/${demo.live.id}?tab=news`);
  await expect(page.getByText(LONG_TITLE).first()).toBeVisible();
  await capture('news-long-titles');
});

test('gallery', async ({ page, demo, signIn, capture }) => {
  await signIn(page, 'press');
  await page.goto(`/events/${demo.live.id}?tab=gallery`);
  await expect(page.getByRole('button', { name: /^#204/ })).toBeVisible();
  await capture('gallery');

  await clickButton(page, /^#204/);
  await expect(page.getByRole('button', { name: 'Download original' })).toBeVisible();
  await capture('photo-viewer');

  await clickButton(page, 'Close');
  await setOffline(page, true);
  await expect(page.getByText(/^Offline/).last()).toBeVisible();
  await capture('gallery-offline');
});

test('info and the rulebook', async ({ page, demo, capture }) => {
  await page.goto(`/events/${demo.live.id}?tab=info`);
  await expect(page.getByText('Schedule')).toBeAttached();
  await capture('info');

  await page.getByText('Titus Canyon', { exact: true }).scrollIntoViewIfNeeded();
  await capture('info-stages');

  await page.getByText('Titus Canyon: first start').scrollIntoViewIfNeeded();
  await capture('info-schedule');

  await failRequests(page, /document\.pdf$/);
  await clickButton(page, /Rulebook/);
  await expect(page.getByText("Couldn't open the rulebook")).toBeVisible();
  await capture('rulebook-error');

  await page.unrouteAll();
  await clickButton(page, 'Retry');
  await expect(page.getByTitle('PDF document')).toBeVisible();
  await page.waitForTimeout(PDF_VIEWER_DELAY_MS);
  await capture('rulebook');
});

test('console news', async ({ page, demo, signIn, capture }) => {
  await signIn(page, 'organizer');
  await page.goto(`/console/events/${demo.live.id}/news`);
  await expect(page.getByText(/^Bulletin 3/)).toBeVisible();
  await capture('console-news');

  await clickButton(page, /^Funeral Peak is under way/);
  await expect(page.getByLabel('Story', { exact: true })).toBeVisible();
  await capture('news-editor');

  await page.getByText('Preview', { exact: true }).click();
  await page.getByRole('button', { name: 'Delete story' }).scrollIntoViewIfNeeded();
  await capture('news-editor-preview');
});

test('console streams', async ({ page, demo, signIn, capture }) => {
  await signIn(page, 'organizer');
  await page.goto(`/console/events/${demo.live.id}/streams`);
  await expect(page.getByText('Helicopter camera')).toBeVisible();
  await capture('console-streams');

  await clickButton(page, 'Add a stream');
  await clickButton(page, 'Save');
  await capture('stream-editor');
});

test('console photos', async ({ page, demo, signIn, capture }) => {
  await signIn(page, 'organizer');
  await page.goto(`/console/events/${demo.live.id}/photos`);
  await clickButton(page, /^#204/);
  await expect(page.getByLabel('Caption')).toBeVisible();
  await capture('photo-editor');

  await clickButton(page, 'Close');
  await capture('console-photos');

  const buffer = await page.getByRole('button', { name: /^#204/ }).screenshot();
  await clickButton(page, 'Add photos');
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose photos');
  const names = ['DSC_4410.png', 'DSC_4417.png', 'DSC_4432.png'];
  await (
    await fileChooser
  ).setFiles(names.map((name) => ({ name, mimeType: 'image/png', buffer })));
  await expect(page.getByText('DSC_4410.png')).toBeVisible();
  await capture('photo-upload');

  await stallRequests(page, /^\/media$/);
  await clickButton(page, 'Upload 3 photos');
  await capture('photo-upload-progress');
});
