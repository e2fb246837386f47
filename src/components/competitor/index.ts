export { FavouriteButton } from './FavouriteButton';
export { CategoryChips, FavouritesChip } from './FilterChips';
