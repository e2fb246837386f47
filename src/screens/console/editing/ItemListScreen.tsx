import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { QueryState } from '../../../api/combineQueries';
import { QueryView } from '../../../components/feedback/QueryView';
import { Header, Screen } from '../../../components/layout';
import { Button, EmptyState, type IconName } from '../../../components/ui';
import { GroupsSkeleton } from '../GroupsSkeleton';
import { useTranslation } from 'react-i18next';

interface ItemListScreenProps<Data> {
  /** The section of the console's translations that holds the screen's texts. */
  section: 'categories' | 'logistics' | 'schedule' | 'stages';
  icon: IconName;
  eventName: string | undefined;
  query: QueryState<Data>;
  isEmpty: (data: Data) => boolean;
  onAdd: () => void;
  children: (data: Data) => ReactNode;
}

/** The frame of a short list of an event's items, with the button that adds one. */
export function ItemListScreen<Data>({
  section,
  icon,
  eventName,
  query,
  isEmpty,
  onAdd,
  children,
}: ItemListScreenProps<Data>) {
  const { t } = useTranslation('console');
  return (
    <Screen
      isScrollable
      onRefresh={query.refetch}
      header={<Header title={t(`${section}.title`)} subtitle={eventName} />}
      footer={<Button label={t(`${section}.add`)} icon="add" onPress={onAdd} style={styles.add} />}
    >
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
    </Screen>
  );
}

const styles = StyleSheet.create({ add: { flex: 1 } });
