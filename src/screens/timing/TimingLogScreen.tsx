import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TimingChangeRead, TimingSheet } from '../../api/generated/endpoints';
import { usePageTimingChangesInfiniteQuery } from '../../api/timingChanges';
import { QueryView } from '../../components/feedback/QueryView';
import { Screen } from '../../components/layout';
import { FullWidthRow } from '../../components/layout/FullWidthRow';
import { PagedList } from '../../components/layout/PagedList';
import { formatPenalty } from '../../components/results/formatPenalty';
import { EmptyState, IconTile, NumberPlate, SkeletonList, Text } from '../../components/ui';
import { useDetailsJoiner } from '../../hooks/useDetailsJoiner';
import { useFormatters } from '../../hooks/useFormatters';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { TimingSheetLoader } from './TimingSheetLoader';
import { useTimeText } from './useTimeText';
import { ValueChange } from './ValueChange';

export function TimingLogScreen({ route }: RootScreenProps<'TimingLog'>) {
  const { t } = useTranslation('timing');
  return (
    <TimingSheetLoader stageId={route.params.stageId} title={t('log.title')}>
      {(sheet, header) => (
        <Screen header={header}>
          <ChangeList sheet={sheet} />
        </Screen>
      )}
    </TimingSheetLoader>
  );
}

function ChangeList({ sheet: { stageId, timeZone } }: { sheet: TimingSheet }) {
  const { t } = useTranslation('timing');
  const query = usePageTimingChangesInfiniteQuery({ stageId });
  return (
    <QueryView
      query={query}
      skeleton={<SkeletonList />}
      isEmpty={({ pages }) => !pages[0]?.items.length}
      empty={
        <EmptyState
          icon="time-outline"
          title={t('log.empty.title')}
          message={t('log.empty.message')}
        />
      }
    >
      {({ pages }) => (
        <PagedList
          query={query}
          onRefresh={query.refetch}
          data={pages.flatMap(({ items }) => items)}
          keyExtractor={({ id }) => String(id)}
          renderItem={({ item }) => (
            <FullWidthRow>
              <ChangeItem change={item} timeZone={timeZone} />
            </FullWidthRow>
          )}
        />
      )}
    </QueryView>
  );
}

function ChangeItem({ change, timeZone }: { change: TimingChangeRead; timeZone: string }) {
  const { t } = useTranslation(['timing', 'results']);
  const format = useFormatters();
  const joinDetails = useDetailsJoiner();
  const getTimeText = useTimeText();
  const { kind, raceNumber } = change;

  function describeValue(side: 'old' | 'new'): string | null {
    const stageStatus = change[`${side}StageStatus`];
    const status = change[`${side}Status`];
    const durationMs = change[`${side}Ms`];
    if (stageStatus) return t(`results:stageStatus.${stageStatus}`);
    if (status) return getTimeText({ status, timeMs: durationMs });
    return durationMs === null ? null : formatPenalty(durationMs);
  }

  const oldValue = describeValue('old');
  const newValue = describeValue('new');
  const isCredit = (change.newMs ?? change.oldMs ?? 0) < 0;
  const action = oldValue === null ? 'added' : newValue === null ? 'removed' : 'changed';

  return (
    <View accessible style={styles.item}>
      {raceNumber === null ? (
        <IconTile icon="flag-outline" tone="neutral" />
      ) : (
        <NumberPlate raceNumber={raceNumber} color={change.colour ?? undefined} />
      )}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{change.competitorName ?? t('status.title')}</Text>
        {kind !== 'stage_status' && (
          <Text variant="caption">
            {joinDetails(t(`log.${isCredit ? 'credit' : kind}.${action}`), change.reason)}
          </Text>
        )}
        <Text variant="caption" color="textSecondary">
          {joinDetails(
            change.authorName ?? t('log.deletedAuthor'),
            format.dateTime(change.createdAt, { timeZone }),
            change.isImported ? t('log.imported') : undefined,
          )}
        </Text>
      </View>
      <ValueChange oldValue={oldValue} newValue={newValue} />
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 1 },
});
