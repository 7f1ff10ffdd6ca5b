import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { useInvalidFieldRef } from '../layout/FormScrollView';
import { Text } from '../Text';
import { createStyles, RADIUS } from '../theme';
import { Touchable } from '../Touchable';

/** The props of every form field. `useForm().bindField` supplies `value`, `onChange` and `error`. */
export type FieldProps<Value> = {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
  hint?: string;
  error?: string;
};

/** The props of a field that supplies its own label. */
export type BoundField<Value> = Omit<FieldProps<Value>, 'label'>;

type FieldFrame = Pick<FieldProps<unknown>, 'label' | 'hint' | 'error'>;

export function Field({ label, hint, error, children }: FieldFrame & { children: ReactNode }) {
  const styles = useFieldStyles();
  const fieldRef = useInvalidFieldRef(Boolean(error));
  return (
    <View ref={fieldRef} style={styles.field}>
      <Text variant="captionStrong" color="textMuted">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** A field that shows `valueText` and opens a picker. */
export function PickerField({
  valueText,
  onPress,
  ...frame
}: FieldFrame & { valueText: string; onPress: () => void }) {
  const styles = useFieldStyles();
  return (
    <Field {...frame}>
      <Touchable
        aria-label={`${frame.label}: ${valueText}`}
        onPress={onPress}
        style={[styles.control, styles.picker, Boolean(frame.error) && styles.invalid]}
      >
        <Text isFlexible>{valueText}</Text>
        <Icon icon={ChevronDown} color="textMuted" size={18} />
      </Touchable>
    </Field>
  );
}

export const useFieldStyles = createStyles((colors) => ({
  field: { gap: 4 },
  control: {
    minHeight: 48,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  picker: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  // Safari zooms the page when an input smaller than 16 px receives focus.
  input: { fontSize: 17, color: colors.text, outlineColor: colors.primary },
  inputWithIcon: { paddingLeft: 40 },
  inputIcon: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 12,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger },
}));
