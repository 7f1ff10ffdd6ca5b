import type { CancellationReason } from '@padel/core/contract/bookings.ts';
import type { DeskPaymentMethod, PaymentMethod } from '@padel/core/enums.ts';
import type { Generated } from 'kysely';
import type { PaymentStatus } from '../../ports.ts';

export type ReservationKind = 'booking' | 'lesson' | 'tournament' | 'block';
export type PaymentPurpose = 'booking' | 'lesson';

export type BookingTables = {
  reservations: {
    courtId: string;
    kind: ReservationKind;
    /** The id of the booking, lesson, tournament or block. */
    ownerId: string;
    startsAt: Date;
    endsAt: Date;
    /** From this instant on the row counts as free. Null for a firm reservation. */
    holdExpiresAt: Date | null;
    /** The player whose limit of unpaid bookings this row counts against. */
    debtorId: string | null;
  };
  bookings: {
    id: Generated<string>;
    clubId: string;
    courtId: string;
    source: 'app' | 'staff' | 'import';
    /** Null unless `source` is `app`. A staff booking reaches an account by `customerPhone`. */
    userId: string | null;
    customerName: string | null;
    customerPhone: string | null;
    /** Visible only to staff. */
    note: Generated<string>;
    startsAt: Date;
    endsAt: Date;
    priceTetri: number;
    deskPaidTetri: Generated<number>;
    paymentMethod: PaymentMethod;
    /** Readers derive `completed`, and `cancelled` for an expired hold, from the clock. */
    status: 'held' | 'confirmed' | 'cancelled';
    holdExpiresAt: Date | null;
    freeCancellationUntil: Date;
    cancellationReason: CancellationReason | null;
    cancelledAt: Date | null;
    cancelledBy: string | null;
    isNoShow: Generated<boolean>;
    tournamentId: string | null;
    /** The `startsAt` that the last reminder named, so that a moved booking gets another. */
    remindedStartsAt: Date | null;
    /** Shared by the bookings of a weekly series. */
    seriesId: string | null;
    /** The staff member who entered or imported the booking. */
    createdBy: string | null;
    createdAt: Date;
  };
  /** A negative amount is money handed back. A booking's rows sum to its `deskPaidTetri`. */
  deskPayments: {
    id: Generated<string>;
    bookingId: string;
    amountTetri: number;
    method: DeskPaymentMethod;
    createdAt: Date;
  };
  payments: {
    id: Generated<string>;
    userId: string;
    purpose: PaymentPurpose;
    /** The id of the booking or lesson. */
    subjectId: string;
    amountTetri: number;
    status: Generated<PaymentStatus>;
    providerPaymentId: string | null;
    checkoutUrl: string | null;
    expiresAt: Date;
    nextCheckAt: Date;
    paidAt: Date | null;
    createdAt: Date;
  };
  refunds: {
    paymentId: string;
    idempotencyKey: Generated<string>;
    providerRefundId: string | null;
    failureCount: Generated<number>;
    lastFailure: 'rejected' | 'provider_error' | null;
    nextAttemptAt: Date;
    completedAt: Date | null;
    createdAt: Date;
  };
};
