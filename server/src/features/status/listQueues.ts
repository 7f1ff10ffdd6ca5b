import type { SystemStatus } from '@padel/core/contract/status.ts';
import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';

const FAILED_JOB_WINDOW_MINUTES = 60;

type QueueStatus = NonNullable<SystemStatus['queues']>[number];

/**
 * Reads pg-boss's table, because its own statistics stop updating when it stops. pg-boss writes the
 * database's time, so the ages do not use `Clock`.
 */
export async function listQueues(db: Database): Promise<QueueStatus[]> {
  const { rows } = await sql<QueueStatus>`
    select name,
      count(*) filter (where state < 'active') as waiting_count,
      count(*) filter (where state = 'failed') as failed_count,
      coalesce(floor(extract(epoch from
        now() - min(start_after) filter (where state < 'active'))), 0) as age_seconds
    from pgboss.job
    where (state < 'active' and start_after <= now())
      or (state = 'failed'
        and completed_on > now() - make_interval(mins => ${FAILED_JOB_WINDOW_MINUTES}))
    group by name order by name`.execute(db);
  return rows;
}
