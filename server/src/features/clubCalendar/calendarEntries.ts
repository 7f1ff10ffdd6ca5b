import type { CalendarEntry } from '@padel/core/contract/clubCalendar.ts';
import { CHARGE_KINDS } from '@padel/core/domain/billing/ledger.ts';
import { planReturns } from '@padel/core/domain/billing/payments.ts';
import type { TimeSpan } from '@padel/core/domain/dates.ts';
import { formatTimeSpan } from '@padel/core/domain/timeZones.ts';
import { isAnyOf } from '../../database/expressions.ts';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import type { Database } from '../../database/schema.ts';
import type { ReservationKind } from '../../database/tables/bookings.ts';
import { selectStudents } from '../classes/classRows.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { OVERPAID_LEDGER, selectChargeSum, selectReceivedSum } from '../ledger/readLedger.ts';
import { BOOKING_OCCUPANTS } from '../matches/seats/occupants.ts';
import { LATEST_PAYMENT } from '../payments/paymentView.ts';
import { ENTRY_COUNT } from '../tournaments/listTournaments.ts';
import { toBookingEntry } from './bookingRows.ts';
import { selectDeskOrders, toDeskOrder } from './deskOrders.ts';

export type Reservation = TimeSpan &
  Readonly<{ kind: ReservationKind; ownerId: string; courtId: string }>;

type OmitCourtTime<Entry> = Entry extends unknown
  ? Omit<Entry, 'courtId' | 'startsAt' | 'endsAt'>
  : never;
type Owner = OmitCourtTime<CalendarEntry>;
type OwnerParams = Readonly<{ ownerIds: readonly string[] }>;
type OwnerQuery = OwnerParams & Readonly<{ db: Database; now: Date }>;

const selectBookingsById = prepareQuery((db, bindParameter: ParameterBinder<OwnerParams>) =>
  selectDeskOrders(db)
    .innerJoin('bookings', 'bookings.id', 'orders.id')
    .select(['bookings.note', 'seriesId', 'tournamentId', LATEST_PAYMENT.as('payment')])
    .select([BOOKING_OCCUPANTS.as('players'), OVERPAID_LEDGER.as('ledger')])
    .where(isAnyOf('orders.id', bindParameter('ownerIds'))),
);

async function listBookingOwners({ db, ownerIds, now }: OwnerQuery): Promise<Owner[]> {
  const { rows } = await selectBookingsById(db, { ownerIds });
  return rows.map((row) => ({
    ...toBookingEntry(row, now),
    ...(row.players && { players: row.players }),
    ...(row.ledger && { pendingReturns: planReturns(row.ledger) }),
  }));
}

const selectLessonsById = prepareQuery((db, bindParameter: ParameterBinder<OwnerParams>) =>
  selectDeskOrders(db)
    .innerJoin('users as coach', 'coach.id', 'orders.coachId')
    .select([
      'coach.displayName as title',
      selectChargeSum(['court']).as('courtPriceTetri'),
      selectReceivedSum('operator').as('cardPaidTetri'),
    ])
    .where(isAnyOf('orders.id', bindParameter('ownerIds'))),
);

async function listLessonOwners({ db, ownerIds, now }: OwnerQuery): Promise<Owner[]> {
  const { rows } = await selectLessonsById(db, { ownerIds });
  return rows.map((row) => {
    const method = row.cardPaidTetri > 0 ? 'card' : 'cash';
    return {
      ...toDeskOrder(row, now),
      kind: 'lesson',
      title: row.title,
      courtPriceTetri: row.courtPriceTetri,
      lessonPayment:
        row.dueTetri === 0 && !row.isNoShow && row.status !== 'cancelled' ? method : null,
    };
  });
}

const selectClassesById = prepareQuery((db, bindParameter: ParameterBinder<OwnerParams>) =>
  selectDeskOrders(db)
    .innerJoin('classes', 'classes.id', 'orders.id')
    .select(['title', 'maxStudents', selectStudents({ hasTypedNames: true }).as('students')])
    .where(isAnyOf('orders.id', bindParameter('ownerIds'))),
);

async function listClassOwners({ db, ownerIds, now }: OwnerQuery): Promise<Owner[]> {
  const { rows } = await selectClassesById(db, { ownerIds });
  return rows.map((row) => ({
    ...toDeskOrder(row, now),
    kind: 'class',
    title: row.title || null,
    courtPriceTetri: row.priceTetri,
    students: row.students,
    playerCount: row.students.length,
    maxPlayers: row.maxStudents,
  }));
}

const selectTournamentsById = prepareQuery((db, bindParameter: ParameterBinder<OwnerParams>) =>
  selectDeskOrders(db)
    .innerJoin('tournaments', 'tournaments.id', 'orders.id')
    .select(['title', 'maxPlayers', ENTRY_COUNT.as('playerCount')])
    .select(selectChargeSum(CHARGE_KINDS).as('courtPriceTetri'))
    .where(isAnyOf('orders.id', bindParameter('ownerIds'))),
);

async function listTournamentOwners({ db, ownerIds, now }: OwnerQuery): Promise<Owner[]> {
  const { rows } = await selectTournamentsById(db, { ownerIds });
  return rows.map((row) => ({
    ...row,
    ...toDeskOrder(row, now),
    kind: 'tournament',
    title: row.title || null,
  }));
}

async function listCourtBlockOwners({ db, ownerIds }: OwnerQuery): Promise<Owner[]> {
  const courtBlocks = await db
    .selectFrom('courtBlocks')
    .select(['id', 'reason'])
    .where(isAnyOf('id', ownerIds))
    .execute();
  return courtBlocks.map((courtBlock) => ({ ...courtBlock, kind: 'block' }));
}

const OWNER_READERS = {
  booking: listBookingOwners,
  lesson: listLessonOwners,
  class: listClassOwners,
  tournament: listTournamentOwners,
  block: listCourtBlockOwners,
};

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
    for (const owner of await OWNER_READERS[kind]({ db, ownerIds, now }))
      ownerById.set(owner.id, owner);
  }
  return reservations.flatMap((reservation) => {
    const owner = ownerById.get(reservation.ownerId);
    return owner
      ? { ...owner, courtId: reservation.courtId, ...formatTimeSpan(reservation, club.timeZone) }
      : [];
  });
}
