import type { Page } from '@playwright/test';

import { logins } from './support/accounts';
import { getDateAfter } from './support/builders';
import { expect, test } from './support/fixtures';
import { chooseFile, fillField, pickDate, pressButton } from './support/forms';
import { readSignInCode } from './support/mail';

// The server starts a child process for each GPX file, which is slow on a busy machine.
const IMPORT_TIMEOUT_MS = 60_000;
// 0.18 degrees of latitude, which is 20 km.
const GPX = `<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1"><trk><trkseg>
  <trkpt lat="36.20" lon="-116.8"/><trkpt lat="36.29" lon="-116.8"/><trkpt lat="36.38" lon="-116.8"/>
</trkseg></trk></gpx>`;

test.use({ databaseLabel: 'console-journey' });

async function createFiles(page: Page) {
  await page.setContent('<h1>Amargosa Baja</h1>');
  return {
    route: { name: 'dunes.gpx', mimeType: 'application/gpx+xml', buffer: Buffer.from(GPX) },
    photo: { name: 'start.png', mimeType: 'image/png', buffer: await page.screenshot() },
    rulebook: { name: 'rules.pdf', mimeType: 'application/pdf', buffer: await page.pdf() },
  };
}

test('an organizer takes an empty server to a published event that a spectator sees', async ({
  page,
  server,
  openPage,
}) => {
  test.slow();
  const files = await createFiles(page);

  await test.step('sign in', async () => {
    await page.goto('/');
    await expect(page.getByText('No events yet')).toBeVisible();
    await page.getByRole('tab', { name: 'Account' }).click();
    await pressButton(page, 'Sign in');
    await fillField(page, 'E-mail address', logins.organizer);
    await pressButton(page, 'Send code');
    await expect(page.getByText('Check your e-mail')).toBeVisible();
    await fillField(page, '6-digit code', await readSignInCode(server, logins.organizer));
  });

  await test.step('create the draft', async () => {
    await page.getByRole('tab', { name: 'Console' }).click();
    await pressButton(page, 'New event');
    await fillField(page, 'Name', 'Amargosa Baja');
    await pickDate(page, 'First day', getDateAfter(30));
    await pickDate(page, 'Last day', getDateAfter(31));
    await pressButton(page, 'Create draft');
  });

  await test.step('add a category', async () => {
    await pressButton(page, 'Add a category');
    await fillField(page, 'Name', 'Cars');
    await pressButton(page, 'Save');
    await expect(page.getByRole('button', { name: /^Cars/ })).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step('add a stage with its route', async () => {
    await pressButton(page, 'Add a stage');
    await fillField(page, 'Name', 'Big Dune');
    await pressButton(page, 'Save');
    await pressButton(page, /^Upload route/);
    await chooseFile(page, 'Choose a GPX file', files.route);
    await page.getByRole('button', { name: 'Save route' }).click({ timeout: IMPORT_TIMEOUT_MS });
    await expect(page.getByRole('button', { name: /^Route 20/ })).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step('add a competitor', async () => {
    await pressButton(page, /^Competitors/);
    await pressButton(page, 'Add competitor');
    await fillField(page, 'Name', 'Inés Carvallo');
    await fillField(page, 'Race number', '204');
    await pressButton(page, 'Save');
    await pressButton(page, 'Back');
  });

  await test.step('upload the rulebook', async () => {
    await pressButton(page, 'Upload the rulebook');
    await chooseFile(page, /Choose a PDF/, files.rulebook);
    await expect(page.getByText('rules.pdf')).toBeVisible();
    await pressButton(page, 'Save');
  });

  await test.step('write a story', async () => {
    await pressButton(page, /^News/);
    await pressButton(page, 'Write a story');
    await fillField(page, 'Title', 'Entries are open');
    await fillField(page, 'Story', 'See you at the bivouac.');
    await pressButton(page, 'Publish');
    await pressButton(page, 'Back');
  });

  await test.step('upload a photo', async () => {
    await pressButton(page, /^Photos/);
    await pressButton(page, 'Add photos');
    await chooseFile(page, 'Choose photos', files.photo);
    await fillField(page, 'Caption', 'The start ramp');
    await pressButton(page, 'Upload 1 photo');
    await expect(page.getByRole('button', { name: 'The start ramp' })).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step('add a stream', async () => {
    await pressButton(page, /^Streams/);
    await pressButton(page, 'Add a stream');
    await fillField(page, 'Title', 'Finish line camera');
    await fillField(page, 'Stream link', 'https://video.invalid/finish.m3u8');
    await pressButton(page, 'Save');
    await pressButton(page, 'Back');
  });

  await test.step('publish', async () => {
    await pressButton(page, 'Publish event');
    await pressButton(page, 'Publish');
    await expect(page.getByText('Amargosa Baja is published')).toBeVisible();
  });

  await test.step('a signed-out spectator sees all of it', async () => {
    const spectator = await openPage();
    const openTab = (name: string) => spectator.getByRole('tab', { name, exact: true }).click();
    await spectator.goto('/');
    await pressButton(spectator, /Amargosa Baja/);

    await expect(spectator.getByText(/Big Dune/).last()).toBeVisible();
    await expect(spectator.getByText(/^20(\.0)?\skm/).last()).toBeVisible();
    await pressButton(spectator, /^Rulebook/);
    await expect(spectator.getByTitle('PDF document')).toBeVisible();
    await pressButton(spectator, /^(Back|Close)$/);

    await openTab('News');
    await expect(spectator.getByRole('button', { name: 'Entries are open' })).toBeVisible();
    await openTab('Gallery');
    await expect(spectator.getByRole('button', { name: 'The start ramp' })).toBeVisible();
    await openTab('Live');
    await expect(spectator.getByRole('button', { name: 'Finish line camera' })).toBeVisible();
    await openTab('Competitors');
    await expect(spectator.getByRole('button', { name: 'Inés Carvallo Cars' })).toBeVisible();
  });
});
