import { fireEvent, screen } from '@testing-library/react-native';

import { buildCategory, buildEvent } from '../../../../test/buildEvent';
import { buildRegistration } from '../../../../test/buildRegistration';
import { buildUser } from '../../../../test/buildUser';
import { type FakeResponses, respondWithError } from '../../../../test/FakeApi';
import { renderRoute } from '../../../../test/render';

const event = buildEvent({ registrationOpen: true, entryFee: 450, currency: 'EUR' });
const eventPath = `/events/${event.id}`;
const earlierEntry = buildRegistration({ id: 'earlier', eventId: 'other', status: 'approved' });
const newEntry = buildRegistration();
const payRoute = `POST /registrations/${newEntry.id}/pay`;

function renderFlow(responses: FakeResponses = {}) {
  return renderRoute(
    'Registration',
    { eventId: event.id },
    {
      user: buildUser(),
      responses: {
        [`GET ${eventPath}`]: event,
        [`GET ${eventPath}/categories`]: [buildCategory()],
        [`GET ${eventPath}/logistics-options`]: [],
        'GET /me/registrations': [earlierEntry],
        'GET /registrations/earlier': earlierEntry,
        [`POST ${eventPath}/registrations`]: newEntry,
        ...responses,
      },
    },
  );
}

async function continueToStep(stepNumber: number) {
  for (let current = 1; current < stepNumber; current++) {
    await screen.findByText(new RegExp(`Step ${current} of 5`));
    fireEvent.press(screen.getByText('Continue'));
  }
  await screen.findByText(new RegExp(`Step ${stepNumber} of 5`));
}

async function payEntry() {
  await continueToStep(5);
  fireEvent.press(screen.getByText('Pay €450.00'));
}

it('says when entries are closed', async () => {
  await renderFlow({ [`GET ${eventPath}`]: { ...event, registrationOpen: false } });

  expect(await screen.findByText('Entries are closed')).toBeOnTheScreen();
});

it('prefills the details of an earlier entry', async () => {
  await renderFlow();

  await continueToStep(2);

  expect(screen.getByDisplayValue('MA-20417')).toBeOnTheScreen();
});

it('blocks the driver step without a licence number', async () => {
  await renderFlow();
  await continueToStep(2);

  fireEvent.changeText(screen.getByDisplayValue('MA-20417'), ' ');
  fireEvent.press(screen.getByText('Continue'));

  expect(await screen.findByText('Enter your licence number.')).toBeOnTheScreen();
});

it('warns about a taken number and lets the user continue', async () => {
  await renderFlow({ [`GET ${eventPath}/race-numbers/42`]: { isTaken: true } });
  await continueToStep(3);
  await screen.findByText('Number 42 is taken');

  fireEvent.press(screen.getByText('Continue'));

  expect(await screen.findByText(/Step 4 of 5/)).toBeOnTheScreen();
});

it('removes the draft once the entry is submitted', async () => {
  const { store } = await renderFlow();

  await payEntry();

  await screen.findByText('Your entry');
  expect(store.getState().registrationDrafts.drafts).toEqual([]);
});

it('keeps the draft when the server refuses the entry', async () => {
  const { store } = await renderFlow({
    [`POST ${eventPath}/registrations`]: respondWithError(409, 'registration_closed'),
  });

  await payEntry();

  await screen.findByText(/Entries for this event are closed/);
  expect(store.getState().registrationDrafts.drafts).toHaveLength(1);
});

it('does not pay a price above the one that the review showed', async () => {
  const { api } = await renderFlow({
    [`POST ${eventPath}/registrations`]: { ...newEntry, amountDue: 500 },
  });

  await payEntry();

  await screen.findByText('Your entry');
  expect(api.getRequests(payRoute)).toEqual([]);
});
