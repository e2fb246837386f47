import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderWithProviders } from '../../../../test/render';
import { Sheet } from '..';

async function renderSheet({ hasUnsavedInput = false } = {}) {
  const onClose = jest.fn();
  await renderWithProviders(
    <Sheet visible title="Penalties" onClose={onClose} hasUnsavedInput={hasUnsavedInput}>
      {null}
    </Sheet>,
  );
  return onClose;
}

async function dragSheet(lastEvent: { translationY: number; velocityY?: number; state?: State }) {
  jest.useFakeTimers();
  fireGestureHandler(getByGestureTestId('sheet-drag'), [
    { state: State.BEGAN },
    { state: State.ACTIVE },
    { state: State.END, ...lastEvent },
  ]);
  await act(() => jest.advanceTimersByTimeAsync(500));
}

afterEach(() => jest.useRealTimers());

it.each([
  ['closes after a long drag', { translationY: 120 }, 1],
  ['closes after a short, fast drag', { translationY: 30, velocityY: 1200 }, 1],
  ['stays open after a short, slow drag', { translationY: 40 }, 0],
  ['stays open after a cancelled drag', { translationY: 120, state: State.CANCELLED }, 0],
])('%s', async (_name, lastEvent, closeCount) => {
  const onClose = await renderSheet();

  await dragSheet(lastEvent);

  expect(onClose).toHaveBeenCalledTimes(closeCount);
});

it('stays open after a long drag while it has unsaved input', async () => {
  const onClose = await renderSheet({ hasUnsavedInput: true });

  await dragSheet({ translationY: 120 });

  expect(onClose).not.toHaveBeenCalled();
});
