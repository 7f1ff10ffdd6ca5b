import { Pressable, type PressableProps, type ViewProps } from 'react-native';

type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: ViewProps['style'];
  onPress?: () => unknown;
};

/** The base of every control: a button role and pressed feedback. */
export function Touchable({ role = 'button', style, onPress, ...props }: TouchableProps) {
  return (
    <Pressable
      {...props}
      role={role}
      onPress={() => void onPress?.()}
      style={({ pressed }) => [style, pressed && { opacity: 0.65 }]}
    />
  );
}
