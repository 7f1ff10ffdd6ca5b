import { addMinutes } from '@padel/core/domain/dates.ts';
import type { IncidentKind } from '@padel/core/domain/status.ts';
import type { Config } from '../../config.ts';
import { checkPushReceipts } from '../notifications/pushReceipts.ts';
import { FAILED_JOB_WINDOW_MINUTES } from './listQueues.ts';
import type { Measurements } from './readMeasurements.ts';

const MAX_QUEUE_AGE_SECONDS = 300;
const MIN_CRASH_BURST_SIZE = 5;
const CODE_TOTAL_WARNING_FRACTION = 0.8;

export type Failure = Readonly<{ kind: IncidentKind; subject?: string }>;
type Check = (measurements: Measurements, config: Config) => Failure[];

const checkComponents: Check = ({ components }) =>
  components.filter(({ state }) => state === 'failing').map(({ name }) => ({ kind: name }));

/** The job that reads push receipts fails during a push outage, which has its own incident. */
const checkFailedJobs: Check = ({ queues, components, now }) => {
  const cutoff = addMinutes(now, -2 * FAILED_JOB_WINDOW_MINUTES);
  const hasPushFailure = components.some(
    ({ name, lastFailureAt }) => name === 'push' && lastFailureAt && lastFailureAt > cutoff,
  );
  const ignoredName = hasPushFailure && checkPushReceipts.name;
  const hasFailedJob = queues?.some((queue) => queue.failedCount > 0 && queue.name !== ignoredName);
  return hasFailedJob ? [{ kind: 'failedJobs' }] : [];
};

const checkQueueAge: Check = ({ queues }) =>
  queues?.every(({ ageSeconds }) => ageSeconds < MAX_QUEUE_AGE_SECONDS)
    ? []
    : [{ kind: 'jobQueue' }];

const checkPhotoSpace: Check = ({ photoSpace }, { photoMinFreeBytes }) =>
  photoSpace && photoSpace.freeBytes >= photoMinFreeBytes ? [] : [{ kind: 'photos' }];

const checkCrashes: Check = ({ recentCrashCount }) =>
  recentCrashCount >= MIN_CRASH_BURST_SIZE ? [{ kind: 'appCrashes' }] : [];

const checkCodeTotals: Check = ({ codeTotals }) =>
  codeTotals
    .filter(({ usedCount, limit }) => usedCount / limit >= CODE_TOTAL_WARNING_FRACTION)
    .map(({ name }) => ({ kind: 'signInCodes', subject: name }));

const CHECKS = [
  checkComponents,
  checkFailedJobs,
  checkQueueAge,
  checkPhotoSpace,
  checkCrashes,
  checkCodeTotals,
];

/** Returns what is failing now. Two checks can yield the same failure. */
export function listFailures(measurements: Measurements, config: Config): Failure[] {
  return CHECKS.flatMap((runCheck) => runCheck(measurements, config));
}
