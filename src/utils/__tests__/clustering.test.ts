import fc from 'fast-check';

import { CLUSTER_CELL, createClusterer } from '../clustering';
import type { GeoPoint } from '../geo';
import { getWorldSize, type MapViewport, projectLatitude } from '../mapCamera';

const ZOOM = 9;
const size = { width: 390, height: 600 };
const viewport = { camera: { center: { lat: 0, lng: 0 }, zoom: ZOOM }, size };
const degrees = fc.double({ min: -0.5, max: 0.5, noNaN: true });
const itemLists = fc.array(fc.record({ position: fc.record({ lat: degrees, lng: degrees }) }), {
  maxLength: 60,
  size: 'max',
});
const parameters = { seed: 1, numRuns: 30 };

/** Clusters `items` without an earlier call. */
function clusterItems<Item extends { position: GeoPoint }>(items: Item[], view: MapViewport) {
  return createClusterer<Item>((item) => String(items.indexOf(item)))(items, view);
}

const createPairClusterer = () =>
  createClusterer<{ id: string; position: GeoPoint }>(({ id }) => id);

/** Returns two items that are `distance` cells apart at `ZOOM`. */
function buildPair(distance: number) {
  const lng = (distance * 360 * CLUSTER_CELL.width) / getWorldSize(ZOOM);
  return [
    { id: 'first', position: { lat: 0, lng: 0 } },
    { id: 'second', position: { lat: 0, lng } },
  ];
}

/** Returns the final number of clusters after a pair has been each of `distances` apart. */
function countClustersAfter(distances: number[]) {
  const clusterPair = createPairClusterer();
  return distances.map((distance) => clusterPair(buildPair(distance), viewport).length).at(-1);
}

it('puts every item in view into exactly one cluster', () => {
  const property = fc.property(itemLists, (items) => {
    const members = clusterItems(items, viewport).flat();

    expect([members.length, new Set(members).size]).toEqual([items.length, items.length]);
  });
  fc.assert(property, parameters);
});

it('leaves no two clusters overlapping', () => {
  const property = fc.property(itemLists, (items) => {
    const anchors = clusterItems(items, viewport).map(([{ position }]) => ({
      x: ((position.lng / 360) * getWorldSize(ZOOM)) / CLUSTER_CELL.width,
      y: (projectLatitude(position.lat) * getWorldSize(ZOOM)) / CLUSTER_CELL.height,
    }));

    const overlapping = anchors.filter((a) =>
      anchors.some((b) => a !== b && Math.abs(a.x - b.x) < 0.99 && Math.abs(a.y - b.y) < 0.99),
    );
    expect(overlapping).toEqual([]);
  });
  fc.assert(property, parameters);
});

it('groups neighbours on both sides of longitude 180', () => {
  const items = [179.999, -179.999].map((lng) => ({ position: { lat: 0, lng } }));
  const camera = { center: { lat: 0, lng: 179.9 }, zoom: ZOOM };

  expect(clusterItems(items, { camera, size })).toEqual([items]);
});

it('leaves out an item far outside the view', () => {
  expect(clusterItems([{ position: { lat: 10, lng: 0 } }], viewport)).toEqual([]);
});

it('keeps a member that drifts just beyond one cell', () => {
  expect(countClustersAfter([0.9, 1.1, 1.2])).toBe(1);
});

it('releases a member that drifts further', () => {
  expect(countClustersAfter([0.9, 1.4])).toBe(2);
});

it('does not regroup a released member until it overlaps again', () => {
  expect(countClustersAfter([0.9, 1.4, 1.1])).toBe(2);
});

it('forgets its clusters when the zoom changes', () => {
  const clusterPair = createPairClusterer();
  clusterPair(buildPair(1.1), { size, camera: { ...viewport.camera, zoom: ZOOM - 1 } });

  expect(clusterPair(buildPair(1.1), viewport)).toHaveLength(2);
});
