import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../Button';
import { Row } from '../layout/Layout';
import { Text } from '../Text';
import { Field, type FieldProps } from './Field';

type StepperProps = FieldProps<number> & {
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
};

export function Stepper({
  value,
  onChange,
  min,
  max,
  step = 1,
  formatValue = String,
  ...frame
}: StepperProps) {
  const { t } = useTranslation();
  const { label } = frame;
  return (
    <Field {...frame}>
      <Row gap={0} style={{ maxWidth: 220 }}>
        <IconButton
          icon={Minus}
          isRepeatable
          label={t('common.decrease', { label })}
          isOutlined
          isDisabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Text variant="heading" aria-live="polite" isCentered isFlexible>
          {formatValue(value)}
        </Text>
        <IconButton
          icon={Plus}
          isRepeatable
          label={t('common.increase', { label })}
          isOutlined
          isDisabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </Row>
    </Field>
  );
}
