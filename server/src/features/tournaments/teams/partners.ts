import type { RouteBody } from '@padel/core/contract/types.ts';
import { getTeamSize } from '@padel/core/domain/tournaments/formats.ts';
import { sql } from 'kysely';
import type { Transaction } from '../../../context.ts';
import { ApiError, createNotFoundError } from '../../../http/ApiError.ts';
import { hasPlayerBlock } from '../../users/readUsers.ts';
import { admitPlayer, assertTakesEntries, insertEntry, type Player } from '../entries/entries.ts';
import {
  type EntryRow,
  findUserEntry,
  getEntry,
  listEntries,
  listTeamMembers,
} from '../entries/entryRows.ts';
import { promoteWaitlist } from '../entries/removeEntries.ts';
import { notifyAboutEntry, notifyParticipants } from '../notifications.ts';
import { assertOrganiser, type TournamentRow } from '../tournamentState.ts';
import { endInvitations, listInvitations } from './invitationRows.ts';

/** Returns the only entry of `teamId`. Throws unless the team has a seat to fill. */
export async function getUnpairedEntry(
  { db, now }: Transaction,
  tournament: TournamentRow,
  teamId: string,
): Promise<EntryRow> {
  assertTakesEntries(tournament, now);
  const members = await listTeamMembers(db, tournament.id, [teamId]);
  if (!members[0]) throw createNotFoundError('teamId');
  if (members.length >= getTeamSize(tournament)) throw new ApiError('team_seat_unavailable');
  return members[0];
}

function getPartnerColumns({ teamId, joinOrder, isWaitlisted, seatIndex }: EntryRow) {
  return { teamId, joinOrder, isWaitlisted, seatIndex: 1 - seatIndex };
}

/** Ends the invitations from and to the players of a completed team, and notifies. */
async function announcePair(
  transaction: Transaction,
  tournament: TournamentRow,
  teamId: string,
  actorId: string,
): Promise<void> {
  const players = await listTeamMembers(transaction.db, tournament.id, [teamId]);
  const isMember = (userId: string) => players.some((player) => player.userId === userId);
  const invitations = await endInvitations(
    transaction,
    tournament,
    ({ userId, inviterId }) => isMember(userId) || isMember(inviterId),
  );
  const inviters = invitations.flatMap(({ inviterId: userId }) =>
    isMember(userId) ? [] : { userId },
  );
  for (const message of [
    { type: 'tournaments.partnerJoined', players },
    { type: 'tournaments.invitationEnded', players: inviters },
  ] as const)
    await notifyAboutEntry(transaction, tournament, { ...message, actorId });
  transaction.publishUpdate(`club:${tournament.clubId}`);
}

async function insertPartner(
  transaction: Transaction,
  tournament: TournamentRow,
  entry: EntryRow,
  { actorId, ...partner }: Player & { actorId: string; isPartnerGuest?: boolean },
): Promise<void> {
  const columns = { tournamentId: tournament.id, createdAt: transaction.now };
  await transaction.db
    .insertInto('tournamentEntries')
    .values({ ...partner, ...getPartnerColumns(entry), ...columns })
    .execute();
  await announcePair(transaction, tournament, entry.teamId, actorId);
}

/** The pair takes the earlier of the two positions, and the other goes to the waitlist. */
async function mergeTeams(
  transaction: Transaction,
  tournament: TournamentRow,
  [first, second]: readonly [EntryRow, EntryRow],
  actorId: string,
): Promise<void> {
  const [earlier, later] = first.joinOrder <= second.joinOrder ? [first, second] : [second, first];
  await transaction.db
    .updateTable('tournamentEntries')
    .set(getPartnerColumns(earlier))
    .where('id', '=', later.id)
    .execute();
  if (later.isWaitlisted && !earlier.isWaitlisted) {
    const message = { type: 'tournaments.promoted', actorId, players: [later] } as const;
    await notifyParticipants(transaction, tournament, message);
  }
  await announcePair(transaction, tournament, earlier.teamId, actorId);
  await promoteWaitlist(transaction, tournament, actorId);
}

/** The seat is closed by an invitation to someone else, and by a block between the two players. */
async function isSeatOpenTo(
  { db }: Transaction,
  tournamentId: string,
  hostId: string,
  userId: string,
) {
  const invitations = await listInvitations(db, tournamentId);
  const inviteeId = invitations.find(({ inviterId }) => inviterId === hostId)?.userId ?? userId;
  return (
    inviteeId === userId &&
    !(await hasPlayerBlock(db, { blockerId: hostId, blockedId: userId })) &&
    !(await hasPlayerBlock(db, { blockerId: userId, blockedId: hostId }))
  );
}

/** Gives `userId` the open seat of `teamId`. If they have entered alone, their entry moves there. */
export async function joinTeam(
  transaction: Transaction,
  tournament: TournamentRow,
  userId: string,
  teamId: string,
): Promise<void> {
  const ownEntry = await findUserEntry(transaction.db, tournament.id, userId);
  if (ownEntry?.teamId === teamId) return;
  const entry = await getUnpairedEntry(transaction, tournament, teamId);
  if (entry.userId && !(await isSeatOpenTo(transaction, tournament.id, entry.userId, userId)))
    throw new ApiError('team_seat_unavailable');
  if (ownEntry) {
    await getUnpairedEntry(transaction, tournament, ownEntry.teamId);
    return mergeTeams(transaction, tournament, [entry, ownEntry], userId);
  }
  await admitPlayer(transaction, tournament, userId);
  await insertPartner(transaction, tournament, entry, { userId, actorId: userId });
}

export async function pairEntry(
  transaction: Transaction,
  tournament: TournamentRow,
  { teamId, entryId }: { teamId: string; entryId: string },
): Promise<void> {
  const entry = await getEntry(transaction.db, tournament.id, entryId);
  if (entry.teamId === teamId) return;
  const pair = [
    await getUnpairedEntry(transaction, tournament, teamId),
    await getUnpairedEntry(transaction, tournament, entry.teamId),
  ] as const;
  await mergeTeams(transaction, tournament, pair, tournament.organiserId);
}

/** The organiser enters any guest. A player names one only as their own partner. */
export async function addGuests(
  transaction: Transaction,
  tournament: TournamentRow,
  { guestName, partnerName, teamId }: RouteBody<'POST /tournaments/:tournamentId/guests'>,
  actorId: string,
): Promise<void> {
  if (!teamId) {
    assertOrganiser(tournament, actorId);
    const newTeamId = await insertEntry(transaction, tournament, { guestName });
    if (!partnerName) return;
    return addGuests(
      transaction,
      tournament,
      { guestName: partnerName, teamId: newTeamId },
      actorId,
    );
  }
  const ownEntry = await findUserEntry(transaction.db, tournament.id, actorId);
  const isPartnerGuest = ownEntry?.teamId === teamId;
  if (!isPartnerGuest) assertOrganiser(tournament, actorId);
  if (tournament.isVerifiedOnly && actorId !== tournament.organiserId)
    throw new ApiError('guest_partner_not_allowed');
  const entry = await getUnpairedEntry(transaction, tournament, teamId);
  if (partnerName) throw new ApiError('team_seat_unavailable', { field: 'partnerName' });
  await insertPartner(transaction, tournament, entry, { guestName, isPartnerGuest, actorId });
}

/** Gives each partner an entry of their own, once the tournament is no longer for pairs. */
export async function splitPairs(
  transaction: Transaction,
  tournament: TournamentRow,
): Promise<void> {
  const { db, recordEffect } = transaction;
  const { entries, waitlist } = await listEntries(db, tournament.id);
  const teams = Map.groupBy([...entries, ...waitlist], ({ teamId }) => teamId);
  const teamCount = [...teams.values()].filter((members) => members.length > 1).length;
  if (teamCount > 0) recordEffect({ type: 'pairsSplit', params: { teamCount } });
  await db
    .updateTable('tournamentEntries')
    .set({ teamId: sql`gen_random_uuid()`, isPartnerGuest: false })
    .where('tournamentId', '=', tournament.id)
    .execute();
  await endInvitations(transaction, tournament);
}
