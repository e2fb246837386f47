import { getStaleMinutes } from '../positions';

const recordedAt = '2027-03-11T12:00:00Z';

it.each([
  { ageS: -30, reportingIntervalS: null, expected: null },
  { ageS: 120, reportingIntervalS: null, expected: null },
  { ageS: 121, reportingIntervalS: null, expected: 2 },
  { ageS: 239, reportingIntervalS: 10, expected: 3 },
  { ageS: 330, reportingIntervalS: 300, expected: null },
  { ageS: 601, reportingIntervalS: 300, expected: 10 },
])(
  'gives $expected stale minutes at $ageS s with a reporting interval of $reportingIntervalS s',
  ({ ageS, reportingIntervalS, expected }) => {
    const fix = { competitorId: 'competitor', recordedAt, reportingIntervalS };

    expect(getStaleMinutes(fix, Date.parse(recordedAt) + ageS * 1000)).toBe(expected);
  },
);
