import { buildTimestamp, formatMinuteOfDay, MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import {
  GRID_STEP_MINUTES,
  LATEST_CLOSING_MINUTE,
  listGridMinutes,
} from '@padel/core/domain/openingHours.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../overlays/Sheet';
import { useFormat } from '../useFormat';
import { ChipField } from './Chip';
import { type FieldProps, PickerField } from './Field';

const NIGHT_END_MINUTE = LATEST_CLOSING_MINUTE - MINUTES_PER_DAY;
const WHOLE_DAY_RANGE = MINUTES_PER_DAY - GRID_STEP_MINUTES;

const DAY_PARTS = [
  { name: 'night', start: 0, end: NIGHT_END_MINUTE },
  { name: 'morning', start: NIGHT_END_MINUTE, end: 720 },
  { name: 'afternoon', start: 720, end: 1080 },
  { name: 'evening', start: 1080, end: MINUTES_PER_DAY },
  { name: 'afterMidnight', start: MINUTES_PER_DAY, end: LATEST_CLOSING_MINUTE + 1 },
] as const;

type TimeFieldProps = FieldProps<number> & {
  /** The business date, whose nights are then named. Weekly hours have none. */
  date?: string;
  min?: number;
  max?: number;
};

/** Shifts a whole day's bounds to the night of `value`, so that 01:00 changes to 01:30 of the same night. */
function alignBounds(min: number, max: number, value: number) {
  if (max - min !== WHOLE_DAY_RANGE || (min <= value && value <= max)) return { min, max };
  const alignedMin = value < min ? 0 : NIGHT_END_MINUTE;
  return { min: alignedMin, max: alignedMin + WHOLE_DAY_RANGE };
}

/** Picks a time on the 30-minute grid, in minutes from the business date's midnight. Both bounds are included. */
export function TimeField({
  value,
  onChange,
  date,
  min = NIGHT_END_MINUTE,
  max = 1560,
  ...frame
}: TimeFieldProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { formatNight } = useFormat();
  const findNight = (minute: number) =>
    date ? formatNight(buildTimestamp(date, minute, 0)) : undefined;
  const bounds = alignBounds(min, max, value);

  function selectMinute(minute: number) {
    setIsOpen(false);
    onChange(minute);
  }
  return (
    <>
      <PickerField
        {...frame}
        hint={findNight(value) ?? frame.hint}
        valueText={formatMinuteOfDay(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={frame.label} onClose={() => setIsOpen(false)}>
          {DAY_PARTS.map((part) => {
            const options = listGridMinutes(part)
              .filter((minute) => bounds.min <= minute && minute <= bounds.max)
              .map((minute) => ({ value: minute, label: formatMinuteOfDay(minute) }));
            return (
              options.length > 0 && (
                <ChipField
                  key={part.name}
                  label={findNight(part.start) ?? t(`dayParts.${part.name}`)}
                  options={options}
                  value={value}
                  onChange={selectMinute}
                />
              )
            );
          })}
        </Sheet>
      )}
    </>
  );
}
