import { interpolateTrack } from '../interpolateTrack';

const track = { competitorId: 'c1', timesS: [10, 20], lats: [0, 2], lngs: [0, 4] };

it('interpolates between two fixes', () => {
  expect(interpolateTrack(track, 15)).toEqual({ lat: 1, lng: 2 });
});

it('holds the first fix before the start', () => {
  expect(interpolateTrack(track, 0)).toEqual({ lat: 0, lng: 0 });
});

it('holds the last fix after the finish', () => {
  expect(interpolateTrack(track, 99)).toEqual({ lat: 2, lng: 4 });
});

it('does not move across a gap of an hour', () => {
  expect(interpolateTrack({ ...track, timesS: [0, 3600] }, 1800)).toEqual({ lat: 0, lng: 0 });
});

it('takes the short way across longitude 180', () => {
  expect(interpolateTrack({ ...track, lngs: [179, -177] }, 15).lng).toBeCloseTo(-179);
});
