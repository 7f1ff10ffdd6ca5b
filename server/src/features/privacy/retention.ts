import { addMinutes, MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import type { Tables } from '../../database/schema.ts';
import { processRows } from '../../processRows.ts';
import { SANCTION_RETENTION_DAYS } from '../users/phoneHashes.ts';

/** Bounds one run's work per table. The next run continues a backlog. */
export const RETENTION_BATCH_SIZE = 5000;

type RetentionRule = {
  [Table in keyof Tables]: { table: Table; column: keyof Tables[Table]; retentionDays: number };
}[keyof Tables];

/** Each `column` has an index. docs/privacy.md and the app's privacy policy state these periods. */
const RETENTION_RULES: readonly RetentionRule[] = [
  { table: 'phoneCodes', column: 'createdAt', retentionDays: 1 },
  { table: 'sentInvitations', column: 'createdAt', retentionDays: 1 },
  { table: 'invitations', column: 'createdAt', retentionDays: 120 },
  { table: 'seatSubscriptions', column: 'createdAt', retentionDays: 120 },
  { table: 'suspendedPhones', column: 'accountDeletedAt', retentionDays: SANCTION_RETENTION_DAYS },
  { table: 'clubBans', column: 'accountDeletedAt', retentionDays: SANCTION_RETENTION_DAYS },
  { table: 'importedCustomers', column: 'importedAt', retentionDays: 365 },
  { table: 'sessions', column: 'expiresAt', retentionDays: 0 },
  { table: 'idempotencyRecords', column: 'createdAt', retentionDays: 7 },
  { table: 'calls', column: 'createdAt', retentionDays: 90 },
  { table: 'announcements', column: 'createdAt', retentionDays: 90 },
  { table: 'notifications', column: 'createdAt', retentionDays: 90 },
  { table: 'userReports', column: 'closedAt', retentionDays: 365 },
  { table: 'appCrashes', column: 'createdAt', retentionDays: 30 },
  { table: 'incidents', column: 'closedAt', retentionDays: 365 },
];

export async function deleteExpiredRows(context: Context, now: Date): Promise<void> {
  const rules = RETENTION_RULES.map((rule) => ({ ...rule, id: rule.table }));
  await processRows(context, rules, async ({ table, column, retentionDays }) => {
    const cutoff = addMinutes(now, -retentionDays * MINUTES_PER_DAY);
    await sql`
      delete from ${sql.table(table)} where ctid = any(array(
        select ctid from ${sql.table(table)} where ${sql.ref(column)} <= ${cutoff}
        order by ${sql.ref(column)} limit ${sql.lit(RETENTION_BATCH_SIZE)}
        for update skip locked))`.execute(context.db);
  });
}
