import type { ClubEvents } from '@padel/core/contract/clubPage.ts';
import { formatTimeSpan } from '@padel/core/domain/timeZones.ts';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { isMatchListed } from '../../database/matchExpressions.ts';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import { IS_CLASS } from '../classes/classRows.ts';
import { isScheduledAfter } from '../classes/listClasses.ts';
import { isSeatTaken } from '../classes/seats.ts';
import { getActiveClub } from '../clubs/clubSnapshots.ts';
import { IS_BOOKABLE, selectCoaches, selectUnbookableReason } from '../coaches/queries.ts';
import { hasNoOrganiserBlock } from '../matches/listMatches.ts';
import { ENTRY_COUNT } from '../tournaments/listTournaments.ts';
import { selectUserSummary } from '../users/readUsers.ts';

const MAX_EVENTS_PER_KIND = 30;
const EVENT_COLUMNS = ['sport', 'startsAt', 'endsAt', 'minRatingMilli', 'maxRatingMilli'] as const;

type PageParams = { clubId: string; viewerId: string | null; now: Date };

const selectMatches = prepareQuery((db, bindParameter: ParameterBinder<PageParams>) =>
  db
    .selectFrom('matches')
    .select(['id', ...EVENT_COLUMNS, 'matchType', 'seatCount as maxPlayers'])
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
    .select([
      'id',
      ...EVENT_COLUMNS,
      'title',
      'format',
      'maxPlayers',
      'entryFeeTetri as priceTetri',
    ])
    .select(ENTRY_COUNT.as('playerCount'))
    .where('clubId', '=', bindParameter('clubId'))
    .where('status', '=', sql.lit('open'))
    .where('startsAt', '>', bindParameter('now'))
    .orderBy('startsAt')
    .orderBy('id')
    .limit(sql.lit(MAX_EVENTS_PER_KIND)),
);

const selectClasses = prepareQuery((db, bindParameter: ParameterBinder<PageParams>) => {
  const now = bindParameter('now');
  const playerCount = sql<number>`(
    select count(*) from enrollments where class_id = classes.id and ${isSeatTaken(now)})`;
  return db
    .selectFrom('orders')
    .innerJoin('classes', 'classes.id', 'orders.id')
    .select(['orders.id', ...EVENT_COLUMNS, 'title', 'maxStudents as maxPlayers', 'priceTetri'])
    .select([playerCount.as('playerCount'), selectUserSummary('coachId').as('coach')])
    .where('clubId', '=', bindParameter('clubId'))
    .where(IS_CLASS)
    .where(isScheduledAfter(now, now))
    .orderBy('startsAt')
    .orderBy('orders.id')
    .limit(sql.lit(MAX_EVENTS_PER_KIND));
});

const selectBookableCoaches = prepareQuery((db, bindParameter: ParameterBinder<PageParams>) => {
  const cheapestLesson = sql<{ priceTetri: number }>`(
    select price_tetri from lesson_types
    where coach_id = coaches.user_id and sport::text = any(array(
      select sport::text from courts where club_id = ${bindParameter('clubId')} and not is_archived))
    order by price_tetri limit 1)`;
  return selectCoaches(db)
    .innerJoin('coachClubs', 'coachClubs.coachId', 'coaches.userId')
    .innerJoin('clubs', 'clubs.id', 'coachClubs.clubId')
    .crossJoinLateral(cheapestLesson.as('cheapestLesson'))
    .select(['users.id', 'displayName', 'photoId', 'priceTetri as minPriceTetri'])
    .where('clubs.id', '=', bindParameter('clubId'))
    .where(IS_BOOKABLE)
    .where(selectUnbookableReason(bindParameter('now')), 'is', null)
    .orderBy('displayName');
});

export async function getClubEvents(
  { db, clock }: Context,
  clubId: string,
  viewerId: string | null,
): Promise<ClubEvents> {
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
  const classes = (await selectClasses(db, params)).rows.map((row) => ({
    ...row,
    ...formatTimeSpan(row, timeZone),
    kind: 'class' as const,
  }));
  return {
    events: [...matches, ...tournaments, ...classes].sort(
      (first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt),
    ),
    coaches: (await selectBookableCoaches(db, params)).rows,
  };
}
