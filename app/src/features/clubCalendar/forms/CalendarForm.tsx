import type { BookingEntry } from '@padel/core/contract/clubBookings.ts';
import type { CalendarDay } from '@padel/core/contract/clubCalendar.ts';
import type { Cell } from '../grid/gridLayout';
import { CourtBlockSheet } from './CourtBlockSheet';
import { MoveBookingSheet } from './MoveBookingSheet';
import { NewBookingSheet } from './NewBookingSheet';

export type FormRequest =
  | { name: 'newBooking'; cell?: Cell }
  | { name: 'move'; booking: BookingEntry; target: Cell }
  | { name: 'block' };

type CalendarFormProps = {
  day: CalendarDay;
  request: FormRequest;
  onClose: () => void;
  onBlockCreated: (blockId: string) => void;
};

/** The sheet that the grid or the header has opened. */
export function CalendarForm({ request, onBlockCreated, ...sheet }: CalendarFormProps) {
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
    case 'block':
      return <CourtBlockSheet {...sheet} onCreated={onBlockCreated} />;
  }
}
