import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../../../test/buildUser';
import { activeSharing } from '../../../../test/createCrewPhone';
import { type FakeResponses, respondWithError } from '../../../../test/FakeApi';
import { buildReading } from '../../../../test/FakeLocation';
import { pressButton } from '../../../../test/pressButton';
import { renderWithProviders } from '../../../../test/render';
import { timeQueued } from '../../../store/timeOutboxSlice';
import { AccountScreen } from '../AccountScreen';

function renderAccount(responses: FakeResponses = {}) {
  return renderWithProviders(<AccountScreen />, { user: buildUser(), responses });
}

function saveDisplayName(displayName: string) {
  fireEvent.press(screen.getByRole('button', { name: 'Edit display name' }));
  fireEvent.changeText(screen.getByLabelText('Display name'), displayName);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

it('shows the role beside approved press access', async () => {
  const user = buildUser({ role: 'participant', pressApproved: true });

  await renderWithProviders(<AccountScreen />, { user });

  expect(screen.getByText('Participant')).toBeOnTheScreen();
  expect(screen.getByText('Press')).toBeOnTheScreen();
});

it('shows the new display name after saving it', async () => {
  const renamedUser = buildUser({ displayName: 'Noor R.' });
  const { api } = await renderAccount({ 'PATCH /me': renamedUser });
  api.setResponse('GET /me', renamedUser);

  saveDisplayName(' Noor R. ');

  expect(await screen.findByText('Noor R.')).toBeOnTheScreen();
  expect(api.getRequests('PATCH /me')[0]?.body).toEqual({ displayName: 'Noor R.' });
});

it('keeps the typed name when saving fails', async () => {
  await renderAccount({ 'PATCH /me': respondWithError(503, 'service_unavailable') });

  saveDisplayName('Noor R.');

  await screen.findByText(/unavailable right now/);
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Noor R.');
});

it('changes the preferences without an account', async () => {
  const { store } = await renderWithProviders(<AccountScreen />);

  fireEvent.press(screen.getByText('Dark'));
  fireEvent.press(screen.getByText('Miles'));

  expect(store.getState().settings).toMatchObject({ theme: 'dark', units: 'imperial' });
});

it('revokes the session after the sign-out is confirmed', async () => {
  const { api } = await renderAccount();

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);

  await screen.findByRole('button', { name: 'Sign in' });
  expect(api.getRequests('POST /auth/sign-out')[0]?.body).toEqual({ refreshToken: 'refresh-1' });
});

it('asks for a new sign-in after the session has expired', async () => {
  const rejectToken = respondWithError(401, 'token_invalid');

  await renderAccount({ 'GET /me': rejectToken, 'POST /auth/refresh': rejectToken });

  expect(await screen.findByText('Please sign in again')).toBeOnTheScreen();
});

describe('the sign-out confirmation', () => {
  const renderOfflineAccount = () =>
    renderWithProviders(<AccountScreen />, { user: buildUser(), isOnline: false });
  const openConfirmation = () => fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  it('warns of an ongoing SOS', async () => {
    const { services } = await renderOfflineAccount();
    await act(() => services.sos.raise({ ...activeSharing, kind: 'medical' }));

    openConfirmation();

    expect(screen.getByText(/You have an active SOS/)).toBeOnTheScreen();
  });

  it('warns of queued fixes', async () => {
    const { services } = await renderOfflineAccount();
    await act(() => services.sharing.start(activeSharing));
    await act(() => services.sharing.handleReadings([buildReading()]));

    openConfirmation();

    expect(screen.getByText(/1 position hasn't been uploaded/)).toBeOnTheScreen();
  });

  it('warns of unsent stage times', async () => {
    const { store } = await renderOfflineAccount();
    const target = { userId: buildUser().id, stageId: 'stage-1', competitorId: 'competitor-1' };
    act(
      () => void store.dispatch(timeQueued({ ...target, status: 'dnf', timeMs: null, version: 0 })),
    );

    openConfirmation();

    expect(screen.getByText(/1 stage time isn't in the results yet/)).toBeOnTheScreen();
  });
});

it('removes the queued fixes with a deletion request', async () => {
  const { services, adapters } = await renderAccount({
    'POST /me/deletion': buildUser({ deletionRequestedAt: '2027-03-10T12:00:00Z' }),
  });
  await act(() => services.sharing.start(activeSharing));
  await act(() => services.sharing.handleReadings([buildReading()]));
  const listQueuedFixes = () => adapters.database.selectRows('SELECT id FROM queued_fixes', []);
  expect(await listQueuedFixes()).toHaveLength(1);

  await pressButton('Delete my data');
  fireEvent.press(screen.getAllByRole('button', { name: 'Delete my data' }).at(-1)!);

  await waitFor(async () => expect(await listQueuedFixes()).toEqual([]));
});
