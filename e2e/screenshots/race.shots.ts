import type { Race } from '../../src/api/generated/endpoints';
import { setOffline, stubRequests } from '../support/network';
import { getLiveRace, overrideLocationAccess, setPosition, startSharing } from '../support/race';
import { expect, test } from '../support/screenshots';

const POSITION = { lat: 36.4, lng: -116.2 };

test('sharing', async ({ page, signIn, capture }) => {
  await signIn(page, 'participant');
  await setPosition(page, POSITION);
  await page.goto('/race');
  await expect(page.getByText('Your times')).toBeVisible();
  await capture('off');

  await startSharing(page);
  await capture('on');

  await page.getByRole('tab', { name: 'Events' }).click();
  await capture('indicator');

  await setOffline(page, true);
  await page.goto('/race');
  await expect(page.getByText('Saving on this phone')).toBeVisible();
  await capture('offline');
});

test('permissions', async ({ page, signIn, capture }) => {
  await signIn(page, 'participant');
  await page.goto('/race');
  await overrideLocationAccess(page, { foreground: 'requestable' });
  await page.getByRole('button', { name: 'Start sharing' }).click();
  await capture('permission-foreground');

  await setPosition(page, POSITION);
  await overrideLocationAccess(page, {});
  await expect(page.getByText('Keep sharing with the screen off')).toBeVisible();
  await capture('permission-background');

  await page.getByRole('button', { name: 'Only while Dustline is open' }).click();
  await overrideLocationAccess(page, { background: 'blocked' });
  await expect(page.getByText('Sharing works only while Dustline is open')).toBeVisible();
  await capture('foreground-only');
});

test('before the start', async ({ page, signIn, capture, demo }) => {
  const race: Race = {
    ...(await getLiveRace(await signIn(page, 'participant'))),
    eventId: demo.upcoming.id,
    eventName: demo.upcoming.name,
    eventStatus: 'upcoming',
    startDate: demo.upcoming.startDate,
    competitorName: 'Maximiliana Wolfeschlegelsteinhausen de la Cruz y Montenegro',
  };
  await stubRequests(page, /^\/me\/races$/, [race]);
  await setPosition(page, POSITION);
  await page.goto('/race');
  await expect(page.getByText('Starts on')).toBeVisible();
  await capture('upcoming');
});

test('spectator', async ({ page, capture }) => {
  await page.goto('/race');
  await expect(page.getByText('Follow it live')).toBeVisible();
  await capture('spectator');
});

test('no events', async ({ page, capture }) => {
  await stubRequests(page, /^\/events$/, []);
  await page.goto('/race');
  await expect(page.getByText('No race coming up')).toBeVisible();
  await capture('empty');
});
