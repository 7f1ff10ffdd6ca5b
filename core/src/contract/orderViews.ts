import { type } from 'arktype';
import {
  CHARGE_KINDS,
  LEDGER_METHODS,
  PAYEES,
  RECEIVERS,
  SHARE_STATUSES,
} from '../domain/billing/ledger.ts';
import { CANCELLATION_REASONS, CLUB_ORDER_KINDS, ORDER_KINDS } from '../domain/orders.ts';
import { BOOKING_PAYMENT_METHODS } from '../enums.ts';
import { Payment } from './payments.ts';
import { UserSummary } from './primitives.ts';
import { PaymentRefusals } from './refusals.ts';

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
export const OrderSummary = OrderCustomer.merge({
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
