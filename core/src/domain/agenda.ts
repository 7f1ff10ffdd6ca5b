import { addMinutes } from './dates.ts';
import type { CommitmentKind } from './overlaps.ts';

/** A running tournament stays in the agenda this long after its booked time. */
export const TOURNAMENT_OVERRUN_MINUTES = 120;

/** Applies the clock to an upcoming item that a device has stored. */
export function hasItemEnded(
  { kind, endsAt }: { kind: CommitmentKind; endsAt: string },
  now: Date,
): boolean {
  return (
    addMinutes(new Date(endsAt), kind === 'tournament' ? TOURNAMENT_OVERRUN_MINUTES : 0) <= now
  );
}
