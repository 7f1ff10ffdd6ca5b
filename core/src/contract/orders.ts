import { type } from 'arktype';
import {
  CHARGE_KINDS,
  LEDGER_METHODS,
  PAYEES,
  RECEIVERS,
  SHARE_STATUSES,
} from '../domain/billing/ledger.ts';
import { SEAT_COUNTS } from '../domain/matches.ts';
import { CANCELLATION_REASONS, CLUB_ORDER_KINDS, ORDER_KINDS } from '../domain/orders.ts';
import { BOOKING_PAYMENT_METHODS, DESK_PAYMENT_METHODS } from '../enums.ts';
import { Payment } from './payments.ts';
import {
  AmountTetri,
  definePage,
  Id,
  PageQuery,
  PositiveTetri,
  QueryBoolean,
  RequiredFreeText,
  UserSummary,
} from './primitives.ts';
import { PaymentRefusals } from './refusals.ts';
import type { ErrorTable, RouteTable } from './route.ts';

export const OrderStatus = type("'held' | 'requested' | 'confirmed' | 'cancelled' | 'completed'");
export type OrderStatus = typeof OrderStatus.infer;

const CancellationReasonSchema = type.enumerated(...CANCELLATION_REASONS);

/** What a booking and a lesson show of their order, which has the same id. */
export const OrderState = type({
  id: 'string',
  status: OrderStatus,
  cancellationReason: CancellationReasonSchema.or('null'),
  isNoShow: 'boolean',
  startsAt: 'string',
  endsAt: 'string',
  /** The agreed price, also after a cancellation. */
  priceTetri: 'number',
  /** What remains to be paid. It is 0 during a card hold. */
  dueTetri: 'number',
  /** What has yet to be returned: for staff to anyone, and otherwise to the customer. */
  overpaidTetri: 'number',
  paymentMethod: type.enumerated(...BOOKING_PAYMENT_METHODS),
  /** The customer's latest card payment. */
  payment: Payment.or('null'),
  freeCancellationUntil: 'string',
});
export type OrderState = typeof OrderState.infer;

export const OrderCustomer = type({
  /** The club's record. Null if the order belongs to a coach's own record. */
  customerId: 'string | null',
  /** Null once the customer has deleted their account. */
  customerName: 'string | null',
  customerPhone: 'string | null',
});
export type OrderCustomer = typeof OrderCustomer.infer;

/** Names an order in a list of something else. */
export const OrderReference = OrderCustomer.merge({
  id: 'string',
  kind: type.enumerated(...CLUB_ORDER_KINDS),
  startsAt: 'string',
  courtNames: 'string[]',
});
export type OrderReference = typeof OrderReference.infer;

const LedgerMethodSchema = type.enumerated(...LEDGER_METHODS);
const ReceiverSchema = type.enumerated(...RECEIVERS);

/** Card money and credit return by themselves. The club or the coach records any other return. */
export const PendingReturn = type({
  method: LedgerMethodSchema,
  receivedBy: ReceiverSchema,
  amountTetri: 'number',
  /** Set if it goes to the holder of a share, and not to the customer. */
  'shareId?': 'string | null',
});

/** One player's part of a booking that has a match. */
const Share = type({
  /** Null for the booker's, for one with no payment yet, and for another player's in a player's view. */
  id: 'string | null',
  occupantId: 'string',
  /** Null for a guest. */
  userId: 'string | null',
  displayName: 'string | null',
  photoId: 'string | null',
  /** Null once the holder has left, the match is cancelled, or less than the price is charged. */
  seatIndex: 'number | null',
  /** A `retained` share goes back when a replacement pays theirs, and a `released` one at once. */
  status: type.enumerated(...SHARE_STATUSES),
  isBooker: 'boolean',
  /** The booker has marked it as paid to them. */
  isPaidDirectly: 'boolean',
  amountTetri: 'number',
  paidTetri: 'number',
  unpaidTetri: 'number',
  /** `unpaidTetri` if it can be paid now, in the app or at the desk, and otherwise 0. */
  payableTetri: 'number',
  /** Its part of the order's `dueTetri`, which the desk also takes after the end. The rest is the customer's. */
  dueTetri: 'number',
});
export type Share = typeof Share.infer;

const CancellationOutcome = type({
  feeTetri: 'number',
  /** The part of the fee that is not paid yet. */
  dueTetri: 'number',
  returns: PendingReturn.array(),
});
export type CancellationOutcome = typeof CancellationOutcome.infer;

const ChargeLine = type({
  kind: type.enumerated(...CHARGE_KINDS),
  payee: type.enumerated(...PAYEES),
  amountTetri: 'number',
  occurredAt: 'string',
});

/** One movement of money: positive towards the club and the coach. */
const Transfer = type({
  id: 'string',
  kind: "'payment' | 'return' | 'reversal'",
  method: LedgerMethodSchema,
  receivedBy: ReceiverSchema,
  amountTetri: 'number',
  occurredAt: 'string',
  /** The account that paid in the app. Null for a payment in person. */
  payer: UserSummary.or('null'),
  /** Null for the customer's money. */
  shareId: 'string | null',
  /** Who recorded it, and why they made a reversal. Both are null for the customer's own view. */
  actor: type({ displayName: 'string | null' }).or('null'),
  reason: 'string | null',
  /** True for a return to a card that the bank has not completed. */
  isPending: 'boolean',
  /** Whether its receiver can reverse it as a mistake. */
  isReversible: 'boolean',
});
export type Transfer = typeof Transfer.infer;

/** The customer fields are null unless the caller is the club's staff, the coach or an administrator. */
const OrderSummary = OrderCustomer.merge({
  id: 'string',
  kind: type.enumerated(...ORDER_KINDS),
  status: OrderStatus,
  cancellationReason: CancellationReasonSchema.or('null'),
  isNoShow: 'boolean',
  clubId: 'string',
  /** Empty for a sale, and for a lesson at an external club. */
  courtNames: 'string[]',
  /** The business date whose calendar shows the order. */
  date: 'string',
  startsAt: 'string',
  endsAt: 'string',
  /** The agreed price, without products. */
  priceTetri: 'number',
  /** Each `priceTetri` is for one unit. */
  products: type({
    id: 'string',
    name: 'string',
    priceTetri: 'number',
    quantity: 'number',
  }).array(),
  /** The credit that a purchase added beyond its price. */
  bonusTetri: 'number',
  /** What a late cancellation or a no-show costs, less any waiver. */
  feeTetri: 'number',
  /** The sum of the charges. */
  totalTetri: 'number',
  /** Payments minus returns. */
  paidTetri: 'number',
  /** `totalTetri` minus `paidTetri`. A negative amount is divided into `pendingReturns`. */
  dueTetri: 'number',
  pendingReturns: PendingReturn.array(),
  isWrittenOff: 'boolean',
});
export type OrderSummary = typeof OrderSummary.infer;

/** Another player of its match gets the court's price, who has paid, and only their own money. */
export const Order = OrderSummary.merge({
  shares: Share.array(),
  charges: ChargeLine.array(),
  transfers: Transfer.array(),
  /** The part of `dueTetri` that credit can pay. During a card hold, it must pay all of a court booking. */
  creditPayableTetri: 'number',
  /** What the caller can spend of their own credit at the club. */
  ownCreditTetri: 'number',
  /** The returns to cards. */
  refunds: type({ userId: 'string | null', amountTetri: 'number' }).array(),
  /** The latest card payment of the caller's share, or else of the customer. Only its payer gets the `checkoutUrl`. */
  payment: Payment.or('null'),
  holdExpiresAt: 'string | null',
  freeCancellationUntil: 'string',
  /** What the customer's cancellation would do while it is free, and afterwards. */
  cancellationOutcomes: { free: CancellationOutcome, late: CancellationOutcome },
  /** Why the caller cannot open a new checkout, or end their hold by paying at the club. */
  refusals: PaymentRefusals,
});
export type Order = typeof Order.infer;

export const CancellationTerms = Order.pick(
  'status',
  'freeCancellationUntil',
  'cancellationOutcomes',
);
export type CancellationTerms = typeof CancellationTerms.infer;

/** If a given expectation no longer holds, nothing is cancelled. */
export const CancellationExpectations = type({
  /** Expects the cancellation to be free. */
  'isRefundExpected?': 'boolean',
  'expectedFeeTetri?': AmountTetri,
});
export type CancellationExpectations = typeof CancellationExpectations.infer;

/** A cancellation by staff or the coach is free, unless the customer asked for it. */
export const ProviderCancellation = CancellationExpectations.merge({
  isCustomerRequest: 'boolean = false',
});
export type ProviderCancellation = typeof ProviderCancellation.infer;

export const DeskAmount = type({
  amountTetri: PositiveTetri,
  method: type.enumerated(...DESK_PAYMENT_METHODS),
});
export type DeskAmount = typeof DeskAmount.infer;

/** `credit` is that of the order's customer. */
export const DeskPayment = DeskAmount.merge({
  method: type.enumerated(...DESK_PAYMENT_METHODS, 'credit'),
});
export type DeskPayment = typeof DeskPayment.infer;

const OrderQuery = PageQuery.merge({
  /** `unpaid` is an amount due on an order that has ended or is cancelled. */
  'balanceStatus?': "'unpaid' | 'overpaid'",
  /** Only what customers cancelled after the deadline, and would have started in the last 30 days or later. */
  'isCancelledLate?': QueryBoolean,
  /** Only sales and credit purchases or, if false, none of them. */
  'isSale?': QueryBoolean,
  'customerId?': Id,
  /** If false, the earliest start comes first. */
  'hasEnded?': QueryBoolean,
  /** Only the lessons that a coach entered, whose customer is a record of the coach. */
  'isCoachCustomer?': QueryBoolean,
});
export type OrderQuery = typeof OrderQuery.infer;

export const orderRoutes = {
  'GET /orders/:orderId': {
    summary: 'The charges and payments of the booking, lesson, tournament or sale that has this id',
    response: Order,
  },
  'POST /orders/:orderId/payments': {
    summary: "Pays what is due from the caller's credit, or opens or returns its card checkout",
    body: type({
      method: "'card' | 'credit'",
      /** The customer can pay `all`, and any seated player the `payableTetri` of their `share`. */
      scope: "'all' | 'share' = 'all'",
      /** For credit, the lesser of `ownCreditTetri` and what credit can pay. */
      expectedAmountTetri: AmountTetri,
    }),
    response: Order,
    status: 201,
  },
  'PUT /orders/:orderId/shares/:occupantId': {
    summary: "Marks a seat's share as paid to the booker, who is the caller. It moves no money",
    body: type({ isPaidDirectly: 'boolean' }),
    response: Order,
  },
  'POST /orders/:orderId/confirmation': {
    summary: 'Ends a running card hold by choosing to pay at the club',
    response: Order,
  },
  'GET /clubs/:clubId/orders': {
    summary: "The club's orders, latest start first",
    query: OrderQuery,
    response: definePage(OrderSummary),
  },
  'POST /clubs/:clubId/orders/:orderId/desk-payments': {
    summary: "Records money taken at the desk or from the customer's credit, up to the amount due",
    body: DeskPayment.merge({
      /** The players whose shares the amount pays first, each in full. The rest is the customer's. */
      'occupantIds?': Id.array().atMostLength(Math.max(...SEAT_COUNTS)),
    }),
    response: Order,
    status: 201,
  },
  'POST /clubs/:clubId/orders/:orderId/desk-returns': {
    summary: 'Records money returned at the desk, up to the pending returns of that method',
    body: DeskAmount.merge({ 'shareId?': Id }),
    response: Order,
    status: 201,
  },
  'PUT /clubs/:clubId/orders/:orderId/transfers/:transferId/reversal': {
    summary: 'Reverses a mistaken desk payment or return. A replacement is the payment really made',
    body: type({ reason: RequiredFreeText, 'replacement?': DeskAmount }),
    response: Order,
  },
  'PUT /clubs/:clubId/orders/:orderId/fee-waiver': {
    summary: "Waives the club's fee for a late cancellation or a no-show",
    response: Order,
  },
  'POST /clubs/:clubId/sales/:orderId/cancellation': {
    summary: 'Cancels a sale, or a credit purchase while the balance covers its amount and bonus',
    response: Order,
  },
  'DELETE /clubs/:clubId/orders/:orderId/write-off': {
    summary: 'Makes the amount that the club wrote off due again',
    response: Order,
  },
  'GET /me/coach/orders': {
    summary: "The orders of the coach's lessons, latest start first",
    query: OrderQuery,
    response: definePage(OrderSummary),
  },
  'POST /me/coach/orders/:orderId/cash-returns': {
    summary: 'Records cash that the coach has returned, up to their pending returns',
    body: DeskAmount.pick('amountTetri'),
    response: Order,
    status: 201,
  },
  'PUT /me/coach/orders/:orderId/fee-waiver': {
    summary: "Waives the coach's fee for a late cancellation or a no-show",
    response: Order,
  },
  'PUT /me/coach/orders/:orderId/write-off': {
    summary:
      "Writes off the coach's part of the amount due, if the order has ended or is cancelled",
    response: Order,
  },
  'DELETE /me/coach/orders/:orderId/write-off': {
    summary: 'Makes the amount that the coach wrote off due again',
    response: Order,
  },
} as const satisfies RouteTable;

export const orderErrors = {
  unpaid_limit_reached: 409,
  free_cancellation_ended: 409,
  cancellation_fee_changed: 409,
  amount_due_changed: 409,
  nothing_due: 409,
  share_not_payable: 409,
  share_already_paid: 409,
  hold_ended: 409,
  order_awaits_card_payment: 409,
  desk_payment_exceeds_due: 409,
  return_exceeds_overpayment: 409,
  transfer_not_reversible: 409,
  transfer_already_reversed: 409,
  sale_paid_in_full: 409,
  booking_not_confirmed: 409,
  booking_not_started: 409,
} as const satisfies ErrorTable;
