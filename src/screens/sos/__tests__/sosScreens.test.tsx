import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Vibration } from 'react-native';

import { buildSosAlert } from '../../../../test/buildRace';
import { buildUser } from '../../../../test/buildUser';
import { EVENT_ID } from '../../../../test/FakeRaceServer';
import { renderRoute, renderWithProviders } from '../../../../test/render';
import { ActiveSosCards } from '../../../components/sos/ActiveSosCards';

const user = buildUser({ role: 'organizer' });
const ALARM = { name: 'Open the alarm: Medical SOS · 31 Jonas Weiss' };

function renderAlert(alert = buildSosAlert()) {
  const responses = { 'GET /sos/alert-1': alert, 'POST /sos/alert-1/close': { status: 'closed' } };
  return renderRoute('SosAlert', { alertId: 'alert-1' }, { user, responses });
}

describe('alarm', () => {
  it('appears and vibrates when the socket announces an SOS', async () => {
    const responses = { 'GET /sos': [] };
    const { api, socket } = await renderWithProviders(<></>, { user, responses });
    api.setResponse('GET /sos', [buildSosAlert()]);

    act(() => socket.receive('changed', { topic: 'sos' }));

    expect(await screen.findByRole('button', ALARM)).toBeOnTheScreen();
    expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true);
  });

  it('shows a medical SOS before an older mechanical one', async () => {
    const alerts = [buildSosAlert(), buildSosAlert({ id: 'alert-2', kind: 'mechanical' })];

    await renderWithProviders(<></>, { user, responses: { 'GET /sos': alerts } });

    expect(await screen.findByRole('button', ALARM)).toHaveTextContent(/1 more SOS/);
  });

  it('ends when the SOS is acknowledged', async () => {
    const { api } = await renderWithProviders(<ActiveSosCards />, {
      user,
      responses: { 'GET /sos': [buildSosAlert()], 'POST /sos/alert-1/acknowledge': {} },
    });
    await screen.findByRole('button', ALARM);
    api.setResponse('GET /sos', [buildSosAlert({ status: 'acknowledged' })]);

    fireEvent.press(screen.getByRole('button', { name: 'Acknowledge' }));

    await screen.findByText(/^Acknowledged/);
    expect(screen.queryByRole('button', ALARM)).toBeNull();
  });

  it('is never requested for other users', async () => {
    const { api } = await renderWithProviders(<></>, { user: buildUser() });

    await waitFor(() => expect(api.getRequests('GET /me')).toHaveLength(1));
    expect(api.getRequests('GET /sos')).toEqual([]);
  });
});

it('shows the position, the nearest vehicle, the blood type and the emergency contact', async () => {
  await renderAlert();

  for (const text of ['36.20000, -116.80000', 'Aiko Tanabe', 'AB−', 'Anna Weiss']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

it('writes out a blood type that the crew did not know', async () => {
  const medical = { bloodType: '?', emergencyName: 'Anna Weiss', emergencyPhone: '+34612345678' };

  await renderAlert(buildSosAlert({ medical }));

  expect(await screen.findByText('Not sure')).toBeOnTheScreen();
});

it('says what is unknown about an SOS without position or registration', async () => {
  await renderAlert(buildSosAlert({ position: null, medical: null, nearestVehicles: [] }));

  expect(await screen.findByText(/has sent no position/)).toBeOnTheScreen();
  expect(screen.getByText(/none are on file/)).toBeOnTheScreen();
});

it('closes an SOS after a confirmation', async () => {
  const { api } = await renderAlert();

  fireEvent.press(await screen.findByRole('button', { name: 'Close SOS' }));
  fireEvent.press(screen.getByRole('button', { name: 'Yes, close it' }));

  await waitFor(() => expect(api.getRequests('POST /sos/alert-1/close')).toHaveLength(1));
});

it('lists an ended SOS in the log', async () => {
  const responses = { [`GET /events/${EVENT_ID}/sos`]: [buildSosAlert({ status: 'cancelled' })] };

  await renderRoute('SosLog', { eventId: EVENT_ID }, { user, responses });

  expect(await screen.findByRole('button', { name: /Jonas Weiss/ })).toHaveTextContent(/Cancelled/);
});
