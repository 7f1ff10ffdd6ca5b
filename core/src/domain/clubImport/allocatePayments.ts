import type { ImportedPayment } from './parsedRows.ts';
import type { RowPayment } from './readPayments.ts';

/**
 * Covers `bookings` in order with the payments of their row, and gives any excess to the last one.
 * Credit lowers a price instead, because its money was received in another system.
 */
export function allocatePayments<Booking extends { priceTetri: number }>(
  bookings: readonly Booking[],
  rowPayments: readonly RowPayment[],
): (Booking & { payments: ImportedPayment[] })[] {
  const remainders = rowPayments.map((payment) => ({ ...payment }));
  return bookings.map((booking, index) => {
    const payments: ImportedPayment[] = [];
    let { priceTetri } = booking;
    let dueTetri = index === bookings.length - 1 ? Infinity : priceTetri;
    for (const remainder of remainders) {
      const amountTetri = Math.min(remainder.amountTetri, dueTetri);
      remainder.amountTetri -= amountTetri;
      dueTetri -= amountTetri;
      if (remainder.method === 'credit') priceTetri = Math.max(0, priceTetri - amountTetri);
      else if (amountTetri > 0) payments.push({ method: remainder.method, amountTetri });
    }
    return { ...booking, priceTetri, payments };
  });
}
