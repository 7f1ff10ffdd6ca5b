import type { TimeSpan } from '@padel/core/domain/dates.ts';
import type { NotificationType } from '@padel/core/i18n/catalog.ts';
import { sql, type SqlBool } from 'kysely';
import type { Transaction } from '../../context.ts';
import { isAnyOf } from '../../database/expressions.ts';
import { listParticipantIds, type LockedMatch, updateMatch } from './matchState.ts';
import { notifyParticipants } from './notifyParticipants.ts';
import { deleteSeats } from './writeSeats.ts';

/** Returns the seats of `match` whose players sit in another match during `span`. */
async function listConflictingSeats({ db }: Transaction, match: LockedMatch, span: TimeSpan) {
  const otherSeats = await db
    .selectFrom('matchSeats')
    .select('userId')
    .where(isAnyOf('userId', listParticipantIds(match)))
    .where('matchId', '<>', match.id)
    .where(
      sql<SqlBool>`match_status in ('open', 'full')
        and tstzrange(starts_at, ends_at) && tstzrange(${span.startsAt}, ${span.endsAt})`,
    )
    .execute();
  return match.seats.filter((seat) => otherSeats.some(({ userId }) => userId === seat.userId));
}

/** Applies `change` to the locked `match`. A player with another match at the new time loses their seat. */
export async function moveMatch(
  transaction: Transaction,
  match: LockedMatch,
  change: TimeSpan & Partial<Pick<LockedMatch, 'clubId' | 'bookingId'>>,
  { type, actorId }: { type: NotificationType; actorId: string },
): Promise<void> {
  // A change during play, such as an extension, must not unseat a player and so cancel the match.
  if (match.startsAt <= transaction.now && change.startsAt <= transaction.now) return;
  const conflictingSeats = await listConflictingSeats(transaction, match, change);
  const recipientIds = await deleteSeats(transaction, match, conflictingSeats);
  await updateMatch(transaction, match.id, change);
  const movedMatch = { ...match, ...change };
  await notifyParticipants(transaction, movedMatch, { type, actorId, recipientIds });
  await notifyParticipants(transaction, movedMatch, {
    type: 'matches.movedWithConflict',
    actorId: null,
    recipientIds: conflictingSeats.map(({ userId }) => userId),
  });
}
