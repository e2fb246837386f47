const WHITE = '#ffffff';
const BLACK = '#000000';

function readLinearChannel(hexColor: string, offset: number): number {
  const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
  return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
}

function getRelativeLuminance(hexColor: string): number {
  return (
    0.2126 * readLinearChannel(hexColor, 1) +
    0.7152 * readLinearChannel(hexColor, 3) +
    0.0722 * readLinearChannel(hexColor, 5)
  );
}

/** Returns the WCAG 2 contrast ratio, from 1 to 21, of two `#rrggbb` colours. */
export function getContrastRatio(firstColor: string, secondColor: string): number {
  const first = getRelativeLuminance(firstColor);
  const second = getRelativeLuminance(secondColor);
  return (Math.max(first, second) + 0.05) / (Math.min(first, second) + 0.05);
}

/** Returns white or black: one of the two reaches 4.5:1 on any `backgroundColor`. */
export function getContrastingTextColor(backgroundColor: string): string {
  return getContrastRatio(backgroundColor, WHITE) >= 4.5 ? WHITE : BLACK;
}

/** Appends `opacity`, from 0 to 1, to a `#rrggbb` colour. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return hexColor + alpha.padStart(2, '0');
}
