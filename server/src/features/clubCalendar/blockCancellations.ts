import type { Cancellation } from '@padel/core/contract/clubCalendar.ts';
import { previewCancellation } from '@padel/core/domain/billing/fees.ts';
import { MAX_BLOCK_DAYS } from '@padel/core/domain/calendarDay.ts';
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

export type BlockArea = TimeSpan & Readonly<{ courtIds: readonly string[] }>;

const CATEGORY_BY_KIND = {
  booking: 'bookings',
  lesson: 'lessons',
  tournament: 'tournaments',
} as const;

export function assertBlockArea(club: Club, area: BlockArea): void {
  assertHasCourts(club, area.courtIds);
  const durationMinutes = getDurationMinutes(area);
  if (durationMinutes <= 0 || durationMinutes > MAX_BLOCK_DAYS * MINUTES_PER_DAY)
    throw new ApiError('block_span_invalid', { field: 'endsAt', maxDays: MAX_BLOCK_DAYS });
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
  const started = db.selectFrom('tournaments').where('tournaments.startsAt', '<=', now);
  const rows = await started
    .select('tournaments.id')
    .where(isAnyOf('tournaments.id', ownerIds))
    .unionAll(
      started
        .innerJoin('bookings', 'bookings.tournamentId', 'tournaments.id')
        .select('bookings.id')
        .where(isAnyOf('bookings.id', ownerIds)),
    )
    .execute();
  return new Set(rows.map(({ id }) => id));
}

/** Returns the first reservation of each booking, lesson and tournament that a block would cancel. */
export async function listRevocableReservations(
  db: Database,
  area: BlockArea,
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

/** Returns those of `userIds` who have a channel on which this server can send a message. */
async function listReachableUsers(context: Context, userIds: readonly string[]) {
  const { db, clock, pushNotifier, telegramNotifier } = context;
  const users = await db
    .selectFrom('users')
    .select(['id', 'telegramId', 'mutedCategories'])
    .select((eb) =>
      eb
        .exists(
          eb
            .selectFrom('pushTokens')
            .innerJoin('sessions', 'sessions.id', 'pushTokens.sessionId')
            .select('token')
            .whereRef('sessions.userId', '=', 'users.id')
            .where('expiresAt', '>', clock.getTime()),
        )
        .as('hasPushToken'),
    )
    .where(isAnyOf('id', userIds))
    .execute();
  return users.filter(
    ({ hasPushToken, telegramId }) =>
      (pushNotifier && hasPushToken) || (telegramNotifier && telegramId),
  );
}

export async function toCancellations(
  context: Context,
  club: Club,
  reservations: readonly Reservation[],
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
  const users = await listReachableUsers(
    context,
    orders.flatMap(({ userId }) => userId ?? []),
  );
  const userById = new Map(users.map((user) => [user.id, user]));
  const orderById = new Map(orders.map((order) => [order.id, order]));
  return entries.map((entry) => {
    const order = orderById.get(entry.id);
    const user = order?.userId && userById.get(order.userId);
    return {
      entry,
      courtName: getCourt(club, entry.courtId).name,
      needsCall: !user || user.mutedCategories.includes(CATEGORY_BY_KIND[entry.kind]),
      returns: order ? previewCancellation(order, { ...order, isFree: true }).returns : [],
    };
  });
}
