import { useTranslation } from 'react-i18next';

import type { EventSummary } from '../../api/generated/endpoints';

/** Returns "Stage 3 of 5" or "Prologue" for the event's current stage, if it has one. */
export function useStageProgress({ currentStage, stageCount }: EventSummary): string | undefined {
  const { t } = useTranslation('events');
  if (!currentStage) return undefined;
  const { number } = currentStage;
  if (number === 0) return t('prologue');
  // Organizers can number stages with gaps, which would read "Stage 7 of 5".
  return t(number > stageCount ? 'stageNumber' : 'stageProgress', { number, stageCount });
}
