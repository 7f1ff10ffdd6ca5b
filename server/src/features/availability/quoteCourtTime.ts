import type { ErrorCode } from '@padel/core/contract/types.ts';
import {
  addMinutes,
  getDurationMinutes,
  type TimeSpan,
  toEpochInterval,
  toEpochMinute,
} from '@padel/core/domain/dates.ts';
import { applyDiscount } from '@padel/core/domain/pricing.ts';
import { getBusinessDate } from '@padel/core/domain/schedule.ts';
import {
  findListPrice,
  findSlotRefusal,
  findStartRefusal,
  GAP_MARGIN_MINUTES,
  isOpenDuring,
} from '@padel/core/domain/slotOffers.ts';
import type { SlotRefusal } from '@padel/core/domain/slotRefusals.ts';
import type { Transaction } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { listReservations } from '../reservations/readReservations.ts';
import { type ClubDay, getClubDay, listCourtStates } from './clubDays.ts';

const ERROR_CODE_BY_REASON: Record<SlotRefusal['reason'], ErrorCode> = {
  window_too_short: 'slot_not_offered',
  closed: 'slot_not_offered',
  unpriced: 'slot_not_offered',
  started: 'slot_started',
  beyond_horizon: 'beyond_booking_horizon',
  taken: 'slot_taken',
  leaves_gap: 'slot_leaves_gap',
};

type RequestedSlot = TimeSpan &
  Readonly<{
    courtId: string;
    /** The time of this booking counts as free. */
    movedBookingId?: string;
  }>;

function createRefusalError({ bookingHorizonDays }: Club, refusal: SlotRefusal): ApiError {
  return new ApiError(ERROR_CODE_BY_REASON[refusal.reason], {
    ...refusal,
    field: 'startsAt',
    horizonDays: refusal.bookingOpenDate && bookingHorizonDays,
  });
}

function getStartDay(club: Club, startsAt: Date): ClubDay {
  return getClubDay(club, getBusinessDate(club, startsAt));
}

/** Whether `club`, managed or external, is open throughout `span`. */
export function isSpanOpen(club: Club, span: TimeSpan): boolean {
  return isOpenDuring(getStartDay(club, span.startsAt), toEpochInterval(span));
}

/** Returns the list price of `span` in tetri, or `undefined` if it is off the grid, closed or unpriced. */
export function findCourtPrice(club: Club, courtId: string, span: TimeSpan): number | undefined {
  const clubDay = getStartDay(club, span.startsAt);
  const day = clubDay.courts.find(({ court }) => court.id === courtId)?.day;
  return day && findListPrice(clubDay, day, toEpochInterval(span));
}

/** Like `findCourtPrice`, less a customer's discount. */
export function findCustomerPrice(
  club: Club,
  courtId: string,
  span: TimeSpan,
  discountPercent: number,
): number | undefined {
  const listPriceTetri = findCourtPrice(club, courtId, span);
  return listPriceTetri && applyDiscount(listPriceTetri, discountPercent);
}

/** Throws unless `startsAt` is in the future and within the club's booking horizon. */
export function assertBookableStart(club: Club, startsAt: Date, now: Date): void {
  const clubDay = getStartDay(club, startsAt);
  const refusal = findStartRefusal(clubDay, toEpochMinute(startsAt), toEpochMinute(now));
  if (refusal) throw createRefusalError(club, refusal);
}

async function listNearbyReservedTime({ db, now }: Transaction, slot: RequestedSlot) {
  const span = {
    startsAt: addMinutes(slot.startsAt, -GAP_MARGIN_MINUTES),
    endsAt: addMinutes(slot.endsAt, GAP_MARGIN_MINUTES),
  };
  const reservations = await listReservations(db, [slot.courtId], span, now);
  return reservations.filter(({ ownerId }) => ownerId !== slot.movedBookingId).map(toEpochInterval);
}

/**
 * Returns the price in tetri at which the club offers `slot` to a player, or throws why it does
 * not. The caller has locked the court.
 */
export async function quoteCourtTime(
  transaction: Transaction,
  club: Club,
  slot: RequestedSlot,
  { discountPercent }: { discountPercent: number },
): Promise<number> {
  const { now } = transaction;
  const clubDay = getStartDay(club, slot.startsAt);
  const courts = clubDay.courts.filter(
    ({ court }) => court.id === slot.courtId && club.status === 'active',
  );
  // Only the gap rule needs this read: the insert of the reservation detects a taken slot.
  const reservedIntervals = club.avoidsGaps ? await listNearbyReservedTime(transaction, slot) : [];
  const courtStates = listCourtStates(courts, () => reservedIntervals, now);
  const refusal = findSlotRefusal(clubDay, courtStates, {
    window: toEpochInterval(slot),
    durationMinutes: getDurationMinutes(slot),
    now: toEpochMinute(now),
  });
  const priceTetri = findCustomerPrice(club, slot.courtId, slot, discountPercent);
  if (refusal || priceTetri === undefined)
    throw createRefusalError(club, refusal ?? { reason: 'unpriced' });
  return priceTetri;
}
