import type {
  PendingActions,
  PendingInvitation,
  PendingScore,
} from '@padel/core/contract/agenda.ts';
import type { UserSummary } from '@padel/core/contract/primitives.ts';
import {
  deriveMatchState,
  findResultSubmissionRefusal,
  getResultAction,
} from '@padel/core/domain/matches.ts';
import type { MatchScore } from '@padel/core/domain/matchScore.ts';
import { listAvailableSeatIndexes } from '@padel/core/domain/matchSeating.ts';
import { findPartnerSeat, listTeamAIds } from '@padel/core/domain/matchTeams.ts';
import { formatTimeSpan } from '@padel/core/domain/timeZones.ts';
import { sql, type SqlBool } from 'kysely';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import type { Database } from '../../database/schema.ts';
import { bindScheduleScope, type ScheduleParams } from '../commitments/selectCommitments.ts';
import { selectInviter } from '../invitations/selectInviter.ts';
import { UNSCORED_LISTING_MINUTES } from '../matches/listMatches.ts';
import { OCCUPANTS } from '../matches/occupants.ts';
import { selectUserSummary } from '../users/readUsers.ts';

const RESULT = sql<(MatchScore & { reportedBy: string; reporter: UserSummary }) | null>`(
  select json_build_object('sets', sets, 'isLastSetUnfinished', is_last_set_unfinished,
    'reportedBy', reported_by, 'reporter', ${selectUserSummary('reportedBy')})
  from match_results where match_id = matches.id)`;

const selectCandidateMatches = prepareQuery(
  (db, bindParameter: ParameterBinder<ScheduleParams>) => {
    const { userId, now } = bindScheduleScope(bindParameter);
    const matchIds = sql`array(
    select id from invitations join matches on id = subject_id where user_id = ${userId} and ends_at > ${now}
    union all select match_id from match_seats where user_id = ${userId} and is_result_pending
    union all select match_id from match_seats where user_id = ${userId} and match_status = 'full'
      and starts_at between ${now} - make_interval(mins => ${sql.lit(UNSCORED_LISTING_MINUTES)}) and ${now})`;
    return db
      .selectFrom('matches')
      .innerJoin('clubs', 'clubs.id', 'clubId')
      .select(['matches.id as matchId', 'sport', 'startsAt', 'endsAt', 'bookingId', 'seatCount'])
      .select(['matches.status', 'cancellationReason', 'clubs.name as clubName', 'timeZone'])
      .select([
        OCCUPANTS.as('seats'),
        selectInviter('matches.id', userId).as('inviter'),
        RESULT.as('result'),
      ])
      .where(sql<SqlBool>`matches.id = any(${matchIds})`)
      .orderBy('startsAt')
      .orderBy('matches.id');
  },
);

type CandidateMatch = Awaited<ReturnType<typeof selectCandidateMatches>>['rows'][number];

/** An invitation to a full match needs no answer until a seat frees. */
function findInvitation(match: CandidateMatch, now: Date): PendingInvitation | undefined {
  const { inviter, timeZone } = match;
  if (!inviter || listAvailableSeatIndexes(match, now).length === 0) return undefined;
  return {
    ...match,
    ...formatTimeSpan(match, timeZone),
    kind: 'match',
    id: match.matchId,
    inviter,
  };
}

function findScore(row: CandidateMatch, { userId, now }: ScheduleParams): PendingScore | undefined {
  const match = { ...row, ...deriveMatchState(row, now) };
  const action = getResultAction(match, userId);
  const isDue =
    action === 'answer' || (action === 'report' && !findResultSubmissionRefusal(match, now));
  if (!isDue) return undefined;
  const result = match.result && {
    ...match.result,
    teamA: listTeamAIds(match.seats),
    partner: findPartnerSeat(match.seats, userId) ?? null,
  };
  return { ...match, ...formatTimeSpan(match, match.timeZone), result };
}

export async function listMatchActions(
  db: Database,
  params: ScheduleParams,
): Promise<Pick<PendingActions, 'invitations' | 'scores'>> {
  const { rows: matches } = await selectCandidateMatches(db, params);
  return {
    invitations: matches.flatMap((match) => findInvitation(match, params.now) ?? []),
    scores: matches.flatMap((match) => findScore(match, params) ?? []),
  };
}
