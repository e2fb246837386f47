import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TimingSheet } from '../../../api/generated/endpoints';
import { FilterBar } from '../../../components/form';
import { Screen, useBottomInset } from '../../../components/layout';
import { useTableStyles } from '../../../components/results/table';
import { Chip, Divider, EmptyState } from '../../../components/ui';
import type { RootScreenProps } from '../../../navigation/types';
import { matchesSearch } from '../../../utils/search';
import { NoCompetitors } from '../NoCompetitors';
import { OutboxStatus } from '../OutboxStatus';
import { TimingRowItem } from '../TimingRowItem';
import { TimingSheetLoader } from '../TimingSheetLoader';
import { useTimingRows } from '../useTimingRows';

export function TimingSheetScreen({ route }: RootScreenProps<'TimingSheet'>) {
  const { t } = useTranslation('timing');
  return (
    <TimingSheetLoader stageId={route.params.stageId} title={t('sheet.title')}>
      {(sheet, header) => (
        <Screen header={header}>
          <OutboxStatus sheet={sheet} />
          <CompetitorTimes sheet={sheet} />
        </Screen>
      )}
    </TimingSheetLoader>
  );
}

function CompetitorTimes({ sheet }: { sheet: TimingSheet }) {
  const { t } = useTranslation('timing');
  const tableStyles = useTableStyles();
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const { rows, missingRows } = useTimingRows(sheet);
  const groups = {
    all: rows,
    missing: missingRows,
    penalized: rows.filter((row) => row.penaltyMs !== 0),
  };
  const [groupName, setGroupName] = useState<keyof typeof groups>('all');
  const [searchText, setSearchText] = useState('');

  if (rows.length === 0) return <NoCompetitors eventId={sheet.eventId} />;
  return (
    <>
      <FilterBar
        searchText={searchText}
        onSearchTextChange={setSearchText}
        placeholder={t('sheet.search')}
      >
        {(['all', 'missing', 'penalized'] as const).map((name) => (
          <Chip
            key={name}
            label={t(`sheet.filters.${name}`, { total: groups[name].length })}
            selected={name === groupName}
            onPress={() => setGroupName(name)}
          />
        ))}
      </FilterBar>
      <View style={tableStyles.panel}>
        <FlashList
          key={groupName}
          data={groups[groupName].filter((row) =>
            matchesSearch(searchText, row.raceNumber, row.name),
          )}
          keyExtractor={({ competitorId }) => competitorId}
          renderItem={({ item }) => (
            <TimingRowItem
              row={item}
              sheet={sheet}
              onPress={() =>
                navigation.navigate('CompetitorTiming', {
                  stageId: sheet.stageId,
                  competitorId: item.competitorId,
                })
              }
            />
          )}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            <EmptyState
              icon="search"
              title={t('sheet.empty.title')}
              message={t('sheet.empty.noMatches')}
            />
          }
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ paddingBottom: bottomInset }}
        />
      </View>
    </>
  );
}
