import { sql } from 'kysely';
import type { Transaction } from '../../context.ts';
import { selectValue } from '../../database/expressions.ts';
import { ApiError, createValidationError } from '../../http/ApiError.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { lockCourts } from '../reservations/lockCourts.ts';
import { listTimeZoneNames } from './timeZoneNames.ts';

const TABLES_WITH_INSTANTS = ['orders', 'matches', 'tournaments', 'courtBlocks'] as const;

/** Another zone would give every stored instant another wall time and business date, so none may exist. */
export async function assertCanSetTimeZone(
  transaction: Transaction,
  club: Club,
  timeZone: string,
): Promise<void> {
  const { db } = transaction;
  if (!(await listTimeZoneNames(db)).includes(timeZone))
    throw createValidationError('timeZone', 'must be an IANA time zone such as Asia/Tbilisi');
  const courtIds = club.courts.map(({ id }) => id);
  if (courtIds.length > 0) await lockCourts(transaction, courtIds);
  const conditions = TABLES_WITH_INSTANTS.map(
    (table) => sql`exists (select from ${sql.table(table)} where club_id = ${club.id})`,
  );
  if (await selectValue(db, sql<boolean>`${sql.join(conditions, sql` or `)}`))
    throw new ApiError('time_zone_locked');
}
