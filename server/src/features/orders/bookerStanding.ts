import { getDurationMinutes } from '@padel/core/domain/dates.ts';
import {
  type BookerStanding,
  CHECKOUT_KINDS,
  findOrderRefusal,
  type ProposedOrder,
} from '@padel/core/domain/orderLimits.ts';
import type { Refusal } from '@padel/core/domain/refusals.ts';
import { parseEnum } from '@padel/core/enums.ts';
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';
import type { QueryContext } from '../../context.ts';
import { countMatchingRows, type Operand, selectValue } from '../../database/expressions.ts';
import {
  getOnlyRow,
  type ParameterBinder,
  prepareQueryVariants,
} from '../../database/prepareQuery.ts';
import type { Database } from '../../database/schema.ts';
import type { OrderRow } from '../../orderHandlers.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { isUserBanned } from '../customers/bans.ts';
import { selectPlayerDiscount } from '../customers/discounts.ts';
import { type CustomerOwner, getOwnerId } from '../customers/findOrCreateCustomer.ts';
import { selectSpendableCredit } from '../ledger/readCredit.ts';
import { HAS_CLUB_CHARGE, HAS_ENTRIES } from '../ledger/readLedger.ts';
import { selectCheckoutWaitMinutes } from '../payments/checkoutLimit.ts';
import { isCreatedInLastDay } from '../users/dailyLimits.ts';
import { hasTrait, isInForce } from './orderRows.ts';

/** An order that costs nothing counts too, or a player could reserve every free court. */
export const IS_NOT_FULLY_PAID = sql<SqlBool>`(due_tetri > 0 or not ${HAS_ENTRIES})`;

/** The club's staff and its trusted customers are outside the unpaid and tournament limits. */
export function selectIsExempt(
  clubId: Operand<string>,
  userId: Operand<string>,
): RawBuilder<boolean> {
  const isUserAtClub = sql`club_id = ${clubId} and user_id = ${userId}`;
  return sql`(exists (select from club_staff where ${isUserAtClub})
    or exists (select from customers where ${isUserAtClub} and is_trusted))`;
}

export function isExemptFromLimits(db: Database, clubId: string, userId: string): Promise<boolean> {
  return selectValue(db, selectIsExempt(clubId, userId));
}

type StandingParams = {
  clubId: string;
  ownerId: string | null;
  userId: string;
  orderId: string | null;
  now: Date;
};

function sumMinutes(condition: Expression<unknown>) {
  return sql`coalesce(sum(date_part('epoch', ends_at - starts_at) / 60) filter (where ${condition}), 0)`;
}

/** Matches the rows of `table` that count. An order of the last day cannot start before that day. */
function isCounted(
  table: 'orders' | 'tournaments',
  bindParameter: ParameterBinder<StandingParams>,
) {
  const dayAgo = sql`${bindParameter('now')}::timestamptz - interval '24 hours'`;
  // The indexes by booker and by coach each end in one of the two times.
  return sql`starts_at > ${dayAgo} and ends_at > ${dayAgo} and id is distinct from ${bindParameter('orderId')}
    and not ${selectIsExempt(sql.ref(`${table}.clubId`), bindParameter('userId'))}`;
}

function selectOrderUsage(
  bindParameter: ParameterBinder<StandingParams>,
): RawBuilder<BookerStanding['orders']> {
  const isUnpaid = sql`starts_at > ${bindParameter('now')} and submitted_at is not null
    and ${isInForce(bindParameter('now'))} and ${IS_NOT_FULLY_PAID}`;
  return sql`(select json_build_object(
      'clubUnpaidCount', ${countMatchingRows(sql`club_id = ${bindParameter('clubId')}`, hasTrait('countsInClubLimit'), isUnpaid)},
      'unpaidMinutes', ${sumMinutes(sql`${hasTrait('countsInHoursLimit')} and ${isUnpaid}`)},
      'unpaidEnrollmentCount', ${countMatchingRows(sql`kind = 'enrollment'`, isUnpaid)},
      'dailyCount', ${countMatchingRows(isCreatedInLastDay(bindParameter('now')))})
    from orders where booker_id = ${bindParameter('userId')} and ${isCounted('orders', bindParameter)})`;
}

/**
 * Paid lessons count too, since the coach can record any as paid in cash. A class counts even without
 * a court, since it is listed.
 */
function selectCoachingUsage(
  bindParameter: ParameterBinder<StandingParams>,
  kind: 'lesson' | 'class',
): RawBuilder<BookerStanding['coaching']> {
  const isUpcoming = sql`starts_at > ${bindParameter('now')} and status = 'confirmed'`;
  // "is true" keeps the planner from the partial index of all clubs' orders that have no booker.
  return sql`(select json_build_object(
      'totalMinutes', ${sumMinutes(sql`${isUpcoming} and (kind = 'class' or ${HAS_CLUB_CHARGE})`)},
      'dailyCount', ${countMatchingRows(isCreatedInLastDay(bindParameter('now')))})
    from orders where coach_id = ${bindParameter('userId')} and kind = ${sql.lit(kind)}
      and (booker_id is null) is true and ${isCounted('orders', bindParameter)})`;
}

/**
 * Sums the coach's lapsed classes since one last used a court, within 90 days. A class lapses when it
 * releases its court in its last 48 hours: below its minimum, or by its coach while it had no student.
 * One that is cancelled within an hour of its creation is a corrected mistake.
 */
export function selectLapsedClassMinutes(
  coachId: Operand<string>,
  now: Operand<Date>,
): RawBuilder<number> {
  const recentClasses = sql`orders join classes using (id)
    where coach_id = ${coachId} and kind = 'class' and court_id is not null
      and starts_at > ${now}::timestamptz - interval '90 days'`;
  const hasLapsed = sql`cancelled_at > greatest(starts_at - interval '48 hours', created_at + interval '1 hour')
    and (cancellation_reason = 'below_minimum' or cancellation_reason = 'player'
      and not exists (select from enrollments where class_id = orders.id))
    and not ${selectIsExempt(sql.ref('orders.clubId'), coachId)}`;
  return sql`(select ${sumMinutes(hasLapsed)} from ${recentClasses} and starts_at > (
    select coalesce(max(starts_at), '-infinity') from ${recentClasses}
      and status = 'confirmed' and starts_at <= ${now}))`;
}

function selectTournamentUsage(
  bindParameter: ParameterBinder<StandingParams>,
): RawBuilder<BookerStanding['tournaments']> {
  const isUpcoming = sql`starts_at > ${bindParameter('now')} and status in ('open', 'running')`;
  const hasCourts = sql`exists (select from reservations where owner_id = tournaments.id)`;
  return sql`(select json_build_object(
      'upcomingCount', ${countMatchingRows(isUpcoming)},
      'clubCount', ${countMatchingRows(isUpcoming, sql`club_id = ${bindParameter('clubId')}`)},
      'withCourtsCount', ${countMatchingRows(isUpcoming, hasCourts)},
      'dailyCount', ${countMatchingRows(isCreatedInLastDay(bindParameter('now')))})
    from tournaments where organiser_id = ${bindParameter('userId')} and ${isCounted('tournaments', bindParameter)})`;
}

function selectIf<Value>(
  isNeeded: boolean,
  selection: RawBuilder<Value>,
): RawBuilder<Value | null> {
  return sql`${isNeeded ? selection : sql.lit(null)}`;
}

/** One statement, since every booking runs it. It skips the counts that `kind` does not need. */
function selectStanding(
  db: Database,
  bindParameter: ParameterBinder<StandingParams>,
  kind: ProposedOrder['kind'],
) {
  const ownOrders = db
    .selectFrom('orders')
    .select('id')
    .where('bookerId', '=', bindParameter('userId'));
  return db.selectNoFrom((eb) => [
    db
      .selectFrom('customers')
      .select('id')
      .where('userId', '=', bindParameter('userId'))
      .where('ownerId', '=', bindParameter('ownerId').$notNull())
      .forKeyShare()
      .as('customerId'),
    isUserBanned(bindParameter('clubId'), bindParameter('userId')).as('isBanned'),
    selectPlayerDiscount(bindParameter('clubId'), bindParameter('userId')).as('discountPercent'),
    selectIsExempt(bindParameter('clubId'), bindParameter('userId')).as('isExempt'),
    selectCheckoutWaitMinutes(bindParameter('userId'), bindParameter('now')).as(
      'checkoutWaitMinutes',
    ),
    selectSpendableCredit(bindParameter('clubId'), bindParameter('userId')).as('creditTetri'),
    selectOrderUsage(bindParameter).as('orders'),
    selectIf(
      kind === 'enteredLesson' || kind === 'class',
      selectCoachingUsage(bindParameter, kind === 'class' ? kind : 'lesson'),
    ).as('coaching'),
    selectIf(
      kind === 'class',
      selectLapsedClassMinutes(bindParameter('userId'), bindParameter('now')),
    ).as('lapsedClassMinutes'),
    selectIf(kind === 'tournament', selectTournamentUsage(bindParameter)).as('tournaments'),
    eb
      .exists(ownOrders.where('endsAt', '>', bindParameter('now')).where('submittedAt', 'is', null))
      // `orders_one_hold_per_user` counts a hold until it is stored as cancelled, even after its end.
      .or(eb.exists(ownOrders.where('status', '=', sql.lit('held'))))
      .as('hasCheckout'),
  ]);
}

const selectStandingByKind = prepareQueryVariants(selectStanding);

export type StandingRequest = Pick<ProposedOrder, 'kind'> &
  Readonly<{
    userId: string;
    /** An existing order or tournament that is being changed, and so does not count. */
    orderId?: string;
    /** If given, the user's customer record of this owner is locked and returned. */
    owner?: CustomerOwner;
  }>;

export async function getBookerStanding(
  { db, now }: QueryContext,
  { id: clubId, maxUnpaidBookings }: Club,
  { kind, userId, orderId, owner }: StandingRequest,
) {
  const ownerId = owner ? getOwnerId(owner) : null;
  const params = { clubId, ownerId, userId, orderId: orderId ?? null, now };
  const standing = getOnlyRow(await selectStandingByKind(db, params, kind));
  return {
    ...standing,
    maxUnpaidBookings,
    coaching: standing.coaching ?? { totalMinutes: 0, dailyCount: 0 },
    lapsedClassMinutes: standing.lapsedClassMinutes ?? 0,
    tournaments: standing.tournaments ?? {
      upcomingCount: 0,
      clubCount: 0,
      withCourtsCount: 0,
      dailyCount: 0,
    },
  };
}

/** Decides whether `userId` may turn their card `hold` into an order that is paid by `paymentMethod`. */
export async function findMethodChangeRefusal(
  queryContext: QueryContext,
  club: Club,
  hold: OrderRow,
  { userId, paymentMethod }: { userId: string; paymentMethod: 'cash' | 'credit' },
): Promise<Refusal | null> {
  const kind = parseEnum(CHECKOUT_KINDS, hold.kind) ?? 'booking';
  const standing = await getBookerStanding(queryContext, club, { kind, userId, orderId: hold.id });
  return findOrderRefusal(standing, {
    kind,
    paymentMethod,
    durationMinutes: getDurationMinutes(hold),
  });
}
