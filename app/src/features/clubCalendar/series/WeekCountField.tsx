import { useTranslation } from 'react-i18next';
import type { BoundField } from '../../../ui/fields/Field';
import { SelectField } from '../../../ui/fields/Select';

export function WeekCountField({ max, ...field }: BoundField<number> & { max: number }) {
  const { t } = useTranslation();
  const options = Array.from({ length: max }, (_, index) => ({
    value: index + 1,
    label: t('calendar.series.weeks', { count: index + 1 }),
  }));
  return <SelectField {...field} label={t('series.weeks')} options={options} />;
}
