import type { CoachClub } from '@padel/core/contract/coachViews.ts';
import { addDays, listDates } from '@padel/core/domain/dates.ts';
import type { Interval } from '@padel/core/domain/intervals.ts';
import {
  findWeekdayHours,
  groupOverrides,
  type OverrideRange,
} from '@padel/core/domain/openingHours.ts';
import {
  hasSavedIntervals,
  type HoursSelection,
  listHoursChanges,
} from '@padel/core/domain/workingHours.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEarliestDate, useToday } from '../../../api/account';
import { useEditForm } from '../../../api/useEditForm';
import { DayHoursField } from '../../../components/fields/DayHoursField';
import { Button } from '../../../ui/Button';
import { DateField } from '../../../ui/fields/DateField';
import type { BoundField } from '../../../ui/fields/Field';
import { SelectAllField } from '../../../ui/fields/SelectAllField';
import { WeekdaysField } from '../../../ui/fields/WeekdaysField';
import { FormSheet } from '../../../ui/overlays/FormSheet';
import { WEEKDAY_INDEXES } from '../../../ui/useFormat';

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

/** Opens with `weekdayIndex`, or else with the weekdays that share the first working day's hours. */
export function WeeklyHoursSheet({
  club,
  weekdayIndex,
  onClose,
}: HoursSheetProps & { weekdayIndex?: number }) {
  const { t } = useTranslation();
  const candidates = weekdayIndex === undefined ? WEEKDAY_INDEXES : [weekdayIndex];
  const [isNew] = useState(
    weekdayIndex === undefined && !findWeekdayHours(club.weeklyHours, candidates),
  );
  const intervals = findWeekdayHours(club.weeklyHours, candidates) ?? [];
  const savedValues = {
    clubIds: [club.id],
    days: candidates.filter((day) => hasSavedIntervals(club, day, intervals)),
    intervals: isNew && intervals.length === 0 ? [DEFAULT_INTERVAL] : intervals,
  };
  const form = useEditForm('PATCH /me/coach/hours', savedValues, {
    toEditBody: (seen, edited) => ({
      changes: listHoursChanges([club], isNew ? undefined : seen, edited),
    }),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title={t('coachConsole.availability.setWeekly')}
      form={form}
      disabledReason={
        form.values.days.length > 0 ? undefined : t('coachConsole.availability.chooseDay')
      }
      onSubmit={() => form.saveChanges({})}
      onClose={onClose}
    >
      <WeekdaysField {...form.bindField('days')} />
      <WorkingHoursField {...form.bindField('intervals')} />
    </FormSheet>
  );
}

type OverrideValues = OverrideRange & { clubIds: string[] };

function toSelection(values: OverrideValues): HoursSelection {
  return { ...values, days: listDates(values.firstDate, values.lastDate) };
}

/** Returns the override of `club` that covers `date`, with all of `clubs` that share it. */
function findOverride(
  clubs: CoachClub[],
  club: CoachClub,
  date: string,
): OverrideValues | undefined {
  const range = groupOverrides(club.overrides).find(
    ({ firstDate, lastDate }) => firstDate <= date && date <= lastDate,
  );
  if (!range) return undefined;
  const dates = listDates(range.firstDate, range.lastDate);
  const sharingClubs = clubs.filter((other) =>
    dates.every((day) => hasSavedIntervals(other, day, range.intervals)),
  );
  return { ...range, clubIds: sharingClubs.map(({ id }) => id) };
}

/** Edits the override that covers `date`. Without `date` it adds one, by default at all `clubs`. */
export function OverrideSheet({
  clubs,
  club,
  date,
  onClose,
}: HoursSheetProps & { clubs: CoachClub[]; date?: string }) {
  const { t } = useTranslation();
  const today = useToday();
  const earliestDate = useEarliestDate();
  const override = date ? findOverride(clubs, club, date) : undefined;
  const defaultDate = date ?? addDays(today, 1);
  const savedValues = override ?? {
    clubIds: clubs.map(({ id }) => id),
    firstDate: defaultDate,
    lastDate: defaultDate,
    intervals: [],
  };
  const form = useEditForm('PATCH /me/coach/hours', savedValues, {
    toEditBody: (seen, edited) => ({
      changes: listHoursChanges(clubs, override && toSelection(seen), toSelection(edited)),
    }),
    onSuccess: onClose,
  });
  const { clubIds, firstDate, lastDate } = form.values;
  const maxDate = addDays(today, MAX_OVERRIDE_DAYS_AHEAD);
  const changeFirstDate = (newDate: string) =>
    form.updateValues({
      firstDate: newDate,
      lastDate: firstDate < lastDate && newDate < lastDate ? lastDate : newDate,
    });
  const removeOverride = () =>
    form.saveChanges({
      body: { changes: listHoursChanges(clubs, toSelection(savedValues), undefined) },
    });
  return (
    <FormSheet
      title={t(`coachConsole.availability.${override ? 'overrides' : 'addOverride'}`)}
      form={form}
      disabledReason={clubIds.length > 0 ? undefined : t('coachConsole.availability.chooseClub')}
      onSubmit={() => form.saveChanges({})}
      onClose={onClose}
    >
      {clubs.length > 1 && (
        <SelectAllField
          {...form.bindField('clubIds')}
          label={t('coaches.clubs')}
          options={clubs.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <DateField
        {...form.bindField('firstDate')}
        label={t('coachConsole.availability.firstDate')}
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
        <Button label={t('coachConsole.availability.useWeekly')} onPress={removeOverride} />
      )}
    </FormSheet>
  );
}
