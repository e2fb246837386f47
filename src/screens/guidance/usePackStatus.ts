import { type RouteSummary, useGetBasemapQuery } from '../../api/generated/endpoints';
import { isBasemapOutdated, isPackOutdated, type StoredPack } from '../../services/packs/types';

export type PackStatus = 'missing' | 'outdated' | 'ready' | 'routeOnly';

/** Returns a function that compares a pack with its route and with the server's basemap. */
export function usePackStatus() {
  const basemapVersion = useGetBasemapQuery().currentData?.source?.version;

  return (pack: StoredPack | undefined, route: RouteSummary | null | undefined): PackStatus => {
    if (!pack) return 'missing';
    if (route && (isPackOutdated(pack, route) || isBasemapOutdated(pack, basemapVersion)))
      return 'outdated';
    return pack.tiles ? 'ready' : 'routeOnly';
  };
}
