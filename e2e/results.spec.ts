import type { Page } from '@playwright/test';

import type { ResultTable } from '../src/api/generated/endpoints';
import { createCompetitor, createRally } from './support/builders';
import { expect, test as base } from './support/fixtures';
import { setOffline } from './support/network';
import { enterTime } from './support/timeEntry';

const MINUTE_MS = 60_000;

interface Rally {
  eventPath: string;
  stagePath: string;
  saveTime(raceNumber: 1 | 2, minutes: number, penaltyMinutes?: number): Promise<unknown>;
  listTotals(): Promise<(number | null)[]>;
}

const test = base.extend<{ rally: Rally }>({
  rally: async ({ organizer }, use) => {
    const { event, category, stage } = await createRally(organizer);
    const addCompetitor = (raceNumber: number, name: string) =>
      createCompetitor(organizer, event, { categoryId: category.id, raceNumber, name });
    const competitors = { 1: await addCompetitor(1, 'Ana'), 2: await addCompetitor(2, 'Bo') };
    const stagePath = `/stages/${stage.id}`;
    await use({
      eventPath: `/events/${event.id}`,
      stagePath,
      saveTime: (raceNumber, minutes, penaltyMinutes = 0) =>
        organizer.put(`${stagePath}/times/${competitors[raceNumber].id}`, {
          timeMs: minutes * MINUTE_MS,
          penaltyMs: penaltyMinutes * MINUTE_MS,
          status: 'finished',
        }),
      listTotals: async () =>
        (await organizer.get<ResultTable>(`${stagePath}/results`)).rows.map((row) => row.totalMs),
    });
  },
});

async function openStageResults(page: Page, rally: Rally) {
  await page.goto(`${rally.eventPath}?tab=results`);
  await page.getByRole('button', { name: 'Stage 1', exact: true }).click();
  await expect(page.getByText('Leader')).toBeVisible();
}

async function openTimeEntry(page: Page, rally: Rally) {
  await page.goto(`/console${rally.stagePath}/time-entry`);
  await expect(page.getByText('Still missing: 2')).toBeVisible();
}

test('acceptance 10: Results ordering', async ({ page, rally }) => {
  await rally.saveTime(1, 60, 5);
  await rally.saveTime(2, 63);

  await openStageResults(page, rally);

  await expect(page.getByRole('button', { name: '1st, number 2, Bo, 1:03:00' })).toBeVisible();
  await expect(page.getByRole('button', { name: '2nd, number 1, Ana, 1:05:00' })).toBeVisible();
  await expect(page.getByText('+2:00', { exact: true })).toBeVisible();
});

test('a correction reaches an open Results screen and highlights its row', async ({
  page,
  rally,
}) => {
  await rally.saveTime(1, 60);
  await rally.saveTime(2, 63);
  await openStageResults(page, rally);

  await rally.saveTime(2, 59);

  await expect(page.getByRole('button', { name: /just updated$/ })).toHaveAccessibleName(
    '1st, number 2, Bo, 59:00, Leader, up 1 place, just updated',
  );
});

test('a time entered offline survives a restart and is sent later', async ({
  page,
  signIn,
  rally,
}) => {
  await signIn(page, 'organizer');
  await openTimeEntry(page, rally);
  await setOffline(page, true);
  await enterTime(page, 1, '10000');
  await expect(page.getByText('Waiting', { exact: true })).toBeVisible();
  await page.reload();
  await expect(page.getByText('1 time saved on this phone')).toBeVisible();

  await setOffline(page, false);

  await expect.poll(rally.listTotals).toEqual([60 * MINUTE_MS]);
});

test("an offline entry replaces another official's only by choice", async ({
  page,
  signIn,
  rally,
}) => {
  await signIn(page, 'organizer');
  await openTimeEntry(page, rally);
  await setOffline(page, true);
  await enterTime(page, 1, '10000');
  await rally.saveTime(1, 61);

  await setOffline(page, false);
  await page.getByRole('button', { name: 'Review' }).click();

  await expect(page.getByRole('dialog').getByText('1:01:00')).toBeVisible();
  expect(await rally.listTotals()).toEqual([61 * MINUTE_MS]);
  await page.getByRole('button', { name: 'Use mine' }).click();
  await expect.poll(rally.listTotals).toEqual([60 * MINUTE_MS]);
});

test('a stage exports as a PDF', async ({ page, rally }) => {
  await rally.saveTime(1, 60);
  await openStageResults(page, rally);
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Export' }).click();
  await page.getByRole('button', { name: 'Printable PDF' }).click();

  expect((await download).suggestedFilename()).toMatch(/-Stage-1\.pdf$/);
});

test('a sheet closes when its header is dragged down', async ({ page, rally }) => {
  await rally.saveTime(1, 60);
  await openStageResults(page, rally);
  await page.getByRole('button', { name: 'Export' }).click();
  await page.getByRole('heading', { name: 'Export' }).hover();

  await page.mouse.down();
  await page.mouse.move(100, 830, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a new leader settles in the first row', async ({ page, rally }) => {
  await rally.saveTime(1, 60);
  await rally.saveTime(2, 63);
  await openStageResults(page, rally);
  const getRowY = async (name: RegExp) =>
    (await page.getByRole('button', { name }).boundingBox())?.y;
  const firstRowY = await getRowY(/^1st, number 1/);

  await rally.saveTime(2, 59);

  await expect.poll(() => getRowY(/^1st, number 2/)).toBe(firstRowY);
});
