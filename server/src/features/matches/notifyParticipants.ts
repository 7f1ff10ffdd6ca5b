import { TEAM_INDEXES, type TeamIndex } from '@padel/core/domain/matches.ts';
import { type MatchScore, summarizeScore } from '@padel/core/domain/matchScore.ts';
import { listTeamSeats } from '@padel/core/domain/matchTeams.ts';
import type { Transaction } from '../../context.ts';
import { notifyAboutSubject, type SubjectMessage } from '../clubs/notifyAboutSubject.ts';
import type { JoinableSubject } from '../invitations/candidates.ts';
import { listParticipantIds, type LockedMatch } from './matchState.ts';

export function toSubject({ id, clubId, startsAt }: LockedMatch): JoinableSubject {
  return { kind: 'match', id, clubId, startsAt, path: `/matches/${id}` };
}

/** `recipientIds` defaults to every participant. */
export function notifyParticipants(
  transaction: Transaction,
  match: LockedMatch,
  message: SubjectMessage & { recipientIds?: readonly (string | null)[] },
): Promise<void> {
  const { recipientIds = listParticipantIds(match) } = message;
  return notifyAboutSubject(transaction, recipientIds, toSubject(match), message);
}

/** Tells each of `teamIndexes` the score from its own side. */
export async function notifyTeams(
  transaction: Transaction,
  match: LockedMatch,
  { score, ...message }: SubjectMessage & { score: MatchScore },
  teamIndexes: readonly TeamIndex[] = TEAM_INDEXES,
): Promise<void> {
  for (const teamIndex of teamIndexes) {
    await notifyParticipants(transaction, match, {
      ...message,
      recipientIds: listTeamSeats(match.seats, teamIndex).map(({ userId }) => userId),
      params: { ...message.params, ...summarizeScore(score, teamIndex) },
    });
  }
}
