import type { ComponentType, ReactNode, Ref } from 'react';

import type { GeoPoint } from '../utils/geo';
import type { MapCamera, ViewportSize } from '../utils/mapCamera';

interface TilePyramid {
  minZoom: number;
  /** Tiles of this level are enlarged for the levels above it. */
  maxZoom: number;
  /** The side of a tile image in pixels. */
  tileSize: number;
}

export interface OnlineTiles extends TilePyramid {
  kind: 'online';
  urlTemplate: string;
}

export interface PackTiles extends TilePyramid {
  kind: 'pack';
  /** Holds the tiles as `{z}/{x}/{y}`, without a file extension. */
  directoryUri: string;
}

/** `system` is the platform's own map. Every other kind has the world layer under it. */
export type MapTiles = OnlineTiles | PackTiles | { kind: 'system' } | { kind: 'worldOnly' };

export interface MapSurfaceHandle {
  setCamera: (camera: MapCamera, options: { isAnimated: boolean }) => void;
}

export interface MapSurfaceProps {
  ref: Ref<MapSurfaceHandle>;
  size: ViewportSize;
  /** Read at mount only. */
  initialCamera: MapCamera;
  /** Read at mount only: Android cannot reconfigure a tile layer. */
  tiles: MapTiles;
  onCameraChange: (camera: MapCamera) => void;
  onPress?: () => void;
  /** Called when the user drags the map, never for a camera command. */
  onPan?: () => void;
  children?: ReactNode;
}

export interface MapPolylineProps {
  /** Must not cross longitude 180. */
  points: readonly GeoPoint[];
  colour: string;
  width: number;
  isDashed?: boolean;
  zIndex: number;
}

export interface MapCircleProps {
  center: GeoPoint;
  radiusM: number;
  strokeColour: string;
  fillColour: string;
  isDashed?: boolean;
}

export interface MapMarkerProps {
  position: GeoPoint;
  /** The size of the box that is centred on `position`; Android clips children to it. */
  width: number;
  height: number;
  /** Must change whenever the children look different: Android draws them into a bitmap once. */
  appearanceKey: string;
  accessibilityLabel: string;
  zIndex?: number;
  onPress?: () => void;
  children: ReactNode;
}

export interface MapAdapter {
  /** False on an Android build without a Google Maps key, where mounting `Surface` crashes. */
  isAvailable: boolean;
  Surface: ComponentType<MapSurfaceProps>;
  Polyline: ComponentType<MapPolylineProps>;
  Circle: ComponentType<MapCircleProps>;
  Marker: ComponentType<MapMarkerProps>;
}
