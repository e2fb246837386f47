import { isAccessError } from './errors';

/** The part of a query hook's result that a view needs. */
export interface QueryState<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
  refetch(): unknown;
}

/** Returns the query's data, unless the server now withholds it. */
export function getVisibleData<Data>({ currentData, error }: QueryState<Data>): Data | undefined {
  return isAccessError(error) ? undefined : currentData;
}

type CombinedData<Queries> = {
  [Name in keyof Queries]: Queries[Name] extends { currentData?: infer Data }
    ? Exclude<Data, undefined>
    : never;
};

/** Returns one query state that has data once all of `queries` have, under the same names. */
export function combineQueries<Queries extends Record<string, QueryState<unknown>>>(
  queries: Queries,
): QueryState<CombinedData<Queries>> {
  const states = Object.values(queries);
  const pendingStates = states.filter((state) => state.currentData === undefined);
  const entries = Object.entries(queries).map(([name, state]) => [name, state.currentData]);
  const errors = states.map((state) => state.error).filter(Boolean);
  const timestamps = states.flatMap((state) => state.fulfilledTimeStamp ?? []);

  return {
    currentData:
      pendingStates.length === 0
        ? (Object.fromEntries(entries) as CombinedData<Queries>)
        : undefined,
    error: errors.find(isAccessError) ?? errors[0],
    isFetching: states.some((state) => state.isFetching),
    fulfilledTimeStamp: timestamps.length > 0 ? Math.min(...timestamps) : undefined,
    refetch: () => Promise.all(states.map((state) => state.refetch())),
  };
}
