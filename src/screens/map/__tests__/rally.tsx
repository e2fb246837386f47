import { type RenderOptions, renderRoute } from '../../../../test/render';
import type { PositionFix } from '../../../api/generated/endpoints';

export const EVENT_ID = 'event';

const stage = { id: 'stage', number: 1, name: 'Salt Pan', routeId: 'route', lengthKm: 100 };

const event = {
  id: EVENT_ID,
  name: 'Badwater 500',
  status: 'live',
  startDate: '2027-03-09',
  endDate: '2027-03-13',
  timeZone: 'UTC',
  stageCount: 1,
  currentStage: stage,
};

const categories = [
  { id: 'cars', name: 'Cars', colour: '#c2410c' },
  { id: 'bikes', name: 'Bikes', colour: '#1d4ed8' },
];

export function buildCompetitor(
  raceNumber: number,
  name = `Driver ${raceNumber}`,
  categoryId = 'cars',
) {
  const details = { vehicle: 'Hilux', nationality: 'CL', coDriverName: '' };
  return { id: `competitor-${raceNumber}`, raceNumber, name, categoryId, ...details };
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
      buildCompetitor(12, 'Jonas Weiss', 'bikes'),
      buildCompetitor(204, 'Inés Carvallo'),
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
