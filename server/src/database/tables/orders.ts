import type {
  ChargeKind,
  LedgerMethod,
  Payee,
  Receiver,
  ShareStatus,
} from '@padel/core/domain/billing/ledger.ts';
import type { SeatCount } from '@padel/core/domain/matches.ts';
import type { OrderAction } from '@padel/core/domain/orderEvents.ts';
import type {
  CancellationReason,
  OrderKind,
  StoredOrderStatus,
} from '@padel/core/domain/orders.ts';
import type { BookingPaymentMethod } from '@padel/core/enums.ts';
import type { Generated, GeneratedAlways } from 'kysely';
import type { PaymentStatus } from '../../ports.ts';

type EntryKind = 'payment' | 'return' | 'reversal' | 'payout' | 'settlement' | 'opening';

export type OrderTables = {
  customers: {
    id: Generated<string>;
    /** A record belongs to either a club or a coach. */
    clubId: string | null;
    coachId: string | null;
    ownerId: GeneratedAlways<string>;
    /** The linked account, whose number is `phone`. */
    userId: string | null;
    name: string | null;
    phone: string | null;
    note: Generated<string>;
    isTrusted: Generated<boolean>;
    discountPercent: Generated<number>;
    /** The ledger's copy of the sum of the record's `creditEntries`. */
    creditTetri: Generated<number>;
    /** The account that may spend the credit in the app, while it is also `userId`. */
    creditUserId: string | null;
    /** The result of `build_search_key` for the name, followed by the number. */
    searchKey: GeneratedAlways<string>;
    /** This and the next four are current only after `refreshCustomerFigures`. */
    orderCount: Generated<number>;
    visitCount: Generated<number>;
    noShowCount: Generated<number>;
    lastVisitAt: Date | null;
    /** An order has yet to end, or has a non-zero `dueTetri`. */
    hasOpenOrder: Generated<boolean>;
    /** False for a numberless record whose only order is over and settled. */
    isListed: GeneratedAlways<boolean>;
    createdAt: Date;
  };
  /** The stored figures of `customerId` are outdated from `dueAt` on. */
  customerRefreshes: { ownerId: string; customerId: string; dueAt: Generated<Date> };
  /** The signed `customerCount`s sum to the listed records with that `lastVisitAt`. */
  customerCounts: { ownerId: string; lastVisitAt: Date | null; customerCount: number };
  /** An order has the id of its booking, lesson, tournament, class or enrollment. */
  orders: {
    id: string;
    kind: OrderKind;
    clubId: string;
    customerId: string;
    /** The account that placed it in the app. Any other order belongs to its customer's linked account. */
    bookerId: string | null;
    coachId: string | null;
    startsAt: Date;
    endsAt: Date;
    /** Readers apply the clock with `deriveOrderStatus`. */
    status: StoredOrderStatus;
    /** What the customer chose at booking. Payments may use any method. */
    paymentMethod: BookingPaymentMethod;
    /** The ledger's copy of `computeBalance`'s result, so that an index finds unpaid and overpaid orders. */
    dueTetri: number;
    /** The end of a card hold or of a request to a coach. */
    holdExpiresAt: Date | null;
    /** Null for a checkout that never became a booking, which no list shows. */
    submittedAt: Date | null;
    freeCancellationUntil: Date;
    chargesLateCancellations: boolean;
    isNoShow: Generated<boolean>;
    cancellationReason: CancellationReason | null;
    cancelledAt: Date | null;
    cancelledBy: string | null;
    /** The staff member or coach who entered or imported it. */
    createdBy: string | null;
    createdAt: Date;
  };
  /** The append-only log of what happened to submitted orders. */
  orderEvents: {
    id: Generated<number>;
    orderId: string;
    clubId: string;
    action: OrderAction;
    /** Values for the translation. Never a person's name or phone number. */
    params: Record<string, string | number>;
    /** Orders that are created together share the event of the first. */
    orderCount: number;
    /** What staff took off the order's charges. Null if the event belongs to no shift. */
    reductionTetri: number | null;
    actorId: string | null;
    transactionId: GeneratedAlways<string>;
    createdAt: Date;
  };
  charges: {
    id: GeneratedAlways<number>;
    orderId: string;
    /** Null in a migrated row that is not a fee. */
    clubId: string | null;
    kind: ChargeKind;
    payee: Payee;
    amountTetri: number;
    /** This and `feeTetri` are the parts of `amountTetri` that `divideLines` assigned. */
    productTetri: number;
    feeTetri: number;
    durationMinutes: number | null;
    productId: string | null;
    productName: string | null;
    quantity: number | null;
    actorId: string | null;
    occurredAt: Date;
    businessDate: string;
  };
  /** A row says that `receivedBy` holds `amountTetri` more of `payee`'s money. */
  ledgerEntries: {
    id: GeneratedAlways<number>;
    /** Shared by the rows of one movement of money. */
    transferId: string;
    kind: EntryKind;
    orderId: string | null;
    /** The kind of revenue. A settlement between a club and a coach is for lessons. */
    orderKind: OrderKind | null;
    /** Null only for a coach's payout. */
    clubId: string | null;
    coachId: string | null;
    payee: Payee;
    payeeId: GeneratedAlways<string>;
    payerId: string | null;
    /** Null for the customer's money. */
    shareId: string | null;
    receivedBy: Receiver;
    method: LedgerMethod;
    amountTetri: number;
    /** As in `charges`. */
    productTetri: number;
    feeTetri: number;
    /** The `transferId` of the payment that the row makes, returns or reverses. For a card it is `payments.id`. */
    paymentId: string | null;
    refundId: string | null;
    /** The opposite change of credit, if `method` is `credit`. */
    creditEntryId: string | null;
    /** The reversal of a payout or a settlement keeps that kind, so that a sum by kind is net. */
    reversedTransferId: string | null;
    reason: string | null;
    bankReference: string | null;
    /** True if the row came from a file or a migration, or corrects one that did. It belongs to no shift. */
    isImported: boolean;
    actorId: string | null;
    occurredAt: Date;
    businessDate: string;
  };
  /** A trigger keeps the sum of a payee's rows equal to that of their entries received by the operator. */
  payoutBalances: { payeeId: string; amountTetri: number };
  /** The part of a booking that a player of its match, other than the booker, pays. See `StoredShare`. */
  shares: {
    id: Generated<string>;
    sequenceNumber: GeneratedAlways<number>;
    orderId: string;
    matchId: string;
    occupantId: string;
    /** Null for a guest. */
    userId: string | null;
    seatCount: SeatCount;
    status: Generated<ShareStatus>;
    retainedAt: Date | null;
    nonReplacementIds: Generated<string[]>;
    isPaidDirectly: Generated<boolean>;
    /** The ledger's copy of `computeShareExcess`, so that an index finds the money to return. */
    excessTetri: Generated<number>;
  };
  /** A card checkout. */
  payments: {
    id: Generated<string>;
    sequenceNumber: GeneratedAlways<number>;
    orderId: string;
    payerId: string;
    shareId: string | null;
    amountTetri: number;
    status: Generated<PaymentStatus>;
    providerPaymentId: string | null;
    checkoutUrl: string | null;
    expiresAt: Date;
    nextCheckAt: Date;
    paidAt: Date | null;
    createdAt: Date;
  };
  refunds: {
    id: Generated<string>;
    /** A payment's refunds go to the provider one at a time, in this order. */
    sequenceNumber: GeneratedAlways<number>;
    paymentId: string;
    amountTetri: number;
    idempotencyKey: Generated<string>;
    /** Whether a request with the current key may have reached the provider. */
    isSubmitted: Generated<boolean>;
    providerRefundId: string | null;
    failureCount: Generated<number>;
    lastFailure: 'rejected' | 'provider_error' | null;
    nextAttemptAt: Date;
    completedAt: Date | null;
    /** The administrator who completed it, after the operator had repaid it another way. */
    closedBy: string | null;
    createdAt: Date;
  };
};
