import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  useListPenaltiesQuery,
  type ResultRow,
  type StageRead,
} from '../../api/generated/endpoints';
import { useStageTitle } from '../../components/event/useStageTitle';
import { QueryView } from '../../components/feedback/QueryView';
import { PenaltyItem } from '../../components/results/PenaltyItem';
import { ListGroup, NumberPlate, Sheet, SkeletonList, Text } from '../../components/ui';
import { spacing } from '../../theme';

interface PenaltySheetProps {
  competitor: Pick<ResultRow, 'competitorId' | 'raceNumber' | 'name'> & { colour?: string };
  stages: StageRead[];
  onClose: () => void;
}

export function PenaltySheet({ competitor, stages, onClose }: PenaltySheetProps) {
  const { t } = useTranslation('results');
  const getStageTitle = useStageTitle();
  const { competitorId, raceNumber, name, colour } = competitor;
  const query = useListPenaltiesQuery({ competitorId });

  return (
    <Sheet visible title={t('penalties.title')} onClose={onClose}>
      <View accessible style={styles.competitor}>
        <NumberPlate raceNumber={raceNumber} color={colour} />
        <Text variant="bodyStrong" style={styles.name}>
          {name}
        </Text>
      </View>
      <QueryView query={query} skeleton={<SkeletonList rowCount={2} />}>
        {(penalties) => (
          <ListGroup>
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

const styles = StyleSheet.create({
  competitor: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
