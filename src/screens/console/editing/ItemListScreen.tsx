import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryState } from '../../../api/combineQueries';
import { QueryView } from '../../../components/feedback/QueryView';
import { ScrollContent } from '../../../components/layout';
import { EmptyState, type IconName } from '../../../components/ui';
import { GroupsSkeleton } from '../GroupsSkeleton';
import { ConsoleListScreen } from './ConsoleListScreen';

interface ItemListScreenProps<Data> {
  /** The section of the console's translations that holds the screen's texts. */
  section: 'categories' | 'logistics' | 'schedule' | 'stages';
  icon: IconName;
  eventId: string;
  query: QueryState<Data>;
  isEmpty: (data: Data) => boolean;
  onAdd: () => void;
  children: (data: Data) => ReactNode;
}

/** A `ConsoleListScreen` for a list that is short enough to render whole. */
export function ItemListScreen<Data>({
  section,
  icon,
  eventId,
  query,
  isEmpty,
  onAdd,
  children,
}: ItemListScreenProps<Data>) {
  const { t } = useTranslation('console');
  return (
    <ConsoleListScreen
      eventId={eventId}
      title={t(`${section}.title`)}
      addAction={{ label: t(`${section}.add`), onPress: onAdd }}
    >
      <ScrollContent onRefresh={query.refetch}>
        <QueryView
          query={query}
          skeleton={<GroupsSkeleton rowCounts={[4]} />}
          isEmpty={isEmpty}
          empty={
            <EmptyState
              icon={icon}
              title={t(`${section}.empty.title`)}
              message={t(`${section}.empty.message`)}
            />
          }
        >
          {children}
        </QueryView>
      </ScrollContent>
    </ConsoleListScreen>
  );
}
