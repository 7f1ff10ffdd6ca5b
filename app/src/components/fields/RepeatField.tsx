import { addWeeks } from '@padel/core/domain/weeklySeries.ts';
import { useTranslation } from 'react-i18next';
import type { BoundField } from '../../ui/fields/Field';
import { SelectField } from '../../ui/fields/Select';

type RepeatFieldProps = BoundField<number> & { firstDate: string; maxWeeks: number };

/** Chooses between once and a number of weeks. */
export function RepeatField({ firstDate, maxWeeks, ...field }: RepeatFieldProps) {
  const { t } = useTranslation();
  const options = Array.from({ length: maxWeeks }, (_, weekIndex) =>
    weekIndex === 0
      ? { value: 1, label: t('calendar.series.once') }
      : {
          value: weekIndex + 1,
          label: t('calendar.series.weeks', { count: weekIndex + 1 }),
          description: t('calendar.series.lastGame', { date: addWeeks(firstDate, weekIndex) }),
        },
  );
  return <SelectField {...field} label={t('calendar.series.repeat')} options={options} />;
}
