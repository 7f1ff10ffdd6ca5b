import { useTranslation } from 'react-i18next';
import type { FieldProps } from '../../../ui/Field';
import { TextField } from '../../../ui/TextField';
import { useIsWide } from '../../../ui/theme';
import { FieldPair } from './FieldPair';

type BoundField = Omit<FieldProps<string>, 'label'>;
type CustomerFieldsProps = { name: BoundField; phone: BoundField; onSubmit: () => unknown };

export function CustomerFields({ name, phone, onSubmit }: CustomerFieldsProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  return (
    <FieldPair>
      <TextField
        {...name}
        label={t('calendar.customerName')}
        autoFocus={isWide}
        autoCapitalize="words"
        autoComplete="off"
        onSubmitEditing={onSubmit}
      />
      <TextField
        {...phone}
        label={t('calendar.optionalPhone')}
        inputMode="tel"
        autoComplete="off"
        onSubmitEditing={onSubmit}
      />
    </FieldPair>
  );
}
