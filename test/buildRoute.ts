import { createHash } from 'node:crypto';

import type { PackRead, RouteRead, WaypointRead } from '../src/api/generated/endpoints';
import {
  EARTH_RADIUS_M,
  type GeoPoint,
  measureDistanceM,
  RADIANS_PER_DEGREE,
} from '../src/utils/geo';

const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Returns the point at the given distances from latitude 0, longitude 0. */
export function buildPoint(eastM: number, northM = 0): GeoPoint {
  return { lat: northM / METRES_PER_DEGREE, lng: eastM / METRES_PER_DEGREE };
}

/** By default the waypoint lies on a line that runs due east, `alongM` from its start. */
export function buildWaypoint(
  number: number,
  alongM: number,
  overrides: Partial<WaypointRead> = {},
): WaypointRead {
  return {
    ...buildPoint(alongM),
    number,
    alongM,
    name: `Gate ${number}`,
    radiusM: 90,
    openRadiusM: null,
    type: 'standard',
    guidance: 'always',
    ...overrides,
  };
}

/** By default 10 km due east, with waypoints at km 2 and km 6. */
export function buildRoute(overrides: Partial<RouteRead> = {}): RouteRead {
  const {
    points = [buildPoint(0), buildPoint(10_000)],
    waypoints = [buildWaypoint(1, 2000), buildWaypoint(2, 6000)],
  } = overrides;
  const lengthM = points.reduce(
    (sum, point, index) => sum + measureDistanceM(points[index - 1] ?? point, point),
    0,
  );
  return {
    id: 'route-1',
    stageId: 'stage-1',
    version: 1,
    revision: 1,
    updatedAt: '2027-03-01T10:00:00Z',
    releaseAt: null,
    lengthKm: lengthM / 1000,
    hasLine: true,
    waypointCount: waypoints.length,
    segmentStartIndexes: [0],
    points,
    waypoints,
    ...overrides,
  };
}

/** Returns the server's description of a ready pack, and its archive for `InMemoryFileStorage`. */
export function buildPack(route: RouteRead, overrides: Partial<PackRead> = {}) {
  const sizeBytes = overrides.sizeBytes ?? 12_400_000;
  const entries = { 'route.json': JSON.stringify(route), 'tiles/0/0/0': 'image' };
  const archive = JSON.stringify(entries).padEnd(sizeBytes);
  const pack: PackRead = {
    id: 'pack-1',
    routeId: route.id,
    routeRevision: route.revision,
    basemapVersion: 'basemap-1',
    state: 'ready',
    progress: 1,
    url: '/packs/pack-1/archive',
    sizeBytes,
    sha256: createHash('sha256').update(archive).digest('hex'),
    tileCount: 1,
    tileSize: 256,
    maxZoom: 14,
    attribution: 'Survey Office',
    restrictedUntil: null,
    ...overrides,
  };
  return { pack, archive };
}
