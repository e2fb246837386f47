import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useForm, useWatch } from 'react-hook-form';
import { Linking, View } from 'react-native';

import { renderWithProviders } from '../../../../test/render';
import { RichText } from '../RichText';
import { RichTextField } from '../RichTextField';

function StoryForm({ html }: { html: string }) {
  const { control } = useForm({ defaultValues: { html } });
  return (
    <View testID="form" accessibilityValue={{ text: useWatch({ control, name: 'html' }) }}>
      <RichTextField control={control} name="html" label="Story" />
    </View>
  );
}

const pressButton = (name: string) => userEvent.press(screen.getByRole('button', { name }));

describe('RichTextField', () => {
  it('shows stored HTML without tags', async () => {
    await renderWithProviders(<StoryForm html="<ul><li>Fuel</li></ul>" />);

    expect(screen.getByLabelText('Story')).toHaveDisplayValue('- Fuel');
  });

  it('applies a toolbar format to the selection', async () => {
    await renderWithProviders(<StoryForm html="<p>A fast day</p>" />);
    const nativeEvent = { selection: { start: 2, end: 6 } };
    fireEvent(screen.getByLabelText('Story'), 'selectionChange', { nativeEvent });

    await pressButton('Bold');

    expect(screen.getByTestId('form')).toHaveAccessibilityValue({
      text: '<p>A <strong>fast</strong> day</p>',
    });
  });

  it('inserts the link from the dialog', async () => {
    await renderWithProviders(<StoryForm html="" />);
    await pressButton('Link');
    fireEvent.changeText(screen.getByLabelText('Web or e-mail address'), 'example.org');

    await pressButton('Add link');

    expect(screen.getByTestId('form')).toHaveAccessibilityValue({
      text: /href="https:\/\/example.org"/,
    });
  });

  it('previews the formatted text', async () => {
    await renderWithProviders(<StoryForm html="<h2>Day 1</h2>" />);

    await userEvent.press(screen.getByText('Preview'));

    expect(screen.getByRole('header', { name: 'Day 1' })).toBeOnTheScreen();
  });
});

describe('RichText', () => {
  it('opens web links and no other scheme', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const html = '<p><a href="tel:112">Call</a> <a href="https://example.org/">Map</a></p>';
    await renderWithProviders(<RichText html={html} />);

    fireEvent.press(screen.getByText('Call'));
    fireEvent.press(screen.getByText('Map'));

    expect(openUrl.mock.calls).toEqual([['https://example.org/']]);
  });
});
