import type { CalendarEntry } from '@padel/core/contract/clubCalendar.ts';
import type { TimeSpan } from '@padel/core/domain/dates.ts';
import { formatTimeSpan } from '@padel/core/domain/timeZones.ts';
import { isAnyOf } from '../../database/expressions.ts';
import { type Bind, prepareQuery } from '../../database/prepareQuery.ts';
import type { Database } from '../../database/schema.ts';
import type { ReservationKind } from '../../database/tables/bookings.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { listLessonDetails } from '../coaches/reservationDetails.ts';
import { listTournamentDetails } from '../tournaments/reservationDetails.ts';
import { selectBookingDetails, toBookingDetails } from './bookingRows.ts';

export type Reservation = TimeSpan &
  Readonly<{ kind: ReservationKind; ownerId: string; courtId: string }>;

type OmitCourtTime<Entry> = Entry extends unknown
  ? Omit<Entry, 'courtId' | 'startsAt' | 'endsAt'>
  : never;
type Owner = OmitCourtTime<CalendarEntry>;

const selectBookingsById = prepareQuery((db, bind: Bind<{ ownerIds: readonly string[] }>) =>
  selectBookingDetails(db).where(isAnyOf('bookings.id', bind('ownerIds'))),
);

async function listOwners(
  db: Database,
  { kind, ownerIds }: { kind: ReservationKind; ownerIds: readonly string[] },
  now: Date,
): Promise<Owner[]> {
  if (kind === 'booking') {
    const { rows } = await selectBookingsById(db, { ownerIds });
    return rows.map((row) => toBookingDetails(row, now));
  }
  if (kind === 'block') {
    const blocks = await db
      .selectFrom('courtBlocks')
      .select(['id', 'reason'])
      .where(isAnyOf('id', ownerIds))
      .execute();
    return blocks.map((block) => ({ ...block, kind }));
  }
  return kind === 'lesson' ? listLessonDetails(db, ownerIds) : listTournamentDetails(db, ownerIds);
}

/** Describes each of `reservations`, in their order, with one query per kind that occurs. */
export async function toCalendarEntries(
  db: Database,
  club: Club,
  reservations: readonly Reservation[],
  now: Date,
): Promise<CalendarEntry[]> {
  const ownerById = new Map<string, Owner>();
  for (const [kind, group] of Map.groupBy(reservations, (reservation) => reservation.kind)) {
    const ownerIds = group.map(({ ownerId }) => ownerId);
    for (const owner of await listOwners(db, { kind, ownerIds }, now))
      ownerById.set(owner.id, owner);
  }
  return reservations.flatMap((reservation) => {
    const owner = ownerById.get(reservation.ownerId);
    return owner
      ? { ...owner, courtId: reservation.courtId, ...formatTimeSpan(reservation, club.timeZone) }
      : [];
  });
}
