import { addDays } from '@padel/core/domain/dates.ts';
import { useTranslation } from 'react-i18next';
import { useEarliestDate, useToday } from '../../../api/account';
import { DateField } from '../../../ui/fields/DateField';
import type { BoundField } from '../../../ui/fields/Field';
import { FieldPair } from '../../../ui/fields/FieldPair';
import { TimeField } from '../../../ui/fields/TimeField';

type StartFieldsProps = {
  form: {
    bindField: ((name: 'date') => BoundField<string>) &
      ((name: 'startMinute') => BoundField<number>);
  };
  horizonDays: number;
};

/** When a coach's lesson or class begins. */
export function StartFields({ form, horizonDays }: StartFieldsProps) {
  const { t } = useTranslation();
  const maxDate = addDays(useToday(), horizonDays);
  const minDate = useEarliestDate();
  const dateField = form.bindField('date');
  return (
    <FieldPair>
      <DateField {...dateField} label={t('common.date')} minDate={minDate} maxDate={maxDate} />
      <TimeField
        {...form.bindField('startMinute')}
        label={t('coachConsole.schedule.start')}
        date={dateField.value}
      />
    </FieldPair>
  );
}
