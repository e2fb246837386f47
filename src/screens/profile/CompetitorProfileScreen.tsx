import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { combineQueries } from '../../api/combineQueries';
import { isAccessError } from '../../api/errors';
import {
  useGetCompetitorQuery,
  useGetCompetitorResultsQuery,
  useGetEventQuery,
  useListCategoriesQuery,
  useListStagesQuery,
} from '../../api/generated/endpoints';
import { FavouriteButton } from '../../components/competitor';
import { StageProgressCard } from '../../components/competitor/StageProgressStat';
import { OfflineScope } from '../../components/feedback/OfflineScope';
import { QueryView } from '../../components/feedback/QueryView';
import { Header, Screen, useBottomInset } from '../../components/layout';
import { Button } from '../../components/ui';
import { useEventRoom } from '../../hooks/useEventRoom';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { CrewDetails } from './CrewDetails';
import { ProfileHero } from './ProfileHero';
import { ProfileSkeleton, ResultCardSkeletons } from './ProfileSkeleton';
import { ProfileStats } from './ProfileStats';
import { RankChart } from './RankChart';
import { StageResultList } from './StageResultList';
import { TrailExportButton } from './TrailExportButton';

/** The scroll offset at which the buttons on the cover have left, and a header replaces them. */
const HEADER_THRESHOLD = 48;

export function CompetitorProfileScreen({
  route,
  navigation,
}: RootScreenProps<'CompetitorProfile'>) {
  const { t } = useTranslation('results');
  const { competitorId } = route.params;
  const bottomInset = useBottomInset();
  const [hasHeader, setHasHeader] = useState(false);
  const competitorQuery = useGetCompetitorQuery({ competitorId });
  const eventId = competitorQuery.currentData?.eventId;
  const eventArgs = eventId ? { eventId } : skipToken;
  const eventQuery = useGetEventQuery(eventArgs);
  const categoriesQuery = useListCategoriesQuery(eventArgs);
  const stagesQuery = useListStagesQuery(eventArgs);
  const scoresQuery = useGetCompetitorResultsQuery({ competitorId });
  const identityQuery = combineQueries({
    competitor: competitorQuery,
    event: eventQuery,
    categories: categoriesQuery,
  });
  const resultsQuery = combineQueries({ results: scoresQuery, stages: stagesQuery });
  useEventRoom(eventId);

  if (!identityQuery.currentData || isAccessError(identityQuery.error)) {
    return (
      <Screen header={<Header title={t('profile.title')} />} isScrollable>
        {/* The other queries wait for the competitor, and cannot be retried until then. */}
        <QueryView<unknown>
          query={eventId ? identityQuery : competitorQuery}
          skeleton={<ProfileSkeleton />}
        >
          {() => null}
        </QueryView>
      </Screen>
    );
  }

  const { competitor, event, categories } = identityQuery.currentData;
  const category = categories.find(({ id }) => id === competitor.categoryId);

  return (
    <Screen hasOfflineBanner={false}>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setHasHeader(nativeEvent.contentOffset.y > HEADER_THRESHOLD)}
        contentContainerStyle={{ paddingBottom: bottomInset }}
      >
        <ProfileHero
          competitor={competitor}
          category={category}
          coverUrl={event.coverUrl}
          isUnderStatusBar={!hasHeader}
        />
        <OfflineScope>
          <View style={styles.content}>
            <QueryView query={resultsQuery} skeleton={<ResultCardSkeletons />}>
              {({ results, stages }) => (
                <>
                  <ProfileStats event={event} competitorId={competitorId} results={results} />
                  {event.status === 'live' && <StageProgressCard competitorId={competitorId} />}
                  {event.status === 'live' && (
                    <Button
                      icon="map"
                      label={t('profile.showOnMap')}
                      onPress={() =>
                        navigation.popTo('EventHub', {
                          eventId: event.id,
                          tab: 'map',
                          competitorId,
                        })
                      }
                    />
                  )}
                  <RankChart stages={results.stages} colour={category?.colour} />
                  <StageResultList
                    event={event}
                    competitor={competitor}
                    colour={category?.colour}
                    results={results}
                    stages={stages}
                  />
                </>
              )}
            </QueryView>
            <CrewDetails competitor={competitor} category={category} eventName={event.name} />
            <TrailExportButton event={event} competitor={competitor} />
          </View>
        </OfflineScope>
      </ScrollView>
      {hasHeader && (
        <View style={styles.header}>
          <Header
            title={competitor.name}
            subtitle={event.name}
            trailing={<FavouriteButton competitorId={competitorId} name={competitor.name} />}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  header: { position: 'absolute', top: 0, left: 0, right: 0 },
});
