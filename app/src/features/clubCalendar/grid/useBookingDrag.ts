import type { CalendarDay, CalendarEntry } from '@padel/core/contract/clubCalendar.ts';
import type { BookingEntry } from '@padel/core/contract/clubCalendarBookings.ts';
import { isMovable } from '@padel/core/domain/staffBookings.ts';
import { useRef, useState } from 'react';
import { type GestureResponderEvent, Platform, type ViewProps } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useIsWide } from '../../../ui/theme';
import { type Cell, getRowInterval, getRowMinute, type Grid } from './gridLayout';

export type Drag = Readonly<{
  booking: BookingEntry;
  court: CalendarDay['courts'][number];
  rowIndex: number;
}>;

/** The coordinates are relative to the grid's content, so they hold while it scrolls. */
type DragOrigin = { x: number; y: number; isMouse: boolean; booking?: BookingEntry };

function clampIndex(index: number, itemCount: number): number {
  return Math.max(0, Math.min(itemCount - 1, Math.round(index)));
}

/** Drags bookings between cells in a desktop browser. On a phone the same gesture scrolls. */
export function useBookingDrag(
  { day, cellSize }: Grid,
  onDrop: (booking: BookingEntry, target: Cell) => void,
) {
  const isEnabled = useIsWide() && Platform.OS === 'web';
  const originRef = useRef<DragOrigin>(undefined);
  const [drag, setDrag] = useState<Drag>();

  /** Returns `undefined` unless a booking is pressed and is nearer to another cell than to its own. */
  function locateDrag({ nativeEvent }: GestureResponderEvent): Drag | undefined {
    if (!originRef.current?.booking) return undefined;
    const { booking, x, y } = originRef.current;
    const ownRowIndex = getRowInterval(day, booking).start;
    const ownColumnIndex = day.courts.findIndex(({ id }) => id === booking.courtId);
    const rowOffset = ownRowIndex + (nativeEvent.locationY - y) / cellSize.height;
    const columnOffset = ownColumnIndex + (nativeEvent.locationX - x) / cellSize.width;
    const rowIndex = clampIndex(rowOffset, day.rows.length);
    const court = day.courts[clampIndex(columnOffset, day.courts.length)];
    const hasMoved = court?.id !== booking.courtId || rowIndex !== ownRowIndex;
    return court && hasMoved ? { booking, court, rowIndex } : undefined;
  }

  // The whole grid follows the gesture, because a fast pointer leaves the entry in its first move.
  const gridProps: ViewProps = {
    onStartShouldSetResponderCapture: ({ nativeEvent }) => {
      const isMouse = 'type' in nativeEvent && nativeEvent.type === 'mousedown';
      originRef.current = { x: nativeEvent.locationX, y: nativeEvent.locationY, isMouse };
      return false;
    },
    onMoveShouldSetResponderCapture: (event) => locateDrag(event) !== undefined,
    onResponderMove: (event) => setDrag(locateDrag(event)),
    // A wheel scrolls to a distant cell during a drag. A finger that scrolls is not dragging.
    onResponderTerminationRequest: () => !originRef.current?.isMouse,
    onResponderTerminate: () => setDrag(undefined),
    onResponderRelease: (event) => {
      const target = locateDrag(event);
      setDrag(undefined);
      if (!target) return;
      const startMinute = getRowMinute(day, target.rowIndex);
      onDrop(target.booking, { courtId: target.court.id, date: day.date, startMinute });
    },
  };

  const recordPress = useLatestCallback((entry: CalendarEntry) => {
    if (originRef.current && isEnabled && entry.kind === 'booking' && isMovable(entry))
      originRef.current.booking = entry;
  });
  return { drag, gridProps, recordPress };
}
