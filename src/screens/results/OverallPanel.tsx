import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useGetOverallResultsQuery,
  type EventRead,
  type StageRead,
} from '../../api/generated/endpoints';
import { useStageLabel } from '../../components/event/useStageLabel';
import { ExportButton } from '../../components/results/ExportButton';
import { StageStatusBadge } from '../../components/results/StageStatusBadge';
import { PanelHeading } from './PanelHeading';
import { ResultList } from './ResultList';
import type { RowFilter } from './useRowFilter';

interface OverallPanelProps {
  event: EventRead;
  /** The stages that count so far, in running order. */
  stages: StageRead[];
  filter: RowFilter;
}

export function OverallPanel({ event, stages, filter }: OverallPanelProps) {
  const { t } = useTranslation('results');
  const getStageLabel = useStageLabel();
  // Null follows the latest stage as the event goes on.
  const [throughStageId, setThroughStageId] = useState<string | null>(null);
  const params = { categoryId: filter.categoryId, throughStageId };
  const query = useGetOverallResultsQuery({ eventId: event.id, ...params });
  const table = query.currentData?.stageId ? query.currentData : undefined;

  return (
    <>
      <PanelHeading
        title={t('overallTitle')}
        badge={table && <StageStatusBadge status={table.status} />}
        views={[...stages].reverse().map((stage, index) => ({
          value: index === 0 ? null : stage.id,
          label: t('afterStage', { stage: getStageLabel(stage.number) }),
        }))}
        view={throughStageId}
        onViewChange={setThroughStageId}
        filter={filter}
        action={
          table && (
            <ExportButton
              path={`/events/${event.id}/results`}
              params={params}
              nameParts={[event.name, t('overall')]}
            />
          )
        }
      />
      <ResultList
        key={`${filter.categoryId}:${throughStageId}`}
        eventId={event.id}
        query={query}
        stages={stages}
        filter={filter}
        isOverall
      />
    </>
  );
}
