import { TextInput, type TextInputProps, View } from 'react-native';
import { Icon, type IconComponent } from '../Icon';
import { useColors } from '../theme';
import { Field, type FieldProps, useFieldStyles } from './Field';
import { useImmediateValue } from './useImmediateValue';

type TextFieldProps = FieldProps<string> &
  Omit<TextInputProps, 'value' | 'onChange' | 'style'> & { icon?: IconComponent };

export function TextField({ label, hint, error, icon, value, onChange, ...input }: TextFieldProps) {
  const styles = useFieldStyles();
  const colors = useColors();
  const [text, changeText] = useImmediateValue(value, onChange);
  return (
    <Field label={label} hint={hint} error={error}>
      <View>
        <TextInput
          {...input}
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={text}
          onChangeText={changeText}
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
