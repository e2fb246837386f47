import type { ReactNode } from 'react';

import { flattenPages, useListNewsPagesInfiniteQuery } from '../../api/pagedEndpoints';
import { QueryView } from '../../components/feedback/QueryView';
import { PagedList } from '../../components/layout/PagedList';
import { CardSkeletons } from '../../components/media/CardSkeletons';
import { SkeletonList } from '../../components/ui';
import { useServerTime } from '../../hooks/useServerTime';

import { NewsCard } from './NewsCard';

const AGE_UPDATE_INTERVAL_MS = 60_000;

interface NewsListProps {
  eventId: string;
  isDraft?: boolean;
  /** Shows the newest item with a large cover. */
  hasLeadStory?: boolean;
  empty: ReactNode;
  onSelect: (newsId: string) => void;
}

export function NewsList(props: NewsListProps) {
  const { eventId, isDraft = false, hasLeadStory = false, empty, onSelect } = props;
  const query = useListNewsPagesInfiniteQuery({ eventId, isDraft });
  const now = useServerTime(AGE_UPDATE_INTERVAL_MS);
  const isLeadStory = (index: number) => hasLeadStory && index === 0;
  return (
    <QueryView
      query={query}
      skeleton={hasLeadStory ? <CardSkeletons /> : <SkeletonList />}
      isEmpty={({ pages }) => pages[0]?.totalCount === 0}
      empty={empty}
    >
      {({ pages }) => (
        <PagedList
          testID="news-list"
          query={query}
          onRefresh={query.refetch}
          data={flattenPages(pages)}
          keyExtractor={({ id }) => id}
          getItemType={(_item, index) => (isLeadStory(index) ? 'lead' : 'row')}
          renderItem={({ item, index }) => (
            <NewsCard
              item={item}
              isLeadStory={isLeadStory(index)}
              now={now}
              onPress={() => onSelect(item.id)}
            />
          )}
        />
      )}
    </QueryView>
  );
}
