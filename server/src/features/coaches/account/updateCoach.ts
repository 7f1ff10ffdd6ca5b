import type { LessonType } from '@padel/core/contract/coaches.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import type { Context } from '../../../context.ts';
import { runTransaction } from '../../../database/transaction.ts';
import { ApiError } from '../../../http/ApiError.ts';
import { lockActingCoach } from '../locks.ts';

export function updateCoach(
  context: Context,
  coachId: string,
  change: RouteBody<'PATCH /me/coach'>,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await lockActingCoach(transaction, coachId);
    if (Object.keys(change).length === 0) return;
    await transaction.db.updateTable('coaches').set(change).where('userId', '=', coachId).execute();
  });
}

export function saveLessonType(
  context: Context,
  coachId: string,
  lessonType: RouteBody<'PUT /me/coach/lesson-types'>,
): Promise<LessonType> {
  return runTransaction(context, async (transaction) => {
    const { sports } = await lockActingCoach(transaction, coachId);
    if (!sports.includes(lessonType.sport))
      throw new ApiError('sport_not_taught', { field: 'sport' });
    const { id } = await transaction.db
      .insertInto('lessonTypes')
      .values({ ...lessonType, coachId })
      .onConflict((conflict) =>
        conflict
          .columns(['coachId', 'sport', 'kind', 'durationMinutes'])
          .doUpdateSet({ priceTetri: lessonType.priceTetri }),
      )
      .returning('id')
      .executeTakeFirstOrThrow();
    return { ...lessonType, id };
  });
}

export function deleteLessonType(context: Context, coachId: string, id: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await lockActingCoach(transaction, coachId);
    await transaction.db
      .deleteFrom('lessonTypes')
      .where((eb) => eb.and({ id, coachId }))
      .execute();
  });
}
