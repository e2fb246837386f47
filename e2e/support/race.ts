import { expect, type Page } from '@playwright/test';

import type { LocationAccess } from '../../src/adapters/location';
import type { Race } from '../../src/api/generated/endpoints';
import type { GeoPoint } from '../../src/utils/geo';
import type { ApiClient } from './ApiClient';

const HOLD_DURATION_MS = 1500;

export async function getLiveRace(crew: ApiClient): Promise<Race> {
  const races = await crew.get<Race[]>('/me/races');
  const race = races.find(({ eventStatus }) => eventStatus === 'live');
  if (!race) throw new Error(`${crew.session.user.email} competes in no live event`);
  return race;
}

/** Grants the browser's location permission and moves the phone to `point`. */
export async function setPosition(page: Page, point: GeoPoint, accuracy = 5): Promise<void> {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: point.lat, longitude: point.lng, accuracy });
}

/** Forces a state that only a phone has. The open page notices it at its next check. */
export function overrideLocationAccess(page: Page, access: Partial<LocationAccess>): Promise<void> {
  return page.evaluate(
    (json) => localStorage.setItem('preview.locationAccess', json),
    JSON.stringify(access),
  );
}

export function holdButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).click({ delay: HOLD_DURATION_MS });
}

/** Starts sharing from the Race tab of a phone that has not been asked about the background. */
export async function startSharing(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Start sharing' }).click();
  await page.getByRole('button', { name: 'Allow in the background' }).click();
  await expect(page.getByText("You're on the map")).toBeVisible();
}
