import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../../theme';
import type { GeoPoint } from '../../utils/geo';
import { projectOutline } from './projectOutline';

const WIDTH = 300;
const HEIGHT = 88;
const MARGIN = 8;

/** Draws the shape of a route, without a map, in the space that its parent gives it. */
export function RouteOutline({ segments }: { segments: GeoPoint[][] }) {
  const { colors } = useTheme();
  const lines = projectOutline(segments, WIDTH, HEIGHT);
  const points = lines.flat();
  const start = points[0];
  const finish = points[points.length - 1];
  if (!start || !finish) return null;

  const path = lines.map((line) => `M${line.map(({ x, y }) => `${x} ${y}`).join('L')}`).join('');
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`${-MARGIN} ${-MARGIN} ${WIDTH + 2 * MARGIN} ${HEIGHT + 2 * MARGIN}`}
    >
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={path} stroke={colors.routeCasing} strokeWidth={6.5} />
        <Path d={path} stroke={colors.route} strokeWidth={3.5} />
      </G>
      <G stroke={colors.routeCasing} strokeWidth={2}>
        <Circle cx={start.x} cy={start.y} r={5} fill={colors.action} />
        <Circle cx={finish.x} cy={finish.y} r={5} fill={colors.panel} />
      </G>
    </Svg>
  );
}
