import {
  IGNORED_COURT,
  IMPORT_METHODS,
  IMPORT_STATUSES,
  MAPPED_FIELDS,
  type MappedField,
  PAID_STATES,
} from '@padel/core/domain/clubImport/fields.ts';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../ui/fields/Chip';
import { MappingRow } from './MappingRow';
import type { ImportQuery, QuestionProps } from './useFileImport';

const MEANINGS = { status: IMPORT_STATUSES, paid: PAID_STATES, paymentMethod: IMPORT_METHODS };

/** Asks for the meaning of each court, status, payment word and format that the import does not recognize. */
export function ValueMapping({
  preview: { unknownValues, courts, tableKind },
  options,
  onChange,
}: QuestionProps) {
  const { t } = useTranslation();

  function listMeanings(field: MappedField): Option<string>[] {
    if (field === 'format')
      return [
        { value: 'confirmed', label: t('bookingImport.noMeaning') },
        ...(tableKind === 'customers'
          ? [{ value: 'cancelled', label: t('bookingImport.ignore') }]
          : listMeanings('status').filter(({ value }) => value !== 'confirmed')),
      ];
    if (field !== 'court')
      return MEANINGS[field].map((value) => ({
        value,
        label: t(`bookingImport.meanings.${value}`),
      }));
    return [
      ...courts.map(({ id, name }) => ({ value: id, label: name })),
      { value: IGNORED_COURT, label: t('bookingImport.ignore') },
    ];
  }
  const labels = {
    ...unknownValues,
    format: unknownValues.format.map((format) => t(`bookingImport.formats.${format}`)),
  };
  const entries = MAPPED_FIELDS.flatMap(({ field, option }) =>
    labels[field].map((label, index) => ({
      field,
      label,
      hint: t(`bookingImport.fields.${field}`),
      value: options[option]?.split(',')[index] ?? '',
      options: listMeanings(field),
    })),
  );

  function applyValues(values: string[]) {
    const change: ImportQuery = {};
    for (const { field, option } of MAPPED_FIELDS)
      change[option] = values.filter((_, index) => entries[index]?.field === field).join();
    onChange(change);
  }
  const matches = entries.map((entry) => {
    const meaning = entry.options.find(({ value }) => value === entry.value);
    return meaning ? `${entry.label} → ${meaning.label}` : entry.label;
  });
  return (
    <MappingRow
      icon={LayoutGrid}
      title={t('bookingImport.matchValues')}
      description={matches.join(', ')}
      entries={entries}
      onApply={applyValues}
    />
  );
}
