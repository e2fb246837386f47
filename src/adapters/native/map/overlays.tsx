import { useEffect, useMemo, useRef } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import { Circle, type MapMarker, Marker, Polyline } from 'react-native-maps';

import type { MapCircleProps, MapMarkerProps, MapPolylineProps } from '../../map';
import { convertToCoordinate } from './regions';

// Android measures dashes in pixels, although it measures the line's width in points.
const DASH_LENGTH = Platform.OS === 'android' ? PixelRatio.getPixelSizeForLayoutSize(8) : 8;
const DASH_PATTERN = [DASH_LENGTH, DASH_LENGTH];
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** Lets the UI thread mount a marker's new children before Android draws them into its bitmap. */
const REDRAW_DELAY_MS = 100;

export function NativePolyline({ points, colour, width, isDashed, zIndex }: MapPolylineProps) {
  const coordinates = useMemo(() => points.map(convertToCoordinate), [points]);
  return (
    <Polyline
      // Android keeps a dash pattern when the prop is removed.
      key={isDashed ? 'dashed' : 'solid'}
      coordinates={coordinates}
      strokeColor={colour}
      strokeWidth={width}
      lineCap={isDashed ? 'butt' : 'round'}
      lineJoin="round"
      lineDashPattern={isDashed ? DASH_PATTERN : undefined}
      zIndex={zIndex}
    />
  );
}

export function NativeCircle(props: MapCircleProps) {
  return (
    <Circle
      center={convertToCoordinate(props.center)}
      radius={props.radiusM}
      strokeColor={props.strokeColour}
      strokeWidth={2}
      fillColor={props.fillColour}
      // iOS only: Android draws a solid circle.
      lineDashPattern={props.isDashed ? DASH_PATTERN : undefined}
    />
  );
}

export function NativeMarker(props: MapMarkerProps) {
  const { position, width, height, appearanceKey, accessibilityLabel, zIndex, onPress } = props;
  const markerRef = useRef<MapMarker>(null);
  // iOS never shrinks a marker's frame, and Android reads `zIndex` at mount only.
  const mountKey = `${width} ${height} ${zIndex}`;

  // Android's `tracksViewChanges` follows the marker's props and size, but not its children.
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const timer = setTimeout(() => markerRef.current?.redraw(), REDRAW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [appearanceKey, mountKey]);

  return (
    <Marker
      key={mountKey}
      ref={markerRef}
      coordinate={convertToCoordinate(position)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      stopPropagation
      onPress={onPress && (() => onPress())}
    >
      <View
        // Android sizes the bitmap from the first child, which therefore must not be flattened.
        collapsable={false}
        // iOS puts the marker's children into the view hierarchy, but not the marker's own view.
        accessible
        accessibilityRole={onPress ? 'button' : 'image'}
        accessibilityLabel={accessibilityLabel}
        style={[styles.box, { width, height }]}
      >
        {props.children}
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({ box: { alignItems: 'center', justifyContent: 'center' } });
