import { useTranslation } from 'react-i18next';
import type { BoundField } from '../../../ui/fields/Field';
import { TextField } from '../../../ui/fields/TextField';

/** Converts the typed contacts to request fields. */
export function toContactsBody({ phone, websiteUrl }: { phone: string; websiteUrl: string }) {
  return { phone: phone.trim() || null, websiteUrl: websiteUrl.trim() || null };
}

export function WebsiteField({ error, ...field }: BoundField<string>) {
  const { t } = useTranslation();
  return (
    <TextField
      {...field}
      label={t('courts.website')}
      error={error && t('clubSettings.profile.websiteInvalid')}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      placeholder="https://"
    />
  );
}
