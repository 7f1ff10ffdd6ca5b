import { BOOKING_FIELDS, CUSTOMER_FIELDS } from '@padel/core/domain/clubImport/fields.ts';
import Columns from 'lucide-react-native/icons/columns-3';
import { useTranslation } from 'react-i18next';
import { MappingRow } from './MappingRow';
import type { QuestionProps } from './useFileImport';

export function ColumnMapping({
  preview: { columns, tableKind, sheetIndex },
  onChange,
}: QuestionProps) {
  const { t } = useTranslation();
  const fields = tableKind === 'customers' ? CUSTOMER_FIELDS : BOOKING_FIELDS;
  const options = [
    { value: '', label: t('bookingImport.ignore') },
    ...fields.map((value) => ({ value, label: t(`bookingImport.fields.${value}`) })),
  ];
  const entries = columns.map(({ title, sample, field }, index) => ({
    label: title || t('bookingImport.column', { columnNumber: index + 1 }),
    hint: sample,
    value: field ?? '',
    options,
  }));
  const titles = entries
    .filter(({ hint, value }) => hint && !value)
    .map(({ label }) => label)
    .join(', ');
  return (
    <MappingRow
      icon={Columns}
      title={t('bookingImport.matchColumns')}
      description={
        titles ? t('bookingImport.ignored', { titles }) : t('bookingImport.allColumnsMatched')
      }
      entries={entries}
      isOneToOne
      onApply={(values) => onChange({ tableKind, sheetIndex, fields: values.join() })}
    />
  );
}
