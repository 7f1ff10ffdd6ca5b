import type { CoachDetails } from '@padel/core/contract/coachViews.ts';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../../database/schema.ts';
import { createNotFoundError } from '../../../http/ApiError.ts';
import {
  COACH_LANGUAGES,
  COACH_LESSON_TYPES,
  IS_BOOKABLE,
  selectCoaches,
  selectUnbookableReason,
} from '../queries.ts';

export function getCoachDetails(db: Database, coachId: string, now: Date): Promise<CoachDetails> {
  const clubs = db
    .selectFrom('coachClubs')
    .innerJoin('clubs', 'clubs.id', 'clubId')
    .select(['id', 'name', 'kind', 'address', 'latitude', 'longitude'])
    .where('coachId', '=', coachId)
    .where(selectUnbookableReason(now), 'is', null)
    .orderBy('name');
  return selectCoaches(db)
    .select(['id', 'displayName', 'photoId', 'sports', 'bios', 'isAutoAccepting'])
    .select([COACH_LESSON_TYPES.as('lessonTypes'), jsonArrayFrom(clubs).as('clubs')])
    .select(COACH_LANGUAGES.as('languages'))
    .where('userId', '=', coachId)
    .where(IS_BOOKABLE)
    .executeTakeFirstOrThrow(() => createNotFoundError('coachId'));
}
