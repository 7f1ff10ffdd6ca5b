import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../Button';
import { Row } from '../layout/Layout';
import { Text } from '../Text';
import { createStyles, RADIUS } from '../theme';

type QuantityStepperProps = {
  /** Names the buttons. The row that holds the stepper shows it. */
  label: string;
  value: number;
  max: number;
  onChange: (value: number) => unknown;
};

/** A stepper from 0 that fits inside a row. */
export function QuantityStepper({ label, value, max, onChange }: QuantityStepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap={0} style={styles.track}>
      <IconButton
        icon={Minus}
        label={t('common.decrease', { label })}
        isRepeatable
        isDisabled={value <= 0}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="bodyStrong" aria-live="polite" isCentered style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon={Plus}
        label={t('common.increase', { label })}
        isRepeatable
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  value: { minWidth: 20 },
}));
