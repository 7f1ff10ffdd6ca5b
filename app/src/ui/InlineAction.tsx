import { StyleSheet } from 'react-native';
import type { ButtonProps } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A text button that takes one line of the layout, with a full-size touch target. */
export function InlineAction({
  icon,
  label,
  onPress,
}: Pick<ButtonProps, 'icon' | 'label' | 'onPress'>) {
  return (
    <Touchable onPress={onPress} style={styles.action}>
      {icon && <Icon icon={icon} color="primary" size={16} />}
      <Text variant="bodyStrong" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingVertical: 12,
    marginVertical: -12,
    maxWidth: '100%',
  },
});
