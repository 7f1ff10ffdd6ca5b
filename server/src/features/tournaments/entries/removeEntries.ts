import { findOverlapRefusal } from '@padel/core/domain/overlaps.ts';
import { countSpots } from '@padel/core/domain/tournaments/formats.ts';
import { countTeams, groupByTeam } from '@padel/core/domain/tournaments/teams/seeding.ts';
import type { Transaction } from '../../../context.ts';
import { createNotFoundError } from '../../../http/ApiError.ts';
import { findJoinError } from '../../ratings/assertCanJoin.ts';
import { recordPaidFees } from '../effects.ts';
import { notifyParticipants } from '../notifications.ts';
import { assertOrganiser, assertStatus, type TournamentRow } from '../tournamentState.ts';
import { deleteEntries } from './deleteEntries.ts';
import {
  type EntryRow,
  findUserEntry,
  getEntry,
  listEntries,
  listTeamMembers,
} from './entryRows.ts';
import { storeRemovals } from './removedPlayers.ts';
import { lockUpcomingEntries } from './schedules.ts';

/** Deletes `entries` and notifies their players of `reason`. */
async function dismissEntries(
  transaction: Transaction,
  tournament: TournamentRow,
  entries: readonly EntryRow[],
  { reason, actorId }: { reason: 'removed' | 'notEligible' | 'movedWithConflict'; actorId: string },
): Promise<EntryRow[]> {
  if (entries.length === 0) return [];
  const deletedEntries = await deleteEntries(transaction, tournament, entries, actorId);
  if ([tournament.organiserId, ...entries.map(({ userId }) => userId)].includes(actorId))
    recordPaidFees(transaction, tournament, deletedEntries);
  await notifyParticipants(transaction, tournament, {
    type: `tournaments.${reason}`,
    actorId,
    players: entries,
  });
  return deletedEntries;
}

/** Fills the free spots from the front of the waitlist. A player who could no longer join is removed. */
export async function promoteWaitlist(
  transaction: Transaction,
  tournament: TournamentRow,
  actorId: string,
): Promise<void> {
  const { db, recordEffect } = transaction;
  const { entries, waitlist } = await listEntries(db, tournament.id);
  function recordOutcome(type: 'entryPromoted' | 'entryNotEligible', players: EntryRow[]) {
    if (actorId !== tournament.organiserId) return;
    for (const { displayName: name } of players) recordEffect({ type, params: { name } });
  }
  let freeSpotCount = countSpots(tournament) - countTeams(entries);
  for (const { id: teamId, members } of groupByTeam(waitlist)) {
    if (freeSpotCount === 0) return;
    const ineligibleEntries = [];
    for (const entry of members)
      if (entry.userId && (await findJoinError(db, entry.userId, tournament)))
        ineligibleEntries.push(entry);
    recordOutcome('entryNotEligible', ineligibleEntries);
    const dismissal = { reason: 'notEligible', actorId } as const;
    const deletedEntries = await dismissEntries(
      transaction,
      tournament,
      ineligibleEntries,
      dismissal,
    );
    const players = members.filter((entry) => !deletedEntries.some(({ id }) => id === entry.id));
    if (players.length === 0) continue;

    recordOutcome('entryPromoted', players);
    await db
      .updateTable('tournamentEntries')
      .set({ isWaitlisted: false })
      .where('teamId', '=', teamId)
      .execute();
    freeSpotCount -= 1;
    const message = { type: 'tournaments.promoted', actorId, players } as const;
    await notifyParticipants(transaction, tournament, message);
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
  const conflictingEntries = allEntries.filter((entry) => {
    const otherEntries = upcomingEntries.filter(
      ({ userId, tournamentId }) => userId === entry.userId && tournamentId !== id,
    );
    return findOverlapRefusal('tournament', otherEntries, movedTournament);
  });
  for (const { displayName: name } of conflictingEntries)
    transaction.recordEffect({ type: 'entryConflicts', params: { name } });
  await dismissEntries(transaction, movedTournament, conflictingEntries, {
    reason: 'movedWithConflict',
    actorId,
  });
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

/** After the start only the waitlist can change. */
async function removeEntries(
  transaction: Transaction,
  tournament: TournamentRow,
  entries: readonly EntryRow[],
  actorId: string,
): Promise<void> {
  assertStatus(tournament, 'open', 'running');
  if (entries.some(({ isWaitlisted }) => !isWaitlisted)) assertStatus(tournament, 'open');
  await dismissEntries(transaction, tournament, entries, { reason: 'removed', actorId });
  const otherIds = entries.flatMap(({ userId }) => (userId && userId !== actorId ? userId : []));
  await storeRemovals(transaction, tournament, otherIds);
  await promoteWaitlist(transaction, tournament, actorId);
  transaction.publishUpdate(`club:${tournament.clubId}`);
}

/** The player leaves, or the organiser removes them. A player can also remove their own guest. */
export async function removeEntry(
  transaction: Transaction,
  tournament: TournamentRow,
  entryId: string,
  actorId: string,
): Promise<void> {
  const { db } = transaction;
  const entry = await getEntry(db, tournament.id, entryId);
  const isOwnGuest =
    entry.isPartnerGuest &&
    (await findUserEntry(db, tournament.id, actorId))?.teamId === entry.teamId;
  if (entry.userId !== actorId && !isOwnGuest) assertOrganiser(tournament, actorId);
  await removeEntries(transaction, tournament, [entry], actorId);
  if (entry.userId === actorId && !entry.isWaitlisted)
    await announceDeparture(transaction, tournament, actorId);
}

export async function removeTeam(
  transaction: Transaction,
  tournament: TournamentRow,
  teamId: string,
): Promise<void> {
  const members = await listTeamMembers(transaction.db, tournament.id, [teamId]);
  if (members.length === 0) throw createNotFoundError('teamId');
  await removeEntries(transaction, tournament, members, tournament.organiserId);
}
