import { fireEvent, screen } from '@testing-library/react-native';

import { buildEvent } from '../../../../test/buildEvent';
import { buildUser } from '../../../../test/buildUser';
import { pressButton } from '../../../../test/pressButton';
import { renderConsole, waitForBody } from './renderConsole';

describe('the Console tab', () => {
  it('invites the organizer to set up the first event', async () => {
    await renderConsole('Tabs', { screen: 'Console' }, { responses: { 'GET /events': [] } });

    expect(await screen.findByText('Set up your first event')).toBeOnTheScreen();
  });

  it('shows how many entries wait in an event', async () => {
    await renderConsole(
      'Tabs',
      { screen: 'Console' },
      {
        responses: {
          'GET /events': [buildEvent()],
          'GET /console/waiting': [{ eventId: 'e1', registrationCount: 3 }],
        },
      },
    );

    expect(await screen.findByText(/3 entries waiting/)).toBeOnTheScreen();
  });
});

describe("a draft's console", () => {
  const responses = {
    'GET /events/e1': buildEvent({ status: 'draft' }),
    'PATCH /events/e1': buildEvent({ status: 'upcoming' }),
    'GET /events/e1/console': {
      checklist: [
        { key: 'categories', isDone: true },
        { key: 'stages', isDone: false },
      ],
    },
  };

  it('lists only what the draft lacks', async () => {
    await renderConsole('ConsoleEvent', { eventId: 'e1' }, { responses });

    expect(await screen.findByRole('button', { name: 'Add a stage' })).toBeOnTheScreen();
    expect(screen.queryByText('Add a category')).toBeNull();
  });

  it('publishes after a confirmation', async () => {
    const { api } = await renderConsole('ConsoleEvent', { eventId: 'e1' }, { responses });

    await pressButton('Publish event');
    await pressButton('Publish');

    expect(await waitForBody(api, 'PATCH /events/e1')).toEqual({ status: 'upcoming', version: 1 });
  });
});

describe('starting an event that takes entries', () => {
  const event = buildEvent({ status: 'upcoming', registrationOpen: true });
  const responses = { 'GET /events/e1': event, 'PATCH /events/e1': event };

  it('closes the entries', async () => {
    const { api } = await renderConsole('ConsoleEvent', { eventId: 'e1' }, { responses });

    await pressButton('Start the event');
    await pressButton('Go live');

    expect(await waitForBody(api, 'PATCH /events/e1')).toMatchObject({ registrationOpen: false });
  });

  it('leaves the entries open when the organizer chooses so', async () => {
    const { api } = await renderConsole('ConsoleEvent', { eventId: 'e1' }, { responses });

    await pressButton('Start the event');
    fireEvent(screen.getByRole('switch', { name: 'Close entries' }), 'valueChange', false);
    await pressButton('Go live');

    expect(await waitForBody(api, 'PATCH /events/e1')).toMatchObject({ registrationOpen: true });
  });
});

it('is closed to a spectator', async () => {
  await renderConsole('ConsoleEvent', { eventId: 'e1' }, { user: buildUser() });

  expect(await screen.findByText('For organizers only')).toBeOnTheScreen();
});
