import type { CalendarEntry } from '@padel/core/contract/clubCalendar.ts';
import { CHARGE_KINDS, splitAmountDue } from '@padel/core/domain/billing/ledger.ts';
import type { TimeSpan } from '@padel/core/domain/dates.ts';
import { deriveOrderStatus } from '@padel/core/domain/orders.ts';
import { formatTimeSpan } from '@padel/core/domain/timeZones.ts';
import { isAnyOf } from '../../database/expressions.ts';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import type { Database } from '../../database/schema.ts';
import type { ReservationKind } from '../../database/tables/bookings.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { selectChargeSum, selectReceivedSum } from '../ledger/readLedger.ts';
import { selectLessons } from '../lessons/lessonViews.ts';
import { selectOrders } from '../orders/orderRows.ts';
import { CUSTOMER_COLUMNS, getDeskAmounts, toOrderCustomer } from '../orders/orderState.ts';
import { ENTRY_COUNT } from '../tournaments/listTournaments.ts';
import { selectClubBookings, toBookingEntry } from './bookingRows.ts';

export type Reservation = TimeSpan &
  Readonly<{ kind: ReservationKind; ownerId: string; courtId: string }>;

type OmitCourtTime<Entry> = Entry extends unknown
  ? Omit<Entry, 'courtId' | 'startsAt' | 'endsAt'>
  : never;
type Owner = OmitCourtTime<CalendarEntry>;
type OwnerQuery = Readonly<{ db: Database; club: Club; ownerIds: readonly string[]; now: Date }>;

const selectBookingsById = prepareQuery(
  (db, bindParameter: ParameterBinder<{ ownerIds: readonly string[] }>) =>
    selectClubBookings(db).where(isAnyOf('orders.id', bindParameter('ownerIds'))),
);

async function listBookingOwners({ db, club, ownerIds, now }: OwnerQuery): Promise<Owner[]> {
  const { rows } = await selectBookingsById(db, { ownerIds });
  return rows.map((row) => toBookingEntry(row, club, now));
}

const selectLessonsById = prepareQuery(
  (db, bindParameter: ParameterBinder<{ ownerIds: readonly string[] }>) =>
    selectLessons(db)
      .select(selectReceivedSum('club').as('deskPaidTetri'))
      .where(isAnyOf('orders.id', bindParameter('ownerIds'))),
);

async function listLessonOwners({ db, ownerIds, now }: OwnerQuery): Promise<Owner[]> {
  const { rows } = await selectLessonsById(db, { ownerIds });
  return rows.map((row) => {
    const method = row.payment?.status === 'paid' ? 'card' : 'cash';
    return {
      ...toOrderCustomer(row),
      ...getDeskAmounts(row, now),
      ...deriveOrderStatus(row, now),
      kind: 'lesson',
      isNoShow: row.isNoShow,
      id: row.id,
      title: row.coach.displayName,
      courtPriceTetri: row.priceTetri - row.coachPriceTetri,
      deskPaidTetri: row.deskPaidTetri,
      lessonPayment:
        row.dueTetri === 0 && !row.isNoShow && row.status !== 'cancelled' ? method : null,
    };
  });
}

async function listTournamentOwners({ db, ownerIds, now }: OwnerQuery): Promise<Owner[]> {
  const rows = await selectOrders(db)
    .innerJoin('tournaments', 'tournaments.id', 'orders.id')
    .select([...CUSTOMER_COLUMNS, 'title', 'maxPlayers', ENTRY_COUNT.as('playerCount')])
    .select([
      selectChargeSum(CHARGE_KINDS).as('courtPriceTetri'),
      selectReceivedSum('club').as('deskPaidTetri'),
    ])
    .where(isAnyOf('orders.id', ownerIds))
    .execute();
  return rows.map((row) => ({
    ...row,
    ...splitAmountDue(row.dueTetri),
    ...deriveOrderStatus(row, now),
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
    for (const owner of await OWNER_READERS[kind]({ db, club, ownerIds, now }))
      ownerById.set(owner.id, owner);
  }
  return reservations.flatMap((reservation) => {
    const owner = ownerById.get(reservation.ownerId);
    return owner
      ? { ...owner, courtId: reservation.courtId, ...formatTimeSpan(reservation, club.timeZone) }
      : [];
  });
}
