import type { CategoryRead, CompetitorRead, PositionFix } from '../../api/generated/endpoints';
import { joinDetails } from '../../utils/format';

export interface Entrant {
  competitor: CompetitorRead;
  category: CategoryRead | undefined;
}

/** An entrant that has reported a position. */
export interface Vehicle extends Entrant {
  position: PositionFix;
}

export interface VehicleFilter {
  categoryId: string | null;
  isFavouritesOnly: boolean;
}

export const NO_FILTER: VehicleFilter = { categoryId: null, isFavouritesOnly: false };

export function listEntrants(competitors: CompetitorRead[], categories: CategoryRead[]): Entrant[] {
  const categoriesById = new Map(categories.map((category) => [category.id, category]));
  return competitors.map((competitor) => ({
    competitor,
    category: categoriesById.get(competitor.categoryId),
  }));
}

/**
 * A cluster shows the plate of its first member. Favourites come first and the rest by id, because
 * the order of race numbers would give every cluster to the category with the lowest ones.
 */
export function filterEntrants(
  entrants: Entrant[],
  { categoryId, isFavouritesOnly }: VehicleFilter,
  favouriteIds: ReadonlySet<string>,
): Entrant[] {
  const inCategory = entrants.filter(
    ({ competitor }) => categoryId === null || competitor.categoryId === categoryId,
  );
  const isFavourite = ({ competitor }: Entrant) => favouriteIds.has(competitor.id);
  const others = isFavouritesOnly ? [] : inCategory.filter((entrant) => !isFavourite(entrant));
  others.sort((first, second) => (first.competitor.id < second.competitor.id ? -1 : 1));
  return [...inCategory.filter(isFavourite), ...others];
}

export function listVehicles(
  entrants: Entrant[],
  positions: ReadonlyMap<string, PositionFix>,
): Vehicle[] {
  const vehicles: Vehicle[] = [];
  for (const { competitor, category } of entrants) {
    const position = positions.get(competitor.id);
    if (position) vehicles.push({ competitor, category, position });
  }
  return vehicles;
}

export function describeVehicle({ competitor, category }: Entrant): string {
  return joinDetails(competitor.vehicle, category?.name);
}
