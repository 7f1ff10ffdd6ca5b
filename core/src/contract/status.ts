import { type } from 'arktype';
import { CRASH_ERROR_NAMES, CRASH_FRAME_PATTERN, MAX_CRASH_FRAMES } from '../domain/crashes.ts';
import { CODE_TOTAL_NAMES, COMPONENT_NAMES, INCIDENT_KINDS } from '../domain/status.ts';
import type { RouteTable } from './route.ts';

const CrashPlatform = type("'ios' | 'android' | 'web' | 'telegram'");

const CrashReport = type({
  platform: CrashPlatform,
  appVersion: type.string.matching(/^\d{1,4}\.\d{1,4}\.\d{1,4}$/).or('null'),
  screenName: type.string.matching(/^[A-Za-z]{1,30}$/).or('null'),
  errorName: type.enumerated(...CRASH_ERROR_NAMES),
  frames: type.string.matching(CRASH_FRAME_PATTERN).array().atMostLength(MAX_CRASH_FRAMES),
});
export type CrashReport = typeof CrashReport.infer;

const Incident = type({
  id: 'string',
  kind: type.enumerated(...INCIDENT_KINDS),
  /** For `unknownPayment`, the bank's id of the payment. */
  subject: 'string',
  openedAt: 'string',
  isDismissible: 'boolean',
  /** Its check passes now, so it closes unless the failure returns. */
  isRecovering: 'boolean',
});
export type Incident = typeof Incident.infer;

const ComponentStatus = type({
  name: type.enumerated(...COMPONENT_NAMES),
  /** `unstable`: the last call failed, but too few in a row for an incident. */
  state: "'disabled' | 'unused' | 'working' | 'unstable' | 'failing'",
  lastSuccessAt: 'string | null',
  lastFailureAt: 'string | null',
  lastFailureReason: 'string | null',
  consecutiveFailureCount: 'number',
});
export type ComponentStatus = typeof ComponentStatus.infer;

const CodeTotal = type({
  name: type.enumerated(...CODE_TOTAL_NAMES),
  usedCount: 'number',
  limit: 'number',
});
export type CodeTotal = typeof CodeTotal.infer;

const SystemStatus = type({
  incidents: Incident.array(),
  components: ComponentStatus.array(),
  /** The queues with a due job, or with a failed one in the last hour. Null if they are unreadable. */
  queues: type({
    name: 'string',
    waitingCount: 'number',
    failedCount: 'number',
    ageSeconds: 'number',
  })
    .array()
    .or('null'),
  /** Null if the photo directory is unwritable. */
  photoSpace: type({ freeBytes: 'number', totalBytes: 'number' }).or('null'),
  codeTotals: CodeTotal.array(),
  /** Identical reports are grouped, the latest first. */
  crashes: type({
    platform: CrashPlatform,
    appVersion: 'string | null',
    screenName: 'string | null',
    errorName: 'string',
    frames: 'string[]',
    reportCount: 'number',
    lastReportedAt: 'string',
  }).array(),
});
export type SystemStatus = typeof SystemStatus.infer;

export const statusRoutes = {
  'GET /admin/status': {
    summary: 'Open incidents, and the health of the providers, jobs, photo store and app',
    response: SystemStatus,
  },
  'PUT /admin/incidents/:incidentId/dismissal': {
    summary: 'Closes an incident that does not recover by itself',
  },
  'POST /app-crashes': {
    summary: 'Reports a crash of the app. A report over the rate limit is accepted and discarded',
    skipsDryRun: true,
    body: CrashReport,
    maxBodyBytes: 2048,
  },
} as const satisfies RouteTable;
