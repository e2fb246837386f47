import { expect, test } from './support/fixtures';
import { readMail } from './support/mail';
import { setOffline } from './support/network';
import { getLiveRace, holdButton, setPosition } from './support/race';

test.use({ hasDemo: true });

test('an SOS raised offline survives a restart, is delivered on reconnect and is acknowledged', async ({
  page,
  signIn,
  openPage,
  organizer,
  server,
}) => {
  const race = await getLiveRace(await signIn(page, 'crew201@example.com'));
  const raceControl = await openPage('organizer');
  await raceControl.goto('/account');
  await setPosition(page, { lat: 36.4, lng: -116.2 }, 400);
  await page.goto('/race');
  await expect(page.getByText('Your times')).toBeVisible();

  await setOffline(page, true);
  await holdButton(page, 'Hold for SOS');
  await page.getByRole('button', { name: 'Medical' }).click();
  await expect(page.getByRole('button', { name: 'Text my position' })).toBeVisible();
  await page.reload();
  await page.getByRole('button', { name: 'SOS · Not sent yet' }).click();

  await setOffline(page, false);
  await expect(page.getByText('Delivered', { exact: true })).toBeVisible();
  await raceControl.getByRole('button', { name: /^Open the alarm: Medical SOS/ }).click();
  await expect(raceControl.getByText('36.40000, -116.20000')).toBeVisible();
  await expect
    .poll(async () => (await readMail(server, organizer.session.user.email)).at(-1)?.subject)
    .toContain(`Medical SOS: #${race.raceNumber}`);

  await raceControl.getByRole('button', { name: 'Acknowledge' }).click();
  await expect(page.getByText('Seen by race control', { exact: true })).toBeVisible();

  await raceControl.getByRole('button', { name: 'Close SOS' }).click();
  await raceControl.getByRole('button', { name: 'Yes, close it' }).click();
  await expect(page.getByText('Closed by race control', { exact: true })).toBeVisible();
});
