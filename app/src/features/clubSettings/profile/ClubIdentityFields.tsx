import type { City } from '@padel/core/contract/system.ts';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../state/language';
import type { BoundField } from '../../../ui/Field';
import { SelectField } from '../../../ui/Select';
import { TextField } from '../../../ui/TextField';

export function ClubIdentityFields({
  bindField,
  cities,
}: {
  bindField: (name: 'name' | 'cityId' | 'address') => BoundField<string>;
  cities: readonly Pick<City, 'id' | 'names'>[];
}) {
  const { t } = useTranslation();
  const language = useLanguage();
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
