import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';

import { renderWithProviders } from '../../../../test/render';
import { Chip, ChipRow } from '..';

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

function reportLayout(x: number) {
  const layout = { x, y: 0, width: 80, height: 44 };
  fireEvent(screen.getByRole('button'), 'layout', { nativeEvent: { layout } });
}

function renderChip(selected: boolean) {
  return renderWithProviders(
    <ChipRow>
      <Chip label="Stage 9" selected={selected} onPress={jest.fn()} />
    </ChipRow>,
  );
}

beforeEach(() => scrollTo.mockClear());

it('scrolls a selected chip to the centre of its row', async () => {
  await renderChip(true);

  reportLayout(900);

  const x = 940 - Dimensions.get('window').width / 2;
  expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ x }));
});

it('does not scroll for an unselected chip', async () => {
  await renderChip(false);

  reportLayout(900);

  expect(scrollTo).not.toHaveBeenCalled();
});

it('does not scroll again when a selected chip is laid out again', async () => {
  await renderChip(true);
  reportLayout(900);

  reportLayout(908);

  expect(scrollTo).toHaveBeenCalledTimes(1);
});
