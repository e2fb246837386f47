import { centerCamera, fitCamera } from '../mapCamera';
import { splitAtAntimeridian } from '../splitAtAntimeridian';

const padding = { top: 0, right: 0, bottom: 0, left: 0 };
const viewport = { width: 256, height: 256, padding, maxZoom: 14 };
const acrossAntimeridian = [
  { lat: -16, lng: 179 },
  { lat: -17, lng: -179 },
];

describe('fitCamera', () => {
  it('fills the viewport with the points', () => {
    const camera = fitCamera(
      [
        { lat: 0, lng: 0 },
        { lat: 0, lng: 45 },
      ],
      viewport,
    );

    expect(camera).toEqual({ center: { lat: 0, lng: 22.5 }, zoom: 3 });
  });

  it('takes the short way across longitude 180', () => {
    const camera = fitCamera(acrossAntimeridian, viewport);

    expect(camera).toMatchObject({ center: { lng: 180 }, zoom: expect.closeTo(7.49, 1) });
  });

  it('shows a single point at maxZoom', () => {
    expect(fitCamera([{ lat: 0, lng: 0 }], viewport)?.zoom).toBe(14);
  });
});

describe('centerCamera', () => {
  it('lifts the point above a covered bottom edge', () => {
    const camera = centerCamera({ lat: 36, lng: 0 }, 10, { ...padding, bottom: 200 });

    expect(camera.center.lat).toBeLessThan(36);
  });
});

describe('splitAtAntimeridian', () => {
  it('ends and resumes the line at the interpolated crossing', () => {
    expect(splitAtAntimeridian(acrossAntimeridian)).toEqual([
      [acrossAntimeridian[0], { lat: -16.5, lng: 180 }],
      [{ lat: -16.5, lng: -180 }, acrossAntimeridian[1]],
    ]);
  });

  it('keeps a line across longitude 0 whole', () => {
    const points = [-1, 0, 1].map((lng) => ({ lat: 0, lng }));

    expect(splitAtAntimeridian(points)).toEqual([points]);
  });
});
