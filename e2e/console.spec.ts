import { readFile } from 'node:fs/promises';

import { createCompetitor, createRally } from './support/builders';
import { expect, test } from './support/fixtures';
import { chooseFile, createCsvFile, fillField, pressButton } from './support/forms';

test.beforeEach(({ page, signIn }) => signIn(page, 'organizer'));

test('an imported entry list is listed and can be exported', async ({ page, organizer }) => {
  const { event } = await createRally(organizer);
  await page.goto(`/console/events/${event.id}/competitors`);

  await pressButton(page, 'Import');
  await chooseFile(page, 'Choose a file', createCsvFile('Bib;Driver;Nat\n204;Inés Carvallo;CHI'));
  await pressButton(page, 'Import 1 competitor');
  await expect(page.getByRole('button', { name: 'Inés Carvallo' })).toBeVisible();
  const download = page.waitForEvent('download');
  await pressButton(page, 'Export the entry list');

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toContain('204,"Inés Carvallo","","Cars","","","CL"');
});

test("two organizers' edits to one competitor are both kept", async ({ page, organizer }) => {
  const { event, category } = await createRally(organizer);
  const { id } = await createCompetitor(organizer, event, {
    categoryId: category.id,
    raceNumber: 7,
  });
  await page.goto(`/console/events/${event.id}/competitor/${id}`);

  await fillField(page, 'Team', 'Atacama Racing');
  await organizer.patch(`/competitors/${id}`, { vehicle: 'Century CR7' });
  await expect(page.getByRole('textbox', { name: 'Vehicle' })).toHaveValue('Century CR7');
  await pressButton(page, 'Save');

  await expect
    .poll(() => organizer.get(`/competitors/${id}`))
    .toMatchObject({ team: 'Atacama Racing', vehicle: 'Century CR7' });
});
