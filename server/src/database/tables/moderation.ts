import type { ComplaintReason } from '@padel/core/domain/moderation.ts';
import type { Generated } from 'kysely';

export type ModerationTables = {
  accountDeletions: {
    userId: string;
    /** The owner, or the administrator who acted on the owner's request. */
    actorId: string;
    createdAt: Date;
  };
  userReports: {
    id: Generated<string>;
    reporterId: string;
    reportedId: string;
    reason: ComplaintReason;
    comment: string;
    createdAt: Date;
    closedAt: Date | null;
  };
};
