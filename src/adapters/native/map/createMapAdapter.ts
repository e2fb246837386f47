import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { MapAdapter } from '../../map';
import { NativeMapSurface } from './NativeMapSurface';
import { NativeCircle, NativeMarker, NativePolyline } from './overlays';

export function createMapAdapter(): MapAdapter {
  return {
    isAvailable:
      Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true,
    Surface: NativeMapSurface,
    Polyline: NativePolyline,
    Circle: NativeCircle,
    Marker: NativeMarker,
  };
}
