import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { type ColorName, useColors } from './theme';

/** Import each from `lucide-react-native/icons/<name>`: the package's index is not tree-shaken. */
export type IconComponent = LucideIcon;

export function Icon({
  icon: Glyph,
  color = 'text',
  size = 20,
}: {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
}) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
