import { createTimeSpan } from '@padel/core/domain/dates.ts';
import { findCourtPrice } from '../../src/features/availability/quoteCourtTime.ts';

/** The test clock starts on this Monday at 10:00 in Tbilisi, and moves only when a test moves it. */
export const TODAY = '2027-03-01';
export const TOMORROW = '2027-03-02';
export const FRIDAY = '2027-03-05';

export function buildTbilisiTime(date, time) {
  return `${date}T${time}:00+04:00`;
}

export const START_TIME = buildTbilisiTime(TODAY, '10:00');

/** Returns a `POST /bookings` body at the club's list price. */
export function buildSlot(
  club,
  { courtIndex = 0, date = FRIDAY, startTime = '18:00', durationMinutes = 60, ...overrides } = {},
) {
  const courtId = club.courts[courtIndex].id;
  const startsAt = buildTbilisiTime(date, startTime);
  const expectedPriceTetri =
    findCourtPrice(club, courtId, createTimeSpan(new Date(startsAt), durationMinutes)) ?? 0;
  return {
    courtId,
    startsAt,
    durationMinutes,
    paymentMethod: 'cash',
    expectedPriceTetri,
    ...overrides,
  };
}
