import type { TimeSpan } from '@padel/core/domain/dates.ts';
import type { MatchScore } from '@padel/core/domain/matchScore.ts';
import type { CancellationReason } from '@padel/core/domain/orders.ts';
import type { Sport } from '@padel/core/enums.ts';

export type CardPayment = Readonly<{
  id: string;
  orderId: string;
  payerId: string;
  shareId?: string | null;
  amountTetri: number;
}>;

/** Money that goes back to the holder of a share, whom one notification must tell. */
export type ShareReturn = Readonly<{
  userId: string | null;
  matchId: string;
  /** Each adds a line to any notification. */
  params: Readonly<{ cardReturnTetri: number; creditReturnTetri: number; balanceTetri: number }>;
}>;

/**
 * Effects of a lower feature on higher ones, handled in the emitting transaction.
 * `actorId` is the user who caused the event, or null for the system.
 */
export type DomainEvents = {
  /** The payer's row is locked. The handler enters the payment in the ledger, and keeps or refunds it. */
  paymentCaptured: CardPayment;
  /** The provider opened no checkout, so nobody could pay. */
  checkoutFailed: CardPayment;
  /** An authentic callback named a payment that the database does not have, as after a restore. */
  unknownPaymentDetected: { providerPaymentId: string };
  /** A court block, or another reservation of the same transaction, may have taken the time again. */
  courtTimeReleased: TimeSpan & { clubId: string; courtId: string; actorId: string | null };
  deliveryStatusChanged: { notificationIds: readonly number[] };
  bookingCancelled: {
    bookingId: string;
    reason: CancellationReason;
    actorId: string | null;
    shareReturns: readonly ShareReturn[];
  };
  /** Staff have renamed or replaced the booking's customer. */
  bookingCustomerChanged: { bookingId: string; formerUserId: string | null; actorId: string };
  bookingMoved: TimeSpan & { bookingId: string; courtId: string; actorId: string };
  /** Staff have changed the price. With `hasNewTime`, a `bookingMoved` has changed the start or the end. */
  bookingRepriced: { bookingId: string; hasNewTime: boolean; actorId: string };
  /** A match's result has become final, which happens once. */
  matchScored: {
    sport: Sport;
    seats: readonly { seatIndex: number; userId: string | null }[];
    score: MatchScore;
  };
  /** Emitted once per match and transaction, after its last write to the match, its seats or its result. */
  matchChanged: { matchId: string };
  /** The account's name was changed or erased. */
  userRenamed: { userId: string };
};
