import type { Page } from '@playwright/test';

import type { EventRead } from '../../src/api/generated/endpoints';
import { createCategory, createEvent, createStage } from '../support/builders';
import { chooseFile, createCsvFile } from '../support/forms';
import { stubRequests } from '../support/network';
import { expect, test } from '../support/screenshots';

const ENTRY_LIST = `No;Name;Category;Nat;Tyres
901;Noor Rahimi;Cars;MAR;soft
902;Maximiliana Fernández de Córdoba y Álvarez de Toledo-Osorio;Quads;ESP;hard`;

test.beforeEach(({ page, signIn }) => signIn(page, 'organizer'));

function chooseEntryList(page: Page, content: string) {
  return chooseFile(page, /^Choose (a|another) file/, createCsvFile(content));
}

test('console tab', async ({ page, capture }) => {
  await page.goto('/console');
  await expect(page.getByText('Live now')).toBeVisible();
  await capture('home');

  await stubRequests(page, /^\/(events|series)$/, []);
  await page.reload();
  await page.getByRole('button', { name: 'New event' }).click();
  await page.getByRole('button', { name: 'Create draft' }).click();
  await capture('new-event-invalid');
  await page.getByRole('button', { name: 'Close' }).click();
  await capture('home-empty');
});

test('event console', async ({ page, demo, capture }) => {
  for (const status of ['live', 'upcoming'] as const) {
    await page.goto(`/console/events/${demo[status].id}`);
    await expect(page.getByText('Event details')).toBeAttached();
    await capture(`event-${status}`);
  }
});

test('empty lists', async ({ page, organizer, capture }) => {
  const event = await createEvent(organizer, { name: 'Panamint Night Raid', status: 'draft' });
  const paths = [
    'categories',
    'stages',
    'competitors',
    'logistics-options',
    'news',
    'photos',
    'streams',
    'registrations',
    'timing',
    'trackers',
    'waypoints',
    'competitor',
    'entry-list-import',
    'photo-upload',
  ];
  for (const path of paths) {
    await page.goto(`/console/events/${event.id}/${path}`);
    await expect(page.getByRole('heading').first()).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await capture(`${path}-empty`);
  }
  await organizer.delete(`/events/${event.id}`);
});

test('series editor', async ({ page, demo, capture }) => {
  await page.goto(`/console/series/${demo.live.series?.id}`);
  await expect(page.getByRole('button', { name: 'Delete series' })).toBeVisible();
  await capture('series-editor');
});

test('empty press queue', async ({ page, capture }) => {
  await stubRequests(page, /^\/press-requests$/, []);
  await page.goto('/console/press');
  await expect(page.getByText('No requests waiting')).toBeVisible();
  await capture('press-empty');
});

test('draft', async ({ page, organizer, capture }) => {
  const event = await createEvent(organizer, { name: 'Panamint Night Raid', status: 'draft' });
  await createCategory(organizer, event);
  await createStage(organizer, event);
  await page.goto(`/console/events/${event.id}`);
  await expect(page.getByText('Before you publish')).toBeVisible();
  await capture('event-draft');

  await page.getByRole('button', { name: 'Fill in the schedule' }).click();
  await capture('schedule-empty');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Choose a cover picture' }).click();
  await page.getByLabel('Name').fill('Panamint Raid');
  await organizer.patch<EventRead>(`/events/${event.id}`, { name: 'Night Raid' });
  await expect(page.getByText('Changed while you were editing')).toBeVisible();
  await capture('event-conflict');
  await organizer.delete(`/events/${event.id}`);
});

for (const [path, firstRow] of [
  ['categories', /^Cars/],
  ['stages', /Stage 1/],
  ['competitors', /Bikes ·/],
] as const) {
  test(path, async ({ page, demo, capture }) => {
    await page.goto(`/console/events/${demo.live.id}/${path}`);
    const row = page.getByRole('button', { name: firstRow }).first();
    await expect(row).toBeVisible();
    await capture(path);
    await row.click();
    await capture(`${path}-editor`);
    await page.getByRole('button', { name: /^Delete / }).click();
    await page.getByRole('button', { name: 'Delete', exact: true }).click();
    await expect(page.getByText('Not deleted')).toBeVisible();
    await capture(`${path}-delete-refused`);
  });
}

test('setup screens', async ({ page, demo, capture }) => {
  const paths = [
    'entry-settings',
    'info',
    'logistics-options',
    'logistics-option',
    'schedule',
    'schedule-item',
  ];
  for (const path of paths) {
    await page.goto(`/console/events/${demo.upcoming.id}/${path}`);
    await expect(page.getByText(demo.upcoming.name).last()).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await capture(path);
  }
});

test('entry list import', async ({ page, demo, capture }) => {
  await page.goto(`/console/events/${demo.live.id}/entry-list-import`);
  await chooseEntryList(
    page,
    `${ENTRY_LIST}\n902;Owen Marsh;Cars;GBR;\n903;Ana Díaz;Cars;Atlantis;`,
  );
  await expect(page.getByText('Row 4 · column “No”')).toBeVisible();
  await capture('import-problems');

  await chooseEntryList(page, ENTRY_LIST);
  await expect(page.getByText('New categories: Quads')).toBeVisible();
  await capture('import-preview');
});
