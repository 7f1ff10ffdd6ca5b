import type { OrderQuery } from '@padel/core/contract/orders.ts';
import type {
  CancellationTerms,
  Order,
  OrderCustomer,
  OrderSummary,
} from '@padel/core/contract/orderViews.ts';
import { planCancellationCharges, previewCancellation } from '@padel/core/domain/billing/fees.ts';
import {
  computeBalance,
  type Ledger,
  type Payee,
  PAYEES,
} from '@padel/core/domain/billing/ledger.ts';
import { computeCreditPayable, planReturns } from '@padel/core/domain/billing/payments.ts';
import { listProductLines } from '@padel/core/domain/billing/products.ts';
import {
  computeLeaveDeadline,
  computeShares,
  findSeatShare,
} from '@padel/core/domain/billing/shares.ts';
import { sumWriteOffs } from '@padel/core/domain/billing/writeOffs.ts';
import { type ClubRole, hasClubPermission } from '@padel/core/domain/clubRoles.ts';
import { listOrderKinds } from '@padel/core/domain/orderKinds.ts';
import { findCheckoutRefusal } from '@padel/core/domain/orderLimits.ts';
import { deriveOrderStatus, findExpiryReason } from '@padel/core/domain/orders.ts';
import { getBusinessDate } from '@padel/core/domain/schedule.ts';
import { formatTimeSpan, formatTimestamp } from '@padel/core/domain/timeZones.ts';
import { type InferResult, sql, type SqlBool } from 'kysely';
import type { Context } from '../../context.ts';
import { isAnyOf } from '../../database/expressions.ts';
import {
  fetchPage,
  type Page,
  type PageRequest,
  type RowRange,
} from '../../database/pagination.ts';
import {
  type ParameterBinder,
  prepareQuery,
  prepareQueryVariants,
} from '../../database/prepareQuery.ts';
import type { Database } from '../../database/schema.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import type { SessionUser } from '../../http/defineRoute.ts';
import type { OrderRow } from '../../orderHandlers.ts';
import { attachClubs, type Club } from '../clubs/clubSnapshots.ts';
import { PURCHASE_BONUS, selectSpendableCredit } from '../ledger/readCredit.ts';
import {
  DETAILED_LEDGER_SELECTIONS,
  HAS_CLUB_CHARGE,
  HAS_PENDING_RETURNS,
  IS_SALE,
  isRecentLateCancellation,
  isUnpaid,
  LEDGER_SELECTIONS,
} from '../ledger/readLedger.ts';
import { IS_BEFORE_CLOSING } from '../ledger/shiftMembership.ts';
import { listTransfers } from '../ledger/transfers.ts';
import { selectCheckoutWaitMinutes } from '../payments/checkoutLimit.ts';
import { LATEST_PAYMENT, selectLatestPayment } from '../payments/paymentView.ts';
import { findMethodChangeRefusal } from './bookerStanding.ts';
import { getFeeTerms } from './cancelOrder.ts';
import { isPayableTo, selectOrders } from './orderRows.ts';
import { CUSTOMER_COLUMNS, STUDENT, toOrderCustomer } from './orderState.ts';
import { isShareHolder, SEATING } from './shares/readShares.ts';
import { toPlayerView } from './shares/toPlayerView.ts';

export const COURT_IDS = sql<(string | null)[]>`to_json(case orders.kind
  when 'booking' then (select array[court_id] from bookings where id = orders.id)
  when 'lesson' then (select array[court_id] from lessons where id = orders.id)
  when 'class' then (select array[court_id] from classes where id = orders.id)
  when 'tournament' then (select court_ids from tournaments where id = orders.id)
  else '{}' end)`;

function selectDescribedOrders(db: Database) {
  return selectOrders(db)
    .innerJoin('clubs', 'clubs.id', 'orders.clubId')
    .select(['revision', STUDENT.as('student'), ...CUSTOMER_COLUMNS])
    .select([COURT_IDS.as('courtIds'), PURCHASE_BONUS.as('bonusTetri')]);
}

function selectOrdersWithLedger(db: Database) {
  return selectDescribedOrders(db).select(LEDGER_SELECTIONS);
}

type LedgerRow = InferResult<ReturnType<typeof selectOrdersWithLedger>>[number] & { club: Club };

/** Adds the reversal that `expireHolds` will store for an expired hold or request. */
function applyExpiry<Row extends LedgerRow>(row: Row, now: Date): Row {
  const reason = findExpiryReason(row, now);
  if (!reason) return row;
  const reversals = planCancellationCharges(row, 'cancellation_fee', getFeeTerms(row, reason, now));
  const occurredAt = row.holdExpiresAt?.toISOString();
  return {
    ...row,
    charges: [...row.charges, ...reversals.map((charge) => ({ ...charge, occurredAt }))],
  };
}

function toVisibleCustomer(row: LedgerRow, viewingPayee: Payee | undefined): OrderCustomer {
  if (viewingPayee === 'club') return toOrderCustomer(row);
  const { displayName, phone } = viewingPayee ? row.student : { displayName: null, phone: null };
  return { customerId: null, customerName: displayName, customerPhone: phone };
}

function toOrderSummary(row: LedgerRow, viewingPayee: Payee | undefined, now: Date): OrderSummary {
  const { id, kind, isNoShow, clubId, club } = row;
  return {
    id,
    kind,
    isNoShow,
    clubId,
    courtNames: club.courts.flatMap((court) => (row.courtIds.includes(court.id) ? court.name : [])),
    date: getBusinessDate(club, row.startsAt),
    ...deriveOrderStatus(row, now),
    ...formatTimeSpan(row, club.timeZone),
    ...toVisibleCustomer(row, viewingPayee),
    ...computeBalance(row),
    products: listProductLines(row.charges),
    bonusTetri: row.bonusTetri,
    isWrittenOff: sumWriteOffs(row) > 0,
    pendingReturns: planReturns(row),
  };
}

function toCancellationTerms(
  row: OrderRow & Ledger,
  { timeZone }: Club,
  now: Date,
): CancellationTerms {
  return {
    status: deriveOrderStatus(row, now).status,
    freeCancellationUntil: formatTimestamp(row.freeCancellationUntil, timeZone),
    cancellationOutcomes: {
      free: previewCancellation(row, { ...row, isFree: true }),
      late: previewCancellation(row, { ...row, isFree: false }),
    },
  };
}

const CLOSED_TRANSFER_IDS = sql<string[]>`to_json(array(
  select transfer_id from ledger_entries where order_id = orders.id and ${IS_BEFORE_CLOSING}))`;

const selectOrderForViewer = prepareQuery(
  (db, bindParameter: ParameterBinder<{ orderId: string; viewerId: string; now: Date }>) =>
    selectDescribedOrders(db)
      .select(DETAILED_LEDGER_SELECTIONS)
      .select([SEATING.as('seating'), LATEST_PAYMENT.as('payment')])
      .select(
        selectLatestPayment(
          sql`share_id is not null and payer_id = ${bindParameter('viewerId')}`,
        ).as('sharePayment'),
      )
      .select(
        selectSpendableCredit(sql.ref('orders.clubId'), bindParameter('viewerId')).as(
          'ownCreditTetri',
        ),
      )
      .select(
        selectCheckoutWaitMinutes(bindParameter('viewerId'), bindParameter('now')).as(
          'checkoutWaitMinutes',
        ),
      )
      .select(
        sql<ClubRole | null>`(select role from club_staff
          where club_id = orders.club_id and user_id = ${bindParameter('viewerId')} and ${HAS_CLUB_CHARGE})`.as(
          'clubRole',
        ),
      )
      .select(CLOSED_TRANSFER_IDS.as('closedTransferIds'))
      .where('orders.id', '=', bindParameter('orderId')),
);

/** Returns the order to its customer, its coach, the club's staff and administrators, and a part of it to its match's players. */
export async function getOrder(
  { db, clock }: Context,
  viewer: SessionUser,
  orderId: string,
): Promise<Order> {
  const now = clock.getTime();
  const { rows } = await selectOrderForViewer(db, { orderId, viewerId: viewer.id, now });
  const [row] = (await attachClubs(db, rows)).map((storedRow) => applyExpiry(storedRow, now));
  if (!row) throw createNotFoundError('orderId');
  const isCoach = row.coachId === viewer.id && row.submittedAt !== null;
  const isViewerByPayee = {
    club: viewer.isAdmin || row.clubRole !== null,
    coach: isCoach && listOrderKinds('paysCoach').includes(row.kind),
  };
  const viewingPayee = PAYEES.find((payee) => isViewerByPayee[payee]);
  const isCustomer =
    row.userId === viewer.id ||
    row.entries.some(({ payerId, shareId }) => payerId === viewer.id && !shareId);
  const hasFullView = Boolean(viewingPayee) || isCustomer || isCoach;
  if (!hasFullView && !isShareHolder(row, viewer.id)) throw createNotFoundError('orderId');

  const { holdExpiresAt } = row;
  const payment = row.sharePayment ?? (hasFullView ? row.payment : null);
  const shares = computeShares(row, now);
  const summary = toOrderSummary(row, viewingPayee, now);
  const transfers = listTransfers(row.entries);
  const formatInstant = (instant: Date | string) =>
    formatTimestamp(new Date(instant), row.club.timeZone);
  const payableAmounts = [
    !row.sharePayment && summary.dueTetri,
    findSeatShare(shares, viewer.id)?.payableTetri,
  ];
  const canUseCheckout =
    payment?.payerId === viewer.id &&
    new Date(payment.expiresAt) > now &&
    payableAmounts.includes(payment.amountTetri);
  const canReviewShifts = hasClubPermission({ ...viewer, clubRole: row.clubRole }, 'reviewShifts');
  const isOwnHold = summary.status === 'held' && row.userId === viewer.id;
  const acceptsCredit =
    summary.status !== 'held' ||
    (isOwnHold && row.kind === 'booking' && row.ownCreditTetri >= summary.dueTetri);
  const order: Order = {
    ...summary,
    shares,
    refusals: {
      cash: isOwnHold
        ? await findMethodChangeRefusal({ db, now }, row.club, row, {
            userId: viewer.id,
            paymentMethod: 'cash',
          })
        : null,
      card: findCheckoutRefusal(row.checkoutWaitMinutes),
    },
    charges: row.charges.map((charge) => ({
      ...charge,
      occurredAt: formatInstant(charge.occurredAt),
    })),
    transfers: transfers.map((transfer) => ({
      ...transfer,
      ...(!viewingPayee && { actor: null, reason: null }),
      ...(!canReviewShifts &&
        row.closedTransferIds.includes(transfer.id) && { isReversible: false }),
      occurredAt: formatInstant(transfer.occurredAt),
    })),
    creditPayableTetri: acceptsCredit ? computeCreditPayable(row) : 0,
    ownCreditTetri: row.ownCreditTetri,
    refunds: transfers
      .filter(({ kind, method }) => kind === 'return' && method === 'card')
      .map(({ payerId, amountTetri }) => ({ userId: payerId, amountTetri: -amountTetri })),
    payment: payment && { ...payment, checkoutUrl: canUseCheckout ? payment.checkoutUrl : null },
    holdExpiresAt: holdExpiresAt && holdExpiresAt > now ? formatInstant(holdExpiresAt) : null,
    ...toCancellationTerms(row, row.club, now),
  };
  return hasFullView
    ? order
    : toPlayerView(order, viewer.id, formatInstant(computeLeaveDeadline(row, viewer.id)));
}

type ListParams = RowRange & { payeeId: string; customerId: string | undefined; now: Date };
type ListFilters = Omit<OrderQuery, keyof PageRequest | 'customerId'> & {
  payee: Payee;
  isByCustomer: boolean;
};

/** The page is chosen from `orders` alone, so that the joins and the ledger apply only to its rows. */
const selectListedOrders = prepareQueryVariants(
  (db, bindParameter: ParameterBinder<ListParams>, filters: ListFilters) => {
    const {
      payee,
      isByCustomer,
      balanceStatus,
      isCancelledLate,
      isSale,
      isCoachCustomer,
      hasEnded,
    } = filters;
    const now = bindParameter('now');
    const direction = hasEnded === false ? 'asc' : 'desc';
    const pageIds = db
      .selectFrom('orders')
      .select('id')
      .where(isPayableTo(payee, bindParameter('payeeId')))
      .where('submittedAt', 'is not', null)
      .$if(isByCustomer, (query) =>
        query.where(sql<SqlBool>`customer_id = ${bindParameter('customerId')}`),
      )
      .$if(balanceStatus === 'unpaid', (query) => query.where(isUnpaid(now)))
      .$if(balanceStatus === 'overpaid', (query) => query.where(HAS_PENDING_RETURNS))
      .$if(isCoachCustomer === true, (query) =>
        query.where(sql<SqlBool>`(select club_id is null from customers where id = customer_id)`),
      )
      .$if(isCancelledLate === true, (query) => query.where(isRecentLateCancellation(now)))
      .$if(isSale !== undefined, (query) =>
        query.where((eb) => (isSale ? IS_SALE : eb.not(IS_SALE))),
      )
      .$if(hasEnded !== undefined, (query) => query.where('endsAt', hasEnded ? '<=' : '>', now))
      .orderBy('startsAt', direction)
      .orderBy('id')
      .limit(bindParameter('limit'))
      .offset(bindParameter('offset'));
    return selectOrdersWithLedger(db)
      .where(isAnyOf('orders.id', sql`array${pageIds}`))
      .orderBy('startsAt', direction)
      .orderBy('orders.id');
  },
);

export async function listOrders(
  { db, clock }: Context,
  payee: Payee,
  payeeId: string,
  {
    balanceStatus,
    isCancelledLate,
    isSale,
    isCoachCustomer,
    hasEnded,
    customerId,
    ...page
  }: OrderQuery,
): Promise<Page<OrderSummary>> {
  const now = clock.getTime();
  const isByCustomer = customerId !== undefined;
  const filters = {
    payee,
    isByCustomer,
    balanceStatus,
    isCancelledLate,
    isSale,
    isCoachCustomer,
    hasEnded,
  };
  const { items, nextCursor } = await fetchPage(
    page,
    async (range) =>
      (await selectListedOrders(db, { ...range, payeeId, customerId, now }, filters)).rows,
  );
  const rows = await attachClubs(db, items);
  return {
    items: rows.map((row) => toOrderSummary(applyExpiry(row, now), payee, now)),
    nextCursor,
  };
}
