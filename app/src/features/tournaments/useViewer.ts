import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { useUserId } from '../../state/session';

/** Returns the signed-in user's role in `tournament`. */
export function useViewer({ organiser, entries, waitlist, invitations }: Tournament) {
  const viewerId = useUserId();
  const waitlistIndex = waitlist.findIndex(({ userId }) => userId === viewerId);
  return {
    isOrganiser: organiser.id === viewerId,
    entryId: entries.find(({ userId }) => userId === viewerId)?.id,
    /** With a spot, or on the waitlist. */
    teamId: [...entries, ...waitlist].find(({ userId }) => userId === viewerId)?.teamId,
    invitingTeamId: invitations.find(({ invitee }) => invitee && invitee.id === viewerId)?.teamId,
    waitlistEntryId: waitlist[waitlistIndex]?.id,
    waitlistPosition: waitlistIndex + 1,
  };
}
