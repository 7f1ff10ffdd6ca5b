import {
  IMPORT_METHODS,
  PAID_STATES,
  type PaidState,
  TABLE_KINDS,
} from '@padel/core/domain/clubImport/fields.ts';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/feedback/Notice';
import { SelectField } from '../../ui/fields/Select';
import { ListCard } from '../../ui/layout/List';
import { ColumnMapping } from './ColumnMapping';
import { DateQuestions } from './DateQuestions';
import type { QuestionProps } from './useFileImport';
import { ValueMapping } from './ValueMapping';

function SheetField({ preview, options, onChange }: QuestionProps) {
  const { t } = useTranslation();
  const isGrid = preview.tableKind === 'grid';
  const titles = preview.omittedSheetNames.join(', ');
  return (
    <SelectField<number | undefined>
      label={t('bookingImport.sheet')}
      hint={titles ? t('bookingImport.ignored', { titles }) : undefined}
      options={[
        ...(isGrid ? [{ value: undefined, label: t('bookingImport.allSheets') }] : []),
        ...preview.sheetNames.map((label, value) => ({ value, label })),
      ]}
      value={isGrid ? options.sheetIndex : preview.sheetIndex}
      onChange={(sheetIndex) =>
        onChange({ sheetIndex, tableKind: sheetIndex === undefined ? 'grid' : undefined })
      }
    />
  );
}

/** The choices that override how the file was read, and the questions that it leaves open. */
export function ImportSettings(props: QuestionProps) {
  const { t } = useTranslation();
  const { preview, options, onChange } = props;
  const { sheetNames, missingFields, columns, unknownValues, rows } = preview;
  const fields = missingFields.map((field) => t(`bookingImport.fields.${field}`)).join(', ');
  const hasUnknownValues = Object.values(unknownValues).flat().length > 0;
  const lacksMethod = rows.some(({ issues }) => issues.some(({ code }) => code === 'noMethod'));
  return (
    <>
      {sheetNames.length > 1 && <SheetField {...props} />}
      <SelectField
        label={t('bookingImport.tableKind')}
        hint={t('bookingImport.formattingHint')}
        options={TABLE_KINDS.map((value) => ({
          value,
          label: t(`bookingImport.tableKinds.${value}`),
        }))}
        value={preview.tableKind}
        onChange={(tableKind) => onChange({ tableKind })}
      />
      {fields ? (
        <Notice tone="warning" message={t('bookingImport.missingFields', { fields })} />
      ) : null}
      {(columns.length > 0 || hasUnknownValues) && (
        <ListCard>
          {columns.length > 0 && <ColumnMapping {...props} />}
          {hasUnknownValues && <ValueMapping {...props} />}
        </ListCard>
      )}
      <DateQuestions {...props} />
      {preview.lacksPayments && (
        <SelectField<PaidState>
          label={t('bookingImport.pastPaidQuestion')}
          hint={t('bookingImport.pastPaidHint')}
          options={PAID_STATES.filter((value) => value !== 'paid').map((value) => ({
            value,
            label: t(`bookingImport.meanings.${value}`),
          }))}
          value={options.pastPaidState ?? 'unpaid'}
          onChange={(pastPaidState) => onChange({ pastPaidState })}
        />
      )}
      {(lacksMethod || options.defaultMethod !== undefined) && (
        <SelectField
          label={t('bookingImport.methodQuestion')}
          options={IMPORT_METHODS.map((value) => ({
            value,
            label: t(`bookingImport.meanings.${value}`),
          }))}
          value={options.defaultMethod}
          onChange={(defaultMethod) => onChange({ defaultMethod })}
        />
      )}
    </>
  );
}
