import type { MapTiles, PackTiles } from '../../adapters/map';
import { useGetBasemapQuery } from '../../api/generated/endpoints';
import { useAdapters } from '../../hooks/useAdapters';
import { useIsOnline } from '../../hooks/useIsOnline';

export interface MapPack extends Omit<PackTiles, 'kind'> {
  attribution: string;
}

/** Chooses what to draw: the offline pack, else the server's basemap, else the system map. */
export function useMapTiles(pack?: MapPack): { tiles: MapTiles; attribution?: string } {
  const { apiUrl } = useAdapters();
  const isOnline = useIsOnline();
  const { data: basemap } = useGetBasemapQuery(undefined, { skip: pack !== undefined });

  if (pack) {
    const { attribution, ...pyramid } = pack;
    return { tiles: { kind: 'pack', ...pyramid }, attribution };
  }
  if (basemap?.source) {
    const { pathTemplate, minZoom, maxZoom, tileSize, attribution } = basemap.source;
    const urlTemplate = `${apiUrl}${pathTemplate}`;
    return { tiles: { kind: 'online', urlTemplate, minZoom, maxZoom, tileSize }, attribution };
  }
  return { tiles: { kind: basemap && isOnline ? 'system' : 'worldOnly' } };
}
