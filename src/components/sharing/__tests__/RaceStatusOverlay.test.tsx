import { act, screen } from '@testing-library/react-native';
import { Vibration } from 'react-native';

import { buildSosAlert } from '../../../../test/buildRace';
import { buildUser } from '../../../../test/buildUser';
import { activeSharing } from '../../../../test/createCrewPhone';
import { pressButton } from '../../../../test/pressButton';
import { renderWithProviders } from '../../../../test/render';
import * as sharingStatus from '../../../services/sharing/sharingStatus';
import { Text } from '../../ui';

const renderOrganizer = (alerts: object) =>
  renderWithProviders(<Text>Screen</Text>, {
    user: buildUser({ role: 'organizer' }),
    responses: { 'GET /sos': alerts },
  });

async function renderFailingIndicator() {
  const { services } = await renderWithProviders(<Text>Screen</Text>, { user: buildUser() });
  const getStatus = jest.spyOn(sharingStatus, 'getSharingStatus').mockImplementation(() => {
    throw new Error('Render error');
  });
  await act(() => services.sharing.start(activeSharing));
  return getStatus;
}

// React logs each error that a boundary catches.
beforeEach(() => void jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.mocked(console.error).mockRestore());

it('still rings for an alert whose details cannot be rendered', async () => {
  await renderOrganizer([{ ...buildSosAlert(), nearestVehicles: null }]);

  expect(await screen.findByLabelText('Open the alarm: SOS')).toBeOnTheScreen();
  expect(Vibration.vibrate).toHaveBeenCalled();
});

it('keeps the screen and says so when the alarm fails', async () => {
  await renderOrganizer({ unexpected: 'shape' });

  expect(await screen.findByText('SOS alarm failed · tap to retry')).toBeOnTheScreen();
  expect(screen.getByText('Screen')).toBeOnTheScreen();
});

it('keeps the screen and still indicates sharing when the indicator fails', async () => {
  const getStatus = await renderFailingIndicator();
  getStatus.mockRestore();

  expect(screen.getByText('Sharing · tap for status')).toBeOnTheScreen();
  expect(screen.getByText('Screen')).toBeOnTheScreen();
});

it('renders a failed indicator again on a tap', async () => {
  (await renderFailingIndicator()).mockRestore();

  await pressButton('Sharing · tap for status');

  expect(screen.queryByText('Sharing · tap for status')).toBeNull();
});
