import type { CalendarEntry } from '@padel/core/contract/clubCalendar.ts';
import { useState } from 'react';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useParamsUpdater } from '../../screenPaths/useAppNavigation';

/** The kind `order` is for one that has left the calendar, such as a cancelled lesson. */
export type Selection = { kind: CalendarEntry['kind'] | 'order'; id: string };

/** Returns the entry whose details are open, and its setter. A booking's id is part of the URL. */
export function useSelection(bookingId: string | undefined) {
  const updateParams = useParamsUpdater<ScreenProps<'ClubConsole'>>();
  const [otherSelection, setOtherSelection] = useState<Selection>();
  const selection: Selection | undefined = bookingId
    ? { kind: 'booking', id: bookingId }
    : otherSelection;

  function selectEntry(entry: Selection | undefined) {
    const isBooking = entry?.kind === 'booking';
    updateParams({ bookingId: isBooking ? entry.id : undefined });
    setOtherSelection(isBooking ? undefined : entry);
  }
  return [selection, selectEntry] as const;
}
