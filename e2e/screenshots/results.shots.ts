import type { Page } from '@playwright/test';

import type { CompetitorRead, StageRead, Standings } from '../../src/api/generated/endpoints';
import { createCompetitor, createRally } from '../support/builders';
import { failRequests, setOffline, stallRequests, stubRequests } from '../support/network';
import { expect, test } from '../support/screenshots';

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen de la Cruz y Montenegro';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

test('live results', async ({ page, demo, organizer, signIn, capture }) => {
  const eventPath = `/events/${demo.live.id}`;
  const stages = await organizer.get<StageRead[]>(`${eventPath}/stages`);
  const competitors = await organizer.get<CompetitorRead[]>(`${eventPath}/competitors`);
  const stagePath = `/stages/${stages.find(({ number }) => number === 2)?.id}`;
  await signIn(page, 'participant');
  await page.goto(`${eventPath}?tab=results`);
  await expect(page.getByText('Leader')).toBeVisible();
  await capture('overall');

  await pressButton(page, 'Stage 2');
  await pressButton(page, 'Cars');
  await expect(page.getByText('Winner')).toBeVisible();
  await capture('final-stage');

  await organizer.put(`${stagePath}/status`, { status: 'provisional' });
  await organizer.post(`${stagePath}/penalties`, {
    competitorId: competitors.find(({ raceNumber }) => raceNumber === 211)?.id,
    durationMs: -150_000,
    reason: 'Stopped to help crew 215',
  });
  await expect(page.getByRole('button', { name: /just updated/ })).toBeVisible();
  await capture('live-correction');
  await organizer.put(`${stagePath}/status`, { status: 'final' });

  await pressButton(page, /^Show penalties/);
  await expect(page.getByText('Stage 2 ·')).toBeVisible();
  await capture('penalties');
  await pressButton(page, 'Close');

  await pressButton(page, /^Change view/);
  await capture('view-picker');
  await page.getByRole('radio', { name: 'Start list' }).click();
  await expect(page.getByText('Local start')).toBeVisible();
  await capture('start-list');

  await pressButton(page, 'Search results');
  await page.getByRole('textbox', { name: 'Number, name or vehicle' }).fill('zzz');
  await setOffline(page, true);
  await capture('no-matches-offline');
});

test('results as a spectator', async ({ page, demo, capture }) => {
  await page.goto(`/events/${demo.live.id}?tab=results`);
  await expect(page.getByText('Leader')).toBeVisible();
  await capture('spectator');

  await page.goto(`/events/${demo.finished.id}`);
  await expect(page.getByText('Winner')).toBeVisible();
  await capture('finished');
});

test('standings without a series', async ({ page, capture }) => {
  await stubRequests(page, /^\/events$/, []);
  await page.goto('/standings');
  await expect(page.getByText('No championship yet')).toBeVisible();
  await capture('standings-empty');
});

test('standings', async ({ page, demo, capture }) => {
  await page.goto('/standings');
  await expect(page.getByText('Leader')).toBeVisible();
  await capture('standings');

  await page.goto(`/events/${demo.live.id}?tab=results`);
  await page.getByRole('tab', { name: 'Championship' }).click();
  await pressButton(page, 'Export');
  await capture('export');
});

test('standings with long names', async ({ page, demo, organizer, capture }) => {
  const standings = await organizer.get<Standings>(`/events/${demo.live.id}/standings`);
  const categories = standings.categories.map((category) => ({
    ...category,
    rows: category.rows.map((row) => ({ ...row, competitorName: LONG_NAME })),
  }));
  await stubRequests(page, /\/standings$/, { ...standings, categories });
  await page.goto('/standings');
  await expect(page.getByText('Leader')).toBeVisible();
  await capture('standings-long-names');
});

test('splits and replay without data', async ({ page, demo, capture }) => {
  async function openSplits() {
    await page.goto(`/events/${demo.live.id}?tab=results`);
    await pressButton(page, 'Stage 4');
    await pressButton(page, /^Change view/);
    await page.getByRole('radio', { name: 'Splits' }).click();
  }

  await stubRequests(page, /\/splits$/, { points: [{ name: '', distanceKm: 112 }], rows: [] });
  await openSplits();
  await expect(page.getByText('No split times yet')).toBeVisible();
  await capture('splits-empty');

  await failRequests(page, /\/splits$/, { status: 403, code: 'route_not_released' });
  await openSplits();
  await expect(page.getByText('The route is still secret')).toBeVisible();
  await capture('splits-unreleased');

  await stubRequests(page, /\/replay$/, { startAt: null, durationS: 0, runs: [] });
  await page.goto(`/stages/${demo.live.currentStage?.id}/replay`);
  await expect(page.getByText('Nothing to replay')).toBeVisible();
  await capture('replay-empty');
});

test('profile', async ({ page, demo, organizer, capture }) => {
  const competitors = await organizer.get<CompetitorRead[]>(`/events/${demo.live.id}/competitors`);
  await page.goto(`/competitors/${competitors.find(({ raceNumber }) => raceNumber === 201)?.id}`);
  await expect(page.getByText('Category position by stage')).toBeVisible();
  await capture('profile');

  await page.getByText('Nationality').scrollIntoViewIfNeeded();
  await capture('profile-scrolled');
});

test('states', async ({ page, organizer, capture }) => {
  const { event, category, stage } = await createRally(organizer, {
    name: 'Panamint Night Raid',
    status: 'upcoming',
  });
  const resultsPath = `/events/${event.id}?tab=results`;
  await page.goto(resultsPath);
  await expect(page.getByText('No times yet')).toBeVisible();
  await capture('empty');

  await stallRequests(page, /\/stages\/.*\/start-list$/);
  await pressButton(page, 'Stage 1');
  await capture('loading');

  await failRequests(page, /\/stages\/.*\/results$/);
  await pressButton(page, /^Change view/);
  await page.getByRole('radio', { name: 'Times' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('error');

  const competitor = await createCompetitor(organizer, event, {
    categoryId: category.id,
    raceNumber: 1204,
    name: LONG_NAME,
  });
  const time = { timeMs: 191_332_400, penaltyMs: 7_200_000 };
  await organizer.put(`/stages/${stage.id}/times/${competitor.id}`, time);
  await page.goto(resultsPath);
  await expect(page.getByText('Leader')).toBeVisible();
  await capture('long-name');

  await pressButton(page, /^1st/);
  await expect(page.getByText('Total time')).toBeVisible();
  await capture('profile-long-name');
  await organizer.patch(`/events/${event.id}`, { status: 'draft' });
});
