import { Pressable, type PressableProps, type ViewProps } from 'react-native';
import { handleChoiceKeyDown } from '../platform/keyboard';
import { createPressHandler } from './overlays/PressShield';

const CHOICE_ROLES = new Set(['radio', 'checkbox', 'tab']);

type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: ViewProps['style'];
  onPress?: () => unknown;
  /** For a control that is pressed several times in a row, such as a stepper's. */
  isRepeatable?: boolean;
};

/** The base of every control: a button role, keyboard use, pressed feedback and one action per double tap. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  isRepeatable,
  ...props
}: TouchableProps) {
  return (
    <Pressable
      {...props}
      role={role}
      onPress={createPressHandler(onPress, isRepeatable)}
      onKeyDown={CHOICE_ROLES.has(role) ? handleChoiceKeyDown : undefined}
      style={({ pressed }) => [style, pressed && { opacity: 0.65 }]}
    />
  );
}
