import type { OpenAmount } from '@padel/core/contract/privacy.ts';
import { previewCancellation } from '@padel/core/domain/billing/fees.ts';
import {
  computeBalance,
  hasAmount,
  type Ledger,
  type Payee,
  splitAmountDue,
  sumAmounts,
} from '@padel/core/domain/billing/ledger.ts';
import { isCustomerMoney, planReturns } from '@padel/core/domain/billing/payments.ts';
import { type CancellationReason, formatReference } from '@padel/core/domain/orders.ts';
import { sql, type SqlBool } from 'kysely';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import type { Database } from '../../database/schema.ts';
import type { OrderRow } from '../../orderHandlers.ts';
import { isFutureLesson } from '../coaches/cancelCoachLessons.ts';
import { HAS_ENTRIES, LEDGER_SELECTIONS } from '../ledger/readLedger.ts';
import { getFeeTerms } from '../orders/cancelOrder.ts';
import { belongsToUser, selectOrders } from '../orders/orderRows.ts';
import { listCoachBalances } from '../payouts/coachBalances.ts';
import { selectPayoutBalance } from '../payouts/payees.ts';
import { isCancellable, type PreviewParams } from './ownRows.ts';

// What the deletion of an account would do to its orders, and the money that would then be open.

/** Returns the fee, the debt and the customer's returns of `order`: after its cancellation if `isCancelled`. */
function previewOrder<Row extends OrderRow & Ledger & { isCancelled: SqlBool }>(
  order: Row,
  reason: CancellationReason,
  now: Date,
) {
  const outcome = order.isCancelled
    ? previewCancellation(order, getFeeTerms(order, reason, now))
    : { ...computeBalance(order), ...splitAmountDue(order.dueTetri), returns: planReturns(order) };
  return { order, ...outcome, returns: outcome.returns.filter(isCustomerMoney) };
}

const selectOwnOrders = prepareQuery((db, bindParameter: ParameterBinder<PreviewParams>) => {
  const [userId, now] = [bindParameter('userId'), bindParameter('now')];
  // A tournament's order is cancelled with the tournament, unless it has begun.
  const isCancelled = sql<SqlBool>`(${isCancellable(userId, now)}
    or orders.kind = 'tournament' and orders.status = 'confirmed' and starts_at > ${now})`;
  // A class is cancelled with no fee, so it counts only if its court was paid.
  const isPreviewed = sql<SqlBool>`case when ${isCancelled}
    then orders.kind <> 'class' or ${HAS_ENTRIES} else due_tetri <> 0 end`;
  return selectOrders(db)
    .innerJoin('clubs', 'clubs.id', 'orders.clubId')
    .leftJoin('users', 'users.id', 'orders.coachId')
    .select(['clubs.name as clubName', 'users.displayName as coachName', 'customers.ownerId'])
    .select([...LEDGER_SELECTIONS, isCancelled.as('isCancelled')])
    .where(belongsToUser(userId))
    .where(isPreviewed)
    .orderBy('orders.startsAt')
    .orderBy('orders.id');
});

/** Previews the account's orders that its deletion cancels, and any other whose amount due is not 0. */
export async function previewOwnOrders(db: Database, userId: string, now: Date) {
  const { rows: orders } = await selectOwnOrders(db, { userId, now });
  // The court of the account's own class is released as its coach leaves, at no charge.
  return orders.map((order) =>
    previewOrder(order, order.coachId === userId ? 'coach_unavailable' : 'player', now),
  );
}

type OrderPreview = Awaited<ReturnType<typeof previewOwnOrders>>[number];

type AmountOwner = Pick<OrderPreview['order'], 'customerId' | 'clubId' | 'clubName'> &
  Partial<Pick<OrderPreview['order'], 'coachId' | 'coachName'>>;

/** Sums the credit and the debts of each customer record, and what each club or coach must return to it in person. */
export function sumCustomerAmounts(
  previews: readonly OrderPreview[],
  credits: readonly (AmountOwner & { creditTetri: number })[],
): OpenAmount[] {
  const amountByKey = new Map<string, OpenAmount>();
  function addAmount(
    owner: AmountOwner,
    kind: OpenAmount['kind'],
    payee: Payee,
    amountTetri: number,
  ) {
    const key = [kind, owner.customerId, owner[`${payee}Id`]].join();
    amountByKey.set(key, {
      kind,
      counterpartyName: owner[`${payee}Name`] ?? null,
      amountTetri: amountTetri + (amountByKey.get(key)?.amountTetri ?? 0),
      reference: formatReference(owner.customerId),
    });
  }
  for (const credit of credits) addAmount(credit, 'credit', 'club', credit.creditTetri);
  for (const { order, dueTetri, returns } of previews) {
    addAmount(order, 'debt', order.ownerId === order.clubId ? 'club' : 'coach', dueTetri);
    for (const { receivedBy, method, payerId, amountTetri } of returns) {
      if (receivedBy === 'operator' || (payerId ?? order.userId) !== order.userId) continue;
      addAmount(order, method === 'credit' ? 'credit' : 'return', receivedBy, amountTetri);
    }
  }
  return [...amountByKey.values()].filter(hasAmount);
}

const selectUnsettledLessons = prepareQuery((db, bindParameter: ParameterBinder<PreviewParams>) =>
  db
    .selectFrom('orders')
    .select(LEDGER_SELECTIONS)
    .where('coachId', '=', bindParameter('userId'))
    .where(sql<SqlBool>`(due_tetri > 0 or due_tetri < 0)`)
    .where((eb) => eb.not(isFutureLesson(bindParameter('userId'), bindParameter('now')))),
);

type CoachAmounts = { payoutTetri: number; prepaidTetri: number };

/** A future lesson is cancelled with no fee, so all that was paid for it goes back. */
const selectCoachAmounts = prepareQuery((_db, bindParameter: ParameterBinder<PreviewParams>) => {
  const coachId = bindParameter('userId');
  return sql<CoachAmounts>`
    select ${selectPayoutBalance(coachId)} - coalesce(sum(refund_tetri), 0) as payout_tetri,
      coalesce(sum(prepaid_tetri), 0) as prepaid_tetri
    from orders, lateral (
      select sum(amount_tetri) filter (where received_by = 'operator' and payee = 'coach') as refund_tetri,
        sum(amount_tetri) filter (where received_by = 'coach') as prepaid_tetri
      from ledger_entries where coach_id = orders.coach_id and order_id = orders.id) as entry_sums
    where ${isFutureLesson(coachId, bindParameter('now'))}`;
});

/** Returns a coach's open money after the deletion has cancelled and refunded their future lessons. */
export async function previewCoachAmounts(
  db: Database,
  coachId: string,
  now: Date,
): Promise<OpenAmount[]> {
  const params = { userId: coachId, now };
  const [amounts] = (await selectCoachAmounts(db, params)).rows;
  if (!amounts) throw new Error('selectCoachAmounts must return one row');
  const { rows: lessons } = await selectUnsettledLessons(db, params);
  const returns = lessons.flatMap(planReturns).filter(({ receivedBy }) => receivedBy === 'coach');
  const unpaidTetri = lessons.reduce(
    (totalTetri, lesson) => totalTetri + Math.max(0, computeBalance(lesson, 'coach').dueTetri),
    0,
  );
  const buildAmount = (
    kind: OpenAmount['kind'],
    amountTetri: number,
    counterpartyName: string | null = null,
  ) => ({ kind, amountTetri, counterpartyName, reference: formatReference(coachId) });
  return [
    buildAmount('payout', amounts.payoutTetri),
    ...(await listCoachBalances(db, { coachId })).map(({ club, balanceTetri }) =>
      buildAmount(
        balanceTetri > 0 ? 'owedByClub' : 'owedToClub',
        Math.abs(balanceTetri),
        club.displayName,
      ),
    ),
    buildAmount('owedByStudents', unpaidTetri),
    buildAmount('owedToStudents', amounts.prepaidTetri + sumAmounts(returns)),
  ].filter(hasAmount);
}
