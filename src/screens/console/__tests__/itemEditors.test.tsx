import { screen } from '@testing-library/react-native';

import { buildStage } from '../../../../test/buildEvent';
import { pressButton } from '../../../../test/pressButton';
import { CATEGORY_COLORS } from '../../../theme';
import { suggestNextStage } from '../stages/suggestNextStage';
import { fillField, pickDateOrTime, renderConsole, waitForBody } from './renderConsole';

it('renames a series from its version', async () => {
  const { api } = await renderConsole(
    'SeriesEditor',
    { seriesId: 'x1' },
    {
      responses: { 'GET /series': [{ id: 'x1', name: 'Desert', roundCount: 0, version: 4 }] },
    },
  );

  await fillField('Name', 'Desert Series');
  await pressButton('Save');

  expect(await waitForBody(api, 'PATCH /series/x1')).toEqual({ name: 'Desert Series', version: 4 });
});

it('gives a new category a colour that no other has', async () => {
  const { api } = await renderConsole('ConsoleCategories', { eventId: 'e1' });

  await pressButton('Add category');
  await fillField('Name', 'Bikes');
  await pressButton('Save');

  expect(await waitForBody(api, 'POST /events/e1/categories')).toEqual({
    name: 'Bikes',
    colour: CATEGORY_COLORS.blue,
  });
});

it('reports an item that another organizer has deleted', async () => {
  await renderConsole('CategoryEditor', { eventId: 'e1', categoryId: 'deleted' });

  expect(await screen.findByText('Not available')).toBeOnTheScreen();
});

it('accepts a decimal comma in the price of a logistics option', async () => {
  const { api } = await renderConsole('ConsoleLogistics', { eventId: 'e1' });

  await pressButton('Add option');
  await fillField('Name', 'Fuel truck');
  await fillField('Price', '120,50');
  await pressButton('Save');

  expect(await waitForBody(api, 'POST /events/e1/logistics-options')).toMatchObject({
    price: 120.5,
  });
});

it("schedules the first item on the event's first day", async () => {
  const { api } = await renderConsole('ConsoleSchedule', { eventId: 'e1' });

  await pressButton('Add to schedule');
  await fillField('Title', 'Briefing');
  await pickDateOrTime('Time', '07:30');
  await pressButton('Save');

  expect(await waitForBody(api, 'POST /events/e1/schedule-items')).toMatchObject({
    day: '2027-03-09',
    startTime: '07:30',
  });
});

describe('stages', () => {
  it('offers to upload the route of a stage that has none', async () => {
    await renderConsole('ConsoleStages', { eventId: 'e1' });

    expect(await screen.findByText('Upload route')).toBeOnTheScreen();
  });

  it('continues the numbers and days of the existing stages', async () => {
    const { api } = await renderConsole('StageEditor', { eventId: 'e1' });

    await fillField('Name', 'Funeral Peak');
    await pressButton('Save');

    expect(await waitForBody(api, 'POST /events/e1/stages')).toEqual({
      name: 'Funeral Peak',
      number: 2,
      date: '2027-03-10',
    });
  });

  it("suggests no day after the event's last", () => {
    const event = { startDate: '2027-03-09', endDate: '2027-03-09' };

    expect(suggestNextStage(event, [buildStage()]).date).toBe('2027-03-09');
  });
});
