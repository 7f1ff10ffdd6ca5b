import { DATE_ORDERS } from '@padel/core/domain/clubImport/fields.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../api/account';
import { ChipField } from '../../ui/fields/Chip';
import { DateSheet } from '../../ui/fields/DateField';
import { PickerField } from '../../ui/fields/Field';
import { SelectField } from '../../ui/fields/Select';
import { useFormat } from '../../ui/useFormat';
import type { QuestionProps } from './useFileImport';

function GridDateField({ options: { firstDate }, onChange }: QuestionProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('bookingImport.gridDateQuestion');
  return (
    <>
      <PickerField
        label={label}
        valueText={firstDate ? formatDate(firstDate, 'shortWithYear') : t('common.choose')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateSheet
          label={label}
          value={firstDate ?? today}
          onChange={(date) => onChange({ firstDate: date })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function DateQuestions(props: QuestionProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { preview, options, onChange } = props;
  const { ambiguousDate, possiblePeriods, isDateMissing } = preview;
  const periodOptions = possiblePeriods.map(({ firstDate, lastDate }) => ({
    value: firstDate,
    label: [...new Set([firstDate, lastDate])]
      .map((date) => formatDate(date, 'shortWithYear'))
      .join(' – '),
  }));
  return (
    <>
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
      {isDateMissing && <GridDateField {...props} />}
      {!isDateMissing && periodOptions.length > 0 && (
        <SelectField
          label={t('bookingImport.periodQuestion')}
          hint={t('bookingImport.periodHint')}
          options={periodOptions}
          value={options.firstDate}
          onChange={(firstDate) => onChange({ firstDate })}
        />
      )}
    </>
  );
}
