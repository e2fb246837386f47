import { i18n } from '../../../i18n/i18n';
import { createFormatters } from '../createFormatters';

const spanish = createFormatters({
  language: 'es',
  units: 'metric',
  t: i18n.getFixedT('es', 'ui'),
});
const french = createFormatters({ language: 'fr', units: 'metric', t: i18n.getFixedT('fr', 'ui') });

it('writes a long date in the language', () => {
  expect(spanish.date('2027-04-17', 'long')).toBe('17 de abril de 2027');
  expect(french.date('2027-04-17', 'long')).toBe('17 avril 2027');
});

it('writes a decimal comma', () => {
  expect(spanish.distance(3.421)).toBe('3,42 km');
  expect(french.fileSize(12_340_000)).toBe('12,3 Mo');
});

it('writes ordinals in the language', () => {
  expect([1, 2].map(spanish.ordinal)).toEqual(['1.º', '2.º']);
  expect([1, 2, 21].map(french.ordinal)).toEqual(['1er', '2e', '21e']);
});

it('names a country in the language', () => {
  expect([spanish.country('MA'), french.country('MA')]).toEqual(['Marruecos', 'Maroc']);
});
