import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import type { Locator, Page } from '@playwright/test';

import { createEvent } from './support/builders';
import { createPhoto } from './support/content';
import { expect, test } from './support/fixtures';
import { SERVER_DIRECTORY } from './support/startServer';

const PHOTO_COUNT = 2000;
const STORY_COUNT = 200;

let eventId: string;

test.beforeAll(async ({ organizer, server }) => {
  const event = await createEvent(organizer);
  eventId = event.id;
  await createPhoto(organizer, event, 'Photo 1');
  await organizer.post(`/events/${eventId}/news`, { title: 'Story 1' });
  const counts = [PHOTO_COUNT, STORY_COUNT].map(String);
  await promisify(execFile)(
    '.venv/bin/python',
    ['-m', 'dev.repeat_content', server.databaseName, server.mediaDirectory, eventId, ...counts],
    { cwd: SERVER_DIRECTORY },
  );
});

/** Returns a list that receives the offset of each requested page. */
function recordOffsets(page: Page, pathSuffix: string): number[] {
  const offsets: number[] = [];
  page.on('request', (request) => {
    const url = new URL(request.url());
    if (url.pathname.endsWith(pathSuffix)) offsets.push(Number(url.searchParams.get('offset')));
  });
  return offsets;
}

async function scrollUntilVisible(list: Locator, target: Locator) {
  await expect(async () => {
    await list.evaluate((element) => (element.scrollTop = element.scrollHeight));
    expect(await target.isVisible()).toBe(true);
  }).toPass({ intervals: [100] });
}

test('a gallery of 2,000 photos loads as it is scrolled', async ({ page }) => {
  const offsets = recordOffsets(page, '/photos');
  await page.goto(`/events/${eventId}?tab=gallery`);
  const grid = page.getByTestId('photo-grid');
  await expect(grid.getByText('2,000 photos')).toBeVisible();
  expect(Math.max(...offsets)).toBe(0);

  await scrollUntilVisible(grid, grid.getByRole('button', { name: `Photo ${PHOTO_COUNT}` }));

  expect(await grid.getByRole('button').count()).toBeLessThan(100);
});

test('200 stories load as they are scrolled', async ({ page }) => {
  const offsets = recordOffsets(page, '/news');
  await page.goto(`/events/${eventId}?tab=news`);
  const list = page.getByTestId('news-list');
  await expect(list.getByText('Story 1', { exact: true })).toBeVisible();
  expect(Math.max(...offsets)).toBeLessThanOrEqual(20);

  await scrollUntilVisible(list, list.getByText(`Story ${STORY_COUNT}`));

  expect(await list.getByRole('button').count()).toBeLessThan(50);
});
