import { toInstant, toZonedTime } from '../zonedTime';

describe.each([
  ['UTC', '2027-03-09', '00:00', '2027-03-09T00:00:00.000Z'],
  ['Asia/Kolkata', '2027-01-01', '00:15', '2026-12-31T18:45:00.000Z'],
  ['Pacific/Kiritimati', '2027-06-01', '06:00', '2027-05-31T16:00:00.000Z'],
  // An hour before and after the clocks go forward.
  ['America/Los_Angeles', '2027-03-14', '01:00', '2027-03-14T09:00:00.000Z'],
  ['America/Los_Angeles', '2027-03-14', '04:00', '2027-03-14T11:00:00.000Z'],
  // Before the clocks go back.
  ['Australia/Sydney', '2027-04-04', '01:00', '2027-04-03T14:00:00.000Z'],
])('%s on %s at %s', (timeZone, date, time, instant) => {
  it('converts to its instant', () => {
    expect(toInstant({ date, time }, timeZone)).toBe(instant);
  });

  it('is read from its instant', () => {
    expect(toZonedTime(instant, timeZone)).toEqual({ date, time });
  });
});
