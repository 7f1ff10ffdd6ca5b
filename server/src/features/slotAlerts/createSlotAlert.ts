import type { RouteBody } from '@padel/core/contract/types.ts';
import { combineRefusals, isCausedByReservations } from '@padel/core/domain/slotRefusals.ts';
import { resolveInstant } from '@padel/core/domain/timeZones.ts';
import { ACCOUNT_LIMITS } from '@padel/core/limits.ts';
import type { Transaction } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import { getActiveClub } from '../clubs/clubSnapshots.ts';
import { getDiscountsByClubId } from '../customers/discounts.ts';
import { getCity } from '../users/cities.ts';
import { lockActingUser } from '../users/locks.ts';
import {
  type ClubWithReservedTime,
  findAlertRefusal,
  findMatchingSlot,
  listClubsWithReservedTime,
} from './findMatchingSlot.ts';
import { selectActiveAlerts } from './slotAlertStore.ts';

type AlertRequest = RouteBody<'POST /slot-alerts'>;

/** Throws unless a reservation is all that keeps `request` from having a slot at one of `clubs`. */
async function assertFullyReserved(
  { db, now }: Transaction,
  userId: string,
  clubs: readonly ClubWithReservedTime[],
  request: AlertRequest,
): Promise<void> {
  const refusal = combineRefusals(clubs.map((row) => findAlertRefusal(row, request, now)));
  if (!refusal) {
    const discountsByClubId = await getDiscountsByClubId(db, userId);
    const [freeSlot] = clubs.flatMap((row) => {
      const discountPercent = discountsByClubId.get(row.club.id) ?? 0;
      return findMatchingSlot(row, { ...request, discountPercent }, now) ?? [];
    });
    throw new ApiError('slot_alert_has_free_slot', freeSlot);
  }
  if (isCausedByReservations(refusal)) return;

  const details = { ...refusal, field: 'date' };
  if (refusal.reason !== 'beyond_horizon') throw new ApiError('slot_alert_not_offered', details);
  const horizonDays = Math.max(...clubs.map(({ club }) => club.bookingHorizonDays));
  throw new ApiError('beyond_booking_horizon', { ...details, horizonDays });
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
  await assertFullyReserved(transaction, user.id, clubs, request);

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
