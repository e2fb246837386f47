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
import { EmptyState } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { PanelHeading } from './PanelHeading';
import { ResultList } from './ResultList';
import { StartListView } from './StartListView';
import type { RowFilter } from './useRowFilter';

export interface StageViewProps {
  stage: StageRead;
  filter: RowFilter;
}

const stageViews = { times: StageTimesView, startList: StartListView };

type StageView = keyof typeof stageViews;

interface StagePanelProps extends StageViewProps {
  event: EventRead;
  hasTimes: boolean;
}

export function StagePanel({ event, stage, hasTimes, filter }: StagePanelProps) {
  const { t } = useTranslation('results');
  const format = useFormatters();
  const getStageLabel = useStageLabel();
  const [chosenView, setChosenView] = useState<StageView>();
  const view = chosenView ?? (hasTimes ? 'times' : 'startList');
  const isCancelled = stage.status === 'cancelled';
  const SelectedView = stageViews[view];

  return (
    <>
      <PanelHeading
        title={stage.name}
        detail={stage.lengthKm ? format.distance(stage.lengthKm) : undefined}
        badge={(hasTimes || isCancelled) && <StageStatusBadge status={stage.status} />}
        views={(isCancelled ? [] : (Object.keys(stageViews) as StageView[])).map((value) => ({
          value,
          label: t(`views.${value}`),
        }))}
        view={view}
        onViewChange={setChosenView}
        filter={filter}
        action={
          view === 'times' &&
          hasTimes &&
          !isCancelled && (
            <ExportButton
              path={`/stages/${stage.id}/results`}
              params={{ categoryId: filter.categoryId }}
              nameParts={[event.name, getStageLabel(stage.number)]}
            />
          )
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
