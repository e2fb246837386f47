import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildRegistration } from '../../../../../test/buildRegistration';
import { buildUser } from '../../../../../test/buildUser';
import { type FakeResponses, respondWithError } from '../../../../../test/FakeApi';
import { renderRoute } from '../../../../../test/render';

const user = buildUser({ role: 'organizer' });
const entry = buildRegistration({ status: 'paid', suggestedNumber: 43, version: 2 });
const entryPath = `/registrations/${entry.id}`;

function renderReview(responses: FakeResponses) {
  return renderRoute(
    'RegistrationReview',
    { registrationId: entry.id },
    { user, responses: { [`GET ${entryPath}`]: entry, ...responses } },
  );
}

async function approveEntry() {
  fireEvent.press(await screen.findByText('Approve'));
  fireEvent.press(screen.getByText('Approve entry'));
}

it('filters the registration queue by status', async () => {
  const unpaidEntry = buildRegistration({ id: 'unpaid', name: 'Owen Marsh' });
  const responses = { [`GET /events/${entry.eventId}/registrations`]: [entry, unpaidEntry] };
  await renderRoute('RegistrationQueue', { eventId: entry.eventId }, { user, responses });

  fireEvent.press(await screen.findByText('Unpaid 1'));

  expect(await screen.findByText('Owen Marsh')).toBeOnTheScreen();
  expect(screen.queryByText('Noor Rahimi')).toBeNull();
});

it('approves with the suggested number in two taps', async () => {
  const { api } = await renderReview({ [`POST ${entryPath}/approve`]: entry });

  await approveEntry();

  await screen.findByText('Noor Rahimi is approved.');
  const [request] = api.getRequests(`POST ${entryPath}/approve`);
  expect(request?.body).toEqual({ raceNumber: 43, version: 2 });
});

it('says when another organizer approved first', async () => {
  await renderReview({
    [`POST ${entryPath}/approve`]: respondWithError(409, 'registration_is_approved'),
  });

  await approveEntry();

  expect(await screen.findByText('This entry is already approved.')).toBeOnTheScreen();
});

it('does not save a no-store response on the phone', async () => {
  const headers = { 'Cache-Control': 'no-store' };
  const { adapters } = await renderReview({
    [`GET ${entryPath}`]: () => new Response(JSON.stringify(entry), { headers }),
    [`GET ${entryPath}/payments`]: [],
  });
  const readSavedKeys = () => adapters.storage.getItem('responses');

  // The payments are requested after the entry has arrived, and are saved.
  await waitFor(async () => expect(await readSavedKeys()).toContain('listPayments'));

  expect(await readSavedKeys()).not.toContain('getRegistration');
});

it('revokes approved press access', async () => {
  const request = {
    id: 'press-1',
    status: 'approved',
    displayName: 'Iris Calloway',
    email: 'iris@example.com',
    outlet: 'Dirt Line',
    requestedAt: '2027-03-01T10:00:00Z',
    version: 2,
  };
  const responses = { 'GET /press-requests': [request] };
  const { api } = await renderRoute('PressQueue', undefined, { user, responses });

  fireEvent.press(await screen.findByText('Approved 1'));
  fireEvent.press(await screen.findByText('Revoke'));
  fireEvent.press(screen.getByText('Revoke access'));

  await waitFor(() =>
    expect(api.getRequests('POST /press-requests/press-1/revoke')).toHaveLength(1),
  );
});

it.each([
  ['approved', 'Undo approval'],
  ['rejected', 'Undo rejection'],
] as const)('reopens an entry that was %s', async (status, action) => {
  const { api } = await renderReview({
    [`GET ${entryPath}`]: { ...entry, status },
    [`POST ${entryPath}/reopen`]: entry,
  });

  fireEvent.press(await screen.findByText(action));
  fireEvent.press(screen.getByText('Reopen entry'));

  await screen.findByText('The entry of Noor Rahimi is open again.');
  expect(api.getRequests(`POST ${entryPath}/reopen`)[0]?.body).toEqual({ version: 2 });
});

it('says why the approval of a timed competitor cannot be undone', async () => {
  await renderReview({
    [`GET ${entryPath}`]: { ...entry, status: 'approved' },
    [`POST ${entryPath}/reopen`]: respondWithError(409, 'competitor_has_results'),
  });

  fireEvent.press(await screen.findByText('Undo approval'));
  fireEvent.press(screen.getByText('Reopen entry'));

  expect(await screen.findByText(/has stage times/)).toBeOnTheScreen();
});
