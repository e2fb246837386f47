import type { Page } from '@playwright/test';

import type { TimingSheet } from '../../src/api/generated/endpoints';
import { createRally } from '../support/builders';
import { setOffline } from '../support/network';
import { expect, test } from '../support/screenshots';
import { enterTime, pressKeys } from '../support/timeEntry';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).last().click();
}

async function chooseFile(page: Page, content: string) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose/);
  const file = { name: 'stage-3.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await (await chooser).setFiles(file);
}

test.beforeEach(({ page, signIn }) => signIn(page, 'organizer'));

test('time entry', async ({ page, demo, organizer, capture }) => {
  const stagePath = `/stages/${demo.live.currentStage?.id}`;
  const { rows } = await organizer.get<TimingSheet>(`${stagePath}/times`);
  const [first, second, third] = rows.filter((row) => !row.status && !row.hasRetired);
  if (!first || !second || !third) throw new Error('The demo has fewer than 3 missing times');
  await page.goto(`/console/events/${demo.live.id}/timing`);
  await expect(page.getByText('No times yet').first()).toBeVisible();
  await capture('stages');

  await pressButton(page, /^Stage 3/);
  await expect(page.getByText('Make results final')).toBeVisible();
  await capture('stage');

  await pressButton(page, 'Enter times');
  await capture('entry');

  await setOffline(page, true);
  await enterTime(page, first.raceNumber, '21407');
  await pressKeys(page, String(second.raceNumber));
  await pressButton(page, 'Next');
  await pressKeys(page, '21');
  await capture('entry-offline');

  await pressButton(page, 'Save time');
  await capture('entry-outlier');
  await pressButton(page, 'Check again');

  await organizer.put(`${stagePath}/times/${first.competitorId}`, { timeMs: 8_057_000 });
  await setOffline(page, false);
  await pressButton(page, 'Review');
  await expect(page.getByText('2:14:17').first()).toBeVisible();
  await capture('conflict');
});

test('penalties and log', async ({ page, demo, capture }) => {
  const stagePath = `/console/stages/${demo.live.currentStage?.id}`;
  await page.goto(`${stagePath}/times`);
  await expect(page.getByRole('button', { name: /^Missing/ })).toBeVisible();
  await capture('sheet');

  await page.getByRole('textbox', { name: 'Number or name' }).fill('204');
  await pressButton(page, /^204/);
  await pressButton(page, 'Add penalty or credit');
  await pressButton(page, 'Save');
  await capture('penalty-errors');

  await page.getByRole('textbox', { name: 'Minutes' }).fill('15');
  await pressButton(page, 'Missed waypoint');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Withdraw +15:00' })).toBeVisible();
  await capture('competitor');

  await page.goto(`${stagePath}/changes`);
  await expect(page.getByText('Missed waypoint')).toBeVisible();
  await capture('log');
});

test('start list', async ({ page, demo, capture }) => {
  await page.goto(`/console/stages/${demo.live.currentStage?.id}/start-list`);
  await pressButton(page, /^Create/);
  await capture('start-order');

  await pressButton(page, 'Publish start list');
  await expect(page.getByText('Start order')).toBeHidden();
  await capture('start-list');

  await page.getByRole('button', { name: /starts at 08:02/ }).click();
  await capture('start-time');
});

test('import', async ({ page, demo, capture }) => {
  await page.goto(`/console/stages/${demo.live.currentStage?.id}/time-import`);
  await chooseFile(page, 'No;Time\n204;2.14\n999;2:16:43');
  await expect(page.getByText('Nobody in this event')).toBeVisible();
  await capture('import-problems');

  await chooseFile(page, 'No;Team;Time;Pen\n204;;2:14:07;\n211;;62:03:00;\n201;;2:15:02;2:00');
  await expect(page.getByText('Columns not used')).toBeVisible();
  await capture('import-preview');
});

test('empty stage', async ({ page, organizer, capture }) => {
  const { event, stage } = await createRally(organizer, { status: 'draft' });
  for (const [path, expectedText] of [
    ['times', 'No competitors yet'],
    ['time-entry', 'No competitors yet'],
    ['start-list', 'No start list yet'],
    ['changes', 'No changes yet'],
  ] as const) {
    await page.goto(`/console/stages/${stage.id}/${path}`);
    await expect(page.getByText(expectedText).last()).toBeVisible();
    await capture(`${path}-empty`);
  }
  await organizer.delete(`/events/${event.id}`);
});

test('final stage', async ({ page, demo, capture }) => {
  await page.goto(`/console/events/${demo.finished.id}/timing`);
  await pressButton(page, /^Stage 1/);
  await expect(page.getByText('Reopen stage')).toBeVisible();
  await capture('stage-final');
});

test('points table', async ({ page, demo, capture }) => {
  await page.goto(`/console/events/${demo.live.id}/points`);
  await page.getByRole('textbox', { name: '3rd' }).fill('99');
  await pressButton(page, 'Save');
  await capture('points');
});
