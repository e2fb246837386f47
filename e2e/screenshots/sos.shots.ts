import type { SosAlertRead } from '../../src/api/generated/endpoints';
import type { ApiClient } from '../support/ApiClient';
import { failRequests, setOffline, stubRequests } from '../support/network';
import { holdButton, setPosition } from '../support/race';
import { expect, test } from '../support/screenshots';

const POSITION = { lat: 36.4, lng: -116.2 };

function buildFix(latOffset: number) {
  const recordedAt = new Date().toISOString();
  return { lat: POSITION.lat + latOffset, lng: POSITION.lng + latOffset, accuracyM: 8, recordedAt };
}

async function closeAlerts(organizer: ApiClient) {
  for (const { id } of await organizer.get<SosAlertRead[]>('/sos')) {
    await organizer.post(`/sos/${id}/close`);
  }
}

// The alarm would otherwise show in the screenshots of other areas.
test.afterEach(({ organizer }) => closeAlerts(organizer));

test('crew', async ({ page, signIn, organizer, capture }) => {
  await signIn(page, 'participant');
  await setPosition(page, POSITION);
  await page.goto('/race');
  await expect(page.getByText('Your times')).toBeVisible();
  await setOffline(page, true);
  await holdButton(page, 'Hold for SOS');
  await capture('choice');

  await page.getByRole('button', { name: 'Medical' }).click();
  await capture('not-sent');

  await setOffline(page, false);
  await expect(page.getByText('Delivered', { exact: true })).toBeVisible();
  const [alert] = await organizer.get<SosAlertRead[]>('/sos');
  await organizer.post(`/sos/${alert?.id}/acknowledge`);
  await expect(page.getByText('Seen by race control', { exact: true })).toBeVisible();
  await capture('seen');

  await page.getByRole('button', { name: 'Close' }).click();
  await capture('race-tab');
});

test('expired sign-in', async ({ page, signIn, capture }) => {
  await signIn(page, 'participant');
  await setPosition(page, POSITION);
  await page.goto('/race');
  await expect(page.getByText('Your times')).toBeVisible();
  await failRequests(page, /^\/(me|auth\/refresh)/, { status: 401, code: 'token_expired' });
  await page.reload();
  await expect(page.getByText('Your sign-in has expired')).toBeVisible();
  await capture('expired');

  await holdButton(page, 'Hold for SOS');
  await page.getByRole('button', { name: 'Medical' }).click();
  await capture('expired-not-sent');
});

test('alarm with a render error', async ({ page, signIn, capture }) => {
  await signIn(page, 'organizer');
  await stubRequests(page, /^\/sos$/, [{ id: 'alert', kind: 'medical', status: 'open' }]);
  await page.goto('/');
  await expect(page.getByText('A crew needs help')).toBeVisible();
  await capture('alarm-without-summary');

  await stubRequests(page, /^\/sos$/, {});
  await page.reload();
  await expect(page.getByText('SOS alarm failed')).toBeVisible();
  await capture('alarm-failed');
});

test('race control', async ({ page, signIn, getClient, demo, capture }) => {
  const eventPath = `/events/${demo.live.id}`;
  await (
    await getClient('crew204@example.com')
  ).post(`${eventPath}/fixes`, { fixes: [buildFix(0.01)] });
  await (
    await getClient('crew211@example.com')
  ).post(`${eventPath}/fixes`, { fixes: [buildFix(-0.02)] });
  const crew = await getClient('participant');
  await crew.put(`${eventPath}/sos/screenshot`, { kind: 'medical', position: buildFix(0) });
  await signIn(page, 'organizer');

  await page.goto(`/console${eventPath}`);
  await expect(page.getByRole('button', { name: 'Show on map' })).toBeVisible();
  await capture('console');

  await page.getByRole('button', { name: 'Show on map' }).click();
  await expect(page.getByText('Nearest vehicles')).toBeVisible();
  await capture('alert');

  await page.goto(`/console${eventPath}/sos`);
  await expect(page.getByText('Closed')).not.toHaveCount(0);
  await capture('log');

  await page.goto(`/console/events/${demo.finished.id}/sos`);
  await expect(page.getByText('No SOS so far')).toBeVisible();
  await capture('log-empty');
});
