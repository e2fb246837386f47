import fc from 'fast-check';

import { CLUSTER_CELL, clusterItems } from '../clustering';
import { getWorldSize, projectLatitude } from '../mapCamera';

const ZOOM = 9;
const size = { width: 390, height: 600 };
const viewport = { camera: { center: { lat: 0, lng: 0 }, zoom: ZOOM }, size };
const degrees = fc.double({ min: -0.5, max: 0.5, noNaN: true });
const itemLists = fc.array(fc.record({ position: fc.record({ lat: degrees, lng: degrees }) }), {
  maxLength: 60,
  size: 'max',
});
const parameters = { seed: 1, numRuns: 30 };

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
