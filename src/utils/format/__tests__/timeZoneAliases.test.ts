import timeZoneNames from '@vvo/tzdb/time-zones-names.json';

import { getDateTimeFormat } from '../intlFormats';
import { toIntlTimeZone } from '../timeZoneAliases';

afterEach(() => jest.restoreAllMocks());

it('passes Intl the name that iOS lists for India', () => {
  const createFormat = jest.spyOn(Intl, 'DateTimeFormat');

  getDateTimeFormat({ tag: 'en-GB', timeZone: 'Asia/Kolkata' });

  expect(createFormat.mock.calls[0]?.[1]?.timeZone).toBe('Asia/Calcutta');
});

it.each(['2027-01-15T12:00:00Z', '2027-07-15T12:00:00Z'])(
  'keeps the clock time of every renamed zone at %s',
  (instant) => {
    const formatTime = (timeZone: string) => new Date(instant).toLocaleString('en', { timeZone });
    const renamedZones = timeZoneNames.filter((name) => toIntlTimeZone(name) !== name);

    expect(renamedZones).toContain('Asia/Kolkata');
    expect(renamedZones.map(toIntlTimeZone).map(formatTime)).toEqual(renamedZones.map(formatTime));
  },
);
