import { createInstance } from 'i18next';

import ui from '../../../i18n/locales/en/ui.json';
import { parseCalendarDate } from '../calendarDate';
import { createFormatters } from '../createFormatters';

const i18n = createInstance();
void i18n.init({ lng: 'en', resources: { en: { ui } } });
const t = i18n.getFixedT('en', 'ui');
const metric = createFormatters({ language: 'en', units: 'metric', t });
const imperial = createFormatters({ language: 'en', units: 'imperial', t });

it('parses a calendar date as local midnight', () => {
  expect(parseCalendarDate('2027-04-17')).toEqual(new Date(2027, 3, 17));
});

it('writes a long date with the day first', () => {
  expect(metric.date('2027-04-17', 'long')).toBe('17 April 2027');
});

it.each([
  ['2027-03-09', '2027-03-09', '9 Mar'],
  ['2027-03-09', '2027-03-13', '9–13 Mar'],
  ['2027-03-30', '2027-04-02', '30 Mar – 2 Apr'],
  ['2026-12-31', '2027-01-14', '31 Dec 2026 – 14 Jan 2027'],
])('formats the range from %s to %s as %s', (startDate, endDate, expected) => {
  expect(metric.dateRange(startDate, endDate)).toBe(expected);
});

it("shows a clock time in the event's time zone", () => {
  const options = { timeZone: 'America/Los_Angeles', hasSeconds: true };

  expect(metric.clockTime('2027-03-09T08:02:08Z', options)).toBe('00:02:08');
});

it.each([
  [-3000, 'just now'],
  [40_000, '40 s ago'],
  [239_000, '3 min ago'],
  [7_200_000, '2 h ago'],
  [86_400_000, '1 day ago'],
])('formats an age of %i ms as %s', (elapsedMs, expected) => {
  expect(metric.age(elapsedMs)).toBe(expected);
});

it.each([
  [0.25, '250 m', '820 ft'],
  [0.9996, '1 km', '0.62 mi'],
  [3.421, '3.42 km', '2.13 mi'],
  [1240.4, '1,240 km', '771 mi'],
])('formats %d km as %s or %s', (distanceKm, expectedMetric, expectedImperial) => {
  expect(metric.distance(distanceKm)).toBe(expectedMetric);
  expect(imperial.distance(distanceKm)).toBe(expectedImperial);
});

it('converts a speed to the unit setting', () => {
  expect(imperial.speed(100)).toBe('62 mph');
});

it('formats money from a decimal string', () => {
  expect(metric.money(1450.5, 'EUR')).toBe('€1,450.50');
});

it('writes English ordinals', () => {
  expect([1, 2, 3, 11, 22].map(metric.ordinal)).toEqual(['1st', '2nd', '3rd', '11th', '22nd']);
});

it('formats a file size in decimal units', () => {
  expect(metric.fileSize(12_340_000)).toBe('12.3 MB');
});

it('names a country by its common name', () => {
  expect(['MA', 'US'].map(metric.country)).toEqual(['Morocco', 'United States']);
});
