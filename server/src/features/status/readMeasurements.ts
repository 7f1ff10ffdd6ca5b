import type { ComponentStatus } from '@padel/core/contract/status.ts';
import { COMPONENT_NAMES } from '@padel/core/domain/status.ts';
import type { Context } from '../../context.ts';
import type { Tables } from '../../database/schema.ts';
import { listCodeTotals } from '../auth/codeTotals.ts';
import { countRecentCrashes } from './appCrashes.ts';
import { listQueues } from './listQueues.ts';

const MIN_CONSECUTIVE_FAILURES = 3;

const EMPTY_HEALTH = {
  lastSuccessAt: null,
  lastFailureAt: null,
  lastFailureReason: null,
  consecutiveFailureCount: 0,
};

function getState(health: Tables['componentHealth'] | undefined): ComponentStatus['state'] {
  if (!health) return 'unused';
  if (health.consecutiveFailureCount === 0) return 'working';
  return health.consecutiveFailureCount < MIN_CONSECUTIVE_FAILURES ? 'unstable' : 'failing';
}

async function listComponents({ db, enabledComponents, flushHealth }: Context) {
  await flushHealth();
  const rows = await db
    .selectFrom('componentHealth')
    .select(['component', 'lastSuccessAt', 'lastFailureAt'])
    .select(['lastFailureReason', 'consecutiveFailureCount'])
    .execute();
  return COMPONENT_NAMES.map((name) => {
    const health = rows.find(({ component }) => component === name);
    const state = enabledComponents.has(name) ? getState(health) : 'disabled';
    return { ...(health ?? EMPTY_HEALTH), name, state };
  });
}

/** Returns what both the checks and the Status section read. */
export async function readMeasurements(context: Context) {
  const { db, clock, logger, photoStore } = context;
  const now = clock.getTime();
  function logFailure(error: unknown) {
    logger.warn({ err: error }, 'a status measurement failed');
    return null;
  }
  return {
    now,
    photoSpace: await photoStore.probeStorage().catch(logFailure),
    queues: await listQueues(db).catch(logFailure),
    components: await listComponents(context),
    codeTotals: await listCodeTotals(context, now),
    recentCrashCount: await countRecentCrashes(db, now),
  };
}

export type Measurements = Awaited<ReturnType<typeof readMeasurements>>;
