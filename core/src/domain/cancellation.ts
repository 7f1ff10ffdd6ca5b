import type { BookingPaymentMethod } from '../enums.ts';
import { addMinutes, doSpansOverlap, type TimeSpan } from './dates.ts';

/** Cancelling this soon after booking is free, whatever the club's deadline. */
export const CANCELLATION_GRACE_MINUTES = 10;

/** An unpaid card checkout reserves its slot for this long. */
export const CARD_HOLD_MINUTES = 10;

/** Returns the deadline of the club's policy, without the grace period. */
export function computeClubDeadline(
  startsAt: Date,
  { freeCancellationHours }: { freeCancellationHours: number },
): Date {
  return addMinutes(startsAt, -freeCancellationHours * 60);
}

/** Returns `deadline`, or the end of the booking's grace period if that is later, but at most its start. */
export function applyGracePeriod(
  deadline: Date,
  { bookedAt, startsAt }: { bookedAt: Date; startsAt: Date },
): Date {
  const graceDeadline = addMinutes(bookedAt, CANCELLATION_GRACE_MINUTES);
  const laterDeadline = deadline > graceDeadline ? deadline : graceDeadline;
  return laterDeadline < startsAt ? laterDeadline : startsAt;
}

/** Returns the last instant at which a player cancels a court booking for free. */
export function computeFreeCancellationDeadline(booking: {
  bookedAt: Date;
  startsAt: Date;
  freeCancellationHours: number;
}): Date {
  return applyGracePeriod(computeClubDeadline(booking.startsAt, booking), booking);
}

/** A customer cancels for free until the deadline, and at any time before the order is confirmed. */
export function isCancellationFree(
  order: Readonly<{ status: string; freeCancellationUntil: Date }>,
  now: Date,
): boolean {
  return (
    order.status === 'held' || order.status === 'requested' || now <= order.freeCancellationUntil
  );
}

/** Nobody chose these cancellations, so a late payment may restore the booking or lesson. */
export const RESTORABLE_REASONS = ['hold_expired', 'payment_failed'] as const;

export function isRestorable({
  cancellationReason,
}: {
  cancellationReason: string | null;
}): boolean {
  return RESTORABLE_REASONS.some((reason) => reason === cancellationReason);
}

/** A lesson has no `courtId`, since its court is chosen after the holds are replaced. */
export type ReplacingSlot = TimeSpan & Readonly<{ courtId?: string }>;

export type HoldFilter = (
  hold: TimeSpan & { courtId: string | null; isExpired: boolean },
) => boolean;

/** Selects the player's own card holds that their new order of `slots` ends. A new checkout ends all. */
export function createHoldFilter(
  paymentMethod: BookingPaymentMethod,
  slots: readonly ReplacingSlot[],
): HoldFilter {
  return (hold) =>
    paymentMethod === 'card' ||
    slots.some((slot) => {
      // A player may want two courts at once, so a running hold on another court stays.
      const isOnOtherCourt = slot.courtId !== undefined && slot.courtId !== hold.courtId;
      return doSpansOverlap(hold, slot) && (hold.isExpired || !isOnOtherCourt);
    });
}
