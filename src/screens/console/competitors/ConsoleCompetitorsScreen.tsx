import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { combineQueries } from '../../../api/combineQueries';
import {
  useListCategoriesQuery,
  useListCompetitorsQuery,
  type CategoryRead,
  type CompetitorRead,
} from '../../../api/generated/endpoints';
import { QueryView } from '../../../components/feedback/QueryView';
import { Header, Refresher, Screen } from '../../../components/layout';
import {
  Button,
  EmptyState,
  IconButton,
  ListRow,
  NumberPlate,
  SearchField,
  SkeletonList,
} from '../../../components/ui';
import { useDownload } from '../../../hooks/useDownload';
import type { RootScreenProps } from '../../../navigation/types';
import { createStyles, spacing } from '../../../theme';
import { joinDetails } from '../../../utils/format';
import { matchesSearch } from '../../../utils/search';
import { useConsoleEvent } from '../useConsoleEvent';

export function ConsoleCompetitorsScreen({
  route,
  navigation,
}: RootScreenProps<'ConsoleCompetitors'>) {
  const { t } = useTranslation('console');
  const styles = useStyles();
  const { eventId } = route.params;
  const event = useConsoleEvent(eventId).currentData;
  const competitorsQuery = useListCompetitorsQuery({ eventId });
  const categoriesQuery = useListCategoriesQuery({ eventId });
  const query = combineQueries({ competitors: competitorsQuery, categories: categoriesQuery });
  const { startDownload, isDownloading } = useDownload();

  const exportButton = event && event.competitorCount > 0 && (
    <IconButton
      icon="download-outline"
      label={t('competitors.export')}
      disabled={isDownloading}
      onPress={() =>
        startDownload({
          path: `/events/${eventId}/competitors/export`,
          fileName: t('competitors.exportFileName', { name: event.name }),
        })
      }
    />
  );

  return (
    <Screen
      header={
        <Header title={t('competitors.title')} subtitle={event?.name} trailing={exportButton} />
      }
      footer={
        <>
          <Button
            label={t('competitors.import')}
            icon="document-attach-outline"
            variant="secondary"
            onPress={() => navigation.navigate('EntryListImport', { eventId })}
            style={styles.button}
          />
          <Button
            label={t('competitors.addShort')}
            accessibilityLabel={t('competitors.add')}
            icon="add"
            onPress={() => navigation.navigate('CompetitorEditor', { eventId })}
            style={styles.button}
          />
        </>
      }
    >
      <QueryView
        query={query}
        skeleton={<SkeletonList rowCount={8} />}
        isEmpty={({ competitors }) => competitors.length === 0}
        empty={
          <EmptyState
            icon="people-outline"
            title={t('competitors.empty.title')}
            message={t('competitors.empty.message')}
          />
        }
      >
        {(data) => <CompetitorList {...data} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}

interface CompetitorListProps {
  competitors: CompetitorRead[];
  categories: CategoryRead[];
  onRefresh: () => unknown;
}

function CompetitorList({ competitors, categories, onRefresh }: CompetitorListProps) {
  const { t } = useTranslation('console');
  const styles = useStyles();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const search = useDeferredValue(searchText);

  function renderRow({ id, eventId, categoryId, raceNumber, name, vehicle }: CompetitorRead) {
    const category = categories.find((candidate) => candidate.id === categoryId);
    return (
      <View style={styles.row}>
        <ListRow
          leading={<NumberPlate raceNumber={raceNumber} color={category?.colour} />}
          title={name}
          subtitle={joinDetails(category?.name, vehicle)}
          onPress={() => navigation.navigate('CompetitorEditor', { eventId, competitorId: id })}
        />
      </View>
    );
  }

  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('competitors.search')}
        style={styles.search}
      />
      <FlashList
        data={competitors.filter(({ raceNumber, name, coDriverName, team }) =>
          matchesSearch(search, raceNumber, name, coDriverName, team),
        )}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderRow(item)}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('competitors.noMatches.title')}
            message={t('competitors.noMatches.message')}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<Refresher onRefresh={onRefresh} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: { flex: 1 },
  search: { marginHorizontal: spacing.lg, marginVertical: spacing.md },
  row: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
}));
