import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { useListEventLeadersQuery } from '../../api/generated/endpoints';
import { Refresher } from '../../components/layout';
import { SectionLabel, Skeleton } from '../../components/ui';
import { radius, spacing } from '../../theme';
import { EventCard } from './EventCard';
import { FeaturedEvent } from './FeaturedEvent';
import type { EventListItem } from './listEventItems';
import { NextEvent } from './NextEvent';

// Home polls for the leader, since the event's room would refetch it for every time entered.
const LEADER_POLLING_INTERVAL_MS = 30_000;

interface EventListProps {
  items: EventListItem[];
  empty: ReactElement;
  onRefresh: () => unknown;
}

export function EventList({ items, empty, onRefresh }: EventListProps) {
  const { t } = useTranslation('events');
  const listRef = useRef<FlatList<EventListItem>>(null);
  useScrollToTop(listRef);
  const isLeaderVisible = useIsFocused() && items[0]?.type === 'featured';
  const { data: leaders, refetch: refetchLeaders } = useListEventLeadersQuery(undefined, {
    pollingInterval: isLeaderVisible ? LEADER_POLLING_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });

  function renderItem(item: EventListItem) {
    if (item.type === 'section') {
      return <SectionLabel style={styles.section}>{t(`home.sections.${item.key}`)}</SectionLabel>;
    }
    if (item.type === 'next') return <NextEvent event={item.event} />;
    const leader = leaders?.find(({ eventId }) => eventId === item.event.id);
    const Component = item.type === 'featured' ? FeaturedEvent : EventCard;
    return <Component event={item.event} leader={leader} />;
  }

  return (
    <FlatList
      ref={listRef}
      data={items}
      renderItem={({ item }) => renderItem(item)}
      ListEmptyComponent={empty}
      refreshControl={<Refresher onRefresh={() => Promise.all([onRefresh(), refetchLeaders()])} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

export function EventListSkeleton() {
  const { t } = useTranslation('ui');
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={t('loading')}
      style={styles.content}
    >
      <Skeleton width="70%" height={34} borderRadius={radius.pill} style={styles.filters} />
      <Skeleton height={272} borderRadius={radius.lg} />
      <Skeleton width={90} height={12} style={styles.section} />
      <Skeleton height={80} borderRadius={radius.lg} />
      <Skeleton height={80} borderRadius={radius.lg} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 10, paddingHorizontal: spacing.lg, paddingBottom: spacing.xxxl },
  filters: { marginTop: spacing.md },
  section: { marginTop: spacing.sm },
});
