import { useTranslation } from 'react-i18next';

import { useFormatters } from './useFormatters';

/** Returns a function that names a point by its distance along a stage: "km 142". */
export function useDistanceMark(): (distanceKm: number) => string {
  const { t } = useTranslation('control');
  const format = useFormatters();
  return (distanceKm) => t('progress.distance', { ...format.wholeDistanceParts(distanceKm) });
}
