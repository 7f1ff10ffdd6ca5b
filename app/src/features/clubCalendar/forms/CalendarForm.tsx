import type { CalendarDay } from '@padel/core/contract/clubCalendar.ts';
import type { BookingEntry } from '@padel/core/contract/clubCalendarBookings.ts';
import type { Customer } from '@padel/core/contract/customers.ts';
import type { Cell } from '../grid/gridLayout';
import { useClubBooking } from '../useClubBooking';
import { CourtBlockSheet } from './CourtBlockSheet';
import { MoveBookingSheet } from './MoveBookingSheet';
import { NewBookingSheet } from './NewBookingSheet';

type Drop = { booking: BookingEntry; target: Cell };

export type FormRequest =
  | { name: 'newBooking'; cell?: Cell; customer?: Customer }
  | ({ name: 'move' } & Drop)
  | { name: 'courtBlock' };

type CalendarFormProps = {
  day: CalendarDay;
  request: FormRequest;
  onClose: () => void;
  onCourtBlockCreated: (blockId: string) => void;
};

/** Follows the dropped booking, also if a colleague moves it to another day. */
function DroppedBookingSheet({
  booking,
  ...sheet
}: Drop & Pick<CalendarFormProps, 'day' | 'onClose'>) {
  const { clubId, date, entries } = sheet.day;
  const entry = entries
    .filter((item) => item.kind === 'booking')
    .find(({ id }) => id === booking.id);
  const { data } = useClubBooking(clubId, entry ? null : booking.id);
  return (
    <MoveBookingSheet {...sheet} mode="move" booking={data ?? { ...(entry ?? booking), date }} />
  );
}

/** The sheet that the grid or the header has opened. */
export function CalendarForm({ request, onCourtBlockCreated, ...sheet }: CalendarFormProps) {
  switch (request.name) {
    case 'newBooking':
      return <NewBookingSheet {...sheet} cell={request.cell} customer={request.customer} />;
    case 'move':
      return <DroppedBookingSheet {...sheet} booking={request.booking} target={request.target} />;
    case 'courtBlock':
      return <CourtBlockSheet {...sheet} onCreated={onCourtBlockCreated} />;
  }
}
