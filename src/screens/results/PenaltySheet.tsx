import { useTranslation } from 'react-i18next';

import {
  useListPenaltiesQuery,
  type ResultRow,
  type StageRead,
} from '../../api/generated/endpoints';
import { useStageTitle } from '../../components/event/useStageTitle';
import { QueryView } from '../../components/feedback/QueryView';
import { PenaltyItem } from '../../components/results/PenaltyItem';
import { ListGroup, Sheet, SkeletonList, Text } from '../../components/ui';
import { joinDetails } from '../../utils/format';

interface PenaltySheetProps {
  competitor: Pick<ResultRow, 'competitorId' | 'raceNumber' | 'name'>;
  stages: StageRead[];
  onClose: () => void;
}

export function PenaltySheet({ competitor, stages, onClose }: PenaltySheetProps) {
  const { t } = useTranslation('results');
  const getStageTitle = useStageTitle();
  const { competitorId, raceNumber, name } = competitor;
  const query = useListPenaltiesQuery({ competitorId });

  return (
    <Sheet visible title={t('penalties.title')} onClose={onClose}>
      <QueryView query={query} skeleton={<SkeletonList rowCount={2} />}>
        {(penalties) => (
          <ListGroup title={joinDetails(`#${raceNumber}`, name)}>
            {stages.flatMap((stage) =>
              penalties
                .filter(({ stageId }) => stageId === stage.id)
                .map((penalty) => (
                  <PenaltyItem key={penalty.id} penalty={penalty} subtitle={getStageTitle(stage)} />
                )),
            )}
          </ListGroup>
        )}
      </QueryView>
      <Text variant="caption" color="textSecondary">
        {t('penalties.explanation')}
      </Text>
    </Sheet>
  );
}
