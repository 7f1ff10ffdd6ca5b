import type { Period } from '@padel/core/contract/primitives.ts';
import { addDays } from '@padel/core/domain/dates.ts';
import { getMonthPeriod, getPreviousPeriod, isSamePeriod } from '@padel/core/domain/periods.ts';
import { LIMITS } from '@padel/core/limits.ts';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../api/account';
import { Chip } from '../../ui/fields/Chip';
import { DateField } from '../../ui/fields/DateField';
import { Row, ScrollRow, Stack } from '../../ui/layout/Layout';

const MAX_DAY_OFFSET = LIMITS.reportDays - 1;

export function buildPresetPeriods(today: string) {
  const thisMonth = getMonthPeriod(today);
  return {
    last7Days: { firstDate: addDays(today, -6), lastDate: today },
    last30Days: { firstDate: addDays(today, -29), lastDate: today },
    next30Days: { firstDate: today, lastDate: addDays(today, 29) },
    thisMonth,
    lastMonth: getPreviousPeriod(thisMonth),
    lastYear: { firstDate: addDays(today, -364), lastDate: today },
  };
}

function clampDate(date: string, minDate: string, maxDate: string): string {
  if (date < minDate) return minDate;
  return date > maxDate ? maxDate : date;
}

type PeriodFieldProps = {
  presets: readonly (keyof ReturnType<typeof buildPresetPeriods>)[];
  value: Period;
  onChange: (value: Period) => void;
};

/** Changing one end moves the other where needed, so the period is never empty or over the limit. */
export function PeriodField({
  presets,
  value: { firstDate, lastDate },
  onChange,
}: PeriodFieldProps) {
  const { t } = useTranslation();
  const periods = buildPresetPeriods(useToday());
  const changeFirstDate = (date: string) =>
    onChange({
      firstDate: date,
      lastDate: clampDate(lastDate, date, addDays(date, MAX_DAY_OFFSET)),
    });
  const changeLastDate = (date: string) =>
    onChange({
      firstDate: clampDate(firstDate, addDays(date, -MAX_DAY_OFFSET), date),
      lastDate: date,
    });
  return (
    <Stack>
      <ScrollRow role="radiogroup" aria-label={t('clubReport.period')}>
        {presets.map((name) => (
          <Chip
            key={name}
            role="radio"
            label={t(`clubReport.periods.${name}`)}
            isSelected={isSamePeriod(periods[name], { firstDate, lastDate })}
            onPress={() => onChange(periods[name])}
          />
        ))}
      </ScrollRow>
      <Row align="flex-start">
        <Stack isFlexible>
          <DateField label={t('common.from')} value={firstDate} onChange={changeFirstDate} />
        </Stack>
        <Stack isFlexible>
          <DateField label={t('common.until')} value={lastDate} onChange={changeLastDate} />
        </Stack>
      </Row>
    </Stack>
  );
}
