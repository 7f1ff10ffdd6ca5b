import { useLayoutEffect, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { Icon, type IconComponent } from '../Icon';
import { useColors } from '../theme';
import { Field, type FieldProps, useFieldStyles } from './Field';

type TextFieldProps = FieldProps<string> &
  Omit<TextInputProps, 'value' | 'onChange' | 'style'> & { icon?: IconComponent };

export function TextField({ label, hint, error, icon, value, onChange, ...input }: TextFieldProps) {
  const styles = useFieldStyles();
  const colors = useColors();
  // In a phone's sheet `value` arrives one commit after the keystroke. In that commit `TextInput`
  // would write the old text to the native field, which moves the caret and ends a composition.
  const [typedText, setTypedText] = useState<string>();
  // oxlint-disable-next-line react/set-state-in-effect -- It must join the commit that delivers `value`.
  useLayoutEffect(() => setTypedText(undefined), [typedText]);

  function handleChange(text: string) {
    setTypedText(text);
    onChange(text);
  }
  return (
    <Field label={label} hint={hint} error={error}>
      <View>
        <TextInput
          {...input}
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={typedText ?? value}
          onChangeText={handleChange}
          placeholderTextColor={colors.textMuted}
          style={[
            styles.control,
            styles.input,
            icon && styles.inputWithIcon,
            input.multiline && styles.multiline,
            Boolean(error) && styles.invalid,
          ]}
        />
        {icon && (
          <View style={styles.inputIcon}>
            <Icon icon={icon} color="textMuted" />
          </View>
        )}
      </View>
    </Field>
  );
}
