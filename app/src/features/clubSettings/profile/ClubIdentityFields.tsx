import { useTranslation } from 'react-i18next';
import { useConfig, useMe } from '../../../api/account';
import { useApiQuery } from '../../../api/useApiQuery';
import { useLanguage } from '../../../state/language';
import type { BoundField } from '../../../ui/fields/Field';
import { SelectField } from '../../../ui/fields/Select';
import { TextField } from '../../../ui/fields/TextField';

export function ClubIdentityFields({
  bindField,
}: {
  bindField: (name: 'name' | 'cityId' | 'address') => BoundField<string>;
}) {
  const { t } = useTranslation();
  const language = useLanguage();
  const activeCities = useConfig().data?.cities ?? [];
  // An administrator can put a club in a city that is not active yet.
  const cities =
    useApiQuery('GET /admin/cities', useMe().data?.isAdmin ? {} : null).data?.items ?? activeCities;
  return (
    <>
      <TextField
        {...bindField('name')}
        label={t('clubSettings.profile.name')}
        autoCapitalize="words"
      />
      <SelectField
        {...bindField('cityId')}
        label={t('settings.city')}
        options={cities.map(({ id, names }) => ({ value: id, label: names[language] }))}
      />
      <TextField {...bindField('address')} label={t('clubSettings.profile.address')} />
    </>
  );
}
