import type { RouteBody } from '@padel/core/contract/types.ts';
import { findEntryRefusal } from '@padel/core/domain/commitments.ts';
import { findOverlapRefusal } from '@padel/core/domain/overlaps.ts';
import { allowsByes, hasExpired, TOURNAMENT_LIMITS } from '@padel/core/domain/tournaments/setup.ts';
import type { Transaction } from '../../context.ts';
import { ApiError, assertNoRefusal, createValidationError } from '../../http/ApiError.ts';
import { assertUnchanged } from '../../http/assertUnchanged.ts';
import { recordOverlaps } from '../commitments/recordOverlaps.ts';
import { assertCanJoin, findJoinError } from '../ratings/assertCanJoin.ts';
import { recordPaidFees } from './effects.ts';
import { type EntryRow, findUserEntry, getEntry, listEntries } from './entryRows.ts';
import { getAbsenceSubject, notifyParticipants } from './notifications.ts';
import { lockUpcomingEntries } from './schedules.ts';
import { assertOrganiser, assertStatus, type TournamentRow } from './tournamentState.ts';

/** Gives `player` a spot, or the next position on the waitlist. */
export async function insertEntry(
  transaction: Transaction,
  tournament: TournamentRow,
  player: { userId: string } | { guestName: string },
): Promise<void> {
  const { db, now } = transaction;
  assertStatus(tournament, 'open');
  if (hasExpired(tournament, now)) throw new ApiError('tournament_ended');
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

/** A player who has an entry keeps it, and its position. */
export async function joinTournament(
  transaction: Transaction,
  tournament: TournamentRow,
  userId: string,
): Promise<void> {
  const { db } = transaction;
  if (await findUserEntry(db, tournament.id, userId)) return;
  await assertCanJoin(db, userId, tournament);
  assertNoRefusal(findEntryRefusal(await lockUpcomingEntries(transaction, [userId]), tournament));
  await recordOverlaps(transaction, userId, { ...tournament, kind: 'tournament' });
  await insertEntry(transaction, tournament, { userId });
}

/** Deletes `entry` and notifies its player of `reason`. */
async function deleteEntry(
  transaction: Transaction,
  tournament: TournamentRow,
  entry: EntryRow,
  { reason, actorId }: { reason: 'removed' | 'notEligible' | 'movedWithConflict'; actorId: string },
): Promise<void> {
  await transaction.db.deleteFrom('tournamentEntries').where('id', '=', entry.id).execute();
  if ([tournament.organiserId, entry.userId].includes(actorId))
    recordPaidFees(transaction, tournament, [entry]);
  await notifyParticipants(transaction, tournament, {
    type: `tournaments.${reason}`,
    actorId,
    players: [entry],
  });
}

/** Fills the free spots from the front of the waitlist. A player who could no longer join is removed. */
export async function promoteWaitlist(
  transaction: Transaction,
  tournament: TournamentRow,
  actorId: string,
): Promise<void> {
  const { db, recordEffect } = transaction;
  const { entries, waitlist } = await listEntries(db, tournament.id);
  let freeSpotCount = tournament.maxPlayers - entries.length;
  for (const entry of waitlist) {
    if (freeSpotCount === 0) return;
    const isEligible = !entry.userId || !(await findJoinError(db, entry.userId, tournament));
    if (actorId === tournament.organiserId)
      recordEffect({
        type: isEligible ? 'entryPromoted' : 'entryNotEligible',
        params: { name: entry.displayName },
      });
    if (!isEligible) {
      await deleteEntry(transaction, tournament, entry, { reason: 'notEligible', actorId });
      continue;
    }
    await db
      .updateTable('tournamentEntries')
      .set({ isWaitlisted: false })
      .where('id', '=', entry.id)
      .execute();
    freeSpotCount -= 1;
    await notifyParticipants(transaction, tournament, {
      type: 'tournaments.promoted',
      actorId,
      players: [entry],
    });
  }
}

/** Removes the players who are in another tournament at the new time of `movedTournament`. */
export async function removeOverlappingEntries(
  transaction: Transaction,
  movedTournament: TournamentRow,
): Promise<void> {
  const { id, organiserId: actorId } = movedTournament;
  const { entries, waitlist } = await listEntries(transaction.db, id);
  const allEntries = [...entries, ...waitlist];
  const userIds = allEntries.flatMap(({ userId }) => userId ?? []);
  const upcomingEntries = await lockUpcomingEntries(transaction, userIds);
  for (const entry of allEntries) {
    const otherEntries = upcomingEntries.filter(
      ({ userId, tournamentId }) => userId === entry.userId && tournamentId !== id,
    );
    if (!findOverlapRefusal('tournament', otherEntries, movedTournament)) continue;
    transaction.recordEffect({ type: 'entryOverlaps', params: { name: entry.displayName } });
    await deleteEntry(transaction, movedTournament, entry, {
      reason: 'movedWithConflict',
      actorId,
    });
  }
}

export function announceDeparture(
  transaction: Transaction,
  tournament: TournamentRow,
  userId: string,
): Promise<void> {
  return notifyParticipants(transaction, tournament, {
    type: 'tournaments.playerLeft',
    actorId: userId,
    players: [{ userId: tournament.organiserId }],
  });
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
  await deleteEntry(transaction, tournament, entry, { reason: 'removed', actorId });
  if (entry.userId === actorId && !entry.isWaitlisted)
    await announceDeparture(transaction, tournament, actorId);
  await promoteWaitlist(transaction, tournament, actorId);
  transaction.publishUpdate(`club:${tournament.clubId}`);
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
  if (isAbsent && (entry.isWaitlisted || !allowsByes(tournament.format)))
    throw createValidationError('isAbsent', 'must be false on the waitlist and in king_of_hill');
  await db
    .updateTable('tournamentEntries')
    .set({ hasPaid, isAbsent })
    .where('id', '=', entryId)
    .execute();
  if (isAbsent === entry.isAbsent) return;
  await notifyParticipants(transaction, tournament, {
    type: isAbsent ? 'tournaments.markedAbsent' : 'tournaments.markedPresent',
    actorId,
    players: [entry],
    subject: getAbsenceSubject(tournament),
  });
}
