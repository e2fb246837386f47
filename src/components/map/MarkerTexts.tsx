import type { TFunction } from 'i18next';
import { createContext, type ReactNode, use, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import type { Formatters } from '../../utils/format';

function createMarkerTexts(t: TFunction<'map'>, format: Formatters) {
  const formatAge = (minutes: number) => format.age(minutes * 60_000);
  const clusterLabelsByCount: string[] = [];

  return {
    getLastSeenText: (staleMinutes: number) =>
      t('marker.lastSeen', { age: formatAge(staleMinutes) }),

    getVehicleLabel: (raceNumber: number, name: string, staleMinutes: number | null) =>
      staleMinutes === null
        ? t('marker.label', { raceNumber, name })
        : t('marker.staleLabel', { raceNumber, name, age: formatAge(staleMinutes) }),

    getClusterLabel(vehicleCount: number, staleMinutes: number | null) {
      if (staleMinutes !== null) {
        return t('marker.staleCluster', { vehicleCount, age: formatAge(staleMinutes) });
      }
      clusterLabelsByCount[vehicleCount] ??= t('marker.cluster', { count: vehicleCount });
      return clusterLabelsByCount[vehicleCount];
    },
  };
}

type MarkerTexts = ReturnType<typeof createMarkerTexts>;

const MarkerTextsContext = createContext<MarkerTexts | null>(null);

/** Subscribes to the language once per map, because a hundred markers can render each second. */
export function MarkerTextsProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation('map');
  const format = useFormatters();
  const texts = useMemo(() => createMarkerTexts(t, format), [t, format]);
  return <MarkerTextsContext value={texts}>{children}</MarkerTextsContext>;
}

export function useMarkerTexts(): MarkerTexts {
  const texts = use(MarkerTextsContext);
  if (!texts) throw new Error('A vehicle or cluster marker must be inside RallyMap');
  return texts;
}
