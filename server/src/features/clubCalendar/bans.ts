import type { UserSummary } from '@padel/core/contract/primitives.ts';
import type { Context } from '../../context.ts';
import { type Page, type PageRequest, selectPage } from '../../database/pagination.ts';
import { runTransaction } from '../../database/transaction.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import type { Staff } from '../../http/defineRoute.ts';
import { beginStaffWrite } from '../clubs/staff.ts';
import { lockUser } from '../users/locks.ts';

export function listBannedPlayers(
  { db }: Context,
  clubId: string,
  page: PageRequest,
): Promise<Page<UserSummary>> {
  return selectPage(
    db
      .selectFrom('clubBans')
      .innerJoin('users', 'users.id', 'clubBans.userId')
      .select(['id', 'displayName', 'photoId'])
      .where('clubId', '=', clubId)
      .where('deletedAt', 'is', null)
      .orderBy('clubBans.createdAt', 'desc')
      .orderBy('id'),
    page,
  );
}

export function banPlayer(context: Context, staff: Staff, userId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await beginStaffWrite(transaction, staff);
    const { deletedAt } = await lockUser(transaction, userId);
    if (deletedAt) throw createNotFoundError('userId');
    await transaction.db
      .insertInto('clubBans')
      .values({ clubId: staff.clubId, userId, createdAt: transaction.now })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

export function unbanPlayer(context: Context, staff: Staff, userId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await beginStaffWrite(transaction, staff);
    await transaction.db
      .deleteFrom('clubBans')
      .where((eb) => eb.and({ clubId: staff.clubId, userId }))
      .execute();
  });
}
