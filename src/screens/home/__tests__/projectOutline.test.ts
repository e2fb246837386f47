import fc from 'fast-check';

import { projectOutline } from '../projectOutline';

function projectLine(...coordinates: [number, number][]) {
  return projectOutline([coordinates.map(([lat, lng]) => ({ lat, lng }))], 300, 100).flat();
}

it('keeps any route inside the box', () => {
  const degrees = fc.integer({ min: -8000, max: 8000 }).map((value) => value / 100);

  fc.assert(
    fc.property(fc.array(fc.tuple(degrees, degrees)), (coordinates) =>
      projectLine(...coordinates).every(
        ({ x, y }) => Math.abs(x - 150) < 150.001 && Math.abs(y - 50) < 50.001,
      ),
    ),
    { seed: 1 },
  );
});

it('draws a route across longitude 180 from west to east', () => {
  const points = projectLine([0, 179], [0, 180], [0, -179]);

  expect(points.map(({ x }) => x)).toEqual([0, 150, 300]);
});

it('turns a northbound route to fill the width', () => {
  const points = projectLine([10, 0], [11, 0]);

  expect(points.map(({ x }) => x)).toEqual([0, 300]);
});

it('draws nothing for a route without extent', () => {
  expect(projectLine([10, 5], [10, 5])).toEqual([]);
});
