import type { RouteBody } from '@padel/core/contract/types.ts';
import { resolveInstant } from '@padel/core/domain/timeZones.ts';
import { ACCOUNT_LIMITS } from '@padel/core/limits.ts';
import type { Transaction } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import { getBookableDates } from '../availability/clubDays.ts';
import { getActiveClub } from '../clubs/clubSnapshots.ts';
import { getCity } from '../users/cities.ts';
import { lockActingUser } from '../users/locks.ts';
import {
  type ClubWithReservedTime,
  findMatchingSlot,
  listClubsWithReservedTime,
} from './findMatchingSlot.ts';
import { selectActiveAlerts } from './slotAlertStore.ts';

type AlertRequest = RouteBody<'POST /slot-alerts'>;

/** Throws unless a reservation is all that keeps `request` from having a slot at one of `clubs`. */
function assertFullyReserved(
  clubs: readonly ClubWithReservedTime[],
  request: AlertRequest,
  now: Date,
): void {
  const [freeSlot] = clubs.flatMap((row) => findMatchingSlot(row, request, now) ?? []);
  if (freeSlot) throw new ApiError('slot_alert_has_free_slot', freeSlot);
  if (
    clubs.some((row) => findMatchingSlot({ ...row, getReservedIntervals: () => [] }, request, now))
  )
    return;

  const isBeyondHorizon =
    clubs.length > 0 &&
    clubs.every(({ club }) => request.date > getBookableDates(club, now).lastDate);
  if (!isBeyondHorizon) throw new ApiError('slot_alert_not_offered', { field: 'date' });
  const horizonDays = Math.max(...clubs.map(({ club }) => club.bookingHorizonDays));
  throw new ApiError('beyond_booking_horizon', { field: 'date', horizonDays });
}

export async function createSlotAlert(
  transaction: Transaction,
  id: string,
  user: { id: string; cityId: string | null },
  request: AlertRequest,
): Promise<void> {
  const { db, now } = transaction;
  const latestStartMinute = request.toMinute - request.durationMinutes;
  if (latestStartMinute < request.fromMinute)
    throw new ApiError('slot_alert_window_too_short', { field: 'toMinute' });
  await lockActingUser(transaction, user.id);

  const club = request.clubId ? await getActiveClub(db, request.clubId) : undefined;
  const city = await getCity(db, club?.cityId ?? request.cityId ?? user.cityId);
  const clubs = await listClubsWithReservedTime(db, (club ?? city).id, request.date, now);
  assertFullyReserved(clubs, request, now);

  await db
    .insertInto('slotAlerts')
    .values({
      ...request,
      id,
      userId: user.id,
      cityId: city.id,
      expiresAt: resolveInstant(request.date, latestStartMinute, (club ?? city).timeZone),
      createdAt: now,
    })
    .onConflict((conflict) => conflict.constraint('slot_alerts_one_per_search').doUpdateSet({ id }))
    .execute();
  const alerts = await selectActiveAlerts(db, user.id, now).select('id').execute();
  if (alerts.length > ACCOUNT_LIMITS.slotAlerts)
    throw new ApiError('slot_alert_limit_reached', { maxAlerts: ACCOUNT_LIMITS.slotAlerts });
}
