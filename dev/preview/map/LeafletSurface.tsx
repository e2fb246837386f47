import 'leaflet/dist/leaflet.css';
import './tiles.css';

import L from 'leaflet';
import {
  createContext,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';

import type { MapSurfaceProps } from '../../../src/adapters/map';
import { wrapLongitude } from '../../../src/utils/mapCamera';
import { createTileLayers } from './tileLayers';

export const LeafletContext = createContext<L.Map | null>(null);

/** Leaflet draws an overlay on one copy of the world: the copy around this longitude. */
export const ReferenceLongitudeContext = createContext(0);

export function LeafletSurface({ ref, children, ...props }: MapSurfaceProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<L.Map>(null);
  const [map, setMap] = useState<L.Map | null>(null);
  const [{ initialCamera, tiles }] = useState(props);
  const [referenceLng, setReferenceLng] = useState(initialCamera.center.lng);
  const handlePress = useEffectEvent(() => props.onPress?.());
  const handlePan = useEffectEvent(() => props.onPan?.());
  const handleMove = useEffectEvent((source: L.Map) => {
    setReferenceLng(Math.round(source.getCenter().lng / 90) * 90);
    const { lat, lng } = source.getCenter().wrap();
    props.onCameraChange({ center: { lat, lng }, zoom: source.getZoom() });
  });

  useLayoutEffect(() => {
    if (!containerRef.current) return;
    const created = L.map(containerRef.current, {
      ...initialCamera,
      layers: createTileLayers(tiles),
      maxZoom: 18,
      zoomSnap: 0,
      zoomControl: false,
      attributionControl: false,
      trackResize: false,
    });
    created.on({
      click: () => handlePress(),
      dragstart: () => handlePan(),
      moveend: () => handleMove(created),
    });
    mapRef.current = created;
    created.whenReady(() => setMap(created));
    return () => void created.remove();
  }, [initialCamera, tiles]);

  useEffect(() => void map?.invalidateSize(), [map, props.size]);

  useImperativeHandle(ref, () => ({
    setCamera({ center, zoom }, { isAnimated }) {
      const target = { lat: center.lat, lng: wrapLongitude(center.lng, referenceLng) };
      if (isAnimated) mapRef.current?.flyTo(target, zoom, { duration: 0.5 });
      else mapRef.current?.setView(target, zoom, { animate: false });
    },
  }));

  return (
    <div ref={containerRef} style={{ position: 'absolute', inset: 0, zIndex: 0, outline: 'none' }}>
      <LeafletContext value={map}>
        <ReferenceLongitudeContext value={referenceLng}>{children}</ReferenceLongitudeContext>
      </LeafletContext>
    </div>
  );
}
