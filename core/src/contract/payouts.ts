import { type } from 'arktype';
import { LEDGER_METHODS, PAYEES } from '../domain/billing/ledger.ts';
import { RESERVING_ORDER_KINDS } from '../domain/orders.ts';
import { DESK_PAYMENT_METHODS } from '../enums.ts';
import { LIMITS } from '../limits.ts';
import { ExportOptions } from './clubExport.ts';
import {
  definePage,
  Name,
  PageQuery,
  Period,
  QueryBoolean,
  RequiredFreeText,
  UserSummary,
} from './primitives.ts';
import { type ErrorTable, type RouteTable, XLSX_TYPE } from './route.ts';

const BalanceTetri = type('number.integer')
  .atLeast(-LIMITS.balanceTetri)
  .atMost(LIMITS.balanceTetri);

const PayeeKind = type.enumerated(...PAYEES);

/** A club or a coach. A deleted coach is known by `formatReference(id)`. */
const PayeeSummary = UserSummary.merge({ kind: PayeeKind, isDeleted: 'boolean' });
export type PayeeSummary = typeof PayeeSummary.infer;

const PayeeBalance = PayeeSummary.merge({
  /** The payee's card money that the operator holds. A refund after a payout can make it negative. */
  balanceTetri: 'number',
  lastPayoutDate: 'string | null',
});
export type PayeeBalance = typeof PayeeBalance.infer;

const LedgerLine = type({
  id: 'number',
  occurredAt: 'string',
  /** The change in the balance. */
  amountTetri: 'number',
  order: type({ kind: type.enumerated(...RESERVING_ORDER_KINDS), startsAt: 'string' }).or('null'),
  /** Set on a payout or a settlement that can be reversed. */
  reversibleTransferId: 'string | null',
  /** Why a payout or a settlement was reversed. */
  reason: 'string | null',
});
export type LedgerLine = typeof LedgerLine.infer;

const StatementLine = LedgerLine.merge({
  kind: "'payment' | 'return' | 'payout' | 'reversal'",
  businessDate: 'string',
  bankReference: 'string | null',
});
export type StatementLine = typeof StatementLine.infer;

const Statement = definePage(StatementLine).merge({
  payee: PayeeSummary,
  openingTetri: 'number',
  paidTetri: 'number',
  refundedTetri: 'number',
  /** Payouts minus their reversals. */
  paidOutTetri: 'number',
  /** `openingTetri` plus `paidTetri`, minus `refundedTetri` and `paidOutTetri`. */
  closingTetri: 'number',
  /** The current balance, whatever the period. */
  balanceTetri: 'number',
});
export type Statement = typeof Statement.infer;

const CoachBalance = type({
  club: PayeeSummary,
  coach: PayeeSummary,
  /** The coach's money that the club has received. */
  heldByClubTetri: 'number',
  /** The club's money that the coach has received. */
  heldByCoachTetri: 'number',
  /** Their difference: positive if the club owes the coach. */
  balanceTetri: 'number',
});
export type CoachBalance = typeof CoachBalance.infer;

const CoachBalanceLine = LedgerLine.merge({
  /** `opening` clears the lessons that had ended before settlements were recorded. */
  kind: "'payment' | 'return' | 'reversal' | 'settlement' | 'opening'",
  method: type.enumerated(...LEDGER_METHODS),
});
export type CoachBalanceLine = typeof CoachBalanceLine.infer;

const CoachBalanceDetails = definePage(CoachBalanceLine).merge(CoachBalance);
export type CoachBalanceDetails = typeof CoachBalanceDetails.infer;

const FailingRefund = type({
  /** The payment's id. */
  id: 'string',
  refundId: 'string',
  providerPaymentId: 'string | null',
  payer: UserSummary,
  payerPhone: 'string | null',
  amountTetri: 'number',
  failureCount: 'number',
  lastFailure: "'rejected' | 'provider_error'",
  /** True while the bank has rejected the latest attempt, and no other has begun. */
  isClosable: 'boolean',
  closedBy: UserSummary.or('null'),
  createdAt: 'string',
});
export type FailingRefund = typeof FailingRefund.infer;

const CardTotal = type({
  /** The club's or the coach's id. */
  id: 'string',
  kind: PayeeKind,
  displayName: 'string | null',
  paidTetri: 'number',
  refundedTetri: 'number',
  owedTetri: 'number',
});
export type CardTotal = typeof CardTotal.infer;

const STATEMENT_ROUTE = {
  summary: "A payee's card payments, refunds and payouts of up to 366 days, latest first",
  query: PageQuery.merge(Period),
  response: Statement,
} as const;

const STATEMENT_EXPORT_ROUTE = {
  summary: "A payee's statement as an XLSX file, or its lines as CSV",
  query: Period.merge(ExportOptions),
  downloadType: XLSX_TYPE,
  isLargeDownload: true,
} as const;

const COACH_BALANCE_ROUTE = {
  summary: 'The balance between a club and a coach, with its lines, latest first',
  query: PageQuery,
  response: CoachBalanceDetails,
} as const;

export const payoutRoutes = {
  'GET /admin/payees': {
    summary: 'The clubs and coaches that have had a card payment, largest balance first',
    query: PageQuery,
    /** `totalTetri` sums the positive balances of all pages. */
    response: definePage(PayeeBalance).merge({ totalTetri: 'number' }),
  },
  'POST /admin/payees/:payeeId/payouts': {
    summary: "Records a bank transfer to a club or a coach, of at most the payee's balance",
    body: type({ amountTetri: BalanceTetri.atLeast(1), bankReference: Name }),
    response: type({ id: 'string', balanceTetri: 'number' }),
    status: 201,
  },
  'PUT /admin/payees/:payeeId/payouts/:transferId/reversal': {
    summary: 'Reverses a payout that was recorded by mistake, which frees its bank reference',
    body: type({ reason: RequiredFreeText }),
  },
  'GET /admin/payouts': {
    summary:
      "Each payee's share of a period's card payments, less its refunds. Payouts are ignored",
    query: PageQuery.merge(Period),
    response: definePage(CardTotal),
  },

  'GET /admin/payees/:payeeId/statement': STATEMENT_ROUTE,
  'GET /clubs/:clubId/statement': STATEMENT_ROUTE,
  'GET /me/coach/statement': STATEMENT_ROUTE,
  'GET /admin/payees/:payeeId/statement-export': STATEMENT_EXPORT_ROUTE,
  'GET /clubs/:clubId/statement-export': STATEMENT_EXPORT_ROUTE,
  'GET /me/coach/statement-export': STATEMENT_EXPORT_ROUTE,

  'GET /clubs/:clubId/coach-balances': {
    summary: "The club's balances with present and former coaches, unsettled ones first",
    query: PageQuery,
    response: definePage(CoachBalance),
  },
  'GET /me/coach/club-balances': {
    summary: "The coach's balances with clubs, unsettled ones first",
    query: PageQuery,
    response: definePage(CoachBalance),
  },
  'GET /clubs/:clubId/coach-balances/:coachId': COACH_BALANCE_ROUTE,
  'GET /me/coach/club-balances/:clubId': COACH_BALANCE_ROUTE,
  'POST /clubs/:clubId/coach-balances/:coachId/settlements': {
    summary: 'Offsets what the club and the coach owe each other, and records what the debtor paid',
    body: type({
      expectedBalanceTetri: BalanceTetri,
      /** By default, the whole balance. */
      'amountTetri?': BalanceTetri.atLeast(0),
      method: type.enumerated(...DESK_PAYMENT_METHODS),
    }),
    response: CoachBalance,
    status: 201,
  },
  'PUT /clubs/:clubId/coach-balances/:coachId/settlements/:transferId/reversal': {
    summary: 'Reverses a settlement that was recorded by mistake',
    body: type({ reason: RequiredFreeText }),
  },

  'GET /admin/failing-refunds': {
    summary: 'Incomplete refunds with a failed attempt, oldest first, or closed ones, latest first',
    query: PageQuery.merge({ 'isClosed?': QueryBoolean }),
    response: definePage(FailingRefund),
  },
  'POST /admin/failing-refunds/:paymentId/attempts': {
    summary: 'Makes the next attempt of a refund now',
    skipsDryRun: true,
    response: type({ isCompleted: 'boolean' }),
  },
  'PUT /admin/refunds/:refundId/closure': {
    summary: 'Ends the attempts of a rejected refund, which the operator then repays another way',
  },
} as const satisfies RouteTable;

export const payoutErrors = {
  payout_exceeds_balance: 409,
  bank_reference_used: 409,
  coach_balance_changed: 409,
  settlement_exceeds_balance: 409,
  nothing_to_settle: 409,
  refund_not_closable: 409,
  refund_already_completed: 409,
} as const satisfies ErrorTable;
