import { MAX_SCHEDULE_DAYS } from '@padel/core/domain/clubSetup.ts';
import { addDays } from '@padel/core/domain/dates.ts';
import type { Interval } from '@padel/core/domain/intervals.ts';
import { findWeekdayHours } from '@padel/core/domain/openingHours.ts';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { useForm } from '../../../api/useForm';
import { Button } from '../../../ui/Button';
import { DateField } from '../../../ui/DateField';
import { IntervalListField } from '../../../ui/IntervalListField';
import { ListCard } from '../../../ui/List';
import { SwitchRow } from '../../../ui/SwitchRow';
import { Text } from '../../../ui/Text';
import { useFormat } from '../../../ui/useFormat';
import { type BoundField, WeekdaysField } from '../fields';
import { FormSheet } from '../FormSheet';
import type { SettingsSheetProps } from '../useClubSettings';

const DEFAULT_INTERVAL = { start: 480, end: 1380 };

function DayHoursField({ value, onChange }: BoundField<Interval[]>) {
  const { t } = useTranslation();
  return (
    <>
      <ListCard>
        <SwitchRow
          label={t('clubSettings.hours.closedAllDay')}
          value={value.length === 0}
          onChange={(isClosed) => onChange(isClosed ? [] : [DEFAULT_INTERVAL])}
        />
      </ListCard>
      {value.length > 0 && (
        <IntervalListField value={value} onChange={onChange} defaultInterval={DEFAULT_INTERVAL} />
      )}
      <Text variant="caption" color="textMuted">
        {t('clubSettings.hours.bookingsStay')}
      </Text>
    </>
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
      onSubmit={() => form.submit({ params: { clubId: club.id }, body: form.values })}
      onClose={onClose}
    >
      <WeekdaysField {...form.bindField('weekdayIndexes')} />
      <DayHoursField {...form.bindField('intervals')} />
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
      onSubmit={() => form.submit({ params, body: { intervals } })}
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
      <DayHoursField {...form.bindField('intervals')} />
      {existingDate ? (
        <Button
          label={t('clubSettings.hours.useWeekly')}
          isPending={deletion.isPending}
          onPress={() => deletion.send({ params })}
        />
      ) : null}
    </FormSheet>
  );
}
