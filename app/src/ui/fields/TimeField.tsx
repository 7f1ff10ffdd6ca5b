import { formatMinuteOfDay, MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { LATEST_CLOSING_MINUTE, listGridMinutes } from '@padel/core/domain/openingHours.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../overlays/Sheet';
import { ChipField } from './Chip';
import { type FieldProps, PickerField } from './Field';

const DAY_PARTS = [
  { name: 'morning', start: 0, end: 720 },
  { name: 'afternoon', start: 720, end: 1080 },
  { name: 'evening', start: 1080, end: MINUTES_PER_DAY },
  { name: 'afterMidnight', start: MINUTES_PER_DAY, end: LATEST_CLOSING_MINUTE + 1 },
] as const;

/** Picks a time on the 30-minute grid, in minutes from the business date's midnight. Both bounds are included. */
export function TimeField({
  value,
  onChange,
  min = 360,
  max = 1560,
  ...frame
}: FieldProps<number> & { min?: number; max?: number }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectMinute(minute: number) {
    setIsOpen(false);
    onChange(minute);
  }
  return (
    <>
      <PickerField
        {...frame}
        valueText={formatMinuteOfDay(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={frame.label} onClose={() => setIsOpen(false)}>
          {DAY_PARTS.map((part) => {
            const options = listGridMinutes(part)
              .filter((minute) => min <= minute && minute <= max)
              .map((minute) => ({ value: minute, label: formatMinuteOfDay(minute) }));
            return (
              options.length > 0 && (
                <ChipField
                  key={part.name}
                  label={t(`dayParts.${part.name}`)}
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
