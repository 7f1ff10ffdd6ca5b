import type { Transaction } from '../../../context.ts';
import { ApiError, createNotFoundError } from '../../../http/ApiError.ts';
import { inviteCoPlayers } from '../../invitations/invitations.ts';
import { findJoinError } from '../../ratings/assertCanJoin.ts';
import { findUserEntry, listTeamMembers } from '../entries/entryRows.ts';
import { notifyAboutEntry } from '../notifications.ts';
import { assertOrganiser, type TournamentRow } from '../tournamentState.ts';
import { endInvitations, listInvitations, toJoinableTournament } from './invitationRows.ts';
import { getUnpairedEntry } from './partners.ts';

type InvitationChange = Readonly<{ inviteeId: string; actorId: string }>;

async function canBecomePartner({ db }: Transaction, tournament: TournamentRow, userId: string) {
  const entry = await findUserEntry(db, tournament.id, userId);
  if (entry) return (await listTeamMembers(db, tournament.id, [entry.teamId])).length === 1;
  return (
    !tournament.removedUserIds.includes(userId) && !(await findJoinError(db, userId, tournament))
  );
}

/** The seat is kept for the invitee, who has one invitation to a tournament at a time. */
export async function invitePartner(
  transaction: Transaction,
  tournament: TournamentRow,
  { inviteeId, actorId }: InvitationChange,
): Promise<void> {
  const entry = await findUserEntry(transaction.db, tournament.id, actorId);
  if (!entry) throw new ApiError('forbidden');
  await getUnpairedEntry(transaction, tournament, entry.teamId);
  await endInvitations(
    transaction,
    tournament,
    ({ inviterId, userId }) => inviterId === actorId && userId !== inviteeId,
  );
  await inviteCoPlayers(
    transaction,
    toJoinableTournament(tournament),
    { inviteeIds: [inviteeId] },
    { type: 'tournaments.invited', actorId },
  );
  const invitations = await listInvitations(transaction.db, tournament.id);
  const isSent = invitations.some(({ inviterId }) => inviterId === actorId);
  // One code for every reason, since a ban or a block is not the inviter's to know.
  if (!isSent || !(await canBecomePartner(transaction, tournament, inviteeId)))
    throw new ApiError('partner_unavailable');
}

/** The invitee declines, or the inviter or the organiser withdraws the invitation. */
export async function endPartnerInvitation(
  transaction: Transaction,
  tournament: TournamentRow,
  { inviteeId, actorId }: InvitationChange,
): Promise<void> {
  const [invitation] = await endInvitations(
    transaction,
    tournament,
    ({ userId }) => userId === inviteeId,
  );
  if (!invitation) throw createNotFoundError('userId');
  if (![inviteeId, invitation.inviterId].includes(actorId)) assertOrganiser(tournament, actorId);
  await notifyAboutEntry(transaction, tournament, {
    type: 'tournaments.invitationEnded',
    actorId,
    players: [{ userId: invitation.inviterId }],
  });
}
