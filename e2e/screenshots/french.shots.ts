import type { RouteRead } from '../../src/api/generated/endpoints';
import { setPosition } from '../support/race';
import { expect, test } from '../support/screenshots';

// French has the longest texts of the app's languages.
test.use({ locale: 'fr-FR' });

test('spectator', async ({ page, demo, capture }) => {
  await page.goto('/');
  await expect(page.getByText(demo.live.name).first()).toBeVisible();
  await capture('home');

  await page.goto(`/events/${demo.live.id}?tab=results`);
  await expect(page.getByText('Leader').first()).toBeVisible();
  await capture('results');

  await page.goto(`/events/${demo.upcoming.id}?tab=info`);
  await expect(page.getByText("Droits d'engagement")).toBeVisible();
  await capture('info');
});

test('crew', async ({ page, organizer, signIn, demo, capture }) => {
  const route = await organizer.get<RouteRead>(`/routes/${demo.live.currentStage?.routeId}`);
  await signIn(page, 'participant');
  await setPosition(page, route.points[20]!);
  await page.goto('/race');
  await expect(page.getByText('Vos temps')).toBeVisible();
  await capture('race');

  await page.goto(`/events/${demo.live.id}/navigation?stageId=${route.stageId}`);
  await expect(page.getByLabel('Votre position')).toBeVisible();
  await capture('navigation');

  await page.goto('/account');
  await expect(page.getByText('Préférences')).toBeVisible();
  await capture('account');
});

test('registration', async ({ page, signIn, demo, capture }) => {
  await signIn(page, 'participant');
  await page.goto(`/events/${demo.upcoming.id}/register`);
  await page.getByRole('radio', { name: 'Cars' }).click();

  for (const step of ['category', 'driver', 'vehicle', 'logistics']) {
    await capture(`step-${step}`);
    await page.getByRole('button', { name: 'Continuer' }).click();
  }
  await capture('step-review');
});

test('console', async ({ page, signIn, demo, capture }) => {
  await signIn(page, 'organizer');
  await page.goto(`/console/events/${demo.live.id}`);
  await expect(page.getByText('Temps et pénalités')).toBeVisible();
  await capture('console');

  await page.goto(`/console/stages/${demo.live.currentStage?.id}/timing`);
  await expect(page.getByText('Saisir les temps')).toBeVisible();
  await capture('timing');
});
