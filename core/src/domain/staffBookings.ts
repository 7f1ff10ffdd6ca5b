import { MINUTES_PER_DAY } from './dates.ts';

export const MAX_STAFF_BOOKING_MINUTES = MINUTES_PER_DAY;
export const MAX_SERIES_WEEKS = 52;

/** Returns the list price of the minutes [`start`, `end`) from a booking's start, if it has one. */
type FindListPrice = (start: number, end: number) => number | undefined;

/**
 * Returns the price in tetri of a booking after a move or a change of duration, or `undefined` if
 * the new time has no list price. A move keeps the price, and an extension adds the list price of
 * the added time. Shortening removes that time's share, down to `cardPaidTetri`, because a card
 * payment is refunded only in full.
 */
export function computeChangedPrice(
  current: {
    priceTetri: number;
    cardPaidTetri: number;
    durationMinutes: number;
    findListPrice: FindListPrice;
  },
  target: { durationMinutes: number; findListPrice: FindListPrice },
): number | undefined {
  if (target.findListPrice(0, target.durationMinutes) === undefined) return undefined;
  if (target.durationMinutes === current.durationMinutes) return current.priceTetri;
  if (target.durationMinutes > current.durationMinutes) {
    const addedTetri = target.findListPrice(current.durationMinutes, target.durationMinutes);
    return addedTetri === undefined ? undefined : current.priceTetri + addedTetri;
  }
  const wholeTetri = current.findListPrice(0, current.durationMinutes);
  const remainingShare = wholeTetri
    ? (current.findListPrice(0, target.durationMinutes) ?? 0) / wholeTetri
    : target.durationMinutes / current.durationMinutes;
  return Math.max(current.cardPaidTetri, Math.round(current.priceTetri * remainingShare));
}

/** Staff move neither a card hold, whose payment names its slot, nor a tournament's booking. */
export function isMovable(booking: { status: string; tournamentId: string | null }): boolean {
  return (
    (booking.status === 'confirmed' || booking.status === 'completed') && !booking.tournamentId
  );
}
