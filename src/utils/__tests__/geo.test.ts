import { measureBearing, measureDistanceM } from '../geo';

describe('measureDistanceM', () => {
  it('measures one degree of latitude as 111,195 m', () => {
    expect(measureDistanceM({ lat: 0, lng: 0 }, { lat: 1, lng: 0 })).toBeCloseTo(111_195, 0);
  });

  it('takes the short way across longitude 180', () => {
    expect(measureDistanceM({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(
      111_195,
      0,
    );
  });
});

describe('measureBearing', () => {
  it.each([
    [{ lat: 1, lng: 0 }, 0],
    [{ lat: 0, lng: 1 }, 90],
    [{ lat: -1, lng: 0 }, 180],
    [{ lat: 0, lng: -1 }, 270],
  ])('measures %j from the origin as %d degrees', (target, expected) => {
    expect(measureBearing({ lat: 0, lng: 0 }, target)).toBeCloseTo(expected);
  });
});
