import type { BookingHistoryEntry } from '@padel/core/contract/clubCalendarBookings.ts';
import type { Generated } from 'kysely';
import type { ReservationKind } from './bookings.ts';

export type ClubCalendarTables = {
  /** Changes by staff. A booking's creation and cancellation are columns of `orders`. */
  bookingChanges: {
    id: Generated<number>;
    bookingId: string;
    actorId: string;
    action: BookingHistoryEntry['action'];
    /** Values for the translation. Never a person's name or phone number. */
    params: BookingHistoryEntry['params'];
    createdAt: Date;
  };
  /** The span is the requested one. The court block's rows in `reservations` hold the time that it occupies. */
  courtBlocks: {
    id: string;
    clubId: string;
    reason: string;
    startsAt: Date;
    endsAt: Date;
    createdBy: string;
    createdAt: Date;
  };
  /** The first reservation of each booking, lesson and tournament that a court block cancelled. */
  revokedReservations: {
    blockId: string;
    kind: ReservationKind;
    ownerId: string;
    courtId: string;
    startsAt: Date;
    endsAt: Date;
    /** The message that told the customer, if there was one. */
    notificationId: number | null;
  };
};
