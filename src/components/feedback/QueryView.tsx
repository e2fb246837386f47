import type { ReactNode } from 'react';

import { getVisibleData, type QueryState } from '../../api/combineQueries';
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
  const data = getVisibleData(query);

  if (data !== undefined) return isEmpty?.(data) ? empty : children(data);
  if (!query.error || query.isFetching) return skeleton;
  return <QueryError error={query.error} onRetry={() => query.refetch()} />;
}
