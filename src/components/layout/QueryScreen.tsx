import type { ReactNode } from 'react';

import { getVisibleData, type QueryState } from '../../api/combineQueries';
import { QueryView } from '../feedback/QueryView';
import { SkeletonList } from '../ui';
import { Screen } from './Screen';

interface QueryScreenProps<Data> {
  query: QueryState<Data>;
  /** The header above the skeleton and the error. */
  fallbackHeader: ReactNode;
  skeleton?: ReactNode;
  isScrollable?: boolean;
  /** Renders the whole screen, with its own header. */
  children: (data: Data) => ReactNode;
}

/** A `QueryView` for a screen whose header or footer also depends on the data. */
export function QueryScreen<Data>({
  query,
  fallbackHeader,
  skeleton = <SkeletonList />,
  isScrollable,
  children,
}: QueryScreenProps<Data>) {
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);

  return (
    <Screen header={fallbackHeader} isScrollable={isScrollable}>
      <QueryView query={query} skeleton={skeleton}>
        {children}
      </QueryView>
    </Screen>
  );
}
