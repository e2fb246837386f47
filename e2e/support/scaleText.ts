import type { Page } from '@playwright/test';

interface Fiber {
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
  return: Fiber | null;
}

/**
 * Emulates the phone's text size setting for the text that is rendered now, and returns the function
 * that restores it. react-native-web ignores `maxFontSizeMultiplier`, so it is read from React's tree.
 */
export async function scaleText(page: Page, fontScale: number): Promise<() => Promise<void>> {
  const restore = await page.evaluateHandle((scale) => {
    function getMaxScale(element: HTMLElement): number {
      const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
      for (let fiber = fiberEntry?.[1] as Fiber | null; fiber; fiber = fiber.return) {
        const maxScale = fiber.memoizedProps?.maxFontSizeMultiplier;
        if (maxScale) return maxScale;
      }
      return Infinity;
    }

    const texts = [...document.querySelectorAll<HTMLElement>('[dir], [dir] span, input, textarea')]
      .map((element) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        const original = { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight };
        return { element, fontFamily, fontSize, lineHeight, original };
      })
      .filter(({ fontFamily }) => fontFamily.startsWith('Barlow'));

    for (const { element, fontSize, lineHeight } of texts) {
      const factor = Math.min(scale, getMaxScale(element));
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    }
    return () => texts.forEach(({ element, original }) => Object.assign(element.style, original));
  }, fontScale);

  return () => restore.evaluate((restoreText) => restoreText());
}
