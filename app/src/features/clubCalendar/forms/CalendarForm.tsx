import type { CalendarDay } from '@padel/core/contract/clubCalendar.ts';
import type { BookingEntry } from '@padel/core/contract/clubCalendarBookings.ts';
import type { Cell } from '../grid/gridLayout';
import { CourtBlockSheet } from './CourtBlockSheet';
import { MoveBookingSheet } from './MoveBookingSheet';
import { NewBookingSheet } from './NewBookingSheet';

export type FormRequest =
  | { name: 'newBooking'; cell?: Cell }
  | { name: 'move'; booking: BookingEntry; target: Cell }
  | { name: 'courtBlock' };

type CalendarFormProps = {
  day: CalendarDay;
  request: FormRequest;
  onClose: () => void;
  onCourtBlockCreated: (blockId: string) => void;
};

/** The sheet that the grid or the header has opened. */
export function CalendarForm({ request, onCourtBlockCreated, ...sheet }: CalendarFormProps) {
  switch (request.name) {
    case 'newBooking':
      return <NewBookingSheet {...sheet} cell={request.cell} />;
    case 'move':
      return (
        <MoveBookingSheet
          {...sheet}
          mode="move"
          booking={request.booking}
          target={request.target}
        />
      );
    case 'courtBlock':
      return <CourtBlockSheet {...sheet} onCreated={onCourtBlockCreated} />;
  }
}
