import fc from 'fast-check';

import { darkColors, lightColors, type ColorName } from '../colors';
import { applyOpacity, getContrastingTextColor, getContrastRatio } from '../contrast';

const MIN_TEXT_CONTRAST = 4.5;

const backgroundsByTextColor: [ColorName, ColorName[]][] = [
  ['text', ['background', 'card', 'surface', 'accentTint', 'errorTint', 'warningTint', 'infoTint']],
  ['textSecondary', ['background', 'card', 'surface', 'accentTint']],
  ['textInverse', ['text']],
  ['accent', ['background', 'card', 'accentTint']],
  ['error', ['background', 'card', 'errorTint']],
  ['warningText', ['background', 'card', 'warningTint']],
  ['info', ['card', 'infoTint']],
  ['gold', ['card', 'accentTint']],
  ['silver', ['card', 'accentTint']],
  ['bronze', ['card', 'accentTint']],
  ['onAction', ['action']],
  ['onDanger', ['danger']],
  ['onWarning', ['warning']],
  ['panelText', ['panel', 'panelRaised']],
  ['panelTextSecondary', ['panel', 'panelRaised']],
];
const colorPairs = backgroundsByTextColor.flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background] as const),
);

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_name, colors) => {
  it.each(colorPairs)('keeps %s readable on %s', (text, background) => {
    const ratio = getContrastRatio(colors[text], colors[background]);

    expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

it('measures black on white as 21:1', () => {
  expect(getContrastRatio('#000000', '#ffffff')).toBeCloseTo(21);
});

it('picks a readable text colour for any plate colour', () => {
  const hexColors = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);

  fc.assert(
    fc.property(
      hexColors,
      (color) => getContrastRatio(color, getContrastingTextColor(color)) >= MIN_TEXT_CONTRAST,
    ),
    { seed: 1 },
  );
});

it('pads a low opacity to two hexadecimal digits', () => {
  expect(applyOpacity('#112233', 0.02)).toBe('#11223305');
});
