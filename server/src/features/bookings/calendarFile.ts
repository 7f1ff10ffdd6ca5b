import type { Download } from '@padel/core/contract/types.ts';
import type { Context } from '../../context.ts';
import type { SessionUser } from '../../http/defineRoute.ts';
import { getTranslator } from '../../translator.ts';
import { renderCalendarFile } from '../orders/calendarFile.ts';
import { countSpanChanges } from '../orders/orderEvents.ts';
import { getOwnBooking } from './readBookings.ts';

export async function getBookingCalendarFile(
  context: Context,
  user: SessionUser,
  bookingId: string,
): Promise<Download> {
  const booking = await getOwnBooking(context, user.id, bookingId);
  const t = getTranslator(user.language);
  return renderCalendarFile(context, {
    ...booking,
    summary: `${t(`sports.${booking.court.sport}`)}: ${booking.club.name}, ${booking.court.name}`,
    path: `/bookings/${bookingId}`,
    changeCount: await countSpanChanges(context.db, bookingId),
  });
}
