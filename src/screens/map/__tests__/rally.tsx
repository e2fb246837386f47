import {
  buildCategory,
  buildCompetitor,
  buildEvent,
  buildStage,
} from '../../../../test/buildEvent';
import { type RenderOptions, renderRoute } from '../../../../test/render';
import type { PositionFix } from '../../../api/generated/endpoints';

const EVENT_ID = 'event';

const stage = buildStage({ routeId: 'route' });
const event = buildEvent({ id: EVENT_ID, stageCount: 1, currentStage: stage });
const categories = [buildCategory(), buildCategory({ id: 'bikes', name: 'Bikes' })];

export function buildEntry(raceNumber: number, name = `Driver ${raceNumber}`, categoryId = 'cars') {
  return buildCompetitor({ id: `competitor-${raceNumber}`, raceNumber, name, categoryId });
}

export function buildPosition(raceNumber: number, fields: Partial<PositionFix> = {}): PositionFix {
  return {
    competitorId: `competitor-${raceNumber}`,
    eventId: EVENT_ID,
    lat: 36.5,
    lng: -116.5,
    speedKmh: 118,
    heading: null,
    accuracyM: 5,
    reportingIntervalS: null,
    recordedAt: new Date(Date.now() - 10_000).toISOString(),
    ...fields,
  };
}

export const ROUTE_SEGMENTS = [
  [
    { lat: 36, lng: -117 },
    { lat: 37, lng: -116 },
  ],
];

/** Opens the hub's map with car 204 and bike 12 far apart on the route. */
export function renderLiveMap({
  competitorId,
  ...options
}: RenderOptions & { competitorId?: string } = {}) {
  const responses = {
    'GET /basemap': { source: null },
    'GET /events/event': event,
    'GET /events/event/stages': [stage],
    'GET /events/event/categories': categories,
    'GET /events/event/competitors': [
      buildEntry(12, 'Jonas Weiss', 'bikes'),
      buildEntry(204, 'Inés Carvallo'),
    ],
    'GET /events/event/positions': [buildPosition(204), buildPosition(12, { lat: 36.2 })],
    'GET /routes/route/overview': { hasLine: true, segments: ROUTE_SEGMENTS, waypoints: [] },
    'GET /competitors/competitor-204/trail': [],
    ...options.responses,
  };
  return renderRoute(
    'EventHub',
    { eventId: EVENT_ID, tab: 'map', competitorId },
    { ...options, responses },
  );
}
