import type { LatLng, Region } from 'react-native-maps';

import type { GeoPoint } from '../../../utils/geo';
import {
  getWorldSize,
  type MapCamera,
  projectLatitude,
  unprojectLatitude,
  type ViewportSize,
  wrapLongitude,
} from '../../../utils/mapCamera';

export function convertToCoordinate({ lat, lng }: GeoPoint): LatLng {
  return { latitude: lat, longitude: lng };
}

/** A region, unlike a camera's zoom, means the same to Apple Maps and Google Maps. */
export function convertToRegion({ center, zoom }: MapCamera, size: ViewportSize): Region {
  const worldSize = getWorldSize(zoom);
  const centerY = projectLatitude(center.lat);
  const north = unprojectLatitude(centerY - size.height / 2 / worldSize);
  const south = unprojectLatitude(centerY + size.height / 2 / worldSize);
  return {
    latitude: (north + south) / 2,
    longitude: center.lng,
    latitudeDelta: north - south,
    longitudeDelta: Math.min(359, (360 * size.width) / worldSize),
  };
}

export function convertToCamera(region: Region, size: ViewportSize): MapCamera {
  // Android subtracts the edges, which gives a negative span across longitude 180.
  const spanLng = region.longitudeDelta > 0 ? region.longitudeDelta : region.longitudeDelta + 360;
  const northY = projectLatitude(region.latitude + region.latitudeDelta / 2);
  const southY = projectLatitude(region.latitude - region.latitudeDelta / 2);
  return {
    // The inverse of `convertToRegion`: on a Mercator map the mean latitude is not the centre.
    center: { lat: unprojectLatitude((northY + southY) / 2), lng: wrapLongitude(region.longitude) },
    zoom: Math.log2((360 * size.width) / spanLng / getWorldSize(0)),
  };
}
