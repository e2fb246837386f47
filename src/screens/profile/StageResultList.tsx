import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type {
  CompetitorRead,
  CompetitorResults,
  CompetitorStageResult,
  EventRead,
  StageRead,
} from '../../api/generated/endpoints';
import { useStageLabel } from '../../components/event/useStageLabel';
import { formatPenalty } from '../../components/results/formatPenalty';
import { StageStatusBadge } from '../../components/results/StageStatusBadge';
import { getMedalColor, ValueCell } from '../../components/results/table';
import { EventStatusBadge, ListGroup, ListRow, Text } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { formatDuration, formatGap, joinDetails } from '../../utils/format';
import { PenaltySheet } from '../results/PenaltySheet';

interface StageResultListProps {
  event: EventRead;
  competitor: CompetitorRead;
  colour: string | undefined;
  results: CompetitorResults;
  stages: StageRead[];
}

export function StageResultList({
  event,
  competitor,
  colour,
  results,
  stages,
}: StageResultListProps) {
  const { t } = useTranslation('results');
  const format = useFormatters();
  const getStageLabel = useStageLabel();
  const [penaltyStageId, setPenaltyStageId] = useState<string>();
  if (results.stages.length === 0) return null;

  const isRacing =
    event.status === 'live' && ['finished', 'pending'].includes(results.overall.status);

  function describeStage({ stageId, name, penaltyMs }: CompetitorStageResult): string {
    const lengthKm = stages.find(({ id }) => id === stageId)?.lengthKm;
    const penalty = formatPenalty(penaltyMs);
    return [
      joinDetails(name, lengthKm ? format.distance(lengthKm) : undefined),
      penaltyMs && t(penaltyMs > 0 ? 'profile.penalty' : 'profile.credit', { penalty }),
    ]
      .filter(Boolean)
      .join('\n');
  }

  return (
    <>
      <ListGroup title={t('profile.stageResults')}>
        {results.stages.map((result) => (
          <ListRow
            key={result.stageId}
            title={getStageLabel(result.number)}
            subtitle={describeStage(result)}
            hasChevron={false}
            onPress={result.penaltyMs ? () => setPenaltyStageId(result.stageId) : undefined}
            trailing={
              <StageOutcome
                result={result}
                fractionDigits={results.fractionDigits}
                isRunning={isRacing && result.stageId === event.currentStage?.id}
              />
            }
          />
        ))}
      </ListGroup>
      {penaltyStageId && (
        <PenaltySheet
          competitor={{ ...competitor, competitorId: competitor.id, colour }}
          stages={stages.filter(({ id }) => id === penaltyStageId)}
          onClose={() => setPenaltyStageId(undefined)}
        />
      )}
    </>
  );
}

interface StageOutcomeProps {
  result: CompetitorStageResult;
  fractionDigits: number;
  isRunning: boolean;
}

function StageOutcome({ result, fractionDigits, isRunning }: StageOutcomeProps) {
  const { t } = useTranslation('results');
  const format = useFormatters();
  const { rank, status, stageStatus, totalMs, gapMs } = result;

  if (stageStatus === 'cancelled') return <StageStatusBadge status={stageStatus} />;
  if (status === 'pending' && isRunning) return <EventStatusBadge status="live" />;
  if (rank === null || totalMs === null) return <ValueCell value={t(`statusCode.${status}`)} />;
  return (
    <>
      <Text variant="subheading" color={getMedalColor(rank)}>
        {format.ordinal(rank)}
      </Text>
      <ValueCell
        value={formatDuration(totalMs, fractionDigits)}
        caption={
          gapMs
            ? formatGap(gapMs, fractionDigits)
            : t(stageStatus === 'final' ? 'winner' : 'leader')
        }
      />
    </>
  );
}
