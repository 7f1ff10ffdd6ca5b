import { TEAM_INDEXES, type TeamIndex } from '@padel/core/domain/matches.ts';
import { type MatchScore, summarizeScore } from '@padel/core/domain/matchScore.ts';
import { listTeamSeats } from '@padel/core/domain/matchTeams.ts';
import type { Transaction } from '../../context.ts';
import type { ShareReturn } from '../../events.ts';
import { notifyAboutSubject, type SubjectMessage } from '../clubs/notifyAboutSubject.ts';
import type { JoinableSubject } from '../invitations/candidates.ts';
import { announceShareReturns } from '../orders/shares/shareReturns.ts';
import { listParticipantIds, type LockedMatch } from './matchState.ts';

export function toJoinableMatch({ id, clubId, startsAt }: LockedMatch): JoinableSubject {
  return { kind: 'match', id, clubId, startsAt, path: `/matches/${id}` };
}

type MatchMessage = SubjectMessage & {
  /** By default, every participant. */
  recipientIds?: readonly (string | null)[];
  /** A recipient's notification names their return. Any other holder gets a notification of its own. */
  shareReturns?: readonly ShareReturn[];
};

export async function notifyParticipants(
  transaction: Transaction,
  match: LockedMatch,
  { recipientIds = listParticipantIds(match), shareReturns = [], ...message }: MatchMessage,
): Promise<void> {
  const subject = toJoinableMatch(match);
  const otherIds = recipientIds.filter((id) => shareReturns.every(({ userId }) => userId !== id));
  await notifyAboutSubject(transaction, otherIds, subject, message);
  for (const shareReturn of shareReturns) {
    const params = { ...message.params, ...shareReturn.params };
    if (recipientIds.includes(shareReturn.userId))
      await notifyAboutSubject(transaction, [shareReturn.userId], subject, { ...message, params });
    else await announceShareReturns(transaction, match, [shareReturn]);
  }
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
