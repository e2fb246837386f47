import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useGetStageResultsQuery,
  type EventRead,
  type StageRead,
} from '../../api/generated/endpoints';
import { useStageLabel } from '../../components/event/useStageLabel';
import { ExportButton } from '../../components/results/ExportButton';
import { StageStatusBadge } from '../../components/results/StageStatusBadge';
import { Badge, EmptyState, IconButton } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { PanelHeading } from './PanelHeading';
import { ResultList } from './ResultList';
import { SplitsView } from './SplitsView';
import { StartListView } from './StartListView';
import type { RowFilter } from './useRowFilter';

export interface StageViewProps {
  stage: StageRead;
  filter: RowFilter;
}

const stageViews = { times: StageTimesView, splits: SplitsView, startList: StartListView };

type StageView = keyof typeof stageViews;

interface StagePanelProps extends StageViewProps {
  event: EventRead;
  hasTimes: boolean;
}

export function StagePanel({ event, stage, hasTimes, filter }: StagePanelProps) {
  const { t } = useTranslation(['results', 'control']);
  const navigation = useNavigation();
  const format = useFormatters();
  const getStageLabel = useStageLabel();
  const [chosenView, setChosenView] = useState<StageView>();
  const view = chosenView ?? (hasTimes ? 'times' : 'startList');
  const isCancelled = stage.status === 'cancelled';
  const isOver =
    stage.status === 'final' ||
    event.status === 'finished' ||
    stage.number < (event.currentStage?.number ?? 0);
  const statusBadge = ((hasTimes && view === 'times') || isCancelled) && (
    <StageStatusBadge status={stage.status} />
  );
  const SelectedView = stageViews[view];

  return (
    <>
      <PanelHeading
        title={stage.name}
        detail={stage.lengthKm ? format.distance(stage.lengthKm) : undefined}
        badge={
          view === 'splits' && !isCancelled ? (
            <Badge tone="warning" label={t('control:splits.unofficial')} />
          ) : (
            statusBadge
          )
        }
        views={(isCancelled ? [] : (Object.keys(stageViews) as StageView[])).map((value) => ({
          value,
          label: t(`views.${value}`),
        }))}
        view={view}
        onViewChange={setChosenView}
        filter={filter}
        action={
          <>
            {view === 'times' && hasTimes && !isCancelled && (
              <ExportButton
                path={`/stages/${stage.id}/results`}
                params={{ categoryId: filter.categoryId }}
                nameParts={[event.name, getStageLabel(stage.number)]}
              />
            )}
            {isOver && !isCancelled && (
              <IconButton
                icon="play-circle"
                color="accent"
                label={t('control:replay.open')}
                onPress={() => navigation.navigate('Replay', { stageId: stage.id })}
              />
            )}
          </>
        }
      />
      {isCancelled ? (
        <EmptyState
          icon="close-circle-outline"
          tone="neutral"
          title={t('cancelled.title')}
          message={t('cancelled.message')}
        />
      ) : (
        <SelectedView key={filter.categoryId} stage={stage} filter={filter} />
      )}
    </>
  );
}

function StageTimesView({ stage, filter }: StageViewProps) {
  const query = useGetStageResultsQuery({ stageId: stage.id, categoryId: filter.categoryId });
  return <ResultList eventId={stage.eventId} query={query} stages={[stage]} filter={filter} />;
}
