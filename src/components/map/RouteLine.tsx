import { Fragment, memo } from 'react';

import { useTheme } from '../../theme';
import type { GeoPoint } from '../../utils/geo';
import { MapLine } from './MapLine';

/** Lines that belong above the route use this or a higher `zIndex`. */
export const ABOVE_ROUTE_Z_INDEX = 3;

interface RouteLineProps {
  segments: readonly (readonly GeoPoint[])[];
  /** For a route of waypoints only, whose connecting line nobody has to follow. */
  isDashed?: boolean;
}

export const RouteLine = memo(function RouteLine({ segments, isDashed }: RouteLineProps) {
  const { colors } = useTheme();
  return segments.map((points, index) => (
    <Fragment key={index}>
      <MapLine points={points} colour={colors.routeCasing} width={8} zIndex={1} />
      <MapLine points={points} colour={colors.route} width={4.5} isDashed={isDashed} zIndex={2} />
    </Fragment>
  ));
});
