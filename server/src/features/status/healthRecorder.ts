import type { ComponentName } from '@padel/core/domain/status.ts';
import { Mutex } from 'async-mutex';
import { sql } from 'kysely';
import type { PortCall } from '../../adapters/observePorts.ts';
import type { Dependencies } from '../../context.ts';
import type { Database } from '../../database/schema.ts';

const FLUSH_DELAY_MS = 1000;

/** One component's calls since the last flush. */
type HealthChange = {
  lastSuccessAt?: Date;
  lastFailureAt?: Date;
  lastFailureReason?: string;
  consecutiveFailureCount: number;
};

async function writeChange(db: Database, component: ComponentName, change: HealthChange) {
  const previousCount = change.lastSuccessAt
    ? sql.lit(0)
    : sql.ref('componentHealth.consecutiveFailureCount');
  await db
    .insertInto('componentHealth')
    .values({ component, ...change })
    .onConflict((conflict) =>
      conflict.column('component').doUpdateSet({
        ...change,
        consecutiveFailureCount: sql`${previousCount} + excluded.consecutive_failure_count`,
      }),
    )
    .execute();
}

/** Collects calls in memory, and writes each component's row at most once a second. */
export function createHealthRecorder({ clock, logger }: Dependencies, db: Database) {
  const changeByComponent = new Map<ComponentName, HealthChange>();
  const mutex = new Mutex();
  let flushTimer: NodeJS.Timeout | undefined;

  const flushHealth = () =>
    mutex.runExclusive(async () => {
      clearTimeout(flushTimer);
      flushTimer = undefined;
      const changes = [...changeByComponent];
      changeByComponent.clear();
      for (const [component, change] of changes) {
        await writeChange(db, component, change).catch((error: unknown) =>
          logger.warn({ err: error, component }, "recording a component's health failed"),
        );
      }
    });

  function recordCall({ component, failureReason }: PortCall) {
    const change = changeByComponent.get(component) ?? { consecutiveFailureCount: 0 };
    if (failureReason) {
      change.lastFailureAt = clock.getTime();
      change.lastFailureReason = failureReason;
      change.consecutiveFailureCount += 1;
    } else {
      change.lastSuccessAt = clock.getTime();
      change.consecutiveFailureCount = 0;
    }
    changeByComponent.set(component, change);
    flushTimer ??= setTimeout(() => void flushHealth(), FLUSH_DELAY_MS).unref();
  }

  return { recordCall, flushHealth };
}
