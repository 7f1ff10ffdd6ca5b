import type { ClubKind } from '@padel/core/contract/clubs.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import type { NotificationType } from '@padel/core/i18n/catalog.ts';
import { ACCOUNT_LIMITS } from '@padel/core/limits.ts';
import type { Context, Transaction } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import { type IdempotentRequest, runIdempotentWrite } from '../../http/idempotency.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { listAdminIds } from '../users/administrators.ts';
import { getCity } from '../users/cities.ts';
import { lockActingUser } from '../users/locks.ts';
import { normalizePhone } from '../users/phoneNumbers.ts';
import { listManagedClubs } from './readTeam.ts';

/** Inserts a pending club at its city's center, in its city's time zone. */
export async function insertPendingClub(
  { db, now }: Transaction,
  club: RouteBody<'POST /admin/clubs'> & { id: string; kind: ClubKind },
): Promise<void> {
  const { latitude, longitude, timeZone } = await getCity(db, club.cityId);
  await db
    .insertInto('clubs')
    .values({
      ...club,
      phone: club.phone && normalizePhone(club.phone),
      status: 'pending',
      latitude,
      longitude,
      isPinPlaced: false,
      timeZone,
      createdAt: now,
    })
    .execute();
}

export async function notifyAdminsOfClub(
  transaction: Transaction,
  type: NotificationType,
  club: Pick<Club, 'id' | 'name' | 'status'>,
  actorId: string,
): Promise<void> {
  await notifyUsers(transaction, await listAdminIds(transaction.db), {
    type,
    club,
    subject: club.id,
    path: '/admin?section=clubs',
    actorId,
  });
}

export function submitClubApplication(
  context: Context,
  userId: string,
  application: RouteBody<'POST /clubs'>,
  idempotency?: IdempotentRequest,
): Promise<string> {
  return runIdempotentWrite(context, idempotency, async (transaction, clubId) => {
    const { db, now } = transaction;
    await lockActingUser(transaction, userId);
    const clubs = await listManagedClubs(db, userId);
    if (clubs.filter(({ status }) => status === 'pending').length >= ACCOUNT_LIMITS.pendingClubs)
      throw new ApiError('club_application_limit_reached', { limit: ACCOUNT_LIMITS.pendingClubs });

    await insertPendingClub(transaction, { ...application, id: clubId, kind: 'managed' });
    await db
      .insertInto('clubStaff')
      .values({ clubId, userId, role: 'manager', createdAt: now })
      .execute();
    const club = { id: clubId, name: application.name, status: 'pending' } as const;
    await notifyAdminsOfClub(transaction, 'clubs.applied', club, userId);
  });
}
