import { MAX_SCHEDULE_DAYS } from '@padel/core/domain/clubSetup.ts';
import { addDays } from '@padel/core/domain/dates.ts';
import type { Interval } from '@padel/core/domain/intervals.ts';
import { findWeekdayHours } from '@padel/core/domain/openingHours.ts';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { useForm } from '../../../api/useForm';
import { DayHoursField } from '../../../components/DayHoursField';
import { Button } from '../../../ui/Button';
import { DateField } from '../../../ui/fields/DateField';
import type { BoundField } from '../../../ui/fields/Field';
import { WeekdaysField } from '../../../ui/fields/WeekdaysField';
import { FormSheet } from '../../../ui/overlays/FormSheet';
import { useFormat } from '../../../ui/useFormat';
import type { SettingsSheetProps } from '../useClubSettings';

const DEFAULT_INTERVAL = { start: 480, end: 1380 };

function OpeningHoursField(field: BoundField<Interval[]>) {
  const { t } = useTranslation();
  return (
    <DayHoursField
      {...field}
      closedLabel={t('clubSettings.hours.closedAllDay')}
      hint={t('clubSettings.hours.bookingsStay')}
      defaultInterval={DEFAULT_INTERVAL}
    />
  );
}

export function WeeklyHoursSheet({
  club,
  weekdayIndexes,
  onClose,
}: SettingsSheetProps & { weekdayIndexes: number[] }) {
  const { t } = useTranslation();
  const intervals = findWeekdayHours(club.weeklyHours, weekdayIndexes) ?? [DEFAULT_INTERVAL];
  const form = useForm(
    'PATCH /clubs/:clubId/weekly-hours',
    { weekdayIndexes, intervals },
    { onSuccess: onClose },
  );
  return (
    <FormSheet
      title={t('courts.openingHours')}
      form={form}
      onSubmit={() => form.submitForm({ params: { clubId: club.id }, body: form.values })}
      onClose={onClose}
    >
      <WeekdaysField {...form.bindField('weekdayIndexes')} />
      <OpeningHoursField {...form.bindField('intervals')} />
    </FormSheet>
  );
}

export function OverrideSheet({
  club,
  existingDate,
  onClose,
}: SettingsSheetProps & { existingDate?: string }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const initialDate = existingDate ?? addDays(club.businessDate, 1);
  const form = useForm(
    'PUT /clubs/:clubId/hours-overrides/:date',
    { date: initialDate, intervals: club.hoursByDate[initialDate] ?? [] },
    { onSuccess: onClose },
  );
  const deletion = useApiMutation('DELETE /clubs/:clubId/hours-overrides/:date', {
    onSuccess: onClose,
  });
  const { date, intervals } = form.values;
  const params = { clubId: club.id, date };
  return (
    <FormSheet
      title={existingDate ? formatDate(existingDate, 'long') : t('clubSettings.hours.addOverride')}
      form={form}
      onSubmit={() => form.submitForm({ params, body: { intervals } })}
      onClose={onClose}
    >
      {!existingDate && (
        <DateField
          {...form.bindField('date')}
          label={t('common.date')}
          minDate={club.businessDate}
          maxDate={addDays(club.businessDate, MAX_SCHEDULE_DAYS)}
        />
      )}
      <OpeningHoursField {...form.bindField('intervals')} />
      {existingDate ? (
        <Button
          label={t('clubSettings.hours.useWeekly')}
          isPending={deletion.isPending}
          onPress={() => deletion.sendRequest({ params })}
        />
      ) : null}
    </FormSheet>
  );
}
