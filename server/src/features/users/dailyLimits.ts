import { type DailyLimitName, findDailyRefusal } from '@padel/core/domain/refusals.ts';
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Transaction } from '../../context.ts';
import { type Operand, selectValue } from '../../database/expressions.ts';
import type { Tables } from '../../database/schema.ts';
import { assertNoRefusal } from '../../http/ApiError.ts';

/** Matches the rows that a daily limit counts. */
export function isCreatedInLastDay(now: Operand<Date>): RawBuilder<SqlBool> {
  return sql`created_at > ${now}::timestamptz - interval '24 hours'`;
}

/** `isOwnRow` matches the rows of `table` that the locked account has created. */
export async function assertWithinDailyLimit(
  { db, now }: Transaction,
  limitName: DailyLimitName,
  table: keyof Tables,
  isOwnRow: Expression<SqlBool>,
): Promise<void> {
  const usedCount = sql<number>`(
    select count(*) from ${sql.table(table)} where ${isOwnRow} and ${isCreatedInLastDay(now)})`;
  assertNoRefusal(findDailyRefusal(await selectValue(db, usedCount), limitName));
}
