import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { getTeamSize } from '@padel/core/domain/tournaments/formats.ts';
import { groupByTeam } from '@padel/core/domain/tournaments/teams/seeding.ts';
import { useUserId } from '../../state/session';

/** Returns the signed-in user's role in `tournament`. */
export function useViewer(tournament: Tournament) {
  const viewerId = useUserId();
  const { status, organiser, entries, waitlist, invitations } = tournament;
  const allEntries = [...entries, ...waitlist];
  const ownTeamId = allEntries.find(({ userId }) => userId === viewerId)?.teamId;
  const invitingTeamId = invitations.find(
    ({ invitee }) => invitee && invitee.id === viewerId,
  )?.teamId;
  const needsPartner = (id: string) =>
    getTeamSize(tournament) > 1 && allEntries.filter(({ teamId }) => teamId === id).length === 1;
  return {
    isOrganiser: organiser.id === viewerId,
    entryId: entries.find(({ userId }) => userId === viewerId)?.id,
    /** With a spot, or on the waitlist. */
    teamId: ownTeamId,
    invitingTeamId,
    waitlistEntryId: waitlist.find(({ userId }) => userId === viewerId)?.id,
    waitlistPosition: groupByTeam(waitlist).findIndex(({ id }) => id === ownTeamId) + 1,
    canJoinTeam: (id: string) =>
      status === 'open' &&
      needsPartner(id) &&
      (!ownTeamId || (ownTeamId !== id && needsPartner(ownTeamId))) &&
      (id === invitingTeamId || invitations.every(({ teamId }) => teamId !== id)),
  };
}
