import { useTranslation } from 'react-i18next';
import { useFormat, WEEKDAY_INDEXES } from '../useFormat';
import type { BoundField } from './Field';
import { SelectAllField } from './SelectAllField';

export function WeekdaysField(field: BoundField<number[]>) {
  const { t } = useTranslation();
  const { formatWeekday } = useFormat();
  const options = WEEKDAY_INDEXES.map((value) => ({
    value,
    label: formatWeekday(value, 'shortWeekday'),
  }));
  return <SelectAllField {...field} label={t('common.days')} options={options} />;
}
