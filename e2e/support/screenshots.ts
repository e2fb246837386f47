import path from 'node:path';

import type { Page } from '@playwright/test';

import type { EventSummary } from '../../src/api/generated/endpoints';
import { test as base } from './fixtures';
import { scaleText } from './scaleText';

export { expect } from '@playwright/test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
// Lists and maps lay themselves out again after a resize, and report no end to it.
const LAYOUT_DELAY_MS = 400;
const CAPTURE_TIMEOUT_MS = 60_000;

const phones = {
  small: { viewport: { width: 320, height: 640 }, insets: { top: 20, bottom: 0 } },
  medium: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  large: { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
};

const baseVariants = [
  { name: 'light-390', phone: phones.medium, colorScheme: 'light', fontScale: 1 },
  { name: 'dark-390', phone: phones.medium, colorScheme: 'dark', fontScale: 1 },
  { name: 'light-320', phone: phones.small, colorScheme: 'light', fontScale: 1 },
  { name: 'dark-320', phone: phones.small, colorScheme: 'dark', fontScale: 1 },
] as const;

const extraVariants = [
  { name: 'light-430', phone: phones.large, colorScheme: 'light', fontScale: 1 },
  { name: 'large-text', phone: phones.medium, colorScheme: 'light', fontScale: 1.5 },
] as const;

/** `VARIANT` is a regular expression for the name: `dark`, `light-390` or `320|large-text`. */
const variantPattern = new RegExp(process.env.VARIANT ?? '');

/** The demo renders each map tile on its first request. */
function waitForTiles(page: Page) {
  return page.waitForFunction(
    () =>
      [...document.querySelectorAll<HTMLImageElement>('img.leaflet-tile')].every(
        (tile) => tile.complete,
      ),
    undefined,
    { timeout: CAPTURE_TIMEOUT_MS },
  );
}

interface ScreenshotFixtures {
  /** Adds the 430-point phone and 1.5x text to the two themes at 390 and 320 points. */
  hasExtraVariants: boolean;
  /** Saves the page as `screenshots/<file>/<name>.<variant>.png` in every variant. */
  capture: (name: string) => Promise<void>;
  /** The demo's event of each status; the upcoming one is open for entries. */
  demo: Record<'live' | 'upcoming' | 'finished', EventSummary>;
}

export const test = base.extend<ScreenshotFixtures>({
  hasExtraVariants: [true, { option: true }],

  capture: async ({ page, hasExtraVariants }, use, testInfo) => {
    const variants = [...baseVariants, ...(hasExtraVariants ? extraVariants : [])].filter(
      ({ name }) => variantPattern.test(name),
    );
    const [firstVariant = baseVariants[0]] = variants;
    const directory = path.join(OUTPUT_DIRECTORY, path.basename(testInfo.file, '.shots.ts'));

    const devTools = await page.context().newCDPSession(page);

    async function applyVariant({ phone, colorScheme }: (typeof variants)[number]) {
      await page.emulateMedia({ colorScheme });
      // Chromium drops the change event if a render reads the media query before the next frame.
      await page.evaluate(() => new Promise(requestAnimationFrame));
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets });
      await page.setViewportSize(phone.viewport);
    }

    await applyVariant(firstVariant);
    await use(async (name) => {
      testInfo.setTimeout(testInfo.timeout + CAPTURE_TIMEOUT_MS);
      for (const variant of variants) {
        await applyVariant(variant);
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        await waitForTiles(page);
        const restoreText = variant.fontScale > 1 ? await scaleText(page, variant.fontScale) : null;
        if (restoreText) await page.waitForTimeout(LAYOUT_DELAY_MS);
        await page.screenshot({ path: path.join(directory, `${name}.${variant.name}.png`) });
        await restoreText?.();
      }
      await applyVariant(firstVariant);
    });
  },

  demo: async ({ organizer }, use) => {
    const events = await organizer.get<EventSummary[]>('/events');
    const findEvent = (status: EventSummary['status']) => {
      const event = events.find(
        (candidate) =>
          candidate.series &&
          candidate.status === status &&
          (status !== 'upcoming' || candidate.registrationOpen),
      );
      if (!event) throw new Error(`The demo has no event with status=${status}`);
      return event;
    };
    await use({
      live: findEvent('live'),
      upcoming: findEvent('upcoming'),
      finished: findEvent('finished'),
    });
  },
});
