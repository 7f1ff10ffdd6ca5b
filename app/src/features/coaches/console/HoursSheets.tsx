import type { CoachClub } from '@padel/core/contract/coaches.ts';
import { addDays, listDates } from '@padel/core/domain/dates.ts';
import type { Interval } from '@padel/core/domain/intervals.ts';
import {
  findWeekdayHours,
  type OverrideRange,
  replaceWeekdayHours,
} from '@padel/core/domain/openingHours.ts';
import { useTranslation } from 'react-i18next';
import { useEarliestDate, useToday } from '../../../api/account';
import { useForm } from '../../../api/useForm';
import { DayHoursField } from '../../../components/DayHoursField';
import { Button } from '../../../ui/Button';
import { DateField } from '../../../ui/fields/DateField';
import type { BoundField } from '../../../ui/fields/Field';
import { WeekdaysField } from '../../../ui/fields/WeekdaysField';
import { FormSheet } from '../../../ui/overlays/FormSheet';

const DEFAULT_INTERVAL = { start: 540, end: 1080 };
const MAX_OVERRIDE_DAYS_AHEAD = 360;

type HoursSheetProps = { club: CoachClub; onClose: () => void };

function WorkingHoursField(field: BoundField<Interval[]>) {
  const { t } = useTranslation();
  return (
    <DayHoursField
      {...field}
      closedLabel={t('coachConsole.availability.dayOff')}
      hint={t('coachConsole.lessonsStay')}
      defaultInterval={DEFAULT_INTERVAL}
    />
  );
}

export function WeeklyHoursSheet({
  club,
  weekdayIndexes,
  onClose,
}: HoursSheetProps & { weekdayIndexes: number[] }) {
  const { t } = useTranslation();
  const intervals = findWeekdayHours(club.weeklyHours, weekdayIndexes) ?? [DEFAULT_INTERVAL];
  const form = useForm(
    'PUT /me/coach/clubs/:clubId/hours',
    { weekdayIndexes, intervals },
    { onSuccess: onClose },
  );
  const { values } = form;
  const weeklyHours = replaceWeekdayHours(
    club.weeklyHours,
    values.weekdayIndexes,
    values.intervals,
  );
  const input = { params: { clubId: club.id }, body: { weeklyHours, overrides: club.overrides } };
  return (
    <FormSheet
      title={t('coachConsole.availability.setWeekly')}
      form={form}
      onSubmit={() => form.submitForm(input)}
      onClose={onClose}
    >
      <WeekdaysField {...form.bindField('weekdayIndexes')} />
      <WorkingHoursField {...form.bindField('intervals')} />
    </FormSheet>
  );
}

/** Gives each date of a range the same hours. The range replaces `override`. */
export function OverrideSheet({
  club,
  override,
  onClose,
}: HoursSheetProps & { override?: OverrideRange }) {
  const { t } = useTranslation();
  const today = useToday();
  const earliestDate = useEarliestDate();
  const tomorrow = addDays(today, 1);
  const form = useForm(
    'PUT /me/coach/clubs/:clubId/hours',
    override ?? { firstDate: tomorrow, lastDate: tomorrow, intervals: [] },
    { onSuccess: onClose },
  );
  const { firstDate, lastDate, intervals } = form.values;
  const dates = listDates(firstDate, lastDate);
  const otherOverrides = club.overrides.filter(
    ({ date }) => !override || date < override.firstDate || date > override.lastDate,
  );
  const maxDate = addDays(today, MAX_OVERRIDE_DAYS_AHEAD);
  const saveOverrides = (overrides: CoachClub['overrides']) =>
    form.submitForm({
      params: { clubId: club.id },
      body: { weeklyHours: club.weeklyHours, overrides },
    });
  const changeFirstDate = (date: string) =>
    form.updateValues({
      firstDate: date,
      lastDate: dates.length > 1 && date < lastDate ? lastDate : date,
    });
  return (
    <FormSheet
      title={t(`coachConsole.availability.${override ? 'overrides' : 'addOverride'}`)}
      form={form}
      onSubmit={() =>
        saveOverrides([
          ...otherOverrides.filter(({ date }) => !dates.includes(date)),
          ...dates.map((date) => ({ date, intervals })),
        ])
      }
      onClose={onClose}
    >
      <DateField
        label={t('coachConsole.availability.firstDate')}
        value={firstDate}
        minDate={earliestDate}
        maxDate={maxDate}
        onChange={changeFirstDate}
      />
      <DateField
        {...form.bindField('lastDate')}
        label={t('coachConsole.availability.lastDate')}
        minDate={firstDate}
        maxDate={maxDate}
      />

      <WorkingHoursField {...form.bindField('intervals')} />
      {override && (
        <Button
          label={t('coachConsole.availability.useWeekly')}
          onPress={() => saveOverrides(otherOverrides)}
        />
      )}
    </FormSheet>
  );
}
