import type { CodeTotal } from '@padel/core/contract/status.ts';
import { CODE_TOTAL_NAMES } from '@padel/core/domain/status.ts';
import { sql, type SqlBool } from 'kysely';
import type { Context } from '../../context.ts';
import { countMatchingRows } from '../../database/expressions.ts';
import { isCreatedInLastDay } from '../users/dailyLimits.ts';

/** A send in progress counts, so that concurrent requests cannot pass a daily limit. */
export const USES_DAILY_LIMITS = sql<SqlBool>`status <> 'undelivered'`;

/** Matches the codes of the total for new Georgian numbers, or for new foreign ones. */
export function usesDailyTotal(isGeorgian: boolean) {
  return sql<SqlBool>`${USES_DAILY_LIMITS} and is_new_number and is_georgian = ${isGeorgian}`;
}

/** Returns the last 24 hours' use of both totals for numbers with no account. */
export async function listCodeTotals({ db, config }: Context, now: Date): Promise<CodeTotal[]> {
  const usedCounts = await db
    .selectFrom('phoneCodes')
    .select([
      countMatchingRows(usesDailyTotal(true)).as('georgianNumbers'),
      countMatchingRows(usesDailyTotal(false)).as('foreignNumbers'),
    ])
    .where(isCreatedInLastDay(now))
    .executeTakeFirstOrThrow();
  const limit = config.newNumberCodesPerDay;
  return CODE_TOTAL_NAMES.map((name) => ({ name, usedCount: usedCounts[name], limit }));
}
