import { Pressable, type PressableProps, type ViewProps } from 'react-native';
import { handleChoiceKeyDown } from '../platform/keyboard';

const CHOICE_ROLES = new Set(['radio', 'checkbox', 'tab']);

type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: ViewProps['style'];
  onPress?: () => unknown;
};

/** The base of every control: a button role, keyboard use and pressed feedback. */
export function Touchable({ role = 'button', style, onPress, ...props }: TouchableProps) {
  return (
    <Pressable
      {...props}
      role={role}
      onPress={() => void onPress?.()}
      onKeyDown={CHOICE_ROLES.has(role) ? handleChoiceKeyDown : undefined}
      style={({ pressed }) => [style, pressed && { opacity: 0.65 }]}
    />
  );
}
