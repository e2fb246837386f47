import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type Region, UrlTile } from 'react-native-maps';

import type { MapSurfaceProps, OnlineTiles, PackTiles } from '../../map';
import { toPlainPath } from '../toPlainPath';
import { installWorldTiles } from './installWorldTiles';
import { convertToCamera, convertToRegion } from './regions';

const CAMERA_ANIMATION_MS = 500;

/** iOS creates no overlay without a template; `offlineMode` never requests it. */
const UNUSED_URL_TEMPLATE = 'https://tiles.invalid/{z}/{x}/{y}';

function getSourceProps(tiles: OnlineTiles | PackTiles) {
  // Online tiles use the HTTP cache: with a `tileCachePath`, iOS stores error bodies as tiles.
  if (tiles.kind === 'online') return { urlTemplate: tiles.urlTemplate };
  return {
    urlTemplate: UNUSED_URL_TEMPLATE,
    // Android strips the scheme at mount but not on updates, so the path is passed plain.
    tileCachePath: toPlainPath(tiles.directoryUri).replace(/\/$/, ''),
    offlineMode: true,
  };
}

function getTileProps(tiles: OnlineTiles | PackTiles) {
  return {
    ...getSourceProps(tiles),
    minimumZ: tiles.minZoom,
    maximumNativeZ: tiles.maxZoom,
    tileSize: tiles.tileSize,
  };
}

export function NativeMapSurface(props: MapSurfaceProps) {
  const { ref, size, initialCamera, tiles, onCameraChange, onPress, onPan, children } = props;
  const mapRef = useRef<MapView>(null);
  const needsWorldTiles = tiles.kind !== 'system';
  const [worldTiles, setWorldTiles] = useState<PackTiles>();
  const [initialRegion] = useState(() => convertToRegion(initialCamera, size));

  // Android ignores camera commands until the map is ready, and reports it ready again whenever
  // its screen is reattached. Each time, the map is sent to the region that it last had or was given.
  const lastRegionRef = useRef(initialRegion);
  const isReadyRef = useRef(false);

  useImperativeHandle(ref, () => ({
    setCamera(camera, { isAnimated }) {
      lastRegionRef.current = convertToRegion(camera, size);
      mapRef.current?.animateToRegion(lastRegionRef.current, isAnimated ? CAMERA_ANIMATION_MS : 0);
    },
  }));

  useEffect(() => {
    if (needsWorldTiles) void installWorldTiles().then(setWorldTiles);
  }, [needsWorldTiles]);

  function restoreRegion() {
    isReadyRef.current = true;
    if (lastRegionRef.current === initialRegion) return;
    mapRef.current?.animateToRegion(lastRegionRef.current, 0);
  }

  function handleRegionChange(region: Region) {
    const camera = convertToCamera(region, size);
    if (isReadyRef.current) lastRegionRef.current = convertToRegion(camera, size);
    onCameraChange(camera);
  }

  // The world layer must be the first overlay that the map receives.
  if (needsWorldTiles && !worldTiles) return null;

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      mapType={worldTiles && Platform.OS === 'android' ? 'none' : 'standard'}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={restoreRegion}
      onRegionChangeComplete={handleRegionChange}
      onPanDrag={onPan && (() => onPan())}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onPress?.();
      }}
    >
      {/* iOS stacks overlays in the order of insertion, Android by zIndex. */}
      {worldTiles && (
        <UrlTile
          {...getTileProps(worldTiles)}
          // Above this level a world tile would be enlarged from less than one pixel.
          maximumZ={worldTiles.maxZoom + Math.log2(worldTiles.tileSize)}
          shouldReplaceMapContent
          zIndex={-2}
        />
      )}
      {'tileSize' in tiles && <UrlTile {...getTileProps(tiles)} zIndex={-1} />}
      {children}
    </MapView>
  );
}
