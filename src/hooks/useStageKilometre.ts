import { useTranslation } from 'react-i18next';

import { useFormatters } from './useFormatters';
import { useSettings } from './useSettings';

/** Returns functions that give a distance along a stage in the user's unit, without decimals. */
export function useStageKilometre() {
  const { t } = useTranslation('control');
  const format = useFormatters();
  const isImperial = useSettings().units === 'imperial';
  const formatValue = (km: number) => format.number(isImperial ? km / KM_PER_MILE : km, 0);

  return {
    formatValue,
    /** "km 142" */
    formatMark: (km: number) =>
      t('progress.distance', { unit: isImperial ? 'mi' : 'km', value: formatValue(km) }),
  };
}
