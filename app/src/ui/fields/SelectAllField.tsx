import { useTranslation } from 'react-i18next';
import { MultiChipField, type Option } from './Chip';
import type { FieldProps } from './Field';

/** A `MultiChipField` whose first chip, with the value null, selects or clears every option. */
export function SelectAllField<Value extends string | number>({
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
      options={[{ value: null, label: t('common.all') }, ...options]}
      value={isComplete ? [null, ...value] : value}
      onChange={handleChange}
    />
  );
}
