import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_400Regular_Italic } from '@expo-google-fonts/barlow/400Regular_Italic';
import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import { Barlow_800ExtraBold } from '@expo-google-fonts/barlow/800ExtraBold';
import type { TextStyle } from 'react-native';

export const fontAssets = {
  Barlow_400Regular,
  Barlow_400Regular_Italic,
  Barlow_500Medium,
  Barlow_600SemiBold,
  Barlow_700Bold,
  Barlow_800ExtraBold,
};

/** One family per weight, because Android ignores `fontWeight` on fonts loaded at run time. */
export const fonts = {
  regular: 'Barlow_400Regular',
  italic: 'Barlow_400Regular_Italic',
  medium: 'Barlow_500Medium',
  semibold: 'Barlow_600SemiBold',
  bold: 'Barlow_700Bold',
  extrabold: 'Barlow_800ExtraBold',
} satisfies Record<string, keyof typeof fontAssets>;

export const MAX_FONT_SCALE = 1.5;
/** The cap for text in a fixed shape: instruments, number plates and badges. */
export const MAX_INSTRUMENT_FONT_SCALE = 1.2;

function createVariant(fontFamily: string, fontSize: number, lineHeight: number) {
  // Barlow's default digits are proportional, which misaligns columns of times.
  const fontVariant: TextStyle['fontVariant'] = ['tabular-nums'];
  return { fontFamily, fontSize, lineHeight, fontVariant };
}

export const textVariants = {
  instrumentLarge: createVariant(fonts.semibold, 72, 80),
  instrument: createVariant(fonts.semibold, 32, 38),
  display: createVariant(fonts.extrabold, 26, 32),
  title: createVariant(fonts.bold, 22, 28),
  heading: createVariant(fonts.bold, 19, 24),
  subheading: createVariant(fonts.bold, 17, 22),
  bodyLarge: createVariant(fonts.regular, 17, 24),
  body: createVariant(fonts.regular, 15, 21),
  bodyStrong: createVariant(fonts.semibold, 15, 20),
  bodyBold: createVariant(fonts.bold, 15, 20),
  caption: createVariant(fonts.regular, 13, 17),
  captionStrong: createVariant(fonts.semibold, 13, 17),
  micro: createVariant(fonts.semibold, 11, 14),
  overline: {
    ...createVariant(fonts.bold, 11, 14),
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
