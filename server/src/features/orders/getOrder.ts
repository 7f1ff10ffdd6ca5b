import type { CancellationTerms, Order } from '@padel/core/contract/orderViews.ts';
import { previewCancellation } from '@padel/core/domain/billing/fees.ts';
import { type Ledger, PAYEES } from '@padel/core/domain/billing/ledger.ts';
import { computeCreditPayable } from '@padel/core/domain/billing/payments.ts';
import {
  computeLeaveDeadline,
  computeShares,
  findSeatShare,
} from '@padel/core/domain/billing/shares.ts';
import { type ClubRole, hasClubPermission } from '@padel/core/domain/clubRoles.ts';
import { listOrderKinds } from '@padel/core/domain/orderKinds.ts';
import { findCheckoutRefusal } from '@padel/core/domain/orderLimits.ts';
import { deriveOrderStatus } from '@padel/core/domain/orders.ts';
import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import type { SessionUser } from '../../http/defineRoute.ts';
import type { OrderRow } from '../../orderHandlers.ts';
import { attachClubs, type Club } from '../clubs/clubSnapshots.ts';
import { selectSpendableCredit } from '../ledger/readCredit.ts';
import { DETAILED_LEDGER_SELECTIONS, HAS_CLUB_CHARGE } from '../ledger/readLedger.ts';
import { IS_BEFORE_CLOSING } from '../ledger/shiftMembership.ts';
import { listTransfers } from '../ledger/transfers.ts';
import { selectCheckoutWaitMinutes } from '../payments/checkoutLimit.ts';
import { LATEST_PAYMENT, selectLatestPayment } from '../payments/paymentView.ts';
import { findMethodChangeRefusal } from './bookerStanding.ts';
import { applyExpiry, selectDescribedOrders, toOrderSummary } from './orderSummaries.ts';
import { isShareHolder, SEATING } from './shares/readShares.ts';
import { toPlayerView } from './shares/toPlayerView.ts';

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
