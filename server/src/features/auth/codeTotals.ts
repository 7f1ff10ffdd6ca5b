import type { CodeTotal } from '@padel/core/contract/status.ts';
import { addMinutes, MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import type { Context } from '../../context.ts';

/** Returns the last 24 hours' use of each limit that all phone numbers share. */
export async function listCodeTotals({ db, config }: Context, now: Date): Promise<CodeTotal[]> {
  const { usedCount } = await db
    .selectFrom('phoneCodes')
    .select(db.fn.countAll<number>().as('usedCount'))
    .where('isNewNumber', '=', true)
    .where('createdAt', '>', addMinutes(now, -MINUTES_PER_DAY))
    .executeTakeFirstOrThrow();
  return [{ name: 'newNumbers', usedCount, limit: config.newNumberCodesPerDay }];
}
