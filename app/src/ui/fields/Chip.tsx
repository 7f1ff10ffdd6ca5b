import { Icon, type IconComponent } from '../Icon';
import { Row } from '../layout/Layout';
import { Text } from '../Text';
import { createStyles, MIN_TOUCH_SIZE } from '../theme';
import { Touchable } from '../Touchable';
import { Field } from './Field';

export type Option<Value> = Readonly<{
  value: Value;
  label: string;
  description?: string;
  icon?: IconComponent;
  isDisabled?: boolean;
}>;

/** The props of every single-choice control. */
export type ChoiceProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value> | undefined;
  onChange: (value: NoInfer<Value>) => void;
};

type ChipProps = {
  label: string;
  onPress: () => unknown;
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: IconComponent;
  role?: 'button' | 'radio' | 'checkbox';
};

export function Chip({
  label,
  onPress,
  isSelected = false,
  isDisabled,
  icon,
  role = 'button',
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected, isDisabled && styles.disabled]}
    >
      {icon && <Icon icon={icon} color={color} size={16} />}
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A labelled group of chips with one selected. */
export function ChipField<Value>({
  label,
  options,
  value,
  onChange,
  error,
}: ChoiceProps<Value> & { error?: string }) {
  return (
    <Field label={label} error={error}>
      <Row role="radiogroup" aria-label={label} isWrapping>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            {...option}
            role="radio"
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

type MultiChipFieldProps<Value> = Pick<ChoiceProps<Value>, 'label' | 'options'> & {
  value: readonly Value[];
  onChange: (value: Value[]) => void;
  error?: string;
};

/** A labelled group of chips with any number selected. */
export function MultiChipField<Value>({
  label,
  options,
  value,
  onChange,
  error,
}: MultiChipFieldProps<Value>) {
  const toggleValue = (toggledValue: Value) =>
    onChange(
      value.includes(toggledValue)
        ? value.filter((item) => item !== toggledValue)
        : [...value, toggledValue],
    );
  return (
    <Field label={label} error={error}>
      <Row role="group" aria-label={label} isWrapping>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            {...option}
            role="checkbox"
            isSelected={value.includes(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 12,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  disabled: { opacity: 0.45 },
}));
