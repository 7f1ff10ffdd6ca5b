import type { Refusal } from './refusals.ts';

export type ScheduledTime = Readonly<{ startsAt: Date | string; endsAt: Date | string }>;

export const COMMITMENT_KINDS = [
  'booking',
  'lesson',
  'class',
  'enrollment',
  'match',
  'tournament',
] as const;
export type CommitmentKind = (typeof COMMITMENT_KINDS)[number];

/** Something that takes a player's time. */
export type Commitment = Readonly<{
  kind: CommitmentKind;
  id: string;
  clubId: string;
  /** A match's booking. */
  bookingId?: string | null;
  /** The tournament that uses a booking. */
  tournamentId?: string | null;
}>;

/** Each kind of commitment has a warning, whose effect type is `<kind>Overlaps`. */
export function isOverlapWarning({ type }: { type: string }): boolean {
  return type.endsWith('Overlaps');
}

/** Nobody is in two matches, or in two tournaments, at once. `others` are the player's of that `kind`. */
export function findOverlapRefusal(
  kind: 'match' | 'tournament',
  others: readonly ScheduledTime[],
  { startsAt, endsAt }: ScheduledTime,
): Refusal | null {
  const hasOverlap = others.some(
    (other) =>
      new Date(other.startsAt) < new Date(endsAt) && new Date(startsAt) < new Date(other.endsAt),
  );
  return hasOverlap ? { code: `${kind}_overlap`, details: {} } : null;
}

/** A match without a booking can still get any booking at its club. */
function isCourtOf(booking: Commitment, other: Commitment): boolean {
  if (booking.kind !== 'booking') return false;
  if (other.kind !== 'match') return booking.tournamentId === other.id;
  return other.bookingId ? other.bookingId === booking.id : other.clubId === booking.clubId;
}

/** Returns those of the `simultaneous` commitments that `proposal` competes with. A court and its use count once. */
export function listConflicts<Item extends Commitment>(
  simultaneous: readonly Item[],
  proposal: Commitment,
): Item[] {
  return simultaneous.filter(
    (item) =>
      item.id !== proposal.id &&
      !isCourtOf(proposal, item) &&
      ![proposal, ...simultaneous].some((other) => isCourtOf(item, other)),
  );
}
