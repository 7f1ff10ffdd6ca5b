import type { LessonType } from '@padel/core/contract/coachViews.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import { LANGUAGES } from '@padel/core/enums.ts';
import type { Context } from '../../../context.ts';
import { ApiError } from '../../../http/ApiError.ts';
import { assertUnchanged } from '../../../http/assertUnchanged.ts';
import { editCoach } from '../locks.ts';
import { COACH_LANGUAGES, selectCoaches } from '../queries.ts';

export function updateCoach(
  context: Context,
  coachId: string,
  change: RouteBody<'PATCH /me/coach'>,
): Promise<void> {
  return editCoach(context, coachId, async ({ db }) => {
    const coach = await selectCoaches(db)
      .select(['bios', 'isAutoAccepting', COACH_LANGUAGES.as('languages')])
      .where('userId', '=', coachId)
      .executeTakeFirstOrThrow();
    const { bios = {}, isAutoAccepting } = change;
    const languages =
      change.languages && LANGUAGES.filter((language) => change.languages?.includes(language));
    const replacedBios = Object.entries(coach.bios).filter(([language]) => language in bios);
    assertUnchanged({ ...coach, bios: Object.fromEntries(replacedBios) }, { ...change, languages });
    await db
      .updateTable('coaches')
      .set({ bios: { ...coach.bios, ...bios }, languages, isAutoAccepting })
      .where('userId', '=', coachId)
      .execute();
  });
}

export function saveLessonType(
  context: Context,
  coachId: string,
  {
    expected,
    priceTetri,
    extraStudentPriceTetri,
    ...identity
  }: RouteBody<'PUT /me/coach/lesson-types'>,
): Promise<LessonType> {
  return editCoach(context, coachId, async ({ db }, { sports }) => {
    if (!sports.includes(identity.sport))
      throw new ApiError('sport_not_taught', { field: 'sport' });
    const savedType = await db
      .selectFrom('lessonTypes')
      .select(['priceTetri', 'extraStudentPriceTetri'])
      .where((eb) => eb.and({ ...identity, coachId }))
      .executeTakeFirst();
    const prices = { priceTetri, extraStudentPriceTetri };
    assertUnchanged(savedType ?? { priceTetri: null, extraStudentPriceTetri: null }, {
      ...prices,
      expected,
    });
    return db
      .insertInto('lessonTypes')
      .values({ ...identity, ...prices, coachId })
      .onConflict((conflict) =>
        conflict.columns(['coachId', 'sport', 'kind', 'durationMinutes']).doUpdateSet(prices),
      )
      .returning(['id', 'sport', 'kind', 'durationMinutes', 'priceTetri', 'extraStudentPriceTetri'])
      .executeTakeFirstOrThrow();
  });
}

export async function deleteLessonType(
  context: Context,
  coachId: string,
  id: string,
): Promise<void> {
  await editCoach(context, coachId, ({ db }) =>
    db
      .deleteFrom('lessonTypes')
      .where((eb) => eb.and({ id, coachId }))
      .execute(),
  );
}
