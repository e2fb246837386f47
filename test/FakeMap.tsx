import { useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

import type {
  MapAdapter,
  MapCircleProps,
  MapMarkerProps,
  MapPolylineProps,
  MapSurfaceProps,
} from '../src/adapters/map';
import type { MapCamera } from '../src/utils/mapCamera';

/** Renders markers as labelled buttons, and records what the app asks of the map. */
export class FakeMap implements MapAdapter {
  isAvailable = true;
  /** The props of the mounted surface; call its callbacks to simulate gestures. */
  surfaceProps: MapSurfaceProps | undefined;
  readonly cameraCommands: MapCamera[] = [];
  /** One entry per marker render. */
  readonly markerRenders: MapMarkerProps[] = [];

  readonly Surface = createSurface(this);

  readonly Polyline = (props: MapPolylineProps) => <View testID="map-polyline" {...props} />;

  readonly Circle = (props: MapCircleProps) => <View testID="map-circle" {...props} />;

  readonly Marker = (props: MapMarkerProps) => {
    this.markerRenders.push(props);
    return <Pressable accessibilityRole={props.onPress ? 'button' : 'image'} {...props} />;
  };
}

function createSurface(map: FakeMap) {
  return function FakeSurface(props: MapSurfaceProps) {
    useImperativeHandle(props.ref, () => {
      map.surfaceProps = props;
      return {
        setCamera(camera) {
          map.cameraCommands.push(camera);
          props.onCameraChange(camera);
        },
      };
    });
    return <View>{props.children}</View>;
  };
}
