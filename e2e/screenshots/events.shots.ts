import { failRequests, setOffline, stallRequests, stubRequests } from '../support/network';
import { expect, test } from '../support/screenshots';

const EVENTS_PATH = /^\/events$/;
const LONG_NAME = 'Gran Travesía Internacional del Desierto de Atacama y Altiplano';

test('home', async ({ page, capture }) => {
  await page.goto('/');
  await expect(page.getByText(/^Leads/)).toBeVisible();
  await capture('home');

  await setOffline(page, true);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await capture('home-offline');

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

test('home while loading', async ({ page, capture }) => {
  await stallRequests(page, EVENTS_PATH);
  await page.goto('/');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('home-loading');
});

test('home without events', async ({ page, capture }) => {
  await stubRequests(page, EVENTS_PATH, []);
  await page.goto('/');
  await expect(page.getByText('No events yet')).toBeVisible();
  await capture('home-empty');
});

test('home after an error', async ({ page, capture }) => {
  await failRequests(page, EVENTS_PATH);
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('home-error');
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
