import type { SystemStatus } from '@padel/core/contract/status.ts';
import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import type { Context } from '../../context.ts';
import { getAdminTimeZone } from '../users/cities.ts';
import { listCrashGroups } from './appCrashes.ts';
import { listFailures } from './checks.ts';
import { listOpenIncidents } from './incidents.ts';
import { readMeasurements } from './readMeasurements.ts';

export async function getSystemStatus(context: Context): Promise<SystemStatus> {
  const { db } = context;
  const [measurements, incidents, crashes, timeZone] = await Promise.all([
    readMeasurements(context),
    listOpenIncidents(db),
    listCrashGroups(db),
    getAdminTimeZone(db),
  ]);
  const failures = listFailures(measurements, context.config);
  const formatInstant = (instant: Date) => formatTimestamp(instant, timeZone);
  return {
    ...measurements,
    components: measurements.components.map((row) => ({
      ...row,
      lastSuccessAt: row.lastSuccessAt && formatInstant(row.lastSuccessAt),
      lastFailureAt: row.lastFailureAt && formatInstant(row.lastFailureAt),
    })),
    incidents: incidents.map((row) => ({
      ...row,
      openedAt: formatInstant(row.openedAt),
      isRecovering:
        !row.isDismissible &&
        !failures.some(({ kind, subject = '' }) => kind === row.kind && subject === row.subject),
    })),
    crashes: crashes.map((row) => ({ ...row, lastReportedAt: formatInstant(row.lastReportedAt) })),
  };
}
