import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import { StatusText } from '../StatusText';
import { MIN_TOUCH_SIZE } from '../theme';
import { Touchable } from '../Touchable';

type FilterCheckboxProps = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  /** Shown instead of `label`, where there is no room for it. */
  shortLabel?: string;
};

/** A list's filter that takes one press. */
export function FilterCheckbox({ label, value, onChange, shortLabel }: FilterCheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      aria-label={shortLabel && `${label}: ${shortLabel}`}
      onPress={() => onChange(!value)}
      style={styles.checkbox}
    >
      <StatusText color="primary" icon={value ? CircleCheck : Circle} label={shortLabel ?? label} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
