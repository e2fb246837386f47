import archive from '../../assets/world-tiles.zip';

/** The bundled map of coasts and borders. `archive` holds PNG files named `{z}/{x}/{y}`. */
export const worldLayer = { archive, maxZoom: 2, tileSize: 512 };
