import type { CalendarDay } from '@padel/core/contract/clubCalendar.ts';
import { MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { GRID_STEP_MINUTES, LATEST_CLOSING_MINUTE } from '@padel/core/domain/openingHours.ts';
import { MAX_STAFF_BOOKING_MINUTES } from '@padel/core/domain/staffBookings.ts';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChipField } from '../../../ui/fields/Chip';
import { DateField } from '../../../ui/fields/DateField';
import type { BoundField, FieldProps } from '../../../ui/fields/Field';
import { SelectField } from '../../../ui/fields/Select';
import { Stepper } from '../../../ui/fields/Stepper';
import { TimeField } from '../../../ui/fields/TimeField';
import { Row, Stack } from '../../../ui/layout/Layout';
import { Text } from '../../../ui/Text';
import { useFormat } from '../../../ui/useFormat';
import type { Cell } from '../grid/gridLayout';

/** More chips would push the date and the time out of view. */
const MAX_COURT_CHIP_COUNT = 12;

/** A business date and any of the 48 half hours from 06:00 on it. */
export function DateTimeFields({
  date,
  time,
}: {
  date: FieldProps<string>;
  time: FieldProps<number>;
}) {
  return (
    <Row align="flex-start">
      <Stack isFlexible>
        <DateField {...date} />
      </Stack>
      <Stack style={styles.time}>
        <TimeField
          {...time}
          date={date.value}
          min={LATEST_CLOSING_MINUTE - MINUTES_PER_DAY}
          max={LATEST_CLOSING_MINUTE - GRID_STEP_MINUTES}
        />
      </Stack>
    </Row>
  );
}

type SlotFieldsProps = {
  courts: CalendarDay['courts'];
  value: Cell;
  onChange: (change: Partial<Cell>) => void;
  courtError: string | undefined;
  startError?: string;
};

export function SlotFields({ courts, value, onChange, courtError, startError }: SlotFieldsProps) {
  const { t } = useTranslation();
  const CourtField = courts.length > MAX_COURT_CHIP_COUNT ? SelectField : ChipField;
  return (
    <>
      <CourtField
        label={t('calendar.court')}
        options={courts.map(({ id, name, isArchived }) => ({
          value: id,
          label: name,
          isDisabled: isArchived,
        }))}
        value={value.courtId}
        onChange={(courtId) => onChange({ courtId })}
        error={courtError}
      />
      <DateTimeFields
        date={{
          label: t('common.date'),
          value: value.date,
          onChange: (date) => onChange({ date }),
        }}
        time={{
          label: t('calendar.start'),
          value: value.startMinute,
          onChange: (startMinute) => onChange({ startMinute }),
        }}
      />
      {startError ? (
        <Text role="alert" variant="caption" color="danger">
          {startError}
        </Text>
      ) : null}
    </>
  );
}

export function DurationField(field: BoundField<number>) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  return (
    <Stepper
      {...field}
      label={t('common.duration')}
      min={GRID_STEP_MINUTES}
      max={MAX_STAFF_BOOKING_MINUTES}
      step={GRID_STEP_MINUTES}
      formatValue={formatDuration}
    />
  );
}

const styles = StyleSheet.create({ time: { width: 112 } });
