import type { CancellationReason, OrderKind } from '@padel/core/domain/orders.ts';
import type { Selectable } from 'kysely';
import type { Transaction } from './context.ts';
import type { Tables } from './database/schema.ts';
import type { ShareReturn } from './events.ts';

export type OrderRow = Readonly<
  Omit<Selectable<Tables['orders']>, 'cancelledAt' | 'cancelledBy' | 'createdBy' | 'createdAt'> & {
    /** The account that sees the order as its own. */
    userId: string | null;
  }
>;

/** `actorId` is null for the system. */
export type OrderCancellation = Readonly<{ reason: CancellationReason; actorId: string | null }>;

/** What has gone back to the customer's cards, and to their credit. */
export type AutomaticReturns = Readonly<{ refundTetri: number; creditReturnTetri: number }>;

/** `balanceTetri` is the customer's amount due after the cancellation. */
export type CancellationAmounts = AutomaticReturns & Readonly<{ balanceTetri: number }>;

/** The state that follows a card hold: `confirmed`, or `requested` until `holdExpiresAt`. */
export type SubmittedState = Pick<OrderRow, 'status' | 'holdExpiresAt'> &
  Partial<Pick<OrderRow, 'freeCancellationUntil'>>;

type OrderStep<Result = void, Details = void> = (
  transaction: Transaction,
  order: OrderRow,
  details: Details,
) => Promise<Result>;

/** The steps of a kind that can start as a card hold. */
type HoldSteps = {
  /** Takes the locks that the next two need, which precede the order's. */
  lockResources: OrderStep;
  /** Keeps what a running hold has reserved. Returns `undefined` if that is gone. */
  confirmReservation: OrderStep<SubmittedState | undefined>;
  /** Reserves again after an expired hold. Returns `undefined` if that is no longer possible. */
  restoreReservation: OrderStep<SubmittedState | undefined>;
  announceSubmission: OrderStep<void, { isRestored: boolean }>;
};

type CourtStep = OrderStep<void, { courtId: string; actorId: string }>;

/** What a kind of order adds to the steps that all orders share. It has all of `HoldSteps` or none. */
export type OrderHandler = Readonly<
  (HoldSteps | Partial<Record<keyof HoldSteps, never>>) & {
    /** Releases what a cancelled order holds besides its courts. */
    releaseReservation: OrderStep<
      void,
      OrderCancellation & { shareReturns: readonly ShareReturn[] }
    >;
    announceCancellation: OrderStep<void, OrderCancellation & CancellationAmounts>;
    /** Gives a submitted order another court at the same time, and notifies. Both courts are locked. */
    moveToCourt?: CourtStep;
    /** Stores and announces the court that was reserved for an order when its club became managed. */
    assignCourt?: CourtStep;
  }
>;

/** A sale and a tournament's order have no handler: neither is ever held, and each has one way to be cancelled. */
export type OrderHandlers = Readonly<Partial<Record<OrderKind, OrderHandler>>>;
