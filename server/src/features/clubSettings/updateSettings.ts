import type { RouteBody } from '@padel/core/contract/types.ts';
import type { Transaction } from '../../context.ts';
import { assertUnchanged } from '../../http/assertUnchanged.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { getCity } from '../users/cities.ts';
import { normalizePhone } from '../users/phoneNumbers.ts';
import { announceAddressChange } from './addressChange.ts';
import { assertCanSetTimeZone } from './timeZoneChange.ts';

export async function updateSettings(
  transaction: Transaction,
  club: Club,
  body: RouteBody<'PATCH /clubs/:clubId/settings'>,
  actorId: string,
): Promise<void> {
  const { db } = transaction;
  const { expected, pin, phone: phoneText = club.phone, ...columns } = body;
  const phone = phoneText && normalizePhone(phoneText);
  const { latitude, longitude, isPinPlaced } = club;
  assertUnchanged(
    { ...club, pin: isPinPlaced ? { latitude, longitude } : null },
    { ...body, phone },
  );
  const { address, cityId, timeZone } = columns;
  if (cityId) await getCity(db, cityId);
  if (timeZone !== undefined && timeZone !== club.timeZone)
    await assertCanSetTimeZone(transaction, club, timeZone);
  await db
    .updateTable('clubs')
    .set({
      ...columns,
      phone,
      ...(pin && { ...pin, isPinPlaced: true }),
    })
    .where('id', '=', club.id)
    .execute();
  if (address && address !== club.address)
    await announceAddressChange(transaction, { ...club, ...columns }, actorId);
}
