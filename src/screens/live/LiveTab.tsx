import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useListStreamsQuery } from '../../api/generated/endpoints';
import { useStageTitles } from '../../components/event/useStageTitles';
import { QueryView } from '../../components/feedback/QueryView';
import { Refresher, useBottomInset } from '../../components/layout';
import { CardSkeletons } from '../../components/media/CardSkeletons';
import { EmptyState } from '../../components/ui';
import { spacing } from '../../theme';

import type { HubTabProps } from '../hub/types';
import { StreamCard } from './StreamCard';

export function LiveTab({ event }: Pick<HubTabProps, 'event'>) {
  const { t } = useTranslation('content');
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const eventId = event.id;
  const query = useListStreamsQuery({ eventId });
  const stageTitles = useStageTitles(eventId);

  return (
    <QueryView
      query={query}
      skeleton={<CardSkeletons />}
      isEmpty={(streams) => streams.length === 0}
      empty={
        <EmptyState
          icon="videocam-outline"
          title={t('streams.empty.title')}
          message={t('streams.empty.message')}
        />
      }
    >
      {(streams) => (
        <FlashList
          data={[...streams].sort((first, second) => Number(second.isLive) - Number(first.isLive))}
          keyExtractor={({ id }) => id}
          getItemType={({ isLive }) => String(isLive)}
          renderItem={({ item }) => (
            <StreamCard
              stream={item}
              stageTitle={stageTitles.get(item.stageId)}
              posterUrl={item.posterUrl ?? event.coverUrl}
              onPress={() => navigation.navigate('StreamPlayer', { eventId, streamId: item.id })}
            />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={<Refresher onRefresh={query.refetch} />}
          contentContainerStyle={{ ...styles.list, paddingBottom: bottomInset + spacing.xs }}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ list: { padding: spacing.lg } });
