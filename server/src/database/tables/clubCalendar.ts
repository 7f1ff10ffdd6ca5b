import type { Displacement } from '@padel/core/contract/clubCalendar.ts';
import type { ReservationKind } from './bookings.ts';

export type ClubCalendarTables = {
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
  };
};
