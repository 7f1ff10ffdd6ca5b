import { MAX_SCHEDULE_DAYS } from '@padel/core/domain/clubSetup.ts';
import { addDays } from '@padel/core/domain/dates.ts';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../ui/fields/DateField';

type DateRangeFieldsProps = {
  businessDate: string;
  /** A null `lastDate` has no field. */
  value: { firstDate: string; lastDate: string | null };
  /** A range that has begun has no field for its `firstDate`. */
  hasBegun?: boolean;
  onChange: (change: { firstDate?: string; lastDate?: string }) => void;
};

export function DateRangeFields({
  businessDate,
  value: { firstDate, lastDate },
  hasBegun,
  onChange,
}: DateRangeFieldsProps) {
  const { t } = useTranslation();
  const maxDate = addDays(businessDate, MAX_SCHEDULE_DAYS);

  function changeFirstDate(date: string) {
    const movesLastDate = lastDate !== null && (lastDate === firstDate || lastDate < date);
    onChange({ firstDate: date, ...(movesLastDate && { lastDate: date }) });
  }
  return (
    <>
      {!hasBegun && (
        <DateField
          label={t('clubSettings.firstDate')}
          value={firstDate}
          minDate={businessDate}
          maxDate={maxDate}
          onChange={changeFirstDate}
        />
      )}
      {lastDate !== null && (
        <DateField
          label={t('clubSettings.lastDate')}
          value={lastDate}
          minDate={hasBegun ? businessDate : firstDate}
          maxDate={maxDate}
          onChange={(date) => onChange({ lastDate: date })}
        />
      )}
    </>
  );
}
