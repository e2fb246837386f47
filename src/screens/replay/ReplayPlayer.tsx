import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { combineQueries } from '../../api/combineQueries';
import {
  useGetEventQuery,
  useListCategoriesQuery,
  useListCompetitorsQuery,
  type CategoryRead,
  type CompetitorRead,
  type EventRead,
  type Replay,
  type StageRead,
} from '../../api/generated/endpoints';
import { QueryView } from '../../components/feedback/QueryView';
import { Banner, Chip, ChipRow, Skeleton } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { radius, spacing } from '../../theme';
import { listEntrants, type Entrant } from '../map/vehicles';
import { ComparisonSheet } from './ComparisonSheet';
import { ReplayControls } from './ReplayControls';
import { ReplayMap } from './ReplayMap';
import { useReplayPlayback } from './useReplayPlayback';

interface ReplayPlayerProps {
  stage: StageRead;
  replay: Replay;
}

export function ReplaySkeleton() {
  return (
    <View style={styles.skeleton}>
      <Skeleton height={0} borderRadius={radius.lg} style={styles.fill} />
      <Skeleton height={140} borderRadius={radius.lg} />
    </View>
  );
}

export function ReplayPlayer(props: ReplayPlayerProps) {
  const { eventId } = props.stage;
  const event = useGetEventQuery({ eventId });
  const competitors = useListCompetitorsQuery({ eventId });
  const categories = useListCategoriesQuery({ eventId });
  const query = combineQueries({
    event,
    competitors,
    categories,
  });
  return (
    <QueryView query={query} skeleton={<ReplaySkeleton />}>
      {(data) => <ReplayModes {...props} {...data} />}
    </QueryView>
  );
}

interface ReplayModesProps extends ReplayPlayerProps {
  event: EventRead;
  competitors: CompetitorRead[];
  categories: CategoryRead[];
}

function ReplayModes({ competitors, categories, ...props }: ReplayModesProps) {
  const { t } = useTranslation('control');
  const [alignedIds, setAlignedIds] = useState<string[]>([]);
  const [isChoosing, setIsChoosing] = useState(false);
  const { runs } = props.replay;
  const entrants = useMemo(() => {
    const trackedIds = new Set(runs.map(({ competitorId }) => competitorId));
    return listEntrants(
      competitors.filter(({ id }) => trackedIds.has(id)),
      categories,
    );
  }, [runs, competitors, categories]);
  const total = alignedIds.length;

  return (
    <View style={styles.fill}>
      {/* The two modes count time from different origins, so a change starts again. */}
      <Timeline key={alignedIds.join()} {...props} entrants={entrants} alignedIds={alignedIds} />
      <ChipRow style={styles.modes}>
        <Chip
          isFloating
          label={t('replay.wholeField')}
          selected={total === 0}
          onPress={() => setAlignedIds([])}
        />
        <Chip
          isFloating
          icon="git-compare-outline"
          label={total ? t('replay.togetherCount', { total }) : t('replay.together')}
          selected={total > 0}
          onPress={() => setIsChoosing(true)}
        />
      </ChipRow>
      {isChoosing && (
        <ComparisonSheet
          entrants={entrants}
          initialIds={alignedIds}
          onApply={(competitorIds) => {
            setAlignedIds(competitorIds);
            setIsChoosing(false);
          }}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </View>
  );
}

interface TimelineProps extends ReplayPlayerProps {
  event: EventRead;
  entrants: Entrant[];
  alignedIds: string[];
}

function Timeline({ event, stage, replay, entrants, alignedIds }: TimelineProps) {
  const { t } = useTranslation(['control', 'common']);
  const format = useFormatters();
  const isAligned = alignedIds.length > 0;
  const alignedRuns = replay.runs.filter(({ competitorId }) => alignedIds.includes(competitorId));
  const durationS = isAligned
    ? Math.max(1, ...alignedRuns.map((run) => run.durationS))
    : replay.durationS;
  const playback = useReplayPlayback({ stageId: stage.id, durationS, alignedIds });
  const { timeS, tracks } = playback;
  const instant = new Date(Date.parse(replay.startAt ?? '') + timeS * 1000).toISOString();
  const time = format.clockTime(instant, { timeZone: event.timeZone });

  return (
    <>
      <ReplayMap
        stage={stage}
        entrants={entrants}
        tracks={tracks}
        timeS={timeS}
        isClustered={!isAligned}
      />
      {playback.hasFailed && (
        <Banner
          message={t('replay.failed')}
          action={{ label: t('common:retry'), onPress: playback.retry }}
        />
      )}
      <ReplayControls
        playback={playback}
        durationS={durationS}
        caption={isAligned ? t('replay.sinceStart') : t('replay.timeOfDay', { time })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, flexShrink: 1 },
  skeleton: { flex: 1, gap: spacing.md, padding: spacing.lg },
  modes: { position: 'absolute', top: spacing.sm, left: 0, right: 0 },
});
