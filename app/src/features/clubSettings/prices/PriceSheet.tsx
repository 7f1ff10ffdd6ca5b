import { listOpenCourts, MAX_SCHEDULE_DAYS } from '@padel/core/domain/clubSetup.ts';
import { addDays } from '@padel/core/domain/dates.ts';
import type { Interval } from '@padel/core/domain/intervals.ts';
import { LATEST_CLOSING_MINUTE } from '@padel/core/domain/openingHours.ts';
import { listScheduledPriceDates } from '@padel/core/domain/priceEditing.ts';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../../api/useForm';
import { confirmAction } from '../../../state/overlays';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/feedback/Notice';
import { DateField } from '../../../ui/fields/DateField';
import { IntervalField } from '../../../ui/fields/IntervalField';
import { MoneyField } from '../../../ui/fields/MoneyField';
import { SelectAllField } from '../../../ui/fields/SelectAllField';
import { WeekdaysField } from '../../../ui/fields/WeekdaysField';
import { FormSheet } from '../../../ui/overlays/FormSheet';
import { WEEKDAY_INDEXES } from '../../../ui/useFormat';
import type { SettingsSheetProps } from '../useClubSettings';

export type PriceSelection = Interval & {
  courtIds: string[];
  weekdayIndexes: number[];
  hourlyRateTetri?: number;
  effectiveDate: string;
};

type PriceSheetProps = SettingsSheetProps & {
  /** The defaults are every court, every weekday and all open time. */
  selection: Partial<PriceSelection>;
  onSaved: (effectiveDate: string) => void;
};

export function PriceSheet({ club, selection, onSaved, onClose }: PriceSheetProps) {
  const { t } = useTranslation();
  const courts = listOpenCourts(club);
  const openIntervals = club.weeklyHours.flat();
  const initialValues: PriceSelection = {
    courtIds: courts.map(({ id }) => id),
    weekdayIndexes: WEEKDAY_INDEXES,
    start: Math.min(...openIntervals.map(({ start }) => start)),
    end: Math.max(...openIntervals.map(({ end }) => end)),
    effectiveDate: club.businessDate,
    ...selection,
  };
  const form = useForm('PATCH /clubs/:clubId/prices', initialValues, { onSuccess: onClose });
  const { values } = form;
  const [nextTableDate] = listScheduledPriceDates(club.courts, values.effectiveDate);

  async function saveRate(hourlyRateTetri: number | null) {
    const body = { ...values, hourlyRateTetri };
    if (await form.submitForm({ params: { clubId: club.id }, body })) onSaved(values.effectiveDate);
  }

  async function removeRate() {
    const isConfirmed = await confirmAction({
      title: t('clubSettings.prices.remove'),
      message: t('clubSettings.prices.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await saveRate(null);
  }
  return (
    <FormSheet
      title={t('clubSettings.prices.set')}
      form={form}
      disabledReason={
        values.hourlyRateTetri === undefined ? t('clubSettings.prices.rateMissing') : undefined
      }
      onSubmit={() => saveRate(values.hourlyRateTetri ?? null)}
      onClose={onClose}
    >
      <MoneyField {...form.bindField('hourlyRateTetri')} label={t('clubSettings.prices.perHour')} />
      <IntervalField
        value={values}
        bounds={{ start: 0, end: LATEST_CLOSING_MINUTE }}
        onChange={form.updateValues}
      />
      <WeekdaysField {...form.bindField('weekdayIndexes')} />
      <SelectAllField
        {...form.bindField('courtIds')}
        label={t('courts.title')}
        options={courts.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <DateField
        {...form.bindField('effectiveDate')}
        label={t('clubSettings.prices.effectiveDate')}
        hint={t('clubSettings.prices.effectiveDateHint')}
        minDate={club.businessDate}
        maxDate={addDays(club.businessDate, MAX_SCHEDULE_DAYS)}
      />
      {nextTableDate ? (
        <Notice message={t('clubSettings.prices.nextTable', { date: nextTableDate })} />
      ) : null}
      {selection.hourlyRateTetri !== undefined && (
        <Button
          variant="secondaryDestructive"
          label={t('clubSettings.prices.remove')}
          onPress={removeRate}
        />
      )}
    </FormSheet>
  );
}
