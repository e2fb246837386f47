import { matchesSearch } from '../search';

it('ignores case and accents', () => {
  expect(matchesSearch('INES', 'Inés Carvallo')).toBe(true);
});

it('matches words across fields in any order', () => {
  expect(matchesSearch('hilux 204', 204, null, 'Toyota Hilux')).toBe(true);
});

it('requires every word of the query', () => {
  expect(matchesSearch('toyota raptor', 'Toyota Hilux')).toBe(false);
});
