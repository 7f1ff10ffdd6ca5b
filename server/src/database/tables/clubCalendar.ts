import type { Displacement } from '@padel/core/contract/clubCalendar.ts';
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
  /** The rows of a court block in `reservations` are derived from its courts and its span. */
  courtBlocks: {
    id: string;
    clubId: string;
    reason: string;
    /** The courts from which it has not been removed. */
    courtIds: string[];
    startsAt: Date;
    endsAt: Date;
    createdBy: string;
    createdAt: Date;
  };
  /** The first reservation of each booking, lesson and tournament that a court block displaced. It outlasts the block's removal. */
  revokedReservations: {
    blockId: string;
    kind: ReservationKind;
    ownerId: string;
    courtId: string;
    startsAt: Date;
    endsAt: Date;
    outcome: Displacement['outcome'];
    targetCourtId: string | null;
    /** The message that told the customer, if there was one. */
    notificationId: number | null;
  };
};
