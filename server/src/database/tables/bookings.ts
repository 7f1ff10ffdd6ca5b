import type { CourtOrderKind } from '@padel/core/domain/orders.ts';
import type { Generated } from 'kysely';

export type ReservationKind = CourtOrderKind | 'block';

export type BookingTables = {
  reservations: {
    courtId: string;
    kind: ReservationKind;
    /** The id of the order or the court block. */
    ownerId: string;
    startsAt: Date;
    endsAt: Date;
    /** From this instant on the row counts as free. Null for a confirmed reservation. */
    holdExpiresAt: Date | null;
  };
  /** What a court booking adds to its order, whose lock also covers this row. */
  bookings: {
    id: string;
    clubId: string;
    courtId: string;
    source: 'app' | 'staff' | 'import';
    /** Visible only to staff. */
    note: string;
    tournamentId: string | null;
    /** The start that the last reminder named, so that a moved booking gets another. */
    remindedStartsAt: Date | null;
    /** Shared by the bookings of a weekly series. */
    seriesId: string | null;
    /** Counts the moves by its booker. */
    moveCount: Generated<number>;
  };
};
