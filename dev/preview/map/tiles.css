/* At a fractional zoom, Leaflet's additive blending draws a bright seam between tiles. */
.leaflet-container .leaflet-tile-container .leaflet-tile {
  mix-blend-mode: normal;
}
