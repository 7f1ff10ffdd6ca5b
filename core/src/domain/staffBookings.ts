import { MINUTES_PER_DAY } from './dates.ts';
import { isOrderConfirmed } from './orders.ts';

export const MAX_STAFF_BOOKING_MINUTES = MINUTES_PER_DAY;

/** Staff move neither a card hold, whose payment names its slot, nor a tournament's booking. */
export function isMovable(booking: { status: string; tournamentId: string | null }): boolean {
  return isOrderConfirmed(booking) && !booking.tournamentId;
}
