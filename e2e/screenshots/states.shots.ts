import type { Page, Request } from '@playwright/test';

import type { StackParamList } from '../../src/navigation/stackScreens';
import type { TabParamList } from '../../src/navigation/types';
import type { ApiClient } from '../support/ApiClient';
import { failRequests, setOffline, stallRequests } from '../support/network';
import { expect, test } from '../support/screenshots';

/** Everything but the session and the connectivity check. */
const DATA_PATH = /^\/(?!auth\/|health$|me$|socket\.io)/;

const IDLE_DURATION_MS = 700;

/** The type makes a new screen a compile error until it is listed. Null: it loads nothing. */
const screenPaths: Record<keyof StackParamList | keyof TabParamList, string | null> = {
  Events: '/',
  Standings: '/standings',
  Race: '/race',
  Entries: '/entries',
  Console: '/console',
  Account: null,
  SignIn: null,
  OfflinePacks: null,
  EventHub: '/events/:event?tab=info',
  CompetitorProfile: '/competitors/:competitor',
  StreamPlayer: '/events/:event/streams/:stream',
  NewsDetail: '/news/:news',
  PhotoViewer: '/events/:event/photos/:photo',
  Rulebook: '/events/:event/rulebook',
  Navigation: '/events/:event/navigation',
  Registration: '/events/:upcoming/register',
  RegistrationStatus: '/events/:event/entry',
  ConsoleEvent: '/console/events/:event',
  EventEditor: '/console/event/:event',
  SeriesEditor: '/console/series/:series',
  EntrySettings: '/console/events/:event/entry-settings',
  EventInfoEditor: '/console/events/:event/info',
  ConsoleCategories: '/console/events/:event/categories',
  CategoryEditor: '/console/events/:event/category/:category',
  ConsoleLogistics: '/console/events/:upcoming/logistics-options',
  LogisticsOptionEditor: '/console/events/:upcoming/logistics-option',
  ConsoleSchedule: '/console/events/:event/schedule',
  ScheduleItemEditor: '/console/events/:event/schedule-item',
  ConsoleStages: '/console/events/:event/stages',
  StageEditor: '/console/events/:event/stage/:stage',
  RouteEditor: '/console/events/:event/stages/:stage/route',
  ConsoleCompetitors: '/console/events/:event/competitors',
  CompetitorEditor: '/console/events/:event/competitor/:competitor',
  EntryListImport: '/console/events/:event/entry-list-import',
  ConsoleNews: '/console/events/:event/news',
  NewsEditor: '/console/events/:event/news-item/:news',
  ConsolePhotos: '/console/events/:event/photos',
  PhotoUpload: '/console/events/:event/photo-upload',
  PhotoEditor: '/console/photos/:photo',
  ConsoleStreams: '/console/events/:event/streams',
  StreamEditor: '/console/events/:event/stream/:stream',
  RegistrationQueue: '/console/events/:upcoming/registrations',
  RegistrationReview: '/console/registrations/:registration',
  PressQueue: '/console/press',
  SosLog: '/console/events/:event/sos',
  SosAlert: '/console/sos/:alert',
  ConsoleTiming: '/console/events/:event/timing',
  PointsTable: '/console/events/:event/points',
  StageTiming: '/console/stages/:stage/timing',
  TimeEntry: '/console/stages/:stage/time-entry',
  TimingSheet: '/console/stages/:stage/times',
  CompetitorTiming: '/console/stages/:stage/times/:competitor',
  PenaltyEditor: '/console/stages/:stage/times/:competitor/penalty',
  StartListEditor: '/console/stages/:stage/start-list',
  TimeImport: '/console/stages/:stage/time-import',
  TimingLog: '/console/stages/:stage/changes',
  Trackers: '/console/events/:event/trackers',
  TrackerSetup: '/console/competitors/:competitor/tracker',
  MissedWaypoints: '/console/events/:event/waypoints',
  // The demo without its simulator has no missed waypoint, so this one loads as already resolved.
  WaypointEvidence: '/console/stages/:stage/waypoints/resolved',
  Replay: '/stages/:stage/replay',
};

/** The list whose first item fills each path parameter. */
const listPaths: Record<string, string> = {
  series: '/series',
  competitor: '/events/:event/competitors',
  category: '/events/:event/categories',
  stream: '/events/:event/streams',
  news: '/events/:event/news',
  photo: '/events/:event/photos',
  alert: '/events/:event/sos',
  registration: '/events/:upcoming/registrations',
};

type Items = { id: string }[];

async function resolvePath(
  path: string,
  ids: Record<string, string | undefined>,
  organizer: ApiClient,
): Promise<string> {
  const name = /:(\w+)/.exec(path)?.[1];
  if (!name) return path;
  let id = ids[name];
  const listPath = listPaths[name];
  if (listPath) {
    const list = await organizer.get<Items | { items: Items }>(
      await resolvePath(listPath, ids, organizer),
    );
    id = ('items' in list ? list.items : list)[0]?.id;
  }
  if (!id) throw new Error(`The demo has no value for :${name} in path=${path}`);
  return resolvePath(path.replace(`:${name}`, id), ids, organizer);
}

function waitForRender(page: Page) {
  return expect(page.getByRole('button').or(page.getByRole('tab')).last()).toBeVisible();
}

/** Resolves once the app has rendered and its requests have been answered. */
async function reloadApp(page: Page) {
  const pendingRequests = new Set<Request>();
  let lastActivityMs = Date.now();
  const handleEnd = (request: Request) => {
    pendingRequests.delete(request);
    lastActivityMs = Date.now();
  };
  await page.reload({ waitUntil: 'commit' });
  page.on('request', (request) => pendingRequests.add(request));
  page.on('requestfinished', handleEnd).on('requestfailed', handleEnd);

  // Playwright's `networkidle` can pass before the app has started.
  await waitForRender(page);
  lastActivityMs = Date.now();
  await expect
    .poll(() => pendingRequests.size === 0 && Date.now() - lastActivityMs > IDLE_DURATION_MS)
    .toBe(true);
}

test.describe.configure({ mode: 'parallel' });
test.use({ hasExtraVariants: false, deviceScaleFactor: 1 });

for (const [name, path] of Object.entries(screenPaths)) {
  if (path === null) continue;

  test(name, async ({ page, signIn, organizer, demo, capture }) => {
    const { live, upcoming } = demo;
    const ids = { event: live.id, upcoming: upcoming.id, stage: live.currentStage?.id };
    await signIn(page, path.startsWith('/console') ? 'organizer' : 'participant');

    await stallRequests(page, DATA_PATH);
    await page.goto(await resolvePath(path, ids, organizer));
    await waitForRender(page);
    await capture(`${name}-loading`);

    await failRequests(page, DATA_PATH);
    await page.reload();
    await waitForRender(page);
    await capture(`${name}-error`);

    await page.unrouteAll();
    await reloadApp(page);
    await setOffline(page, true);
    await capture(`${name}-offline`);
  });
}
