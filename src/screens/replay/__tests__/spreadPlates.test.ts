import { createClusterer } from '../../../utils/clustering';
import { spreadPlates } from '../spreadPlates';

const ZOOM = 11;
const position = { lat: 36, lng: -116 };

it('leaves plates that do not overlap at their positions', () => {
  const positions = [position, { lat: 36.5, lng: -116 }];

  const plates = spreadPlates(
    positions.map((each) => ({ position: each })),
    ZOOM,
  );

  expect(plates.map(({ platePosition }) => platePosition)).toEqual(positions);
});

it.each([
  ['at one position', 0],
  ['strung out along a road', 0.004],
])('separates 20 plates %s', (_description, stepDegrees) => {
  const items = Array.from({ length: 20 }, (_, index) => ({
    position: { lat: 36 + index * stepDegrees, lng: -116 + index * stepDegrees },
  }));

  const plates = spreadPlates(items, ZOOM);

  const clusterPlates = createClusterer<{ id: string; position: typeof position }>(({ id }) => id);
  const clusters = clusterPlates(
    plates.map(({ platePosition }, index) => ({ id: String(index), position: platePosition })),
    { camera: { center: position, zoom: ZOOM }, size: { width: 390, height: 844 } },
  );
  expect(clusters).toHaveLength(20);
});
