import { useTranslation } from 'react-i18next';
import type { BoundField } from '../../../ui/fields/Field';
import { TextField } from '../../../ui/fields/TextField';

/** Converts the typed contacts to request fields. A saved contact converts back to its stored form. */
export function toContactsBody({ phone, websiteUrl }: { phone: string; websiteUrl: string }) {
  return { phone: phone.replace(/\s/g, '') || null, websiteUrl: websiteUrl.trim() || null };
}

export function WebsiteField({ error, ...field }: BoundField<string>) {
  const { t } = useTranslation();
  return (
    <TextField
      {...field}
      label={t('courts.website')}
      error={error === t('validation.invalid') ? t('clubSettings.profile.websiteInvalid') : error}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      placeholder="https://"
    />
  );
}
