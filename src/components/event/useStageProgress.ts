import { useTranslation } from 'react-i18next';

import type { EventSummary } from '../../api/generated/endpoints';
import { useStageLabel } from './useStageLabel';

/** Returns "Stage 3 of 5" or "Prologue" for the event's current stage, if it has one. */
export function useStageProgress({ currentStage, stageCount }: EventSummary): string | undefined {
  const { t } = useTranslation('events');
  const getStageLabel = useStageLabel();
  if (!currentStage) return undefined;
  const { number } = currentStage;
  // Organizers can number stages with gaps, which would read "Stage 7 of 5".
  const isCountable = number > 0 && number <= stageCount;
  return isCountable ? t('stageProgress', { number, stageCount }) : getStageLabel(number);
}
