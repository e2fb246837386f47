import { Asset } from 'expo-asset';
import { unzipSync } from 'fflate';
import L from 'leaflet';

import type { MapTiles, PackTiles } from '../../../src/adapters/map';
import { worldLayer } from '../../../src/adapters/worldLayer';
import { readPreviewFile } from '../fileStorage';

const MAX_PARENT_LEVELS = 3;

/** The object URL of each world tile, by `{z}/{x}/{y}`. */
const worldTileUrls = fetch(Asset.fromModule(worldLayer.archive).uri).then(async (response) => {
  const files = Object.entries(unzipSync(new Uint8Array(await response.arrayBuffer())));
  return new Map(
    files.map(([path, bytes]) => [path, URL.createObjectURL(new Blob([new Uint8Array(bytes)]))]),
  );
});

class WorldLayer extends L.GridLayer {
  protected override createTile({ z, x, y }: L.Coords, done: L.DoneCallback) {
    const image = new Image();
    image.alt = '';
    image.onload = () => done(undefined, image);
    void worldTileUrls.then((urls) => (image.src = urls.get(`${z}/${x}/${y}`) ?? ''));
    return image;
  }
}

/** Like react-native-maps, enlarges a parent tile when the pack lacks the requested one. */
async function drawPackTile(canvas: HTMLCanvasElement, pack: PackTiles, { z, x, y }: L.Coords) {
  for (let levels = 0; levels <= MAX_PARENT_LEVELS; levels += 1) {
    const path = `${pack.directoryUri}/${z - levels}/${x >> levels}/${y >> levels}`;
    const file = await readPreviewFile(path);
    if (!file) continue;
    const [scale, side] = [2 ** levels, pack.tileSize];
    const image = await createImageBitmap(file);
    const [left, top] = [-(x % scale) * side, -(y % scale) * side];
    canvas.getContext('2d')?.drawImage(image, left, top, side * scale, side * scale);
    canvas.dataset.packTile = path;
    return;
  }
}

class PackLayer extends L.GridLayer {
  constructor(private readonly pack: PackTiles) {
    super({ maxNativeZoom: pack.maxZoom });
  }

  override createTile(coordinates: L.Coords, done: L.DoneCallback) {
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = this.pack.tileSize;
    drawPackTile(canvas, this.pack, coordinates).then(() => done(undefined, canvas), done);
    return canvas;
  }
}

/** A browser has no system map, so the world layer stands in for it. */
export function createTileLayers(tiles: MapTiles): L.Layer[] {
  const world = new WorldLayer({ maxNativeZoom: worldLayer.maxZoom });
  if (tiles.kind === 'pack') return [world, new PackLayer(tiles)];
  if (tiles.kind !== 'online') return [world];
  // On a high-density screen, tiles of the next level are drawn at half size.
  const zoomOffset = L.Browser.retina && tiles.tileSize === 256 ? 1 : 0;
  const online = L.tileLayer(tiles.urlTemplate, {
    zoomOffset,
    tileSize: 256 / 2 ** zoomOffset,
    minZoom: tiles.minZoom - zoomOffset,
    maxNativeZoom: tiles.maxZoom - zoomOffset,
  });
  return [world, online];
}
