import type { RouteBody } from '@padel/core/contract/types.ts';
import type { Transaction } from '../../context.ts';
import { createValidationError } from '../../http/ApiError.ts';
import { assertUnchanged } from '../../http/assertUnchanged.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { getCity } from '../users/cities.ts';
import { normalizePhone } from '../users/phoneNumbers.ts';
import { listTimeZoneNames } from './timeZoneNames.ts';

export async function updateSettings(
  { db }: Transaction,
  club: Club,
  body: RouteBody<'PATCH /clubs/:clubId/settings'>,
): Promise<void> {
  assertUnchanged({ ...club, pin: { latitude: club.latitude, longitude: club.longitude } }, body);
  const { expected, pin, phone = club.phone, ...columns } = body;
  const { cityId, timeZone } = columns;
  if (cityId) await getCity(db, cityId);
  if (timeZone !== undefined && !(await listTimeZoneNames(db)).includes(timeZone))
    throw createValidationError('timeZone', 'must be an IANA time zone such as Asia/Tbilisi');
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
