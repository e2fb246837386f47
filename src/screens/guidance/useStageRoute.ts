import { useEffect, useState } from 'react';

import type { QueryState } from '../../api/combineQueries';
import { getErrorCode } from '../../api/errors';
import { type RouteRead, useGetRouteQuery } from '../../api/generated/endpoints';
import type { MapPack } from '../../components/map/useMapTiles';
import { useServices } from '../../hooks/useServices';
import { isPackOutdated, type StoredPack } from '../../services/packs/types';
import type { NavigableStage } from './useNavigableStages';

interface OpenPack {
  pack: StoredPack;
  route: RouteRead;
  mapPack?: MapPack;
}

/** Keeps the previous pack while an update is being opened, so that the map is not reloaded twice. */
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
      setOpenPack({ pack, route: content.route, mapPack });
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
  const query = useGetRouteQuery({ routeId: stage.routeId }, { skip: isPackCurrent });

  const serverRoute = query.currentData;
  const packRoute = openPack?.pack === pack ? openPack?.route : undefined;
  const isServerNewer = serverRoute && (!pack || isPackOutdated(pack, serverRoute));
  const newestRoute = isServerNewer ? serverRoute : packRoute;

  // The same revision from another source must not restart guidance.
  const [route, setRoute] = useState(newestRoute);
  if (newestRoute && (newestRoute.id !== route?.id || newestRoute.revision !== route.revision)) {
    setRoute(newestRoute);
  }

  // A sign-in that expires during the stage must not end the guidance.
  const isRefusedAfterLoad = route && getErrorCode(query.error) === 'route_for_crews';

  return {
    // With a pack, the route does not depend on the server's answer.
    query: {
      ...query,
      currentData: route,
      error: pack || isRefusedAfterLoad ? undefined : query.error,
    },
    mapPack: openPack?.mapPack,
  };
}
