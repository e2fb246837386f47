import type { Page } from '@playwright/test';

import type { RouteRead } from '../../src/api/generated/endpoints';
import { es } from '../../src/i18n/locales/es';
import { fr } from '../../src/i18n/locales/fr';
import { holdButton, setPosition } from '../support/race';
import { expect, test } from '../support/screenshots';

const LANGUAGES = [
  { language: 'es', locale: 'es-ES', texts: es },
  { language: 'fr', locale: 'fr-FR', texts: fr },
];

async function openScreen(page: Page, path: string, expectedText: string) {
  await page.goto(path);
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
}

for (const { language, locale, texts } of LANGUAGES) {
  test.describe(language, () => {
    test.use({ locale, hasExtraVariants: false });

    test('spectator', async ({ page, demo, capture }) => {
      await openScreen(page, '/', demo.live.name);
      await capture(`${language}-home`);

      await openScreen(page, `/events/${demo.live.id}?tab=results`, texts.results.leader);
      await capture(`${language}-results`);

      await page.getByRole('button', { name: /^1/ }).first().click();
      await expect(page.getByText(texts.results.profile.showOnMap)).toBeVisible();
      await capture(`${language}-profile`);

      const infoPath = `/events/${demo.upcoming.id}?tab=info`;
      await openScreen(page, infoPath, texts.content.info.facts.entryFee);
      await capture(`${language}-info`);
    });

    test('crew', async ({ page, organizer, signIn, demo, capture }) => {
      const route = await organizer.get<RouteRead>(`/routes/${demo.live.currentStage?.routeId}`);
      await signIn(page, 'participant');
      await setPosition(page, route.points[20]!);
      await openScreen(page, '/race', texts.race.times.title);
      await capture(`${language}-race`);

      await holdButton(page, texts.sos.hold);
      await capture(`${language}-sos`);

      await page.goto(`/events/${demo.live.id}/navigation?stageId=${route.stageId}`);
      await expect(page.getByLabel(texts.guidance.map.position)).toBeVisible();
      await capture(`${language}-navigation`);

      await openScreen(page, '/entries', demo.live.name);
      await capture(`${language}-entries`);

      await openScreen(page, '/account', texts.account.preferences.title);
      await capture(`${language}-account`);
    });

    test('registration', async ({ page, signIn, demo, capture }) => {
      await signIn(page, 'participant');
      await page.goto(`/events/${demo.upcoming.id}/register`);
      await page.getByRole('radio', { name: 'Cars' }).click();

      for (const step of ['category', 'driver', 'vehicle', 'logistics']) {
        await capture(`${language}-step-${step}`);
        await page.getByRole('button', { name: texts.registration.flow.continue }).click();
      }
      await capture(`${language}-step-review`);
    });

    test('console', async ({ page, signIn, demo, capture }) => {
      const eventPath = `/console/events/${demo.live.id}`;
      const stagePath = `/console/stages/${demo.live.currentStage?.id}`;
      const queuePath = `/console/events/${demo.upcoming.id}/registrations`;
      const screens = [
        ['console', eventPath, texts.timing.title],
        ['trackers', `${eventPath}/trackers`, texts.control.trackers.status.no_signal],
        ['timing', `${stagePath}/timing`, texts.timing.entry.title],
        ['time-entry', `${stagePath}/time-entry`, texts.timing.entry.numberHint],
        ['timing-sheet', `${stagePath}/times`, texts.timing.sheet.title],
        ['queue', queuePath, 'Tunde Okafor'],
      ] as const;
      await signIn(page, 'organizer');

      for (const [name, path, expectedText] of screens) {
        await openScreen(page, path, expectedText);
        await capture(`${language}-${name}`);
      }
    });
  });
}
