import type { EventRead, RouteOverview, TrailFix } from '../src/api/generated/endpoints';
import { expect, test } from './support/fixtures';
import { setOffline } from './support/network';
import { getLiveRace, holdButton, setPosition, startSharing } from './support/race';

test.use({ hasDemo: true });

const START = { lat: 36.4, lng: -116.2 };
const MINUTE_MS = 60_000;

test('acceptance 5: Live tracking', async ({ page, signIn, openPage, organizer }) => {
  const race = await getLiveRace(await signIn(page, 'participant'));
  const { currentStage } = await organizer.get<EventRead>(`/events/${race.eventId}`);
  const route = await organizer.get<RouteOverview>(`/routes/${currentStage?.routeId}/overview`);
  const spectator = await openPage();
  await spectator.goto(`/events/${race.eventId}`);
  await expect(spectator.getByRole('tab', { name: 'Map' })).toBeVisible();
  await setPosition(page, route.segments[0]?.[0] ?? START);
  await page.goto('/race');

  await startSharing(page);

  const markerName = `${race.raceNumber} ${race.competitorName}`;
  await expect(spectator.getByLabel(markerName, { exact: true })).toBeVisible({ timeout: 30_000 });
});

test('acceptance 6: Offline queue', async ({ page, signIn }) => {
  const crew = await signIn(page, 'crew204@example.com');
  const race = await getLiveRace(crew);
  // The phone starts in the past, so that five fast minutes do not end in the server's future.
  const startTime = new Date(Date.now() - 10 * MINUTE_MS);
  await page.clock.install({ time: startTime });
  await setPosition(page, START);
  await page.goto('/race');
  await startSharing(page);
  const getTrail = () =>
    crew.get<TrailFix[]>(`/competitors/${race.competitorId}/trail?from=${startTime.toISOString()}`);

  await setOffline(page, true);
  for (let step = 1; step <= 30; step += 1) {
    await setPosition(page, { ...START, lat: START.lat + step * 0.002 });
    await page.clock.runFor(10_000);
  }
  await expect(page.getByText('Saving on this phone')).toBeVisible();
  expect((await getTrail()).length).toBeLessThan(3);
  await setOffline(page, false);

  await expect.poll(async () => (await getTrail()).length).toBeGreaterThanOrEqual(30);
  const trail = await getTrail();
  const times = trail.map(({ recordedAt }) => Date.parse(recordedAt));
  const gapsMs = times.slice(1).map((time, index) => time - (times[index] ?? 0));
  expect(Math.max(...gapsMs)).toBeLessThan(20_000);
  expect(trail.map(({ lat }) => lat)).toEqual(trail.map(({ lat }) => lat).sort());
});

test('sharing survives an offline restart, and a hold stops it', async ({ page, signIn }) => {
  await signIn(page, 'crew211@example.com');
  await setPosition(page, START);
  await page.goto('/race');
  await startSharing(page);

  await setOffline(page, true);
  await page.goto('/account');
  await expect(page.getByText(/^Sharing/)).toBeVisible();
  await page.getByRole('tab', { name: 'Race' }).click();
  await holdButton(page, 'Hold to stop sharing');

  await expect(page.getByText('Not sharing')).toBeVisible();
});
