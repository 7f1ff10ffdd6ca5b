import type { Transaction } from '../../../context.ts';
import { isAnyOf } from '../../../database/expressions.ts';
import { discardHeldNotifications } from '../../notifications/coalescing.ts';
import { getEntrySubject, notifyAboutEntry } from '../notifications.ts';
import { endInvitations } from '../teams/invitationRows.ts';
import type { TournamentRow } from '../tournamentState.ts';
import { type EntryRow, listTeamMembers } from './entryRows.ts';

/**
 * Deletes `entries` with their invitations and their own guests, and returns every deleted entry.
 * Any other partner keeps the team's position, and is notified.
 */
export async function deleteEntries(
  transaction: Transaction,
  tournament: TournamentRow,
  entries: readonly EntryRow[],
  actorId: string,
): Promise<EntryRow[]> {
  const { db, recordEffect } = transaction;
  const teamIds = entries.map(({ teamId }) => teamId);
  const userIds = entries.flatMap(({ userId }) => userId ?? []);
  const partners = (await listTeamMembers(db, tournament.id, teamIds)).filter(
    (member) => !entries.some(({ id }) => id === member.id),
  );
  const deletedEntries = [...entries, ...partners.filter(({ isPartnerGuest }) => isPartnerGuest)];
  const deletedIds = deletedEntries.map(({ id }) => id);
  await db.deleteFrom('tournamentEntries').where(isAnyOf('id', deletedIds)).execute();
  await endInvitations(transaction, tournament, ({ inviterId }) => userIds.includes(inviterId));
  await discardHeldNotifications(transaction, getEntrySubject(tournament), { userIds });

  for (const partner of partners) {
    const { userId, isPartnerGuest, displayName: name } = partner;
    if ([tournament.organiserId, ...userIds].includes(actorId) && userId !== actorId)
      recordEffect({ type: isPartnerGuest ? 'partnerRemoved' : 'partnerKept', params: { name } });
    const message = { type: 'tournaments.partnerLeft', actorId, players: [partner] } as const;
    await notifyAboutEntry(transaction, tournament, message);
  }
  return deletedEntries;
}
