import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import type { MediaRead, PressRequestRead } from '../src/api/generated/endpoints';
import { createEmail } from './support/accounts';
import type { ApiClient } from './support/ApiClient';
import { createEvent, createRally } from './support/builders';
import { createPhoto, PNG_CONTENT } from './support/content';
import { expect, test } from './support/fixtures';
import { setOffline } from './support/network';

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

const getViewerPhotoBox = (page: Page, caption: string) =>
  page.getByAltText(caption).last().boundingBox();

async function openViewer(page: Page, organizer: ApiClient) {
  const event = await createEvent(organizer);
  await createPhoto(organizer, event, 'Older');
  await createPhoto(organizer, event, 'Newer');
  await page.goto(`/events/${event.id}?tab=gallery`);
  await getButton(page, 'Newer').click();
  await expect(page.getByText('1 of 2')).toBeVisible();
  // The title appears before the carousel is laid out and can take a gesture.
  await expect.poll(async () => (await getViewerPhotoBox(page, 'Newer'))?.width).toBe(390);
  await page.getByAltText('Newer').last().click({ trial: true });
  return event;
}

/** Sets each event's timestamp: on a busy machine `page.mouse` is too slow to count as a swipe. */
async function dragLeft(page: Page) {
  const session = await page.context().newCDPSession(page);
  const startS = Date.now() / 1000;
  const sendEvent = (type: 'mousePressed' | 'mouseMoved' | 'mouseReleased', step: number) =>
    session.send('Input.dispatchMouseEvent', {
      type,
      x: 340 - 30 * step,
      y: 420,
      button: 'left',
      clickCount: 1,
      timestamp: startS + 0.016 * step,
    });
  await sendEvent('mousePressed', 0);
  for (let step = 1; step <= 10; step += 1) await sendEvent('mouseMoved', step);
  await sendEvent('mouseReleased', 10);
}

test('a swipe shows the next photo', async ({ page, organizer }) => {
  await openViewer(page, organizer);

  await dragLeft(page);

  await expect(page.getByText('2 of 2')).toBeVisible();
});

test('a drag pans a zoomed photo instead of swiping', async ({ page, organizer }) => {
  await openViewer(page, organizer);
  await page.mouse.dblclick(195, 420, { delay: 40 });
  await expect.poll(async () => (await getViewerPhotoBox(page, 'Newer'))?.width).toBe(4 * 390);

  await dragLeft(page);

  await expect.poll(async () => (await getViewerPhotoBox(page, 'Newer'))?.x).toBeLessThan(-700);
  await expect(page.getByText('1 of 2')).toBeVisible();
});

test('the viewer stays on its photo when a newer one is added', async ({ page, organizer }) => {
  const event = await openViewer(page, organizer);

  await createPhoto(organizer, event, 'Newest');

  await expect(page.getByText('2 of 3')).toBeVisible();
  await expect.poll(async () => (await getViewerPhotoBox(page, 'Newer'))?.x).toBe(0);
});

test('a batch upload resumes after a lost connection', async ({ page, organizer, signIn }) => {
  const { event } = await createRally(organizer);
  await signIn(page, 'organizer');
  await page.goto(`/console/events/${event.id}/photos`);
  await getButton(page, 'Add photos').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose photos').click();
  const files = ['a.png', 'b.png'].map((name) => ({
    name,
    mimeType: 'image/png',
    buffer: PNG_CONTENT,
  }));
  await (await fileChooser).setFiles(files);
  await page.getByLabel('Caption').last().fill('Dunes at dawn');
  await page.route('**/media?*', (route) => route.abort(), { times: 1 });

  await getButton(page, 'Upload 2 photos').click();
  await getButton(page, 'Retry').click();

  await expect(page.getByText('2 photos', { exact: true })).toBeVisible();
  await expect(getButton(page, 'Dunes at dawn')).toBeVisible();
});

test('a formatted story reaches a spectator', async ({ page, organizer, openPage }) => {
  const event = await createEvent(organizer);
  await page.goto(`/events/${event.id}?tab=news`);
  const editor = await openPage('organizer');
  await editor.goto(`/console/events/${event.id}/news`);
  await getButton(editor, 'Write a story').click();
  await editor.getByLabel('Title').fill('Day one');
  await getButton(editor, 'Bold').click();
  await editor.keyboard.type('Dust');

  await getButton(editor, /^Publish$/).click();
  await getButton(page, /^Day one/).click();

  await expect(page.getByText('Dust', { exact: true }).last()).toHaveCSS('font-family', /Bold/);
});

test('opened content is readable after an offline launch', async ({ page, organizer }) => {
  const pdf = { name: 'rules.pdf', content: '%PDF-1.7\n%%EOF\n' };
  const rulebook = await organizer.upload<MediaRead>('/media', pdf);
  const event = await createEvent(organizer, { rulebookMediaId: rulebook.id });
  await organizer.post(`/events/${event.id}/news`, { title: 'Day one' });
  await page.goto(`/events/${event.id}?tab=news`);
  await expect(page.getByText('Day one')).toBeVisible();
  await page.goto(`/events/${event.id}/rulebook`);
  await expect(page.getByTitle('PDF document')).toBeVisible();

  await setOffline(page, true);

  await page.reload();
  await expect(page.getByTitle('PDF document')).toBeVisible();
  await page.goto(`/events/${event.id}?tab=news`);
  await expect(page.getByText('Day one')).toBeVisible();
});

test('approved press downloads the original', async ({ page, organizer, signIn }) => {
  const press = await signIn(page, createEmail());
  const request = await press.post<PressRequestRead>('/me/press-request', {
    outlet: 'Dune Weekly',
  });
  await organizer.post(`/press-requests/${request.id}/approve`, {});
  await openViewer(page, organizer);
  const download = page.waitForEvent('download');

  await getButton(page, 'Download original').click();

  expect(await readFile(await (await download).path())).toEqual(PNG_CONTENT);
});
