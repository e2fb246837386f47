import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { combineQueries } from '../../api/combineQueries';
import {
  useGetEventQuery,
  useGetStageQuery,
  useGetWaypointReportQuery,
  type StageRead,
  type UnvalidatedWaypoint,
} from '../../api/generated/endpoints';
import { useStageTitle } from '../../components/event/useStageTitle';
import { QueryView } from '../../components/feedback/QueryView';
import { Header, Screen, useBottomInset } from '../../components/layout';
import { formatPenalty } from '../../components/results/formatPenalty';
import {
  Badge,
  Button,
  EmptyState,
  Notice,
  NumberPlate,
  Skeleton,
  SkeletonList,
  Stat,
  Text,
} from '../../components/ui';
import { useEventRoom } from '../../hooks/useEventRoom';
import { useFormatters } from '../../hooks/useFormatters';
import type { RootScreenProps } from '../../navigation/types';
import { createStyles, spacing } from '../../theme';
import { joinDetails } from '../../utils/format';
import { EvidenceMap } from './EvidenceMap';

interface EvidenceProps {
  stage: StageRead;
  row: UnvalidatedWaypoint;
}

function PenaltyAction({ stage, row }: EvidenceProps) {
  const { t } = useTranslation('control');
  const navigation = useNavigation();

  if (row.penaltyMs !== null) {
    const penalty = formatPenalty(row.penaltyMs);
    return <Notice tone="neutral" message={t('waypoints.evidence.penalized', { penalty })} />;
  }
  if (row.outcome === 'no_data') {
    return <Notice tone="info" message={t('waypoints.noDataExplanation')} />;
  }
  if (stage.status !== 'provisional') {
    const action = {
      label: t('waypoints.evidence.openStage'),
      onPress: () => navigation.navigate('StageTiming', { stageId: stage.id }),
    };
    return (
      <Notice icon="lock-closed-outline" message={t('waypoints.evidence.locked')} action={action} />
    );
  }
  return (
    <Button
      icon="stopwatch-outline"
      label={t('waypoints.evidence.penalize')}
      onPress={() =>
        navigation.navigate('PenaltyEditor', {
          stageId: stage.id,
          competitorId: row.competitorId,
          penaltyId: row.id,
          reason: t('waypoints.evidence.reason', { number: row.waypointNumber }),
        })
      }
    />
  );
}

function EvidencePanel({ stage, row, timeZone }: EvidenceProps & { timeZone?: string }) {
  const { t } = useTranslation('control');
  const styles = useStyles();
  const format = useFormatters();
  const bottomInset = useBottomInset();

  return (
    <View style={[styles.panel, { paddingBottom: bottomInset + spacing.lg }]}>
      <View style={styles.row}>
        <NumberPlate raceNumber={row.raceNumber} color={row.colour} size="large" />
        <View style={styles.identity}>
          <Text variant="heading" numberOfLines={1}>
            {row.competitorName}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {joinDetails(t('waypoints.name', { number: row.waypointNumber }), row.waypointName)}
          </Text>
        </View>
        <Badge
          tone={row.outcome === 'missed' ? 'danger' : 'neutral'}
          label={t(`waypoints.outcome.${row.outcome}`)}
        />
      </View>
      {row.nearestM !== null && row.nearestAt && (
        <View style={styles.row}>
          <Stat
            label={t('waypoints.evidence.closest')}
            {...format.distanceParts(row.nearestM / 1000)}
          />
          <Stat
            label={t('waypoints.evidence.radius')}
            {...format.distanceParts(row.radiusM / 1000)}
          />
          <Stat
            label={t('waypoints.evidence.time')}
            value={format.clockTime(row.nearestAt, { timeZone, hasSeconds: true })}
          />
        </View>
      )}
      <PenaltyAction stage={stage} row={row} />
    </View>
  );
}

export function WaypointEvidenceScreen({ route }: RootScreenProps<'WaypointEvidence'>) {
  const { t } = useTranslation('control');
  const { stageId, rowId } = route.params;
  const getStageTitle = useStageTitle();
  const stageQuery = useGetStageQuery({ stageId });
  const loadedStage = stageQuery.currentData;
  const eventQuery = useGetEventQuery(loadedStage ? { eventId: loadedStage.eventId } : skipToken);
  const reportQuery = useGetWaypointReportQuery({ stageId });
  const query = combineQueries({
    stage: stageQuery,
    report: reportQuery,
  });
  const timeZone = eventQuery.currentData?.timeZone;
  const subtitle = loadedStage && getStageTitle(loadedStage);
  useEventRoom(loadedStage?.eventId);

  return (
    <Screen header={<Header title={t('waypoints.evidence.title')} subtitle={subtitle} />}>
      <QueryView
        query={query}
        skeleton={
          <>
            <Skeleton height={360} borderRadius={0} />
            <SkeletonList rowCount={2} />
          </>
        }
      >
        {({ stage, report }) => {
          const row = report.rows.find(({ id }) => id === rowId);
          return row ? (
            <>
              <EvidenceMap stage={stage} row={row} timeZone={timeZone} />
              <EvidencePanel stage={stage} row={row} timeZone={timeZone} />
            </>
          ) : (
            <EmptyState
              icon="checkmark-done-outline"
              title={t('waypoints.evidence.cleared.title')}
              message={t('waypoints.evidence.cleared.message')}
            />
          );
        }}
      </QueryView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { gap: spacing.md, padding: spacing.lg, backgroundColor: colors.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  identity: { flex: 1 },
}));
