import { createHmac } from 'node:crypto';
import type { CrashReport } from '@padel/core/contract/status.ts';
import { addMinutes, MINUTE_MS } from '@padel/core/domain/dates.ts';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/schema.ts';

const WINDOW_MINUTES = 15;
const MAX_CRASH_REPORTS_PER_WINDOW = 100;
const MAX_STORED_CRASH_REPORTS = 1000;
const MAX_LISTED_GROUPS = 10;

export async function countRecentCrashes(db: Database, now: Date): Promise<number> {
  const { reportCount } = await db
    .selectFrom('appCrashes')
    .select(db.fn.countAll<number>().as('reportCount'))
    .where('createdAt', '>', addMinutes(now, -WINDOW_MINUTES))
    .executeTakeFirstOrThrow();
  return reportCount;
}

/** Stores one crash report per `clientAddress` and window, so that one caller cannot cause an incident. */
export async function recordCrash(
  { db, clock, config }: Context,
  crashReport: CrashReport,
  clientAddress: string,
): Promise<void> {
  const now = clock.getTime();
  if ((await countRecentCrashes(db, now)) >= MAX_CRASH_REPORTS_PER_WINDOW) return;
  const windowIndex = Math.floor(now.getTime() / (WINDOW_MINUTES * MINUTE_MS));
  // 16 bits cannot identify an address, and they differ in each window.
  const addressBucket = createHmac('sha256', config.sessionSecret)
    .update(`app-crash:${windowIndex}:${clientAddress}`)
    .digest()
    .readUInt16BE();
  const insertedRow = await db
    .insertInto('appCrashes')
    .values({ ...crashReport, windowIndex, addressBucket, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!insertedRow) return;
  const latestIds = db.selectFrom('appCrashes').select('id').orderBy('id', 'desc');
  await db
    .deleteFrom('appCrashes')
    .where('id', 'in', latestIds.offset(MAX_STORED_CRASH_REPORTS))
    .execute();
}

export function listCrashGroups(db: Database) {
  const columns = ['platform', 'appVersion', 'screenName', 'errorName', 'frames'] as const;
  return db
    .selectFrom('appCrashes')
    .select(columns)
    .select(({ fn }) => [
      fn.countAll<number>().as('reportCount'),
      fn.max('createdAt').as('lastReportedAt'),
    ])
    .groupBy(columns)
    .orderBy(({ fn }) => fn.max('id'), 'desc')
    .limit(MAX_LISTED_GROUPS)
    .execute();
}
