import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, Vibration } from 'react-native';

import { buildSosAlert } from '../../../test/buildRace';
import { buildUser } from '../../../test/buildUser';
import { type RenderOptions, renderWithProviders } from '../../../test/render';
import { showErrorToast } from '../../components/feedback/toast';
import { Button, Sheet, Text } from '../../components/ui';

function SheetOpener() {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsVisible(true)} />
      <Sheet visible={isVisible} title="Stage" onClose={() => setIsVisible(false)}>
        <Text>Salt Pan</Text>
      </Sheet>
    </>
  );
}

async function openSheet(options?: RenderOptions) {
  await renderWithProviders(<SheetOpener />, options);
  fireEvent.press(screen.getByText('Open'));
}

const getModal = () => within(screen.UNSAFE_getByType(Modal));

async function renderWithAlarm() {
  const responses = { 'GET /sos': [buildSosAlert()] };
  await openSheet({ user: buildUser({ role: 'organizer' }), responses });
  return getModal().findByLabelText(/SOS/);
}

it('shows a toast above an open sheet', async () => {
  await openSheet();

  act(() => showErrorToast('Not saved'));

  expect(getModal().getByText('Not saved')).toBeOnTheScreen();
});

it('keeps a toast when its sheet closes', async () => {
  await openSheet();
  act(() => showErrorToast('Not saved'));

  fireEvent.press(screen.getByLabelText('Close'));

  expect(screen.queryByText('Salt Pan')).toBeNull();
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
});

it('shows the SOS alarm above an open sheet', async () => {
  expect(await renderWithAlarm()).toBeOnTheScreen();
});

it('keeps vibrating when a sheet closes during the alarm', async () => {
  await renderWithAlarm();
  const cancelVibration = jest.spyOn(Vibration, 'cancel').mockClear();

  fireEvent.press(screen.getByLabelText('Close'));

  expect(cancelVibration).not.toHaveBeenCalled();
});
