import type { Page } from '@playwright/test';

import type { MediaRead, RouteRead, StageRead } from '../../src/api/generated/endpoints';
import { EARTH_RADIUS_M, type GeoPoint, RADIANS_PER_DEGREE } from '../../src/utils/geo';
import type { ApiClient } from './ApiClient';

const ORIGIN = { lat: 36.4, lng: -116.2 };
const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Returns a point of the demo's desert, at the given distances from the start of the test route. */
export function getDesertPoint(northM: number, eastM = 0): GeoPoint {
  return {
    lat: ORIGIN.lat + northM / METRES_PER_DEGREE,
    lng: ORIGIN.lng + eastM / METRES_PER_DEGREE / Math.cos(ORIGIN.lat * RADIANS_PER_DEGREE),
  };
}

function buildElement(tag: string, { lat, lng }: GeoPoint, name = ''): string {
  return `<${tag} lat="${lat}" lon="${lng}"><name>${name}</name></${tag}>`;
}

/** By default one track, 5 km due north, with the waypoints Dry Lake at km 2 and Old Mine at km 4. */
export function buildGpx(
  tracks: Record<string, GeoPoint[]> = { Special: [getDesertPoint(0), getDesertPoint(5000)] },
): string {
  const waypoints = [
    buildElement('wpt', getDesertPoint(2000), 'Dry Lake'),
    buildElement('wpt', getDesertPoint(4000), 'Old Mine'),
  ];
  const lines = Object.entries(tracks).map(
    ([name, points]) =>
      `<trk><name>${name}</name><trkseg>${points.map((point) => buildElement('trkpt', point)).join('')}</trkseg></trk>`,
  );
  return `<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${[...waypoints, ...lines].join('')}</gpx>`;
}

export async function createRoute(organizer: ApiClient, stage: StageRead, content = buildGpx()) {
  const media = await organizer.upload<MediaRead>('/media', { name: 'stage.gpx', content });
  return organizer.put<RouteRead>(`/stages/${stage.id}/route`, { mediaId: media.id });
}

export async function chooseGpxFile(page: Page, name: string, content: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /GPX file|\.gpx/ }).click();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/gpx+xml', buffer: Buffer.from(content) });
}
