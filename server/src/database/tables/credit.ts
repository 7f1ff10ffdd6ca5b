import type { CreditEntry } from '@padel/core/contract/credit.ts';
import type { GeneratedAlways } from 'kysely';

export type CreditTables = {
  /** Signed and append-only. A record's rows sum to its `creditTetri`. */
  creditEntries: {
    id: string;
    sequenceNumber: GeneratedAlways<number>;
    clubId: string;
    customerId: string;
    kind: CreditEntry['kind'];
    amountTetri: number;
    /** The purchase, or the order that was paid, which may be another customer's. */
    orderId: string | null;
    reason: string | null;
    actorId: string | null;
    occurredAt: Date;
    businessDate: string;
  };
};
