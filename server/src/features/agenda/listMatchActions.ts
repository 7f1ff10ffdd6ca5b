import type {
  PendingActions,
  PendingInvitation,
  PendingScore,
} from '@padel/core/contract/agenda.ts';
import type { UserSummary } from '@padel/core/contract/primitives.ts';
import { MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import {
  deriveMatchState,
  findResultSubmissionRefusal,
  getResultAction,
  LATE_SEATING_MINUTES,
} from '@padel/core/domain/matches.ts';
import type { MatchScore } from '@padel/core/domain/matchScore.ts';
import { listAvailableSeatIndexes, listFreeSeatIndexes } from '@padel/core/domain/matchSeating.ts';
import { findPartnerSeat, listTeamAIds } from '@padel/core/domain/matchTeams.ts';
import { formatTimeSpan } from '@padel/core/domain/timeZones.ts';
import { sql, type SqlBool } from 'kysely';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import type { Database } from '../../database/schema.ts';
import type { ScheduleParams } from '../commitments/selectCommitments.ts';
import { selectInviter } from '../invitations/selectInviter.ts';
import { UNSCORED_LISTING_MINUTES } from '../matches/listMatches.ts';
import { OCCUPANTS } from '../matches/seats/occupants.ts';
import { selectUserSummary } from '../users/readUsers.ts';

/** Many friendly matches are never scored, and a weekly one must not be pending all week. */
const FRIENDLY_SCORE_PROMPT_MINUTES = 2 * MINUTES_PER_DAY;

const RESULT = sql<(MatchScore & { reportedBy: string; reporter: UserSummary }) | null>`(
  select json_build_object('sets', sets, 'isLastSetUnfinished', is_last_set_unfinished,
    'reportedBy', reported_by, 'reporter', ${selectUserSummary('reportedBy')})
  from match_results where match_id = matches.id)`;

const selectCandidateMatches = prepareQuery(
  (db, bindParameter: ParameterBinder<ScheduleParams>) => {
    const userId = bindParameter('userId');
    const now = bindParameter('now');
    const subtractMinutes = (minutes: number) =>
      sql`${now}::timestamptz - make_interval(mins => ${sql.lit(minutes)})`;
    // "is true" keeps the planner from `match_seats_no_overlap`, which holds every unscored match.
    const matchIds = sql`array(
    select id from invitations join matches on id = subject_id
      where user_id = ${userId} and ends_at > ${subtractMinutes(LATE_SEATING_MINUTES)}
    union all select match_id from match_seats where user_id = ${userId} and is_result_pending
    union all select match_id from match_seats where user_id = ${userId} and (match_status = 'full') is true
      and starts_at between ${subtractMinutes(UNSCORED_LISTING_MINUTES)} and ${now}
      and (starts_at > ${subtractMinutes(FRIENDLY_SCORE_PROMPT_MINUTES)}
        or (select match_type from matches where id = match_id) = 'competitive'))`;
    return db
      .selectFrom('matches')
      .innerJoin('clubs', 'clubs.id', 'clubId')
      .select(['matches.id as matchId', 'sport', 'startsAt', 'endsAt', 'bookingId', 'seatCount'])
      .select(['matches.status', 'cancellationReason', 'clubs.name as clubName', 'timeZone'])
      .select([
        OCCUPANTS.as('seats'),
        selectInviter('matches.id', userId).as('inviter'),
        sql<boolean>`exists (select from invitations
          where subject_id = matches.id and user_id = ${userId} and invitations.created_at >= starts_at)`.as(
          'isInvitedLate',
        ),
        RESULT.as('result'),
      ])
      .where(sql<SqlBool>`matches.id = any(${matchIds})`)
      .orderBy('startsAt')
      .orderBy('matches.id');
  },
);

type CandidateMatch = Awaited<ReturnType<typeof selectCandidateMatches>>['rows'][number];

/** A full match needs no answer, unless the invitation was sent after the start, for a guest's seat. */
function findInvitation(match: CandidateMatch, now: Date): PendingInvitation | undefined {
  const { inviter, isInvitedLate, timeZone } = match;
  if (!inviter || listAvailableSeatIndexes(match, now).length === 0) return undefined;
  if (!isInvitedLate && listFreeSeatIndexes(match).length === 0) return undefined;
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
