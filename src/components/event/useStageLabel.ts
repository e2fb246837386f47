import { useTranslation } from 'react-i18next';

/** Returns a function that names a stage by its number: "Prologue" or "Stage 3". */
export function useStageLabel(): (stageNumber: number) => string {
  const { t } = useTranslation('events');
  return (number) => (number === 0 ? t('prologue') : t('stageNumber', { number }));
}
