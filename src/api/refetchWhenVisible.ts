import { NavigationContext } from '@react-navigation/native';
import type { Module } from '@reduxjs/toolkit/query/react';
import { createContext, useContext, useEffect } from 'react';
import { useSelector } from 'react-redux';

import { selectIsRequestStale } from './staleRequestsSlice';

/** False inside a part of a screen that is mounted but hidden, such as an inactive tab. */
export const IsPanelVisibleContext = createContext(true);

interface QueryResult {
  requestId?: string;
  isFetching: boolean;
  refetch(): unknown;
}

type QueryHook = (arg: unknown, options: unknown) => QueryResult;

function useRefetchWhenVisible({ requestId, isFetching, refetch }: QueryResult) {
  const isStale = useSelector((state: { staleRequests: string[] }) =>
    selectIsRequestStale(state, requestId),
  );
  const isPanelVisible = useContext(IsPanelVisibleContext);
  // Undefined for what shows on every screen. `useIsFocused` would render on each navigation.
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    if (!isStale || isFetching || !isPanelVisible) return undefined;
    if (navigation?.isFocused() === false) return navigation.addListener('focus', () => refetch());
    refetch();
    return undefined;
  }, [requestId, isStale, isFetching, isPanelVisible, navigation, refetch]);
}

const moduleName = Symbol('refetchWhenVisible');

declare module '@reduxjs/toolkit/query' {
  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- Must match the library's declaration.
  interface ApiModules<BaseQuery, Definitions, ReducerPath, TagTypes> {
    [moduleName]: object;
  }
}

/**
 * An RTK Query module that makes every query hook repeat a stale request once its component is
 * visible. Invalidating tags would also refetch for all the screens and tabs underneath.
 */
export const refetchWhenVisibleModule: Module<typeof moduleName> = {
  name: moduleName,
  init: (api) => ({
    injectEndpoint(endpointName) {
      const hooks = api as unknown as Partial<Record<string, QueryHook>>;
      const prefix = `use${endpointName.charAt(0).toUpperCase()}${endpointName.slice(1)}`;

      for (const hookName of [`${prefix}Query`, `${prefix}InfiniteQuery`]) {
        const useQuery = hooks[hookName];
        if (!useQuery) continue;
        hooks[hookName] = function useQueryWithRefetch(arg, options) {
          const result = useQuery(arg, options);
          useRefetchWhenVisible(result);
          return result;
        };
      }
    },
  }),
};
