import { StyleSheet } from 'react-native';
import type { ButtonProps } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';

/** A text button that takes one line of the layout, with a full-size touch target. */
export function InlineAction({ label, onPress }: Pick<ButtonProps, 'label' | 'onPress'>) {
  return (
    <Touchable onPress={onPress} style={styles.action}>
      <Text variant="bodyStrong" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { paddingVertical: 12, marginVertical: -12, maxWidth: '100%' },
});
