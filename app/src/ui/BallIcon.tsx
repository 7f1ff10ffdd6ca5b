import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { type ColorName, useColors } from './theme';

type BallIconProps = { size?: number; color?: ColorName; seamColor?: ColorName };

export function BallIcon({ size = 24, color = 'accent', seamColor = 'onAccent' }: BallIconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Circle cx={12} cy={12} r={12} fill={colors[color]} />
        <Path
          d="M4 3.5c5 4.5 5 12.5 0 17M20 3.5c-5 4.5-5 12.5 0 17"
          fill="none"
          stroke={colors[seamColor]}
          strokeWidth={1.4}
        />
      </Svg>
    </View>
  );
}
