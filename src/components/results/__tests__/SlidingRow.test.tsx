import { act, render, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { SlidingRow } from '../SlidingRow';

const ROW_HEIGHT = 56;

function buildRow(rowId: string, index: number) {
  return (
    <SlidingRow rowId={rowId} index={index} getCellOffset={(each) => each * ROW_HEIGHT}>
      {null}
    </SlidingRow>
  );
}

function getOffsetAfter(elapsedMs: number) {
  act(() => jest.advanceTimersByTime(elapsedMs));
  const style = getAnimatedStyle(screen.root) as { transform: [{ translateY: number }] };
  return style.transform[0].translateY;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('slides a row that gained two ranks up from its previous cell', () => {
  render(buildRow('c204', 3));

  screen.rerender(buildRow('c204', 1));

  expect(getOffsetAfter(50)).toBeGreaterThan(1.5 * ROW_HEIGHT);
  expect(getOffsetAfter(500)).toBe(0);
});

it('does not slide a cell that is recycled for another row', () => {
  render(buildRow('c204', 3));

  screen.rerender(buildRow('c31', 20));

  expect(getOffsetAfter(50)).toBe(0);
});
