import { useTranslation } from 'react-i18next';
import type { BoundField } from '../../../ui/fields/Field';
import { FieldPair } from '../../../ui/fields/FieldPair';
import { TextField } from '../../../ui/fields/TextField';
import { useIsWide } from '../../../ui/theme';

type CustomerFieldsProps = {
  name: BoundField<string>;
  phone: BoundField<string>;
  onSubmit: () => unknown;
};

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
