import { randomUUID } from 'node:crypto';

import { createRally } from '../support/builders';
import { setOffline, stubRequests } from '../support/network';
import { expect, test } from '../support/screenshots';

const EVENTS_PATH = /^\/events$/;
const LONG_NAME = 'Gran Travesía Internacional del Desierto de Atacama y Altiplano';

test('home', async ({ page, capture }) => {
  await page.goto('/');
  await expect(page.getByText(/^Leads/)).toBeVisible();
  await capture('home');

  await setOffline(page, true);
  await page.getByRole('button', { name: 'Search events' }).click();
  await page.getByRole('textbox').fill('dakar');
  await capture('home-no-matches');
});

test('home with long names and no cover', async ({ page, demo, capture }) => {
  const events = Object.values(demo).map((event) => ({
    ...event,
    name: LONG_NAME,
    coverUrl: null,
  }));
  await stubRequests(page, EVENTS_PATH, events);
  await page.goto('/');
  await expect(page.getByText(LONG_NAME).first()).toBeVisible();
  await capture('home-long-names');
});

test('home between rounds', async ({ page, demo, capture }) => {
  await stubRequests(page, EVENTS_PATH, [demo.upcoming, demo.finished]);
  await page.goto('/');
  await expect(page.getByText('Entries open')).toBeVisible();
  await capture('home-next-event');
});

test('home without events', async ({ page, capture }) => {
  await stubRequests(page, EVENTS_PATH, []);
  await page.goto('/');
  await expect(page.getByText('No events yet')).toBeVisible();
  await capture('home-empty');
});

test('hub before the start', async ({ page, demo, capture }) => {
  await page.goto(`/events/${demo.upcoming.id}`);
  await expect(page.getByRole('button', { name: /^Register/ })).toBeVisible();
  await capture('hub-upcoming');
});

test('hub with a long name and no details', async ({ page, organizer, capture }) => {
  const { event } = await createRally(organizer, { name: LONG_NAME, status: 'upcoming' });
  await page.goto(`/events/${event.id}`);
  await expect(page.getByText('Salt Pan')).toBeVisible();
  await capture('hub-long-name');
  await organizer.patch(`/events/${event.id}`, { status: 'draft' });
});

test('link to a removed event', async ({ page, capture }) => {
  await page.goto(`/events/${randomUUID()}`);
  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await capture('hub-not-found');
});

test('render error', async ({ page, demo, capture }) => {
  await stubRequests(page, /^\/events\/[^/]+$/, { ...demo.upcoming, startDate: null });
  await page.goto(`/events/${demo.upcoming.id}`);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('render-error');
});

test('competitors', async ({ page, demo, capture }) => {
  await page.goto(`/events/${demo.live.id}?tab=competitors`);
  await page.getByRole('button', { name: 'Favourites', exact: true }).click();
  await capture('competitors-no-favourites');

  await page.getByRole('button', { name: 'Show everyone' }).click();
  await page.getByRole('button', { name: 'to favourites' }).nth(1).click();
  await capture('competitors');
});

test('competitors before any entry', async ({ page, demo, capture }) => {
  await stubRequests(page, /\/competitors$/, []);
  await page.goto(`/events/${demo.upcoming.id}?tab=competitors`);
  await expect(page.getByText('No competitors yet')).toBeVisible();
  await capture('competitors-empty');
});
