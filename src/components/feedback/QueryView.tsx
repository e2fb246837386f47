import type { ReactNode } from 'react';

import type { QueryState } from '../../api/combineQueries';
import { isAccessError } from '../../api/errors';
import { useOfflineReport } from './OfflineScope';
import { QueryError } from './QueryError';

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton: ReactNode;
  isEmpty?: (data: Data) => boolean;
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the state of `query`. Data that was loaded earlier stays when a refetch fails. */
export function QueryView<Data>({
  query,
  skeleton,
  isEmpty,
  empty,
  children,
}: QueryViewProps<Data>) {
  useOfflineReport(query);
  const { currentData, error, isFetching } = query;

  if (currentData !== undefined && !isAccessError(error)) {
    return isEmpty?.(currentData) ? empty : children(currentData);
  }
  if (!error || isFetching) return skeleton;
  return <QueryError error={error} onRetry={() => query.refetch()} />;
}
