import type { CancellationReason } from '@padel/core/contract/bookings.ts';
import type { ReplacingSlot } from '@padel/core/domain/cancellation.ts';
import type { TimeSpan } from '@padel/core/domain/dates.ts';
import type { PaymentPurpose, ReservationKind } from './database/tables/bookings.ts';

type PaymentEvent = { purpose: PaymentPurpose; subjectId: string };

/**
 * Effects of a lower feature on higher ones, handled in the emitting transaction.
 * `actorId` is the user who caused the event, or null for the system.
 */
export type DomainEvents = {
  /** The user starts a card checkout, or reserves `slot` without one. See `isHoldReplaced`. */
  holdsSuperseded: { userId: string; slot?: ReplacingSlot };
  /** The payer's row is locked. The handler confirms the subject or refunds the payment. */
  paymentSucceeded: PaymentEvent;
  paymentFailed: PaymentEvent;
  courtTimeReleased: TimeSpan & { clubId: string; actorId: string | null };
  /** The club withdraws a reservation. Its owner cancels, refunds, notifies and releases it. */
  reservationRevoked: { kind: ReservationKind; ownerId: string; actorId: string };
  bookingCancelled: { bookingId: string; reason: CancellationReason; actorId: string | null };
  bookingMoved: TimeSpan & { bookingId: string; courtId: string; actorId: string };
};
