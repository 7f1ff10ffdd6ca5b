import type { City } from '@padel/core/contract/system.ts';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../state/language';
import { MultiChipField, type Option } from '../../ui/Chip';
import type { FieldProps } from '../../ui/Field';
import { SelectField } from '../../ui/Select';
import { TextField } from '../../ui/TextField';
import { useFormat, WEEKDAY_INDEXES } from '../../ui/useFormat';

export type BoundField<Value> = Omit<FieldProps<Value>, 'label'>;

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

export function PhoneField(field: BoundField<string> & { onSubmitEditing?: () => unknown }) {
  const { t } = useTranslation();
  return (
    <TextField {...field} label={t('auth.phone')} inputMode="tel" placeholder="555 12 34 56" />
  );
}

/** Returns null for empty `text`, and adds `https://` to an address that has no scheme. */
export function toWebsiteUrl(text: string): string | null {
  const address = text.trim();
  if (!address) return null;
  return address.includes('://') ? address : `https://${address}`;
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

/** A `MultiChipField` whose first chip, with the value null, selects or clears every option. */
export function SelectionField<Value extends string | number>({
  options,
  value,
  onChange,
  ...frame
}: FieldProps<Value[]> & { options: readonly Option<Value>[] }) {
  const { t } = useTranslation();
  const isComplete = value.length === options.length;

  function handleChange(selection: (Value | null)[]) {
    if (selection.includes(null) === isComplete)
      onChange(selection.filter((item) => item !== null));
    else onChange(isComplete ? [] : options.map((option) => option.value));
  }
  return (
    <MultiChipField<Value | null>
      {...frame}
      options={[{ value: null, label: t('clubSettings.all') }, ...options]}
      value={isComplete ? [null, ...value] : value}
      onChange={handleChange}
    />
  );
}

export function WeekdaysField(field: BoundField<number[]>) {
  const { t } = useTranslation();
  const { formatWeekday } = useFormat();
  const options = WEEKDAY_INDEXES.map((value) => ({
    value,
    label: formatWeekday(value, 'shortWeekday'),
  }));
  return <SelectionField {...field} label={t('clubSettings.days')} options={options} />;
}
