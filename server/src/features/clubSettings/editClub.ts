import type { AdminAction } from '@padel/core/i18n/catalog.ts';
import type { Context, Transaction } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import type { SessionUser } from '../../http/defineRoute.ts';
import { runIdempotentWrite, type IdempotentRequest } from '../../http/idempotency.ts';
import { type Club, getClub } from '../clubs/clubSnapshots.ts';
import { confirmStaffAccess, findClubRole } from '../clubs/staff.ts';
import { lockActingUser } from '../users/locks.ts';
import { notifyAdminsOfClub } from './applications.ts';
import { findMissingSteps } from './getClubSettings.ts';

export type ClubRequest = Readonly<{
  context: Context;
  user: SessionUser;
  /** `userId` is the team member whom the edit concerns. */
  params: { clubId: string; userId?: string };
  idempotency?: IdempotentRequest;
  /** What the log records if the caller acts as an administrator. */
  adminAction?: AdminAction;
}>;

/**
 * Serializes changes to a club's configuration and team. It precedes the lock of any court.
 * Subscribers refetch on commit.
 */
export async function lockClub({ db, publishUpdate }: Transaction, clubId: string): Promise<Club> {
  publishUpdate(`club:${clubId}`);
  publishUpdate(`club-settings:${clubId}`);
  await db.selectFrom('clubs').select('id').where('id', '=', clubId).forNoKeyUpdate().execute();
  return getClub(db, clubId);
}

async function isAwaitingApproval({ db, now }: Transaction, club: Club): Promise<boolean> {
  return club.status === 'pending' && (await findMissingSteps(db, club, now)).length === 0;
}

async function applyEdit(
  transaction: Transaction,
  { user, params: { clubId, userId }, adminAction = 'clubEdited' }: ClubRequest,
  writeChange: (club: Club) => Promise<void>,
): Promise<void> {
  const staff = { ...user, userId: user.id, clubId, clubRole: 'manager' } as const;
  await lockActingUser(transaction, user.id);
  const club = await lockClub(transaction, clubId);
  const isAboutMember = userId && (await findClubRole(transaction.db, clubId, userId));
  await confirmStaffAccess(transaction, staff, adminAction, isAboutMember ? userId : undefined);

  const wasAwaitingApproval = await isAwaitingApproval(transaction, club);
  await writeChange(club);
  const changedClub = await getClub(transaction.db, clubId);
  if (!wasAwaitingApproval && (await isAwaitingApproval(transaction, changedClub)))
    await notifyAdminsOfClub(transaction, 'clubs.readyForApproval', changedClub, user.id);
}

/** Runs `writeChange` under the club's lock. An edit by an administrator is logged. */
export function editClub(
  request: ClubRequest,
  writeChange: (transaction: Transaction, club: Club) => Promise<void>,
): Promise<void> {
  return runTransaction(request.context, (transaction) =>
    applyEdit(transaction, request, (club) => writeChange(transaction, club)),
  );
}

/** Like `editClub`, for an insert that a repeated `Idempotency-Key` must not repeat. */
export function editClubIdempotently(
  request: ClubRequest,
  insertResource: (transaction: Transaction, club: Club, resourceId: string) => Promise<void>,
): Promise<string> {
  return runIdempotentWrite(request.context, request.idempotency, (transaction, resourceId) =>
    applyEdit(transaction, request, (club) => insertResource(transaction, club, resourceId)),
  );
}
