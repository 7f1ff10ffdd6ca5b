import { type } from 'arktype';
import { SEAT_COUNTS } from '../domain/matches.ts';
import { DESK_PAYMENT_METHODS } from '../enums.ts';
import { Order, OrderSummary } from './orderViews.ts';
import {
  AmountTetri,
  definePage,
  Id,
  PageQuery,
  PositiveTetri,
  QueryBoolean,
  RequiredFreeText,
} from './primitives.ts';
import type { ErrorTable, RouteTable } from './route.ts';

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
