import type { ComponentStatus } from '@padel/core/contract/status.ts';
import { COMPONENT_NAMES } from '@padel/core/domain/status.ts';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { selectValue } from '../../database/expressions.ts';
import type { Database } from '../../database/schema.ts';
import { listCodeTotals } from '../auth/codeTotals.ts';
import { findDeviceFailures } from '../notifications/pushTokens.ts';
import { countRecentCrashes } from './appCrashes.ts';
import { listQueues } from './listQueues.ts';

const MIN_CONSECUTIVE_FAILURES = 3;

const EMPTY_HEALTH = {
  lastSuccessAt: null,
  lastFailureAt: null,
  lastFailureReason: null,
  consecutiveFailureCount: 0,
};

function getState({ consecutiveFailureCount }: { consecutiveFailureCount: number }) {
  if (consecutiveFailureCount === 0) return 'working';
  return consecutiveFailureCount < MIN_CONSECUTIVE_FAILURES ? 'unstable' : 'failing';
}

async function listComponents({ db, enabledComponents, flushHealth }: Context) {
  await flushHealth();
  const rows = await db
    .selectFrom('componentHealth')
    .select(['component', 'lastSuccessAt', 'lastFailureAt'])
    .select(['lastFailureReason', 'consecutiveFailureCount'])
    .execute();
  // The push service answers normally when it cannot reach a platform's devices.
  const deviceFailures = await findDeviceFailures(db);
  const push = rows.find(({ component }) => component === 'push');
  if (
    push &&
    deviceFailures &&
    deviceFailures.consecutiveFailureCount > push.consecutiveFailureCount
  )
    Object.assign(push, deviceFailures);
  return COMPONENT_NAMES.map((name) => {
    const health = rows.find(({ component }) => component === name);
    const enabledState = health ? getState(health) : 'unused';
    const state: ComponentStatus['state'] = enabledComponents.has(name) ? enabledState : 'disabled';
    return { ...(health ?? EMPTY_HEALTH), name, state };
  });
}

function hasFailingRefund(db: Database): Promise<boolean> {
  return selectValue(
    db,
    sql<boolean>`exists (select from refunds
      where completed_at is null and failure_count >= ${MIN_CONSECUTIVE_FAILURES})`,
  );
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
    hasFailingRefund: await hasFailingRefund(db),
    codeTotals: await listCodeTotals(context, now),
    recentCrashCount: await countRecentCrashes(db, now),
  };
}

export type Measurements = Awaited<ReturnType<typeof readMeasurements>>;
