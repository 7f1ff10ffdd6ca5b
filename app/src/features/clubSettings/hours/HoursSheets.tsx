import { addDays } from '@padel/core/domain/dates.ts';
import type { Interval } from '@padel/core/domain/intervals.ts';
import {
  findWeekdayHours,
  type OverrideRange,
  pickOverrides,
} from '@padel/core/domain/openingHours.ts';
import { formatIntervals } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { DayHoursField } from '../../../components/fields/DayHoursField';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/feedback/Notice';
import type { BoundField } from '../../../ui/fields/Field';
import { WeekdaysField } from '../../../ui/fields/WeekdaysField';
import { FormSheet } from '../../../ui/overlays/FormSheet';
import { DateRangeFields } from '../DateRangeFields';
import type { SettingsSheetProps } from '../useClubSettings';
import { useScheduleForm } from '../useScheduleForm';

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

function ReplacedHoursNotice({ dailyHours }: { dailyHours: readonly Interval[][] }) {
  const { t } = useTranslation();
  const texts = new Set(
    dailyHours.map((intervals) => formatIntervals(intervals) || t('courts.closed')),
  );
  if (texts.size === 0) return null;
  return (
    <Notice
      tone="warning"
      message={t('clubSettings.replaces', { value: [...texts].join(' / ') })}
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
  const form = useScheduleForm(
    'PATCH /clubs/:clubId/weekly-hours',
    { weekdayIndexes, intervals },
    { club, onClose },
  );
  const weekdayHours = form.values.weekdayIndexes.map(
    (index) => form.seenClub.weeklyHours[index] ?? [],
  );
  const body = { ...form.values, expected: { weekdayHours } };
  return (
    <FormSheet
      title={t('courts.openingHours')}
      form={form}
      onSubmit={() => form.submitForm({ params: { clubId: club.id }, body })}
      onClose={onClose}
    >
      {form.wasRefused && <ReplacedHoursNotice dailyHours={weekdayHours} />}
      <WeekdaysField {...form.bindField('weekdayIndexes')} />
      <OpeningHoursField {...form.bindField('intervals')} />
    </FormSheet>
  );
}

/** Gives each date of a range the same hours. The range replaces `override`. */
export function OverrideSheet({
  club,
  override,
  onClose,
}: SettingsSheetProps & { override?: OverrideRange }) {
  const { t } = useTranslation();
  const tomorrow = addDays(club.businessDate, 1);
  const form = useScheduleForm(
    'PUT /clubs/:clubId/hours-overrides/:date',
    override ?? { firstDate: tomorrow, lastDate: tomorrow, intervals: [] },
    { club, onClose },
  );
  const { values } = form;
  const pickReplacedOverrides = (range: OverrideRange) =>
    pickOverrides(form.seenClub.hoursByDate, [range, override ?? range]);
  const saveRange = (range: OverrideRange, intervals: Interval[] | null) =>
    form.submitForm({
      params: { clubId: club.id, date: range.firstDate },
      body: {
        intervals,
        lastDate: range.lastDate,
        replacedPeriod: override ?? range,
        expected: { hoursByDate: pickReplacedOverrides(range) },
      },
    });
  return (
    <FormSheet
      title={t(override ? 'clubSettings.hours.overrides' : 'clubSettings.hours.addOverride')}
      form={form}
      onSubmit={() => saveRange(values, values.intervals)}
      onClose={onClose}
    >
      {(!override || form.isDirty || form.wasRefused) && (
        <ReplacedHoursNotice dailyHours={Object.values(pickReplacedOverrides(values))} />
      )}
      <DateRangeFields
        businessDate={club.businessDate}
        value={values}
        onChange={form.updateValues}
      />
      <OpeningHoursField {...form.bindField('intervals')} />
      {override && (
        <Button
          label={t('clubSettings.hours.useWeekly')}
          onPress={() => saveRange(override, null)}
        />
      )}
    </FormSheet>
  );
}
