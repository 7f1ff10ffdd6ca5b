import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import type { BoundField } from './Field';
import { TextField } from './TextField';

export function PhoneField(
  field: BoundField<string> & Pick<TextInputProps, 'autoComplete' | 'onSubmitEditing'>,
) {
  const { t } = useTranslation();
  return (
    <TextField {...field} label={t('auth.phone')} inputMode="tel" placeholder="555 12 34 56" />
  );
}
