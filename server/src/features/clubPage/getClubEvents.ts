import type { ClubEvents } from '@padel/core/contract/clubPage.ts';
import { formatTimeSpan } from '@padel/core/domain/timeZones.ts';
import { sql, type SqlBool } from 'kysely';
import type { Context } from '../../context.ts';
import { isMatchListed } from '../../database/matchExpressions.ts';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import { listClasses } from '../classes/listClasses.ts';
import { getActiveClub } from '../clubs/clubSnapshots.ts';
import { IS_BOOKABLE, selectCoaches, selectUnbookableReason } from '../coaches/queries.ts';
import { hasNoOrganiserBlock } from '../matches/listMatches.ts';
import { ENTRY_COUNT } from '../tournaments/listTournaments.ts';

const MAX_EVENTS_PER_KIND = 30;
const EVENT_COLUMNS = [
  'id',
  'sport',
  'startsAt',
  'endsAt',
  'minRatingMilli',
  'maxRatingMilli',
] as const;

type PageParams = { clubId: string; viewerId: string | null; now: Date };

const selectMatches = prepareQuery((db, bindParameter: ParameterBinder<PageParams>) =>
  db
    .selectFrom('matches')
    .select([...EVENT_COLUMNS, 'matchType', 'seatCount as maxPlayers'])
    .select(
      sql<number>`(select count(*) from match_seats where match_id = matches.id)`.as('playerCount'),
    )
    .where('clubId', '=', bindParameter('clubId'))
    .where('status', '=', sql.lit('open'))
    .where(isMatchListed(bindParameter('now')))
    .where(hasNoOrganiserBlock(bindParameter('viewerId')))
    .orderBy('startsAt')
    .orderBy('id')
    .limit(sql.lit(MAX_EVENTS_PER_KIND)),
);

const selectTournaments = prepareQuery((db, bindParameter: ParameterBinder<PageParams>) =>
  db
    .selectFrom('tournaments')
    .select([...EVENT_COLUMNS, 'title', 'format', 'maxPlayers', 'entryFeeTetri as priceTetri'])
    .select(ENTRY_COUNT.as('playerCount'))
    .where('clubId', '=', bindParameter('clubId'))
    .where('status', '=', sql.lit('open'))
    .where('startsAt', '>', bindParameter('now'))
    .orderBy('startsAt')
    .orderBy('id')
    .limit(sql.lit(MAX_EVENTS_PER_KIND)),
);

const selectBookableCoaches = prepareQuery((db, bindParameter: ParameterBinder<PageParams>) =>
  selectCoaches(db)
    .innerJoin('coachClubs', 'coachClubs.coachId', 'coaches.userId')
    .innerJoin('clubs', 'clubs.id', 'coachClubs.clubId')
    .innerJoin('lessonTypes', 'lessonTypes.coachId', 'coaches.userId')
    .select(['users.id', 'displayName', 'photoId'])
    .select(({ fn }) => fn.min<number>('priceTetri').as('minPriceTetri'))
    .where('clubs.id', '=', bindParameter('clubId'))
    .where(IS_BOOKABLE)
    .where(selectUnbookableReason(bindParameter('now')), 'is', null)
    .where(
      sql<SqlBool>`lesson_types.sport in (select sport from courts where club_id = clubs.id and not is_archived)`,
    )
    .groupBy('users.id')
    .orderBy('displayName'),
);

export async function getClubEvents(
  context: Context,
  clubId: string,
  viewerId: string | null,
): Promise<ClubEvents> {
  const { db, clock } = context;
  const { timeZone } = await getActiveClub(db, clubId);
  const params = { clubId, viewerId, now: clock.getTime() };
  const matches = (await selectMatches(db, params)).rows.map((row) => ({
    ...row,
    ...formatTimeSpan(row, timeZone),
    kind: 'match' as const,
    title: '',
  }));
  const tournaments = (await selectTournaments(db, params)).rows.map((row) => ({
    ...row,
    ...formatTimeSpan(row, timeZone),
    kind: 'tournament' as const,
    id: viewerId && row.id,
  }));
  const classQuery = { clubId, period: 'upcoming', limit: MAX_EVENTS_PER_KIND } as const;
  const classes = (await listClasses(context, viewerId, classQuery)).items.map((item) => ({
    ...item,
    kind: 'class' as const,
    playerCount: item.studentCount,
    maxPlayers: item.maxStudents,
  }));
  return {
    events: [...matches, ...tournaments, ...classes].sort(
      (first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt),
    ),
    coaches: (await selectBookableCoaches(db, params)).rows,
  };
}
