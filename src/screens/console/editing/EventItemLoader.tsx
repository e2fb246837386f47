import type { ReactNode } from 'react';

import { combineQueries, type QueryState } from '../../../api/combineQueries';
import type { EventRead } from '../../../api/generated/endpoints';
import { useConsoleEvent } from '../useConsoleEvent';
import { EditorLoader } from './EditorLoader';
import { selectItem } from './selectItem';

export interface EventItemFormProps<Item> {
  title: string;
  event: EventRead;
  items: Item[];
  /** Undefined while a new item is being added. */
  item: Item | undefined;
}

interface EventItemLoaderProps<Item> {
  title: string;
  eventId: string;
  listQuery: QueryState<Item[]>;
  itemId: string | undefined;
  children: (props: EventItemFormProps<Item>) => ReactNode;
}

/** Loads an event and one of its lists for the form that adds or edits an item of that list. */
export function EventItemLoader<Item extends { id: string }>({
  title,
  eventId,
  listQuery,
  itemId,
  children,
}: EventItemLoaderProps<Item>) {
  const eventQuery = useConsoleEvent(eventId);
  const query = combineQueries({ event: eventQuery, selection: selectItem(listQuery, itemId) });
  return (
    <EditorLoader title={title} query={query}>
      {({ event, selection }) => children({ title, event, ...selection })}
    </EditorLoader>
  );
}
