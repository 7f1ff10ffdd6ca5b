import type { ClubSummary } from '@padel/core/contract/clubs.ts';
import type { Download } from '@padel/core/contract/types.ts';
import { getWallDate } from '@padel/core/domain/dates.ts';
import { ICalCalendar, ICalEventStatus } from 'ical-generator';
import type { Context } from '../../context.ts';
import type { SessionUser } from '../../http/defineRoute.ts';
import { getTranslator } from '../../translator.ts';
import { getOwnBooking } from './readBookings.ts';

type CalendarEvent = {
  id: string;
  summary: string;
  club: ClubSummary;
  startsAt: string;
  endsAt: string;
  path: string;
  isCancelled: boolean;
};

export function renderCalendarEvent({ clock, config }: Context, event: CalendarEvent): Download {
  const { id, summary, club, startsAt, endsAt, path, isCancelled } = event;
  const calendar = new ICalCalendar({ prodId: '//Padel Tennis Booking//Calendar//EN' });
  calendar.createEvent({
    id,
    summary,
    start: new Date(startsAt),
    end: new Date(endsAt),
    stamp: clock.getTime(),
    location: `${club.name}, ${club.address}`,
    url: config.publicUrl + path,
    status: isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  });
  return { content: calendar.toString(), fileName: `booking-${getWallDate(startsAt)}.ics` };
}

export async function getBookingCalendarEvent(
  context: Context,
  user: SessionUser,
  bookingId: string,
): Promise<Download> {
  const booking = await getOwnBooking(context, user, bookingId);
  const t = getTranslator(user.language);
  return renderCalendarEvent(context, {
    ...booking,
    summary: `${t(`sports.${booking.court.sport}`)}: ${booking.club.name}, ${booking.court.name}`,
    path: `/bookings/${bookingId}`,
    isCancelled: booking.status === 'cancelled',
  });
}
