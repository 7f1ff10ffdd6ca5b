import type { Transaction } from '../../context.ts';
import { buildBookingParams, hasSameSpan, hasSameStart } from '../bookings/moveBooking.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { discardHeldNotifications } from '../notifications/coalescing.ts';
import { announceEnteredOrder, notifyCustomer } from '../orders/notifyCustomer.ts';
import type { ClubBookingRow } from './bookingRows.ts';

export type Revision = Readonly<{ oldBooking: ClubBookingRow; newBooking: ClubBookingRow }>;

/** Names a change of several weeks from `firstWeek` on, so that a change of that week alone does not replace it. */
export function getSeriesSubject(firstWeek: { id: string }): string {
  return `/bookings/${firstWeek.id}/series`;
}

function isReassigned({ oldBooking, newBooking }: Revision): boolean {
  return oldBooking.customerPhone !== newBooking.customerPhone;
}

/** Once a booking is over, only its price still matters to its customer. */
function needsAnnouncement(revision: Revision, now: Date): boolean {
  const { oldBooking, newBooking } = revision;
  const isRepriced = oldBooking.priceTetri !== newBooking.priceTetri;
  if (newBooking.endsAt <= now) return isRepriced && !isReassigned(revision);
  return isRepriced || isReassigned(revision) || !hasSameSpan(oldBooking, newBooking);
}

async function notifyFormerCustomer(
  transaction: Transaction,
  [firstWeek, ...laterWeeks]: readonly ClubBookingRow[],
  actorId: string,
): Promise<void> {
  const type =
    laterWeeks.length > 0 ? 'bookings.seriesCancelledByClub' : 'bookings.cancelledByClub';
  if (firstWeek) await notifyCustomer(transaction, firstWeek, { type, actorId });
}

async function notifyCurrentCustomer(
  transaction: Transaction,
  club: Club,
  revisions: readonly Revision[],
  actorId: string,
): Promise<void> {
  if (!revisions[0]) return;
  const { oldBooking, newBooking } = revisions[0];
  const isSeries = revisions.length > 1;
  const params = buildBookingParams(club, newBooking);
  if (revisions.some(isReassigned)) {
    const type = isSeries ? 'bookings.seriesBookedByClub' : 'bookings.bookedByClub';
    await announceEnteredOrder(transaction, newBooking, newBooking.customerPhone, {
      type,
      actorId,
      params,
    });
  } else if (isSeries) {
    await notifyCustomer(transaction, newBooking, {
      type: 'bookings.seriesChangedByClub',
      actorId,
      subject: getSeriesSubject(newBooking),
      params: { ...params, weekCount: revisions.length },
    });
  } else {
    const type = hasSameStart(oldBooking, newBooking)
      ? 'bookings.changedByClub'
      : 'bookings.movedByClub';
    await notifyCustomer(transaction, newBooking, { type, actorId, params });
  }
}

/** Sends one message per customer, about their first week. */
export async function announceRevisions(
  transaction: Transaction,
  club: Club,
  allRevisions: readonly Revision[],
  actorId: string,
): Promise<void> {
  const revisions = allRevisions.filter((revision) => needsAnnouncement(revision, transaction.now));
  // A message about several weeks supersedes nothing by itself.
  for (const { newBooking } of revisions.length > 1 ? revisions : [])
    await discardHeldNotifications(transaction, `/bookings/${newBooking.id}`);

  const reassignedWeeks = revisions.filter(isReassigned).map(({ oldBooking }) => oldBooking);
  for (const weeks of Map.groupBy(reassignedWeeks, ({ customerId }) => customerId).values())
    await notifyFormerCustomer(transaction, weeks, actorId);
  for (const group of Map.groupBy(revisions, ({ newBooking }) => newBooking.customerId).values())
    await notifyCurrentCustomer(transaction, club, group, actorId);
}
