import { createStepSchema, isAdultOn } from '../flow/entryRules';
import { emptyValues } from '../flow/entryValues';

function isPhoneNumberAccepted(emergencyPhone: string): boolean {
  const context = { categories: [], startDate: '2027-04-17', formattedStartDate: '' };
  const { error } = createStepSchema('driver', context).safeParse({
    ...emptyValues,
    emergencyPhone,
  });
  return !error?.issues.some(({ path }) => path[0] === 'emergencyPhone');
}

it.each([
  ['2009-04-17', '2027-04-17', true],
  ['2009-04-18', '2027-04-17', false],
  ['2008-02-29', '2026-02-28', false],
  ['2008-02-29', '2026-03-01', true],
])('isAdultOn(%s, %s) is %s', (birthDate, date, expected) => {
  expect(isAdultOn(birthDate, date)).toBe(expected);
});

it.each(['+34612345678', '+34 612-345 678', ' +1 (760) 555-0142 '])(
  'accepts the phone %s',
  (text) => {
    expect(isPhoneNumberAccepted(text)).toBe(true);
  },
);

it.each(['', '612 345 678', '+34 6'])('refuses the phone "%s"', (text) => {
  expect(isPhoneNumberAccepted(text)).toBe(false);
});
