import { screen, waitFor } from '@testing-library/react-native';

import { respondWithError } from '../../../../test/FakeApi';
import { buildPickedFile, createFakeFilePicker } from '../../../../test/mediaFakes';
import { pressButton } from '../../../../test/pressButton';
import type { EntryImportReport } from '../../../api/generated/endpoints';
import { fillField, renderConsole } from './renderConsole';

const IMPORT_ROUTE = 'POST /events/e1/competitors/import';

it('opens a listed competitor for editing', async () => {
  await renderConsole('ConsoleCompetitors', { eventId: 'e1' });

  await pressButton(/Inés Carvallo/);

  expect(await screen.findByLabelText('Team')).toHaveDisplayValue('Atacama Racing');
});

it('shows a taken race number beside its field', async () => {
  const fields = { raceNumber: 'race_number_taken' };
  await renderConsole(
    'CompetitorEditor',
    { eventId: 'e1' },
    {
      responses: {
        'POST /events/e1/competitors': respondWithError(409, 'race_number_taken', { fields }),
      },
    },
  );

  await fillField('Name', 'Owen Marsh');
  await fillField('Race number', '204');
  await pressButton('Save');

  expect(await screen.findByText('Another competitor has this number.')).toBeOnTheScreen();
});

it('asks for a category before the first competitor', async () => {
  await renderConsole(
    'CompetitorEditor',
    { eventId: 'e1' },
    { responses: { 'GET /events/e1/categories': [] } },
  );

  expect(await screen.findByText('Add a category first')).toBeOnTheScreen();
});

describe('the entry list import', () => {
  async function chooseFile(report: Partial<EntryImportReport>) {
    const emptyReport = { changes: [], problems: [], newCategoryNames: [], ignoredHeaders: [] };
    const { api } = await renderConsole(
      'ConsoleCompetitors',
      { eventId: 'e1' },
      {
        adapters: { filePicker: createFakeFilePicker(buildPickedFile('entries.csv')) },
        responses: { [IMPORT_ROUTE]: { ...emptyReport, ...report } },
      },
    );
    await pressButton('Import');
    await pressButton('Choose a file');
    return api;
  }

  it('imports only after a dry run and a confirmation', async () => {
    const api = await chooseFile({
      changes: [
        {
          row: 2,
          action: 'create',
          raceNumber: 7,
          name: 'Owen Marsh',
          previousName: null,
          changedFields: [],
          categoryName: 'Cars',
          categoryColour: '#c2410c',
        },
      ],
    });

    await pressButton('Import 1 competitor');

    await waitFor(() =>
      expect(api.getRequests(IMPORT_ROUTE).map(({ query }) => query)).toEqual([
        { dryRun: 'true' },
        {},
      ]),
    );
  });

  it('names the row, column and cause of a problem', async () => {
    await chooseFile({
      problems: [{ cause: 'duplicate_number', row: 4, column: 'Bib', value: '7' }],
    });

    expect(await screen.findByText('Number 7 appears more than once.')).toBeOnTheScreen();
    expect(screen.getByText('Row 4 · column “Bib”')).toBeOnTheScreen();
  });

  it('explains a file that lacks a column', async () => {
    await chooseFile({
      problems: [{ cause: 'missing_column', row: null, column: 'Name', value: null }],
    });

    expect(await screen.findByText('There is no column headed “Name”.')).toBeOnTheScreen();
  });
});
