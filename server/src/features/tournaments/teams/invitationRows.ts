// An invitation to a tournament is to the open seat in its inviter's team.
import type { Transaction } from '../../../context.ts';
import type { Database } from '../../../database/schema.ts';
import { type JoinableSubject, removeCandidates } from '../../invitations/candidates.ts';
import type { TournamentRow } from '../tournamentState.ts';

type Invitation = Readonly<{ userId: string; inviterId: string }>;

/** An invitee can have an entry too, whose held notifications must outlast the invitation. */
export function toJoinableTournament(tournament: TournamentRow): JoinableSubject {
  const path = `/tournaments/${tournament.id}`;
  return { ...tournament, kind: 'tournament', path, notificationSubject: `${path}/invitation` };
}

export function listInvitations(db: Database, tournamentId: string): Promise<Invitation[]> {
  return db
    .selectFrom('invitations')
    .select(['userId', 'inviterId'])
    .where('subjectId', '=', tournamentId)
    .execute();
}

/** Ends the invitations that match `predicate`, by default all, and returns them. */
export async function endInvitations(
  transaction: Transaction,
  tournament: TournamentRow,
  predicate: (invitation: Invitation) => boolean = () => true,
): Promise<Invitation[]> {
  const invitations = (await listInvitations(transaction.db, tournament.id)).filter(predicate);
  for (const { userId } of invitations)
    await removeCandidates(transaction, toJoinableTournament(tournament), userId);
  return invitations;
}
