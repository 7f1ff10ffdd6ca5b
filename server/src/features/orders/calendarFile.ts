import type { ClubSummary } from '@padel/core/contract/clubs.ts';
import type { OrderState } from '@padel/core/contract/orderViews.ts';
import type { Download } from '@padel/core/contract/types.ts';
import { getWallDate } from '@padel/core/domain/dates.ts';
import { ICalCalendar, ICalEventStatus } from 'ical-generator';
import type { Context } from '../../context.ts';

type CalendarItem = Pick<OrderState, 'id' | 'status' | 'startsAt' | 'endsAt'> & {
  summary: string;
  club: ClubSummary;
  path: string;
  /** How often its time or place has changed. A calendar replaces only an older `SEQUENCE`. */
  changeCount?: number;
};

/** Returns an ICS file with one item. */
export function renderCalendarFile({ clock, config }: Context, item: CalendarItem): Download {
  const { id, summary, club, startsAt, endsAt, path, status, changeCount = 0 } = item;
  const calendar = new ICalCalendar({ prodId: '//Padel Tennis Booking//Calendar//EN' });
  calendar.createEvent({
    id,
    summary,
    start: new Date(startsAt),
    end: new Date(endsAt),
    sequence: changeCount + Number(status === 'cancelled'),
    stamp: clock.getTime(),
    location: `${club.name}, ${club.address}`,
    url: config.publicUrl + path,
    status: status === 'cancelled' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  });
  return { content: calendar.toString(), fileName: `booking-${getWallDate(startsAt)}.ics` };
}
