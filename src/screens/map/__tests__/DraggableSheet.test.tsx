import { act, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderWithProviders } from '../../../../test/render';
import { DraggableSheet } from '../DraggableSheet';

async function renderSheet(isActive = true) {
  const onClose = jest.fn();
  await renderWithProviders(
    <DraggableSheet isActive={isActive} onHeightChange={jest.fn()} onClose={onClose}>
      {null}
    </DraggableSheet>,
  );
  return onClose;
}

afterEach(() => jest.restoreAllMocks());

it('closes after a drag downwards', async () => {
  const onClose = await renderSheet();

  fireGestureHandler(getByGestureTestId('sheet-drag'), [{ translationY: 120 }]);

  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
});

it.each([true, false])("takes Android's back button only while active (%s)", async (isActive) => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = await renderSheet(isActive);

  act(() => addListener.mock.calls.forEach(([, listener]) => listener({} as never)));

  expect(onClose).toHaveBeenCalledTimes(isActive && Platform.OS === 'android' ? 1 : 0);
});
