import { computeBalance } from '@padel/core/domain/billing/ledger.ts';
import { sql } from 'kysely';
import type { Transaction } from '../../context.ts';
import { selectValue } from '../../database/expressions.ts';
import { ApiError, createValidationError } from '../../http/ApiError.ts';
import type { Staff } from '../../http/defineRoute.ts';
import { assertCustomerNotBanned } from '../customers/bans.ts';
import { applyCustomerChange } from '../customers/editCustomers.ts';
import { type CustomerChoice, resolveCustomer } from '../customers/resolveCustomer.ts';
import { getLedger } from '../ledger/readLedger.ts';
import { publishOrderUpdate, updateOrder } from '../orders/orderRows.ts';
import { normalizePhone } from '../users/phoneNumbers.ts';
import type { ClubBookingRow } from './bookingRows.ts';

/**
 * Whether a typed contact corrects the booking's record: it has the record's number, or the record
 * is unlinked and has no other order, and no other record has `phone`.
 */
async function isRecordCorrection(
  { db }: Transaction,
  { id, clubId, customerId, customerPhone, userId }: ClubBookingRow,
  phone: string | null,
): Promise<boolean> {
  if (phone && phone === customerPhone) return true;
  if (userId) return false;
  return selectValue(
    db,
    sql<boolean>`not exists (select from orders where customer_id = ${customerId} and id <> ${id})
    and not exists (select from customers where owner_id = ${clubId} and phone = ${phone})`,
  );
}

/** Applies the customer fields of `update` to the locked `booking`, and returns whether anything changed. */
export async function changeBookingCustomer(
  transaction: Transaction,
  staff: Staff,
  booking: ClubBookingRow,
  update: CustomerChoice,
): Promise<boolean> {
  for (const field of ['customerId', 'customerName', 'customerPhone'] as const) {
    if (booking.bookerId && update[field] !== undefined)
      throw createValidationError(field, 'must be absent for a booking made in the app');
  }
  const { customerId, customerName: name = booking.customerName ?? undefined } = update;
  const typedPhone = update.customerPhone && normalizePhone(update.customerPhone, 'customerPhone');
  const phone = typedPhone === undefined ? booking.customerPhone : typedPhone;
  const hasSamePhone = phone === booking.customerPhone;
  const canEditRecord = customerId === undefined;
  const hasSameContact = hasSamePhone && (name ?? null) === booking.customerName;
  if (canEditRecord ? hasSameContact : customerId === booking.customerId) return false;

  if (canEditRecord && (await isRecordCorrection(transaction, booking, phone))) {
    if (!hasSamePhone) await assertCustomerNotBanned(transaction.db, staff.clubId, { phone });
    await applyCustomerChange(transaction, staff, booking.customerId, { name, phone });
    return true;
  }
  if (computeBalance(await getLedger(transaction.db, booking.id)).paidTetri > 0)
    throw new ApiError('order_has_payments');
  const customer = await resolveCustomer(transaction, staff.clubId, {
    customerId,
    customerName: name,
    customerPhone: phone,
  });
  await updateOrder(transaction, booking, { customerId: customer.id });
  publishOrderUpdate(transaction, { ...booking, userId: customer.userId });
  return true;
}
