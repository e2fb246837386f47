import L from 'leaflet';
import { use, useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';

import type {
  MapAdapter,
  MapCircleProps,
  MapMarkerProps,
  MapPolylineProps,
} from '../../../src/adapters/map';
import { wrapLongitude } from '../../../src/utils/mapCamera';
import { LeafletContext, LeafletSurface, ReferenceLongitudeContext } from './LeafletSurface';

const DASH_PATTERN = '8 8';

function getPane(map: L.Map, zIndex: number): string {
  const name = `lines${zIndex}`;
  if (!map.getPane(name)) map.createPane(name).style.zIndex = String(410 + zIndex);
  return name;
}

function LeafletPolyline({ points, colour, width, isDashed, zIndex }: MapPolylineProps) {
  const map = use(LeafletContext);
  const referenceLng = use(ReferenceLongitudeContext);
  useEffect(() => {
    if (!map) return;
    const line = L.polyline(
      points.map(({ lat, lng }) => ({ lat, lng: wrapLongitude(lng, referenceLng) })),
      {
        color: colour,
        weight: width,
        dashArray: isDashed ? DASH_PATTERN : undefined,
        interactive: false,
        pane: getPane(map, zIndex),
      },
    ).addTo(map);
    return () => void line.remove();
  }, [map, referenceLng, points, colour, width, isDashed, zIndex]);
  return null;
}

function LeafletCircle({ center, radiusM, strokeColour, fillColour, isDashed }: MapCircleProps) {
  const map = use(LeafletContext);
  const { lat } = center;
  const lng = wrapLongitude(center.lng, use(ReferenceLongitudeContext));
  useEffect(() => {
    if (!map) return;
    const circle = L.circle(
      { lat, lng },
      {
        radius: radiusM,
        color: strokeColour,
        weight: 2,
        fillColor: fillColour,
        fillOpacity: 1,
        dashArray: isDashed ? DASH_PATTERN : undefined,
        interactive: false,
      },
    ).addTo(map);
    return () => void circle.remove();
  }, [map, lat, lng, radiusM, strokeColour, fillColour, isDashed]);
  return null;
}

function LeafletMarker(props: MapMarkerProps) {
  const { position, width, height, accessibilityLabel, zIndex = 0, onPress, children } = props;
  const { lat } = position;
  const lng = wrapLongitude(position.lng, use(ReferenceLongitudeContext));
  const map = use(LeafletContext);
  const isInteractive = onPress !== undefined;
  const handlePress = useEffectEvent(() => onPress?.());
  const [{ element, marker }] = useState(() => {
    const html = document.createElement('div');
    const icon = L.divIcon({ html, className: '', iconSize: [0, 0] });
    return { element: html, marker: L.marker(position, { icon, keyboard: false }) };
  });

  useEffect(() => {
    if (!map) return;
    marker.on('click', () => handlePress()).addTo(map);
    return () => void marker.remove().off('click');
  }, [map, marker]);

  useEffect(() => {
    marker.setLatLng({ lat, lng }).setZIndexOffset(zIndex * 1000);
  }, [marker, lat, lng, zIndex]);

  return createPortal(
    <div
      role={isInteractive ? 'button' : 'img'}
      aria-label={accessibilityLabel}
      style={{
        width,
        height,
        transform: 'translate(-50%, -50%)',
        display: 'flex',
        flexDirection: 'column',
        alignItems: 'center',
        justifyContent: 'center',
        pointerEvents: isInteractive ? 'auto' : 'none',
      }}
    >
      {children}
    </div>,
    element,
  );
}

export const leafletMap: MapAdapter = {
  isAvailable: true,
  Surface: LeafletSurface,
  Polyline: LeafletPolyline,
  Circle: LeafletCircle,
  Marker: LeafletMarker,
};
