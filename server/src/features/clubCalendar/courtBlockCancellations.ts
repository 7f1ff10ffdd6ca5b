import type { Cancellation } from '@padel/core/contract/clubCalendar.ts';
import { previewCancellation } from '@padel/core/domain/billing/fees.ts';
import { MAX_COURT_BLOCK_DAYS } from '@padel/core/domain/calendarDay.ts';
import { getDurationMinutes, MINUTES_PER_DAY, type TimeSpan } from '@padel/core/domain/dates.ts';
import type { Context } from '../../context.ts';
import { isAnyOf } from '../../database/expressions.ts';
import type { Database } from '../../database/schema.ts';
import { ApiError } from '../../http/ApiError.ts';
import { assertHasCourts, type Club, getCourt } from '../clubs/clubSnapshots.ts';
import { LEDGER_SELECTIONS } from '../ledger/readLedger.ts';
import { selectOrders } from '../orders/orderRows.ts';
import { listReservations } from '../reservations/readReservations.ts';
import { type Reservation, toCalendarEntries } from './calendarEntries.ts';
import type { ContactStateByOrderId } from './callList.ts';

export type CourtBlockArea = TimeSpan & Readonly<{ courtIds: readonly string[] }>;

export function assertCourtBlockArea(club: Club, area: CourtBlockArea): void {
  assertHasCourts(club, area.courtIds);
  const durationMinutes = getDurationMinutes(area);
  if (durationMinutes <= 0 || durationMinutes > MAX_COURT_BLOCK_DAYS * MINUTES_PER_DAY)
    throw new ApiError('block_span_invalid', { field: 'endsAt', maxDays: MAX_COURT_BLOCK_DAYS });
}

/**
 * Returns those of `ownerIds` that are a started tournament or a booking linked to one.
 * These divide a tournament's time between them, so their own start times may still be ahead.
 */
async function listOwnerIdsInPlay(
  db: Database,
  ownerIds: readonly string[],
  now: Date,
): Promise<Set<string>> {
  const startedTournaments = db.selectFrom('tournaments').where('tournaments.startsAt', '<=', now);
  const rows = await startedTournaments
    .select('tournaments.id')
    .where(isAnyOf('tournaments.id', ownerIds))
    .unionAll(
      startedTournaments
        .innerJoin('bookings', 'bookings.tournamentId', 'tournaments.id')
        .select('bookings.id')
        .where(isAnyOf('bookings.id', ownerIds)),
    )
    .execute();
  return new Set(rows.map(({ id }) => id));
}

/** Returns the first reservation of each booking, lesson and tournament that a court block would cancel. */
export async function listRevocableReservations(
  db: Database,
  area: CourtBlockArea,
  now: Date,
): Promise<Reservation[]> {
  const reservations = await listReservations(db, area.courtIds, area, now);
  const groupByOwnerId = Map.groupBy(reservations, ({ ownerId }) => ownerId);
  const idsInPlay = await listOwnerIdsInPlay(db, [...groupByOwnerId.keys()], now);
  return [...groupByOwnerId.values()]
    .flatMap((group) => group.slice(0, 1))
    .filter(
      ({ kind, ownerId, startsAt }) =>
        kind !== 'block' && startsAt > now && !idsInPlay.has(ownerId),
    )
    .map(({ holdExpiresAt, ...reservation }) => reservation);
}

export async function toCancellations(
  context: Context,
  club: Club,
  reservations: readonly Reservation[],
  contactStateByOrderId: ContactStateByOrderId,
): Promise<Cancellation[]> {
  const allEntries = await toCalendarEntries(
    context.db,
    club,
    reservations,
    context.clock.getTime(),
  );
  const entries = allEntries.filter((entry) => entry.kind !== 'block');
  const orders = await selectOrders(context.db)
    .select(LEDGER_SELECTIONS)
    .where(
      isAnyOf(
        'orders.id',
        entries.map(({ id }) => id),
      ),
    )
    .execute();
  const orderById = new Map(orders.map((order) => [order.id, order]));
  return entries.map((entry) => {
    const order = orderById.get(entry.id);
    return {
      entry,
      courtName: getCourt(club, entry.courtId).name,
      ...(contactStateByOrderId.get(entry.id) ?? { needsCall: true, isSending: false }),
      returns: order ? previewCancellation(order, { ...order, isFree: true }).returns : [],
    };
  });
}
