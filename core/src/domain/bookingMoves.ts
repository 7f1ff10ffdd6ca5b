type OwnBooking = Readonly<{
  status: string;
  startsAt: Date | string;
  freeCancellationUntil: Date | string;
  tournamentId: string | null;
  /** Null unless the booking was made in the app. */
  remainingMoveCount: number | null;
}>;

/** Returns the error code that keeps its booker from moving `booking` to any slot. */
export function findMoveProblem(booking: OwnBooking, now: Date) {
  if (booking.remainingMoveCount === null) return 'booking_made_by_club';
  if (booking.status === 'held' || booking.status === 'cancelled') return 'booking_not_confirmed';
  if (booking.tournamentId) return 'booking_in_tournament';
  if (new Date(booking.startsAt) <= now) return 'booking_started';
  if (new Date(booking.freeCancellationUntil) < now) return 'move_deadline_passed';
  return booking.remainingMoveCount > 0 ? undefined : 'move_limit_reached';
}
