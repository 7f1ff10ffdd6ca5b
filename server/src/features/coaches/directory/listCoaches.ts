import type { CoachListItem } from '@padel/core/contract/coachViews.ts';
import type { RouteQuery } from '@padel/core/contract/types.ts';
import type { Language } from '@padel/core/enums.ts';
import { sql } from 'kysely';
import type { Context } from '../../../context.ts';
import type { Page } from '../../../database/pagination.ts';
import { COACH_LANGUAGES, IS_BOOKABLE, selectCoaches, selectUnbookableReason } from '../queries.ts';

const BIO_EXCERPT_LENGTH = 120;

/**
 * The app loads every page and sorts by distance, which the server does not know. The cursor is the
 * next coach's id, because an offset would make each page compute the pages before it.
 */
export async function listCoaches(
  { db, clock }: Context,
  { cityId, sport, cursor, limit }: RouteQuery<'GET /coaches'>,
  language: Language,
): Promise<Page<CoachListItem>> {
  const listedClubs = db
    .selectFrom('clubs')
    .select('id')
    .where((eb) => eb.and({ status: 'active', cityId }));
  const unbookableReason = sql`(
    select ${selectUnbookableReason(clock.getTime(), sport)} from clubs where id = coach_clubs.club_id)`;
  const bioExcerpt = sql<string>`left(coalesce(nullif(bios ->> ${language}, ''), bios ->> 'en'), ${sql.lit(BIO_EXCERPT_LENGTH)})`;
  const coaches = selectCoaches(db)
    .innerJoinLateral(
      (eb) =>
        eb
          .selectFrom('lessonTypes')
          .select(({ fn }) => fn.min<number>('priceTetri').as('minPriceTetri'))
          .whereRef('coachId', '=', 'coaches.userId')
          .where((subqueryBuilder) => subqueryBuilder.and({ sport }))
          .as('prices'),
      (join) => join.on('minPriceTetri', 'is not', null),
    )
    .innerJoinLateral(
      (eb) =>
        eb
          .selectFrom('coachClubs')
          .select(sql<string[]>`json_agg(club_id)`.as('clubIds'))
          .whereRef('coachId', '=', 'coaches.userId')
          .where(sql<boolean>`array[club_id] <@ array${listedClubs}`)
          .where(unbookableReason, 'is', null)
          .as('venues'),
      (join) => join.on('clubIds', 'is not', null),
    )
    .select(['users.id', 'displayName', 'photoId', 'clubIds', 'minPriceTetri'])
    .select([COACH_LANGUAGES.as('languages'), bioExcerpt.as('bioExcerpt')])
    .where(IS_BOOKABLE)
    .orderBy('coaches.userId')
    .limit(limit + 1);
  const rows = await (cursor ? coaches.where('coaches.userId', '>=', cursor) : coaches).execute();
  return { items: rows.slice(0, limit), nextCursor: rows[limit]?.id ?? null };
}
