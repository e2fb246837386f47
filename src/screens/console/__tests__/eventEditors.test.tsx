import { fireEvent, screen } from '@testing-library/react-native';

import { buildEvent } from '../../../../test/buildEvent';
import { respondWithError } from '../../../../test/FakeApi';
import { pressButton } from '../../../../test/pressButton';
import { fillField, pickDateOrTime, renderConsole, waitForBody } from './renderConsole';

describe('a new event', () => {
  it('is created as a draft', async () => {
    const { api } = await renderConsole('EventEditor', undefined, {
      responses: { 'POST /events': buildEvent() },
    });

    await fillField('Name', 'Amargosa Baja');
    await pickDateOrTime('First day', '2027-04-17');
    await pickDateOrTime('Last day', '2027-04-18');
    await pressButton('Create draft');

    expect(await waitForBody(api, 'POST /events')).toMatchObject({
      name: 'Amargosa Baja',
      startDate: '2027-04-17',
      endDate: '2027-04-18',
      status: 'draft',
    });
    expect(await screen.findByRole('header', { name: 'Console' })).toBeOnTheScreen();
  });

  it('marks the required fields', async () => {
    await renderConsole('EventEditor', undefined);

    await pressButton('Create draft');

    expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
    expect(screen.getAllByText('Choose a date.')).toHaveLength(2);
  });
});

it("shows the server's refusal beside its field", async () => {
  const fields = { emergencyPhone: 'invalid_phone' };
  await renderConsole(
    'EventEditor',
    { eventId: 'e1' },
    {
      responses: { 'PATCH /events/e1': respondWithError(422, 'validation_failed', { fields }) },
    },
  );

  await fillField('Emergency number', '555 0100');
  await pressButton('Save');

  expect(await screen.findByText(/as in \+34 600 123 456/)).toBeOnTheScreen();
});

describe('a version conflict', () => {
  async function saveAfterRemoteEdit() {
    const { api } = await renderConsole('EventEditor', { eventId: 'e1' });
    const remoteEvent = buildEvent({ name: 'Remote name', location: 'Utah', version: 2 });
    // The edit appears with the refusal, so that an earlier refetch cannot reveal it first.
    api.setResponse('PATCH /events/e1', (request) => {
      api.setResponse('GET /events/e1', remoteEvent);
      return respondWithError(409, 'version_conflict')(request);
    });
    await fillField('Name', 'Local name');
    await pressButton('Save');
    await screen.findByText('Changed while you were editing');
    return api;
  }

  it("keeps the user's input and shows the other edits", async () => {
    await saveAfterRemoteEdit();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Local name');
    expect(screen.getByLabelText('Location')).toHaveDisplayValue('Utah');
  });

  it('overwrites the field only after a confirmation, from the new version', async () => {
    const api = await saveAfterRemoteEdit();

    await pressButton('Save');
    await pressButton('Save mine');

    expect(await waitForBody(api, 'PATCH /events/e1', 2)).toMatchObject({
      name: 'Local name',
      location: 'Utah',
      version: 2,
    });
  });

  it('can take the remote value instead', async () => {
    await saveAfterRemoteEdit();

    await pressButton('Use their version');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Remote name');
  });
});

it('gives the reason when an event cannot be deleted', async () => {
  await renderConsole(
    'EventEditor',
    { eventId: 'e1' },
    {
      responses: { 'DELETE /events/e1': respondWithError(409, 'event_has_results') },
    },
  );

  await pressButton('Delete event');
  await pressButton('Delete');

  expect(await screen.findByText(/Times have been entered for this event/)).toBeOnTheScreen();
});

it('saves an empty entry fee as zero', async () => {
  const { api } = await renderConsole('EntrySettings', { eventId: 'e1' });

  await fillField('Entry fee', '');
  fireEvent(screen.getByLabelText('Accept entries'), 'valueChange', true);
  await pressButton('Save');

  expect(await waitForBody(api, 'PATCH /events/e1')).toMatchObject({
    entryFee: 0,
    registrationOpen: true,
  });
});

it('keeps the rulebook when the information text changes', async () => {
  const { api } = await renderConsole(
    'EventInfoEditor',
    { eventId: 'e1' },
    {
      responses: { 'GET /events/e1': buildEvent({ rulebookMediaId: 'm1' }) },
    },
  );

  await fillField('Event information', 'Welcome');
  await pressButton('Save');

  expect(await waitForBody(api, 'PATCH /events/e1')).toEqual({
    infoHtml: expect.stringContaining('<p>Welcome</p>'),
    rulebookMediaId: 'm1',
    version: 1,
  });
});
