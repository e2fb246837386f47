import { useIsFocused } from '@react-navigation/native';
import { memo, useMemo } from 'react';

import type { MapPolylineProps } from '../../adapters/map';
import { useAdapters } from '../../hooks/useAdapters';
import { splitAtAntimeridian } from '../../utils/splitAtAntimeridian';

/** A line that may cross longitude 180. Memoize `points`: a new array resends every coordinate. */
export const MapLine = memo(function MapLine({ points, ...appearance }: MapPolylineProps) {
  const { map } = useAdapters();
  const parts = useMemo(() => splitAtAntimeridian(points), [points]);

  // Android restores a polyline's first props when its screen is reattached; the key remounts it.
  const isFocused = useIsFocused();

  return parts.map((part, index) => (
    <map.Polyline key={`${index}-${isFocused}`} points={part} {...appearance} />
  ));
});
