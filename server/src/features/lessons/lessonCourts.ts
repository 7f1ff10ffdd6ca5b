// At an external club a lesson has a null court, no court price and no reservation.
import { type TimeSpan, toEpochMinute } from '@padel/core/domain/dates.ts';
import { listGridMinutes } from '@padel/core/domain/openingHours.ts';
import { getBusinessDate, getBusinessDayInterval } from '@padel/core/domain/schedule.ts';
import type { Sport } from '@padel/core/enums.ts';
import type { Transaction } from '../../context.ts';
import type { SubmittedState } from '../../orderHandlers.ts';
import { findCourtPrice, isSpanOpen } from '../availability/quoteCourtTime.ts';
import { type Club, getClub } from '../clubs/clubSnapshots.ts';
import { listCourtIds } from '../coaches/venues.ts';
import { listReservations } from '../reservations/readReservations.ts';
import { reserveCourts, setReservationExpiry } from '../reservations/writeReservations.ts';
import type { LessonRow } from './lessonState.ts';

export type CourtOffer = Pick<LessonRow, 'courtId' | 'courtPriceTetri'>;

/** Returns the courts that are open and priced throughout `span`, free or not, cheapest first. */
export function listCourtOffers(club: Club, sport: Sport, span: TimeSpan): CourtOffer[] {
  if (!isSpanOpen(club, span)) return [];
  if (club.kind === 'external') {
    const day = getBusinessDayInterval(club, getBusinessDate(club, span.startsAt));
    const isOnGrid = listGridMinutes(day).includes(toEpochMinute(span.startsAt));
    return isOnGrid ? [{ courtId: null, courtPriceTetri: 0 }] : [];
  }
  return listCourtIds(club, sport)
    .flatMap((courtId) => {
      const courtPriceTetri = findCourtPrice(club, courtId, span);
      return courtPriceTetri === undefined ? [] : { courtId, courtPriceTetri };
    })
    .sort((first, second) => first.courtPriceTetri - second.courtPriceTetri);
}

/** Returns the first free one of `offers`, preferring the price that the student has agreed to. */
export async function findFreeCourt(
  { db, now }: Transaction,
  offers: readonly CourtOffer[],
  span: TimeSpan,
  agreedPriceTetri?: number,
): Promise<CourtOffer | undefined> {
  const courtIds = offers.flatMap(({ courtId }) => courtId ?? []);
  const reservations = await listReservations(db, courtIds, span, now);
  const freeOffers = offers.filter(
    (offer) => !reservations.some(({ courtId }) => courtId === offer.courtId),
  );
  return freeOffers.find((offer) => offer.courtPriceTetri === agreedPriceTetri) ?? freeOffers[0];
}

/** Reserves the lesson's court. The reservation expires with a card hold or a request. */
export async function reserveLessonCourt(
  transaction: Transaction,
  { id, clubId, courtId, startsAt, endsAt, holdExpiresAt }: LessonRow & SubmittedState,
): Promise<void> {
  if (!courtId) return;
  await reserveCourts(transaction, await getClub(transaction.db, clubId), [
    { kind: 'lesson', ownerId: id, courtId, startsAt, endsAt, holdExpiresAt },
  ]);
}

/** Moves the expiry of the lesson's reservation. Returns false if the court was already released. */
export async function extendLessonCourt(
  transaction: Transaction,
  { id, courtId }: LessonRow,
  holdExpiresAt: Date | null,
): Promise<boolean> {
  return !courtId || setReservationExpiry(transaction, id, holdExpiresAt);
}
