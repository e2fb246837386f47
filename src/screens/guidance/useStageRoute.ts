import { useEffect, useState } from 'react';

import type { QueryState } from '../../api/combineQueries';
import { type RouteRead, useGetRouteQuery } from '../../api/generated/endpoints';
import type { MapPack } from '../../components/map/useMapTiles';
import { useServices } from '../../hooks/useServices';
import { isPackOutdated, type StoredPack } from '../../services/packs/types';
import type { NavigableStage } from './useNavigableStages';

interface OpenPack {
  route: RouteRead;
  mapPack?: MapPack;
}

/** Keeps the previous pack while an update is being opened, so that guidance is not interrupted. */
function useOpenPack(pack: StoredPack | undefined): OpenPack | undefined {
  const { offlinePacks } = useServices();
  const [openPack, setOpenPack] = useState<OpenPack>();

  useEffect(() => {
    if (!pack) return;
    let isCurrent = true;
    void offlinePacks.open(pack).then((content) => {
      if (!isCurrent || !content) return;
      const mapPack = pack.tiles
        ? { ...pack.tiles, minZoom: 0, directoryUri: content.tileDirectoryUri }
        : undefined;
      setOpenPack({ route: content.route, mapPack });
    });
    return () => void (isCurrent = false);
  }, [offlinePacks, pack]);

  return pack && openPack;
}

/** Returns the newest route that the phone can get, and the pack's tiles. */
export function useStageRoute(
  stage: NavigableStage,
  pack: StoredPack | undefined,
): { query: QueryState<RouteRead>; mapPack?: MapPack } {
  const openPack = useOpenPack(pack);
  const isPackCurrent =
    pack !== undefined && !(stage.summary && isPackOutdated(pack, stage.summary));
  const query = useGetRouteQuery(
    { routeId: stage.routeId },
    { skip: isPackCurrent && openPack !== undefined },
  );
  if (!pack) return { query };

  const serverRoute = query.currentData;
  const route =
    serverRoute && isPackOutdated(pack, serverRoute)
      ? serverRoute
      : (openPack?.route ?? serverRoute);
  return {
    query: { currentData: route, isFetching: !route, refetch: query.refetch },
    mapPack: openPack?.mapPack,
  };
}
