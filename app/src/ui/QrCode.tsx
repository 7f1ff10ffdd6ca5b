import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { useColors } from './theme';

const QUIET_ZONE_MODULES = 3;

/** Returns the SVG path of the dark modules, in a square with sides of `moduleCount`. */
export function buildQrPath(url: string): { moduleCount: number; pathData: string } {
  const { size, data } = encode(url, { border: QUIET_ZONE_MODULES });
  const modules = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return { moduleCount: size, pathData: modules.join('') };
}

/** Dark on light in both themes, because many scanners cannot read an inverted code. */
export function QrCode({ url, label, size }: { url: string; label: string; size: number }) {
  const { onCourt, onAccent } = useColors();
  const { moduleCount, pathData } = useMemo(() => buildQrPath(url), [url]);
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Rect width={moduleCount} height={moduleCount} rx={2} fill={onCourt} />
        <Path d={pathData} fill={onAccent} />
      </Svg>
    </View>
  );
}
