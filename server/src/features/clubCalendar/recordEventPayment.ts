import type { DeskPayment } from '@padel/core/contract/clubBookings.ts';
import type { Context, Transaction } from '../../context.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import type { Staff } from '../../http/defineRoute.ts';
import { createIdempotently, type IdempotentRequest } from '../../http/idempotency.ts';
import { beginStaffWrite } from '../clubs/staff.ts';
import { listLessonDetails } from '../coaches/reservationDetails.ts';
import { updateReservations } from '../reservations/writeReservations.ts';
import { listTournamentDetails } from '../tournaments/reservationDetails.ts';
import { getEventTableName } from './readEventPayments.ts';
import { getSignedAmount } from './recordDeskPayment.ts';

async function lockEvent({ db }: Transaction, clubId: string, ownerId: string) {
  const tableName = await getEventTableName(db, clubId, ownerId);
  await db.selectFrom(tableName).select('id').where('id', '=', ownerId).forNoKeyUpdate().execute();
  const listDetails = tableName === 'lessons' ? listLessonDetails : listTournamentDetails;
  const [event] = await listDetails(db, [ownerId]);
  if (!event) throw createNotFoundError('ownerId');
  return { tableName, event };
}

/** Records a desk payment for the courts of the lesson or tournament `ownerId`. */
export async function recordEventPayment(
  context: Context,
  staff: Staff,
  payment: DeskPayment & { ownerId: string },
  idempotency?: IdempotentRequest,
): Promise<void> {
  const { clubId, userId: actorId } = staff;
  const { ownerId, method } = payment;
  await createIdempotently(context, idempotency, async (transaction) => {
    const { db, now } = transaction;
    await beginStaffWrite(transaction, staff);
    const { tableName, event } = await lockEvent(transaction, clubId, ownerId);
    const amountTetri = getSignedAmount(payment, event);
    const deskPaidTetri = event.deskPaidTetri + amountTetri;
    await db
      .insertInto('eventPayments')
      .values({ clubId, ownerId, actorId, amountTetri, method, createdAt: now })
      .execute();
    await db.updateTable(tableName).set({ deskPaidTetri }).where('id', '=', ownerId).execute();
    // A lesson counts as unpaid until its coach marks it paid.
    if (event.kind === 'tournament') {
      const debtorId = deskPaidTetri < event.courtPriceTetri ? event.customerId : null;
      await updateReservations(transaction, ownerId, { debtorId });
    }
    if (event.customerId) transaction.publishUpdate(`user:${event.customerId}`);
  });
}
