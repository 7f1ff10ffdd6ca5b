/** From the furthest from a free slot to the nearest. */
export const SLOT_REFUSAL_REASONS = [
  'window_too_short',
  'closed',
  'unpriced',
  'started',
  'beyond_horizon',
  'taken',
  'leaves_gap',
] as const;

/** Why a slot, or every slot of a search, is not offered. */
export type SlotRefusal = Readonly<{
  reason: (typeof SLOT_REFUSAL_REASONS)[number];
  /** With `beyond_horizon`: the date at whose midnight booking opens. */
  bookingOpenDate?: string;
}>;

/** Whether a cancellation could make a slot available. */
export function isCausedByReservations({ reason }: SlotRefusal): boolean {
  return reason === 'taken' || reason === 'leaves_gap';
}

/** Returns the refusal of several courts or clubs together: the one nearest to a free slot. */
export function combineRefusals(refusals: readonly (SlotRefusal | null)[]): SlotRefusal | null {
  if (!refusals.every((refusal) => refusal !== null)) return null;
  const [nearestRefusal] = [...refusals].sort(
    (first, second) =>
      SLOT_REFUSAL_REASONS.indexOf(second.reason) - SLOT_REFUSAL_REASONS.indexOf(first.reason) ||
      (first.bookingOpenDate ?? '').localeCompare(second.bookingOpenDate ?? ''),
  );
  return nearestRefusal ?? { reason: 'unpriced' };
}
