import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../test/render';
import { Button, HoldButton, NumberPlate } from '..';

describe('Button', () => {
  it('ignores presses while loading', async () => {
    const onPress = jest.fn();
    await renderWithProviders(<Button label="Pay" isLoading onPress={onPress} />);

    await userEvent.press(screen.getByRole('button', { name: 'Pay' }));

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('HoldButton', () => {
  async function renderHoldButton() {
    const onConfirm = jest.fn();
    await renderWithProviders(
      <HoldButton label="Hold to stop" confirmLabel="Stop sharing" onConfirm={onConfirm} />,
    );
    return { onConfirm, button: screen.getByRole('button', { name: 'Hold to stop' }) };
  }

  it('ignores a hold that ends early', async () => {
    const { onConfirm, button } = await renderHoldButton();

    await userEvent.longPress(button, { duration: 600 });

    expect(onConfirm).not.toHaveBeenCalled();
  });

  it('confirms after a full hold', async () => {
    const { onConfirm, button } = await renderHoldButton();

    await userEvent.longPress(button, { duration: 1400 });

    expect(onConfirm).toHaveBeenCalledTimes(1);
  });

  it.each(['accessibilityAction', 'accessibilityTap'])(
    'confirms through a dialog after %s',
    async (eventName) => {
      const { onConfirm, button } = await renderHoldButton();

      fireEvent(button, eventName);
      fireEvent.press(screen.getByRole('button', { name: 'Stop sharing' }));

      expect(onConfirm).toHaveBeenCalledTimes(1);
    },
  );
});

describe('NumberPlate', () => {
  it('uses dark digits on a light category colour', async () => {
    await renderWithProviders(<NumberPlate raceNumber={204} color="#facc15" />);

    expect(screen.getByText('204')).toHaveStyle({ color: '#000000' });
  });
});
