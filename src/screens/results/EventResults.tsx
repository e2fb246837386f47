import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type {
  CategoryRead,
  EventProgress,
  EventRead,
  StageRead,
} from '../../api/generated/endpoints';
import { CategoryChips, FavouritesChip } from '../../components/competitor';
import { useStageLabel } from '../../components/event/useStageLabel';
import { CollapsibleFilters } from '../../components/results/CollapsibleFilters';
import { useTableStyles } from '../../components/results/table';
import { Chip, ChipRow } from '../../components/ui';
import { spacing, useTheme } from '../../theme';
import { OverallPanel } from './OverallPanel';
import { StagePanel } from './StagePanel';
import type { RowFilter } from './useRowFilter';

export interface EventScopeProps {
  event: EventRead;
  filter: RowFilter;
  isCollapsed: boolean;
}

interface EventResultsProps extends EventScopeProps {
  stages: StageRead[];
  categories: CategoryRead[];
  progress: EventProgress;
}

export function EventResults({ stages, categories, progress, ...props }: EventResultsProps) {
  const { t } = useTranslation('results');
  const { colors } = useTheme();
  const tableStyles = useTableStyles();
  const getStageLabel = useStageLabel();
  const { event, filter, isCollapsed } = props;
  const [stageId, setStageId] = useState<string | null>(null);

  const selectedStage = stages.find(({ id }) => id === stageId);
  const timedStageIds = progress.stages
    .filter((stage) => stage.timeCount > 0)
    .map((stage) => stage.stageId);
  const runningStageId = progress.stages.find(
    (stage) =>
      event.status === 'live' &&
      stage.stageId === event.currentStage?.id &&
      stage.status === 'provisional' &&
      stage.missingCount > 0,
  )?.stageId;

  return (
    <>
      <CollapsibleFilters isCollapsed={isCollapsed}>
        <ChipRow>
          <Chip label={t('overall')} selected={!selectedStage} onPress={() => setStageId(null)} />
          {stages.map(({ id, number }) => (
            <Chip
              key={id}
              label={getStageLabel(number)}
              dotColor={id === runningStageId ? colors.danger : undefined}
              selected={id === stageId}
              onPress={() => setStageId(id)}
            />
          ))}
        </ChipRow>
        <ChipRow style={styles.categories}>
          <FavouritesChip
            selected={filter.isFavouritesOnly}
            onPress={() => filter.setIsFavouritesOnly(!filter.isFavouritesOnly)}
          />
          <CategoryChips
            categories={categories}
            selectedId={filter.categoryId}
            onSelect={filter.setCategoryId}
          />
        </ChipRow>
      </CollapsibleFilters>
      <View style={tableStyles.panel}>
        {selectedStage ? (
          <StagePanel
            key={selectedStage.id}
            event={event}
            stage={selectedStage}
            hasTimes={timedStageIds.includes(selectedStage.id)}
            filter={filter}
          />
        ) : (
          <OverallPanel
            event={event}
            stages={stages.filter(
              ({ id, status }) => status !== 'cancelled' && timedStageIds.includes(id),
            )}
            filter={filter}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  categories: { marginBottom: spacing.xs },
});
