import type { RouteBody } from '@padel/core/contract/types.ts';
import { findEntryRefusal } from '@padel/core/domain/commitments.ts';
import { FORMAT_RULES, hasFreeSpot } from '@padel/core/domain/tournaments/formats.ts';
import { hasExpired, TOURNAMENT_LIMITS } from '@padel/core/domain/tournaments/setup.ts';
import type { Transaction } from '../../../context.ts';
import { ApiError, assertNoRefusal, createValidationError } from '../../../http/ApiError.ts';
import { assertUnchanged } from '../../../http/assertUnchanged.ts';
import { recordOverlaps } from '../../commitments/recordOverlaps.ts';
import { assertCanJoin } from '../../ratings/assertCanJoin.ts';
import { notifyAboutEntry } from '../notifications.ts';
import { assertStatus, type TournamentRow } from '../tournamentState.ts';
import { findUserEntry, getEntry, listEntries } from './entryRows.ts';
import { lockUpcomingEntries } from './schedules.ts';

export type Player = { userId: string } | { guestName: string };

export function assertTakesEntries(tournament: TournamentRow, now: Date): void {
  assertStatus(tournament, 'open');
  if (hasExpired(tournament, now)) throw new ApiError('tournament_ended');
}

/** Gives `player` a spot, or the next position on the waitlist. Returns the id of their new team. */
export async function insertEntry(
  transaction: Transaction,
  tournament: TournamentRow,
  player: Player,
): Promise<string> {
  const { db, now } = transaction;
  assertTakesEntries(tournament, now);
  const { entries, waitlist } = await listEntries(db, tournament.id);
  if (waitlist.length >= TOURNAMENT_LIMITS.waitlistLength)
    throw new ApiError('tournament_waitlist_full', { limit: TOURNAMENT_LIMITS.waitlistLength });
  const isWaitlisted = !hasFreeSpot({ ...tournament, entries });
  const { teamId } = await db
    .insertInto('tournamentEntries')
    .values({ ...player, tournamentId: tournament.id, isWaitlisted, createdAt: now })
    .returning('teamId')
    .executeTakeFirstOrThrow();
  transaction.publishUpdate(`club:${tournament.clubId}`);
  return teamId;
}

/** Precedes a new entry of the acting user. */
export async function admitPlayer(
  transaction: Transaction,
  tournament: TournamentRow,
  userId: string,
): Promise<void> {
  if (tournament.removedUserIds.includes(userId)) throw new ApiError('invitation_required');
  await assertCanJoin(transaction.db, userId, tournament);
  assertNoRefusal(findEntryRefusal(await lockUpcomingEntries(transaction, [userId]), tournament));
  await recordOverlaps(transaction, userId, { ...tournament, kind: 'tournament' });
}

/** A player who has an entry keeps it, and its position. */
export async function joinTournament(
  transaction: Transaction,
  tournament: TournamentRow,
  userId: string,
): Promise<void> {
  if (await findUserEntry(transaction.db, tournament.id, userId)) return;
  await admitPlayer(transaction, tournament, userId);
  await insertEntry(transaction, tournament, { userId });
}

export async function updateEntry(
  transaction: Transaction,
  tournament: TournamentRow,
  { entryId, actorId }: { entryId: string; actorId: string },
  change: RouteBody<'PATCH /tournaments/:tournamentId/entries/:entryId'>,
): Promise<void> {
  const { db } = transaction;
  const entry = await getEntry(db, tournament.id, entryId);
  assertUnchanged(entry, change);
  const { hasPaid, isAbsent } = { ...entry, ...change };
  if (isAbsent !== entry.isAbsent) assertStatus(tournament, 'open', 'running');
  if (isAbsent && (entry.isWaitlisted || !FORMAT_RULES[tournament.format].allowsByes))
    throw createValidationError(
      'isAbsent',
      'must be false on the waitlist and in a format without byes',
    );
  await db
    .updateTable('tournamentEntries')
    .set({ hasPaid, isAbsent })
    .where('id', '=', entryId)
    .execute();
  if (isAbsent === entry.isAbsent) return;
  await notifyAboutEntry(transaction, tournament, {
    type: isAbsent ? 'tournaments.markedAbsent' : 'tournaments.markedPresent',
    actorId,
    players: [entry],
  });
}
