import type { IncidentKind } from '@padel/core/domain/status.ts';
import type { Config } from '../../config.ts';
import type { Measurements } from './readMeasurements.ts';

const MAX_QUEUE_AGE_SECONDS = 300;
const MIN_CRASH_BURST_SIZE = 5;
const CODE_TOTAL_WARNING_FRACTION = 0.8;

export type Failure = Readonly<{ kind: IncidentKind; subject?: string }>;
type Check = (measurements: Measurements, config: Config) => Failure[];

const checkComponents: Check = ({ components }) =>
  components.filter(({ state }) => state === 'failing').map(({ name }) => ({ kind: name }));

const checkFailedJobs: Check = ({ queues }) =>
  queues?.some(({ failedCount }) => failedCount > 0) ? [{ kind: 'failedJobs' }] : [];

/** A bank that rejects a refund has answered, so its own health does not show the failure. */
const checkRefunds: Check = ({ hasFailingRefund }) =>
  hasFailingRefund ? [{ kind: 'refunds' }] : [];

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
  checkRefunds,
  checkQueueAge,
  checkPhotoSpace,
  checkCrashes,
  checkCodeTotals,
];

/** Returns what is failing now. Two checks can yield the same failure. */
export function listFailures(measurements: Measurements, config: Config): Failure[] {
  return CHECKS.flatMap((runCheck) => runCheck(measurements, config));
}
