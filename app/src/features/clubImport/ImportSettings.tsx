import type { ImportPreview } from '@padel/core/contract/clubImport.ts';
import { DATE_ORDERS, IMPORT_FIELDS } from '@padel/core/domain/clubImport/fields.ts';
import Columns from 'lucide-react-native/icons/columns-3';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/feedback/Notice';
import { ChipField } from '../../ui/fields/Chip';
import { SelectField } from '../../ui/fields/Select';
import { ListCard } from '../../ui/layout/List';
import { MappingRow } from './MappingRow';
import type { ImportQuery } from './useBookingImport';

type ImportSettingsProps = {
  preview: ImportPreview;
  options: ImportQuery;
  onChange: (change: ImportQuery) => void;
};

function ColumnMapping({ preview: { columns }, onChange }: ImportSettingsProps) {
  const { t } = useTranslation();
  const entries = columns.map(({ title, sample, field }, index) => ({
    label: title || t('bookingImport.column', { columnNumber: index + 1 }),
    hint: sample,
    value: field ?? '',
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
        titles
          ? t('bookingImport.ignoredColumns', { titles })
          : t('bookingImport.allColumnsMatched')
      }
      entries={entries}
      options={[
        { value: '', label: t('bookingImport.ignoreColumn') },
        ...IMPORT_FIELDS.map((value) => ({ value, label: t(`bookingImport.fields.${value}`) })),
      ]}
      isOneToOne
      onApply={(fields) => onChange({ fields: fields.join(), courtIds: undefined })}
    />
  );
}

function CourtMapping({
  preview: { unknownCourts, courts },
  options,
  onChange,
}: ImportSettingsProps) {
  const { t } = useTranslation();
  const chosenIds = options.courtIds?.split(',') ?? [];
  const matches = unknownCourts.map((name, index) => {
    const court = courts.find(({ id }) => id === chosenIds[index]);
    return court ? `${name} → ${court.name}` : name;
  });
  return (
    <MappingRow
      icon={LayoutGrid}
      title={t('bookingImport.matchCourts')}
      description={matches.join(', ')}
      entries={unknownCourts.map((label, index) => ({ label, value: chosenIds[index] ?? '' }))}
      options={courts.map(({ id, name }) => ({ value: id, label: name }))}
      onApply={(courtIds) => onChange({ courtIds: courtIds.join() })}
    />
  );
}

/** The choices that override how the file was read. */
export function ImportSettings(props: ImportSettingsProps) {
  const { t } = useTranslation();
  const { preview, options, onChange } = props;
  const { sheetNames, missingFields, ambiguousDate, unknownCourts } = preview;
  const fields = missingFields.map((field) => t(`bookingImport.fields.${field}`)).join(', ');
  return (
    <>
      {sheetNames.length > 1 && (
        <SelectField
          label={t('bookingImport.sheet')}
          hint={t('bookingImport.sheetHint')}
          options={sheetNames.map((label, value) => ({ value, label }))}
          value={preview.sheetIndex}
          onChange={(sheetIndex) =>
            onChange({ sheetIndex, fields: undefined, courtIds: undefined, dateOrder: undefined })
          }
        />
      )}
      {fields ? (
        <Notice tone="warning" message={t('bookingImport.missingFields', { fields })} />
      ) : null}
      <ListCard>
        <ColumnMapping {...props} />
        {unknownCourts.length > 0 && <CourtMapping {...props} />}
      </ListCard>
      {ambiguousDate && (
        <ChipField
          label={t('bookingImport.dateQuestion', { text: ambiguousDate.text })}
          options={DATE_ORDERS.map((value) => ({
            value,
            label: t(`bookingImport.dateOrders.${value}`, { date: ambiguousDate[value] }),
          }))}
          value={options.dateOrder}
          onChange={(dateOrder) => onChange({ dateOrder })}
        />
      )}
    </>
  );
}
