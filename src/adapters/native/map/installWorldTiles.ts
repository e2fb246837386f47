import { Directory, File, Paths } from 'expo-file-system';

import type { PackTiles } from '../../map';
import worldLayer from '../../worldTiles.json';

/** Writes the bundled world layer to the cache, because `UrlTile` reads only files and URLs. */
export function installWorldTiles(): PackTiles {
  const directory = new Directory(Paths.cache, 'world-tiles');
  for (const [path, content] of Object.entries(worldLayer.tiles)) {
    const file = new File(directory, path);
    if (file.exists && file.size > 0) continue;
    try {
      file.create({ intermediates: true, overwrite: true });
      file.write(content, { encoding: 'base64' });
    } catch (error) {
      // A full disk must not take the map down; the next mount writes the missing tiles.
      console.warn(`Failed to write world tile ${path}`, error);
      break;
    }
  }
  const { maxZoom, tileSize } = worldLayer;
  return { kind: 'pack', directoryUri: directory.uri, minZoom: 0, maxZoom, tileSize };
}
