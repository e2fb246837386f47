import { useState } from 'react';

import { createClusterer } from '../../utils/clustering';
import type { GeoPoint } from '../../utils/geo';
import type { Entrant } from './vehicles';

/** Returns the clustering function of one map, which remembers that map's previous clusters. */
export function useVehicleClusterer<Item extends Entrant & { position: GeoPoint }>() {
  const [clusterVehicles] = useState(() =>
    createClusterer<Item>(({ competitor }) => competitor.id),
  );
  return clusterVehicles;
}
