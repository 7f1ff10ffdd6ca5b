import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';

const POLL_DELAYS_MS = [5, 5, 10, 10, 20, 20, 40, 40];

const PENDING_JOB_QUERY = sql`select from pgboss.job
  where state <= 'active' and start_after <= now() limit 1`;

/**
 * Does what `server.drainJobs` does. That fetches from every queue after each batch, so it is left
 * for the jobs that outlast `POLL_DELAYS_MS`.
 */
export async function waitForJobs(server) {
  for (const delayMs of POLL_DELAYS_MS) {
    const { rows } = await PENDING_JOB_QUERY.execute(server.context.db);
    if (rows.length === 0) return;
    await setTimeout(delayMs);
  }
  await server.drainJobs();
}
