import type { TimeSpan } from '@padel/core/domain/dates.ts';
import type { NotificationType } from '@padel/core/i18n/catalog.ts';
import type { Transaction } from '../../context.ts';
import { recordSubjectEffect } from '../clubs/recordSubjectEffect.ts';
import { type LockedMatch, updateMatch } from './matchState.ts';
import { notifyParticipants } from './notifyParticipants.ts';
import { lockConflictingSeats } from './schedules.ts';
import { deleteSeats } from './writeSeats.ts';

/** Applies `change` to the locked `match`. A player whose schedule refuses the new time loses their seat. */
export async function moveMatch(
  transaction: Transaction,
  match: LockedMatch,
  change: TimeSpan & Partial<Pick<LockedMatch, 'clubId' | 'bookingId'>>,
  { type, actorId }: { type: NotificationType; actorId: string },
): Promise<void> {
  // A change during play, such as an extension, must not unseat a player and so cancel the match.
  if (match.startsAt <= transaction.now && change.startsAt <= transaction.now) return;
  const movedMatch = { ...match, ...change };
  const conflictingSeats = await lockConflictingSeats(transaction, movedMatch);
  const recipientIds = await deleteSeats(transaction, match, conflictingSeats);
  await updateMatch(transaction, match.id, change);
  if (change.startsAt.getTime() !== match.startsAt.getTime())
    await recordSubjectEffect(transaction, movedMatch, 'matchMoved');
  for (const { seatIndex } of conflictingSeats)
    transaction.recordEffect({ type: 'seatLost', params: { seatIndex } });
  await notifyParticipants(transaction, movedMatch, { type, actorId, recipientIds });
  await notifyParticipants(transaction, movedMatch, {
    type: 'matches.movedWithConflict',
    actorId: null,
    recipientIds: conflictingSeats.map(({ userId }) => userId),
  });
}
