import { createContext, type ReactNode, use, useCallback, useEffect, useState } from 'react';

import type { QueryState } from '../../api/combineQueries';
import { isNetworkError } from '../../api/errors';
import { useIsDisconnected } from '../../hooks/useIsDisconnected';
import { OfflineBanner } from './OfflineBanner';

interface StaleQuery {
  savedAt: number | undefined;
}

type RegisterStaleQuery = (query: StaleQuery) => () => void;

const OfflineScopeContext = createContext<RegisterStaleQuery | null>(null);

/** Shows the Offline banner above `children`, with the age of the oldest data among them. */
export function OfflineScope({ message, children }: { message?: string; children: ReactNode }) {
  const isDisconnected = useIsDisconnected();
  const [staleQueries, setStaleQueries] = useState<StaleQuery[]>([]);

  const registerStaleQuery = useCallback<RegisterStaleQuery>((query) => {
    setStaleQueries((queries) => [...queries, query]);
    return () => setStaleQueries((queries) => queries.filter((other) => other !== query));
  }, []);

  const timestamps = staleQueries.flatMap((query) => query.savedAt ?? []);

  return (
    <OfflineScopeContext value={registerStaleQuery}>
      {(isDisconnected || staleQueries.length > 0) && (
        <OfflineBanner
          message={message}
          savedAt={timestamps.length > 0 ? Math.min(...timestamps) : undefined}
        />
      )}
      {children}
    </OfflineScopeContext>
  );
}

/** Tells the enclosing `OfflineScope` when `query` cannot be refreshed. */
export function useOfflineReport(query: QueryState<unknown>): void {
  const registerStaleQuery = use(OfflineScopeContext);
  const isStale = useIsDisconnected() || isNetworkError(query.error);
  const savedAt = query.currentData === undefined ? undefined : query.fulfilledTimeStamp;

  useEffect(
    () => (isStale ? registerStaleQuery?.({ savedAt }) : undefined),
    [registerStaleQuery, isStale, savedAt],
  );
}
