import type { ColorName } from '../../theme';

export type Tone = 'accent' | 'neutral' | 'warning' | 'danger' | 'info';

export interface ColorPair {
  foreground: ColorName;
  background: ColorName;
}

export const toneColors: Record<Tone, ColorPair> = {
  accent: { foreground: 'accent', background: 'accentTint' },
  neutral: { foreground: 'textSecondary', background: 'surface' },
  warning: { foreground: 'warningText', background: 'warningTint' },
  danger: { foreground: 'error', background: 'errorTint' },
  info: { foreground: 'info', background: 'infoTint' },
};
