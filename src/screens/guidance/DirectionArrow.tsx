import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

interface DirectionArrowProps {
  size: number;
  /** Degrees clockwise from the top of the screen. */
  rotation: number;
  color: string;
  outlineColor?: string;
}

export function DirectionArrow({
  size,
  rotation,
  color,
  outlineColor = color,
}: DirectionArrowProps) {
  return (
    <View style={{ width: size, height: size, transform: [{ rotate: `${rotation}deg` }] }}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d="M12 1.5 19.5 20 12 16 4.5 20Z"
          fill={color}
          stroke={outlineColor}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
