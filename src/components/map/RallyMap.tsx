import {
  type ReactNode,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapSurfaceHandle } from '../../adapters/map';
import { useAdapters } from '../../hooks/useAdapters';
import { createStyles } from '../../theme';
import type { GeoPoint } from '../../utils/geo';
import {
  centerCamera,
  fitCamera,
  type MapCamera,
  type ViewportPadding,
  type ViewportSize,
} from '../../utils/mapCamera';
import { EmptyState } from '../ui';
import { MapAttribution } from './MapAttribution';
import { MarkerTextsProvider } from './MarkerTexts';
import { type MapPack, useMapTiles } from './useMapTiles';

const WORLD_CAMERA: MapCamera = { center: { lat: 20, lng: 0 }, zoom: 2 };
const DEFAULT_PADDING: ViewportPadding = { top: 40, right: 40, bottom: 40, left: 40 };
const DEFAULT_MAX_FIT_ZOOM = 13;

export interface RallyMapHandle {
  fitTo: (points: readonly GeoPoint[], maxZoom?: number) => void;
  /** Keeps the current zoom when `zoom` is omitted. */
  centerOn: (point: GeoPoint, zoom?: number) => void;
  /** The zoom that the map has or is animating to. */
  getZoom: () => number;
}

interface RallyMapProps {
  ref?: Ref<RallyMapHandle>;
  /** Kept in view until the user drags the map or a camera command is given. Memoize it. */
  initialPoints: readonly GeoPoint[];
  /** The edges that controls cover; camera commands aim at the rest. */
  padding?: ViewportPadding;
  /** Lifts the attribution above a control at the bottom edge. */
  attributionOffset?: number;
  pack?: MapPack;
  onCameraChange?: (camera: MapCamera, size: ViewportSize) => void;
  onPress?: () => void;
  onPan?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A map with the basemap, its attribution and the world layer. It fills its parent. */
export function RallyMap({
  ref,
  initialPoints,
  padding = DEFAULT_PADDING,
  ...props
}: RallyMapProps) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const { map } = useAdapters();
  const { tiles, attribution } = useMapTiles(props.pack);
  const [size, setSize] = useState<ViewportSize>(useWindowDimensions());
  const getFittedCamera = (points: readonly GeoPoint[], maxZoom = DEFAULT_MAX_FIT_ZOOM) =>
    fitCamera(points, { ...size, padding, maxZoom });
  const [camera, setCamera] = useState(() => getFittedCamera(initialPoints) ?? WORLD_CAMERA);
  const surfaceRef = useRef<MapSurfaceHandle>(null);
  const isMotionReduced = useReducedMotion();
  const hasMovedRef = useRef(false);

  // A command that interrupts an animation continues to that animation's zoom.
  const targetZoomRef = useRef(camera.zoom);

  function handleCameraChange(changedCamera: MapCamera) {
    targetZoomRef.current = changedCamera.zoom;
    setCamera(changedCamera);
    props.onCameraChange?.(changedCamera, size);
  }

  function animateCamera(target: MapCamera | null) {
    if (!target) return;
    hasMovedRef.current = true;
    targetZoomRef.current = target.zoom;
    surfaceRef.current?.setCamera(target, { isAnimated: !isMotionReduced });
  }

  const showInitialPoints = useEffectEvent(() => {
    const target = getFittedCamera(initialPoints) ?? WORLD_CAMERA;
    surfaceRef.current?.setCamera(target, { isAnimated: false });
    handleCameraChange(target);
  });

  useEffect(() => {
    if (!hasMovedRef.current) showInitialPoints();
  }, [initialPoints, size]);

  useImperativeHandle(ref, () => ({
    getZoom: () => targetZoomRef.current,
    fitTo: (points, maxZoom) => animateCamera(getFittedCamera(points, maxZoom)),
    centerOn: (point, zoom) =>
      animateCamera(centerCamera(point, zoom ?? targetZoomRef.current, padding)),
  }));

  if (!map.isAvailable) {
    return (
      <View style={[styles.container, styles.unavailable, props.style]}>
        <EmptyState
          icon="map-outline"
          title={t('unavailable.title')}
          message={t('unavailable.message')}
        />
      </View>
    );
  }

  return (
    <View
      style={[styles.container, props.style]}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0 && layout.height > 0) setSize(layout);
      }}
    >
      <map.Surface
        key={JSON.stringify(tiles)}
        ref={surfaceRef}
        size={size}
        initialCamera={camera}
        tiles={tiles}
        onCameraChange={handleCameraChange}
        onPress={props.onPress}
        onPan={() => {
          hasMovedRef.current = true;
          props.onPan?.();
        }}
      >
        <MarkerTextsProvider>{props.children}</MarkerTextsProvider>
      </map.Surface>
      {tiles.kind !== 'system' && (
        <MapAttribution source={attribution} bottomOffset={props.attributionOffset} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
  unavailable: { justifyContent: 'center' },
}));
