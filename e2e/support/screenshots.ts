import path from 'node:path';

import type { Page } from '@playwright/test';

import type { EventSummary } from '../../src/api/generated/endpoints';
import { test as base } from './fixtures';

export { expect } from '@playwright/test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
// Lists and maps lay themselves out again after a resize, and report no end to it.
const LAYOUT_DELAY_MS = 400;

const viewports = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

/** `VARIANT` selects by substring: `dark`, `320` or `light-390`. */
const variants = viewports
  .flatMap((viewport) =>
    (['light', 'dark'] as const).map((colorScheme) => ({
      name: `${colorScheme}-${viewport.width}`,
      viewport,
      colorScheme,
    })),
  )
  .filter(({ name }) => name.includes(process.env.VARIANT ?? ''));

async function applyVariant(page: Page, { viewport, colorScheme }: (typeof variants)[number]) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
}

interface ScreenshotFixtures {
  /** Saves the page as `screenshots/<file>/<name>.<variant>.png` in every variant. */
  capture: (name: string) => Promise<void>;
  /** The demo's first event of each status. */
  demo: Record<'live' | 'upcoming' | 'finished', EventSummary>;
}

export const test = base.extend<ScreenshotFixtures>({
  capture: async ({ page }, use, testInfo) => {
    const [firstVariant] = variants;
    if (!firstVariant) throw new Error(`VARIANT=${process.env.VARIANT} matches no variant`);
    const directory = path.join(OUTPUT_DIRECTORY, path.basename(testInfo.file, '.shots.ts'));

    await applyVariant(page, firstVariant);
    await use(async (name) => {
      for (const variant of variants) {
        await applyVariant(page, variant);
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        await page.screenshot({ path: path.join(directory, `${name}.${variant.name}.png`) });
      }
      await applyVariant(page, firstVariant);
    });
  },

  demo: async ({ organizer }, use) => {
    const events = await organizer.get<EventSummary[]>('/events');
    const findEvent = (status: EventSummary['status']) => {
      const event = events.find((candidate) => candidate.status === status);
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
