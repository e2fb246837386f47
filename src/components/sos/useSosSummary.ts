import { useTranslation } from 'react-i18next';

import type { SosAlertRead } from '../../api/generated/endpoints';
import { useFormatters } from '../../hooks/useFormatters';
import { useServerTime } from '../../hooks/useServerTime';

/** Returns the two lines that name an alert: "Medical SOS · 31 Jonas Weiss" and its age. */
export function useSosSummary(alert: SosAlertRead) {
  const { t } = useTranslation('sos');
  const format = useFormatters();
  const age = format.age(useServerTime(5000) - Date.parse(alert.raisedAt));
  const [nearest] = alert.nearestVehicles;

  return {
    title: t('summary.title', {
      kind: t(`kind.${alert.kind}`),
      raceNumber: alert.raceNumber,
      name: alert.name,
    }),
    details: nearest
      ? t('summary.withNearest', {
          age,
          raceNumber: nearest.raceNumber,
          distance: format.distance(nearest.distanceM / 1000),
        })
      : age,
  };
}
