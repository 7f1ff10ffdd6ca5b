import type { LessonType } from '@padel/core/contract/coaches.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import type { Context } from '../../../context.ts';
import { ApiError } from '../../../http/ApiError.ts';
import { assertUnchanged } from '../../../http/assertUnchanged.ts';
import { editCoach } from '../locks.ts';

export function updateCoach(
  context: Context,
  coachId: string,
  change: RouteBody<'PATCH /me/coach'>,
): Promise<void> {
  return editCoach(context, coachId, async ({ db }) => {
    const coach = await db
      .selectFrom('coaches')
      .select(['bios', 'isAutoAccepting'])
      .where('userId', '=', coachId)
      .executeTakeFirstOrThrow();
    const { bios = {}, isAutoAccepting } = change;
    const replacedBios = Object.entries(coach.bios).filter(([language]) => language in bios);
    assertUnchanged({ ...coach, bios: Object.fromEntries(replacedBios) }, change);
    await db
      .updateTable('coaches')
      .set({ bios: { ...coach.bios, ...bios }, isAutoAccepting })
      .where('userId', '=', coachId)
      .execute();
  });
}

export function saveLessonType(
  context: Context,
  coachId: string,
  { expected, priceTetri, ...identity }: RouteBody<'PUT /me/coach/lesson-types'>,
): Promise<LessonType> {
  return editCoach(context, coachId, async ({ db }, { sports }) => {
    if (!sports.includes(identity.sport))
      throw new ApiError('sport_not_taught', { field: 'sport' });
    const savedType = await db
      .selectFrom('lessonTypes')
      .select('priceTetri')
      .where((eb) => eb.and({ ...identity, coachId }))
      .executeTakeFirst();
    assertUnchanged({ priceTetri: savedType?.priceTetri ?? null }, { priceTetri, expected });
    const { id } = await db
      .insertInto('lessonTypes')
      .values({ ...identity, priceTetri, coachId })
      .onConflict((conflict) =>
        conflict
          .columns(['coachId', 'sport', 'kind', 'durationMinutes'])
          .doUpdateSet({ priceTetri }),
      )
      .returning('id')
      .executeTakeFirstOrThrow();
    return { ...identity, priceTetri, id };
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
