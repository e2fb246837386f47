import type { QueryState } from '../../../api/combineQueries';

interface Selection<Item> {
  items: Item[];
  /** Undefined while a new item is being added. */
  item: Item | undefined;
}

/** Narrows a list query to the item being edited. An item that the list lacks is a 404. */
export function selectItem<Item extends { id: string }>(
  query: QueryState<Item[]>,
  itemId: string | undefined,
): QueryState<Selection<Item>> {
  const items = query.currentData;
  const item = items?.find(({ id }) => id === itemId);
  if (items && itemId && !item) {
    return { ...query, currentData: undefined, error: query.error ?? { status: 404 } };
  }
  return { ...query, currentData: items && { items, item } };
}
