import type { Sport } from '@padel/core/enums.ts';
import type { Context } from '../../../context.ts';
import type { Database } from '../../../database/schema.ts';
import { runTransaction } from '../../../database/transaction.ts';
import { notifyUsers } from '../../notifications/notifyUsers.ts';
import { listAdminIds } from '../../users/administrators.ts';
import { lockActingUser } from '../../users/locks.ts';
import { parseCertificate } from './certificates.ts';

export function selectApplication(db: Database, coachId: string) {
  return db
    .selectFrom('coachApplications')
    .select(['status', 'sports'])
    .where('coachId', '=', coachId);
}

/** Replaces the user's application. A certified coach keeps their sports until it is approved. */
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
    const previousApplication = await selectApplication(db, userId).executeTakeFirst();
    const application = {
      ...certificate,
      sports,
      status: 'pending' as const,
      reviewNote: '',
      submittedAt: now,
    };
    await db
      .insertInto('coachApplications')
      .values({ ...application, coachId: userId })
      .onConflict((conflict) =>
        conflict.column('coachId').doUpdateSet((eb) => ({
          // Refers to the inserted row, so that the statement carries the file once.
          ...application,
          certificate: eb.ref('excluded.certificate'),
        })),
      )
      .execute();
    if (previousApplication?.status === 'pending') return;
    await notifyUsers(transaction, await listAdminIds(db), {
      type: 'account.coachApplied',
      params: {},
      path: '/admin?section=coaches',
      actorId: userId,
    });
  });
}
