import type { RouteBody } from '@padel/core/contract/types.ts';
import type { Transaction } from '../../context.ts';
import { assertUnchanged } from '../../http/assertUnchanged.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { getCity } from '../users/cities.ts';
import { normalizePhone } from '../users/phoneNumbers.ts';
import { assertCanSetTimeZone } from './timeZoneChange.ts';

export async function updateSettings(
  transaction: Transaction,
  club: Club,
  body: RouteBody<'PATCH /clubs/:clubId/settings'>,
): Promise<void> {
  const { db } = transaction;
  assertUnchanged({ ...club, pin: { latitude: club.latitude, longitude: club.longitude } }, body);
  const { expected, pin, phone = club.phone, ...columns } = body;
  const { cityId, timeZone } = columns;
  if (cityId) await getCity(db, cityId);
  if (timeZone !== undefined && timeZone !== club.timeZone)
    await assertCanSetTimeZone(transaction, club, timeZone);
  await db
    .updateTable('clubs')
    .set({
      ...columns,
      phone: phone && normalizePhone(phone),
      ...(pin && { ...pin, isPinPlaced: true }),
    })
    .where('id', '=', club.id)
    .execute();
}
