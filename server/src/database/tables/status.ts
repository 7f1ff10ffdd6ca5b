import type { CrashReport } from '@padel/core/contract/status.ts';
import type { ComponentName, IncidentKind } from '@padel/core/domain/status.ts';
import type { Generated } from 'kysely';

export type StatusTables = {
  componentHealth: {
    component: ComponentName;
    lastSuccessAt: Date | null;
    lastFailureAt: Date | null;
    lastFailureReason: string | null;
    consecutiveFailureCount: number;
  };
  incidents: {
    id: Generated<string>;
    kind: IncidentKind;
    /** Distinguishes incidents of one kind: a bank's payment id, a code total's name, or empty. */
    subject: string;
    openedAt: Date;
    lastFailingAt: Date | null;
    closedAt: Date | null;
  };
  incidentAnnouncements: {
    id: Generated<number>;
    incidentId: string;
    transition: 'incidentOpened' | 'incidentResolved';
    channel: 'notification' | 'mail';
    leasedUntil: Date | null;
  };
  appCrashes: CrashReport & {
    id: Generated<number>;
    windowIndex: number;
    addressBucket: number;
    createdAt: Date;
  };
};
