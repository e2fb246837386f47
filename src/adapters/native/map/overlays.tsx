import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Marker, Polyline } from 'react-native-maps';

import type { MapCircleProps, MapMarkerProps, MapPolylineProps } from '../../map';
import { convertToCoordinate } from './regions';

const DASH_PATTERN = [8, 8];
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** How long Android keeps redrawing a marker's bitmap, which covers its children's layout. */
const VIEW_TRACKING_MS = 500;

export function NativePolyline({ points, colour, width, isDashed, zIndex }: MapPolylineProps) {
  const coordinates = useMemo(() => points.map(convertToCoordinate), [points]);
  return (
    <Polyline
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
      lineDashPattern={props.isDashed ? DASH_PATTERN : undefined}
    />
  );
}

export function NativeMarker(props: MapMarkerProps) {
  const { position, width, height, appearanceKey, accessibilityLabel, zIndex, onPress } = props;
  const [drawnAppearanceKey, setDrawnAppearanceKey] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(() => setDrawnAppearanceKey(appearanceKey), VIEW_TRACKING_MS);
    return () => clearTimeout(timer);
  }, [appearanceKey]);

  return (
    <Marker
      coordinate={convertToCoordinate(position)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      tracksViewChanges={drawnAppearanceKey !== appearanceKey}
      stopPropagation
      onPress={onPress && (() => onPress())}
      accessibilityRole={onPress ? 'button' : 'image'}
      accessibilityLabel={accessibilityLabel}
    >
      {/* Android sizes the bitmap from the first child, which therefore must not be flattened. */}
      <View collapsable={false} style={[styles.box, { width, height }]}>
        {props.children}
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({ box: { alignItems: 'center', justifyContent: 'center' } });
