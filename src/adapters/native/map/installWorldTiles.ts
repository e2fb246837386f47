import { Asset } from 'expo-asset';
import { Directory, Paths } from 'expo-file-system';
import { unzip } from 'react-native-zip-archive';

import type { PackTiles } from '../../map';
import { worldLayer } from '../../worldLayer';
import { toPlainPath } from '../toPlainPath';

/**
 * Extracts the bundled world layer to the cache, because `UrlTile` reads only files and URLs.
 * Never rejects: a full disk must not take the map down, and the next map extracts it again.
 */
export async function installWorldTiles(): Promise<PackTiles> {
  const { archive, maxZoom, tileSize } = worldLayer;
  const directoryUri = new Directory(Paths.cache, 'world-tiles').uri;
  try {
    const { localUri, uri } = await Asset.fromModule(archive).downloadAsync();
    await unzip(toPlainPath(localUri ?? uri), toPlainPath(directoryUri));
  } catch (error) {
    console.warn('Failed to extract the world tiles', error);
  }
  return { kind: 'pack', directoryUri, minZoom: 0, maxZoom, tileSize };
}
