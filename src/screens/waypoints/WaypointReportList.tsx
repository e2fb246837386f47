import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  useGetWaypointReportQuery,
  type UnvalidatedWaypoint,
  type WaypointOutcome,
} from '../../api/generated/endpoints';
import { QueryView } from '../../components/feedback/QueryView';
import { Refresher, useBottomInset } from '../../components/layout';
import { formatPenalty } from '../../components/results/formatPenalty';
import { useTableStyles } from '../../components/results/table';
import {
  Badge,
  Divider,
  EmptyState,
  ListRow,
  NumberPlate,
  SegmentedControl,
  SkeletonList,
  Text,
} from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { useDistanceMark } from '../../hooks/useDistanceMark';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/format';

function WaypointItem({ stageId, row }: { stageId: string; row: UnvalidatedWaypoint }) {
  const { t } = useTranslation('control');
  const navigation = useNavigation();
  const format = useFormatters();
  const formatMark = useDistanceMark();
  const nearest = row.nearestM === null ? null : format.distanceParts(row.nearestM / 1000);

  return (
    <ListRow
      leading={<NumberPlate raceNumber={row.raceNumber} color={row.colour} />}
      title={row.competitorName}
      subtitle={joinDetails(
        t('waypoints.name', { number: row.waypointNumber }),
        formatMark(row.distanceKm),
        nearest && t('waypoints.missedBy', { ...nearest }),
      )}
      trailing={row.penaltyMs ? <Badge tone="danger" label={formatPenalty(row.penaltyMs)} /> : null}
      hasChevron
      onPress={() => navigation.navigate('WaypointEvidence', { stageId, rowId: row.id })}
    />
  );
}

export function WaypointReportList({ stageId }: { stageId: string }) {
  const { t } = useTranslation('control');
  const tableStyles = useTableStyles();
  const bottomInset = useBottomInset();
  const query = useGetWaypointReportQuery({ stageId });
  const [outcome, setOutcome] = useState<WaypointOutcome>('missed');

  return (
    <QueryView query={query} skeleton={<SkeletonList />}>
      {(report) => {
        const totals = { missed: report.missedCount, no_data: report.noDataCount };
        const rows = report.rows.filter((row) => row.outcome === outcome);
        return (
          <>
            <SegmentedControl
              options={(['missed', 'no_data'] as const).map((value) => ({
                value,
                label: t(`waypoints.filter.${value}`, { total: totals[value] }),
              }))}
              value={outcome}
              onChange={setOutcome}
              style={styles.outcomes}
            />
            <View style={tableStyles.panel}>
              <FlashList
                key={outcome}
                data={rows}
                keyExtractor={({ id }) => id}
                renderItem={({ item }) => <WaypointItem stageId={stageId} row={item} />}
                ItemSeparatorComponent={Divider}
                ListEmptyComponent={
                  <EmptyState
                    icon="checkmark-done-outline"
                    title={t(`waypoints.empty.${outcome}.title`)}
                    message={t(`waypoints.empty.${outcome}.message`)}
                  />
                }
                ListFooterComponent={
                  rows.length < totals[outcome] ? (
                    <Text variant="caption" color="textSecondary" style={styles.footer}>
                      {t('waypoints.truncated', {
                        shownCount: rows.length,
                        total: totals[outcome],
                      })}
                    </Text>
                  ) : null
                }
                refreshControl={<Refresher onRefresh={query.refetch} />}
                contentContainerStyle={{ paddingBottom: bottomInset }}
              />
            </View>
          </>
        );
      }}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  outcomes: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  footer: { padding: spacing.lg, textAlign: 'center' },
});
