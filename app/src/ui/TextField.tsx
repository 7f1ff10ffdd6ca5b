import { TextInput, type TextInputProps } from 'react-native';
import { Field, type FieldProps, useFieldStyles } from './Field';
import { useColors } from './theme';

type TextFieldProps = FieldProps<string> & Omit<TextInputProps, 'value' | 'onChange' | 'style'>;

export function TextField({ label, hint, error, onChange, ...input }: TextFieldProps) {
  const styles = useFieldStyles();
  const colors = useColors();
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        {...input}
        aria-label={label}
        aria-invalid={Boolean(error)}
        onChangeText={onChange}
        placeholderTextColor={colors.textMuted}
        style={[
          styles.control,
          styles.input,
          input.multiline && styles.multiline,
          Boolean(error) && styles.invalid,
        ]}
      />
    </Field>
  );
}
