import { findEntryRefusal } from '@padel/core/domain/commitments.ts';
import { allowsByes, TOURNAMENT_LIMITS } from '@padel/core/domain/tournaments/setup.ts';
import { sql } from 'kysely';
import type { Transaction } from '../../context.ts';
import { selectValue } from '../../database/expressions.ts';
import type { Database } from '../../database/schema.ts';
import { ApiError, assertNoRefusal, createValidationError } from '../../http/ApiError.ts';
import { assertCanJoin, findJoinError } from '../ratings/assertCanJoin.ts';
import { findUserEntry, getEntry, listEntries } from './entryRows.ts';
import { notifyPlayers } from './notifications.ts';
import { assertOrganiser, assertStatus, type TournamentRow } from './tournamentState.ts';

/** Gives `player` a spot, or the next position on the waitlist. */
export async function insertEntry(
  transaction: Transaction,
  tournament: TournamentRow,
  player: { userId: string } | { guestName: string },
): Promise<void> {
  const { db, now } = transaction;
  assertStatus(tournament, 'open');
  if (tournament.endsAt <= now) throw new ApiError('tournament_ended');
  const { entries, waitlist } = await listEntries(db, tournament.id);
  if (waitlist.length >= TOURNAMENT_LIMITS.waitlistLength)
    throw new ApiError('tournament_waitlist_full', { limit: TOURNAMENT_LIMITS.waitlistLength });
  const isWaitlisted = entries.length >= tournament.maxPlayers;
  await db
    .insertInto('tournamentEntries')
    .values({ ...player, tournamentId: tournament.id, isWaitlisted, createdAt: now })
    .execute();
  transaction.publishUpdate(`club:${tournament.clubId}`);
}

/** Counts the spots and waitlist positions of `userId` in the tournaments that still take entries. */
export function countUpcomingEntries(db: Database, userId: string, now: Date): Promise<number> {
  return selectValue(
    db,
    sql<number>`(
    select count(*) from tournament_entries join tournaments on tournaments.id = tournament_id
    where user_id = ${userId} and status = 'open' and ends_at > ${now})`,
  );
}

/** A player who has an entry keeps it, and its position. */
export async function joinTournament(
  transaction: Transaction,
  tournament: TournamentRow,
  userId: string,
): Promise<void> {
  const { db, now } = transaction;
  if (await findUserEntry(db, tournament.id, userId)) return;
  await assertCanJoin(db, userId, tournament);
  assertNoRefusal(findEntryRefusal(await countUpcomingEntries(db, userId, now)));
  await insertEntry(transaction, tournament, { userId });
}

/** Fills the free spots from the front of the waitlist. A player who could no longer join is removed. */
export async function promoteWaitlist(
  transaction: Transaction,
  tournament: TournamentRow,
  actorId: string,
): Promise<void> {
  const { db } = transaction;
  const { entries, waitlist } = await listEntries(db, tournament.id);
  let freeSpotCount = tournament.maxPlayers - entries.length;
  for (const { id, userId } of waitlist) {
    if (freeSpotCount === 0) return;
    const isEligible = !userId || !(await findJoinError(db, userId, tournament));
    if (isEligible) {
      await db
        .updateTable('tournamentEntries')
        .set({ isWaitlisted: false })
        .where('id', '=', id)
        .execute();
      freeSpotCount -= 1;
    } else await db.deleteFrom('tournamentEntries').where('id', '=', id).execute();
    const type = isEligible ? 'tournaments.promoted' : 'tournaments.notEligible';
    await notifyPlayers(transaction, tournament, [{ userId }], { type, actorId });
  }
}

/** The player leaves, or the organiser removes them. After the start only the waitlist can change. */
export async function removeEntry(
  transaction: Transaction,
  tournament: TournamentRow,
  entryId: string,
  actorId: string,
): Promise<void> {
  const entry = await getEntry(transaction.db, tournament.id, entryId);
  if (entry.userId !== actorId) assertOrganiser(tournament, actorId);
  assertStatus(tournament, 'open', 'running');
  if (!entry.isWaitlisted) assertStatus(tournament, 'open');
  await transaction.db.deleteFrom('tournamentEntries').where('id', '=', entryId).execute();
  await notifyPlayers(transaction, tournament, [entry], { type: 'tournaments.removed', actorId });
  await promoteWaitlist(transaction, tournament, actorId);
  transaction.publishUpdate(`club:${tournament.clubId}`);
}

export async function updateEntry(
  { db }: Transaction,
  tournament: TournamentRow,
  entryId: string,
  change: { hasPaid?: boolean; isAbsent?: boolean },
): Promise<void> {
  const entry = await getEntry(db, tournament.id, entryId);
  const { hasPaid, isAbsent } = { ...entry, ...change };
  if (isAbsent !== entry.isAbsent) assertStatus(tournament, 'open', 'running');
  if (isAbsent && (entry.isWaitlisted || !allowsByes(tournament.format)))
    throw createValidationError('isAbsent', 'must be false on the waitlist and in king_of_hill');
  await db
    .updateTable('tournamentEntries')
    .set({ hasPaid, isAbsent })
    .where('id', '=', entryId)
    .execute();
}
