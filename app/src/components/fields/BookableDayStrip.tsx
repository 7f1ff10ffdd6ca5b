import type { BookableDates } from '@padel/core/contract/availability.ts';
import { addDays } from '@padel/core/domain/dates.ts';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useToday } from '../../api/account';
import { DayStrip } from '../../ui/fields/DayStrip';

const DEFAULT_HORIZON_DAYS = 14;

type BookableDayStripProps = {
  bookableDates: BookableDates | undefined;
  /** Undefined means today. */
  value: string | undefined;
  onChange: (date: string | undefined) => void;
  children?: ReactNode;
};

/** Keeps the last known `bookableDates` while the next date loads. */
export function BookableDayStrip({
  bookableDates,
  value,
  onChange,
  children,
}: BookableDayStripProps) {
  const today = useToday();
  const [knownDates, setKnownDates] = useState(bookableDates);
  if (bookableDates && bookableDates !== knownDates) setKnownDates(bookableDates);
  const dates = knownDates ?? { today, lastDate: addDays(today, DEFAULT_HORIZON_DAYS) };

  // An old link, or a screen left open overnight, has a date that is no longer offered.
  const isPast = Boolean(bookableDates && value && value < bookableDates.firstDate);
  const selectToday = useEffectEvent(() => onChange(undefined));
  useEffect(() => {
    if (isPast) selectToday();
  }, [isPast]);
  return (
    <DayStrip
      {...dates}
      // Stored data may be from an earlier day.
      today={dates.today < today ? today : dates.today}
      value={value ?? dates.today}
      onChange={(date) => onChange(date === dates.today ? undefined : date)}
    >
      {children}
    </DayStrip>
  );
}
