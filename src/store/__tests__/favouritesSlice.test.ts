import { favouritesSlice, favouriteToggled, MAX_FAVOURITE_COUNT } from '../favouritesSlice';

it('removes a favourite that is toggled again', () => {
  const state = favouritesSlice.reducer({ competitorIds: ['a', 'b'] }, favouriteToggled('a'));

  expect(state.competitorIds).toEqual(['b']);
});

it('drops the oldest favourite beyond the maximum count', () => {
  const competitorIds = Array.from({ length: MAX_FAVOURITE_COUNT }, (_, index) => `c${index}`);

  const state = favouritesSlice.reducer({ competitorIds }, favouriteToggled('newest'));

  expect(state.competitorIds).toEqual([...competitorIds.slice(1), 'newest']);
});
