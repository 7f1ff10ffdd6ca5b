import type { Sport } from '@padel/core/enums.ts';
import type { Context } from '../../../context.ts';
import { runTransaction } from '../../../database/transaction.ts';
import { notifyUsers } from '../../notifications/notifyUsers.ts';
import { listAdminIds } from '../../users/administrators.ts';
import { lockActingUser } from '../../users/locks.ts';
import { parseCertificate } from './certificates.ts';

/** Replaces the user's application. A certified coach keeps their sports and certificate until it is approved. */
export async function submitApplication(
  context: Context,
  userId: string,
  sports: Sport[],
  upload: Uint8Array,
): Promise<void> {
  const certificate = await parseCertificate(upload);
  await runTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    await lockActingUser(transaction, userId);
    // The upsert locks an existing coach row, whether or not it changes it.
    await db
      .insertInto('coaches')
      .values({ userId, sports, createdAt: now })
      .onConflict((conflict) =>
        conflict.column('userId').doUpdateSet({ sports }).where('coaches.isCertified', '=', false),
      )
      .execute();
    await db
      .updateTable('coachApplications')
      .set({ isLatest: false })
      .where((eb) => eb.and({ coachId: userId, status: 'certified' }))
      .execute();
    const previousApplication = await db
      .deleteFrom('coachApplications')
      .where((eb) => eb.and({ coachId: userId, isLatest: true }))
      .returning('status')
      .executeTakeFirst();
    await db
      .insertInto('coachApplications')
      .values({ ...certificate, coachId: userId, sports, status: 'pending', submittedAt: now })
      .execute();
    if (previousApplication?.status === 'pending') return;
    transaction.publishUpdate('admin:all');
    await notifyUsers(transaction, await listAdminIds(db), {
      type: 'account.coachApplied',
      params: {},
      path: '/admin?section=coaches',
      actorId: userId,
    });
  });
}
