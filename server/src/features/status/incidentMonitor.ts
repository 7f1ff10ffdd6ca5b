import { setTimeout } from 'node:timers/promises';
import { MINUTE_MS } from '@padel/core/domain/dates.ts';
import type { Context } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { sendIncidentMails, sendIncidentNotifications } from './announcements.ts';
import { listFailures } from './checks.ts';
import { reconcileIncidents } from './incidents.ts';
import { readMeasurements } from './readMeasurements.ts';

/** A mail that outlasts this is sent by another process once its lease expires. */
const STOP_TIMEOUT_MS = 500;

async function updateIncidents(context: Context): Promise<void> {
  const failures = listFailures(await readMeasurements(context), context.config);
  if (failures.length > 0) context.logger.warn({ failures }, 'status checks are failing');
  await runTransaction(context, (transaction) => reconcileIncidents(transaction, failures));
}

/** Runs on a timer in every process, because a job could not report that the job queue has stopped. */
export function createIncidentMonitor(context: Context) {
  let timer: NodeJS.Timeout | undefined;
  let currentRun: Promise<void> | undefined;

  /** Never rejects. A step that fails does not prevent the next, and the next run repeats it. */
  async function checkIncidents(): Promise<void> {
    for (const runStep of [updateIncidents, sendIncidentNotifications, sendIncidentMails]) {
      await runStep(context).catch((error: unknown) =>
        context.logger.error({ err: error, step: runStep.name }, 'checking incidents failed'),
      );
    }
  }

  return {
    checkIncidents,
    startMonitor: () => {
      timer = setInterval(() => {
        currentRun ??= checkIncidents().finally(() => (currentRun = undefined));
      }, MINUTE_MS);
    },
    stopMonitor: async () => {
      clearInterval(timer);
      await Promise.race([currentRun, setTimeout(STOP_TIMEOUT_MS, undefined, { ref: false })]);
    },
  };
}
