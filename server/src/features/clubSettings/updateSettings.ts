import type { RouteBody } from '@padel/core/contract/types.ts';
import { AMENITIES } from '@padel/core/domain/clubPage.ts';
import type { Transaction } from '../../context.ts';
import { assertUnchanged } from '../../http/assertUnchanged.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { claimClubSlug } from '../clubs/slugs.ts';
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
  const amenities = AMENITIES.filter((name) => (body.amenities ?? club.amenities).includes(name));
  const { latitude, longitude, isPinPlaced } = club;
  assertUnchanged(
    { ...club, pin: isPinPlaced ? { latitude, longitude } : null },
    { ...body, phone, amenities },
  );
  const { address, cityId, slug, timeZone } = columns;
  if (slug) await claimClubSlug(transaction, club, slug);
  if (cityId) await getCity(db, cityId);
  if (timeZone !== undefined && timeZone !== club.timeZone)
    await assertCanSetTimeZone(transaction, club, timeZone);
  await db
    .updateTable('clubs')
    .set({
      ...columns,
      phone,
      amenities,
      ...(pin && { ...pin, isPinPlaced: true }),
    })
    .where('id', '=', club.id)
    .execute();
  if (address && address !== club.address)
    await announceAddressChange(transaction, { ...club, ...columns }, actorId);
}
