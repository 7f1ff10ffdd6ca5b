import { addMinutes } from '@padel/core/domain/dates.ts';
import { sql } from 'kysely';
import type { Context, Job, Transaction } from '../../context.ts';
import { selectValue } from '../../database/expressions.ts';
import { runTransaction } from '../../database/transaction.ts';
import { assertOtherAdminExists } from '../users/administrators.ts';
import { lockActingUser, lockUser } from '../users/locks.ts';
import { hasPhoneHash } from '../users/phoneHashes.ts';
import { insertSuspendedPhone } from '../users/suspendedPhones.ts';
import { erasePersonalData } from './erasers.ts';
import { type Account, getAccount } from './ownRows.ts';
import { withdrawAccount } from './withdrawAccount.ts';

const MAX_HOURLY_NOTICES = 10;

/** Records a deletion outside the database, so that the operator can repeat it after a restore. */
export const mailDeletionNoticeJob: Job<{ userId: string; isLogOnly?: boolean }> = {
  name: 'mailDeletionNotice',
  retryLimit: 24,
  retryDelaySeconds: 3600,
  handler: async ({ mailer, config, logger }, { userId, isLogOnly }) => {
    logger.info({ userId }, 'account deleted');
    if (isLogOnly) return;
    await mailer?.sendAdminMail({
      subject: 'An account was deleted',
      text: [
        'An account was deleted, and its personal data was erased.',
        `Account id: ${userId}`,
        'If you restore an earlier backup, delete this account again.',
        `${config.publicUrl}/admin?section=deletions`,
      ].join('\n\n'),
    });
  },
};

/** One Telegram user can create and delete accounts without limit, since those need no sign-in code. */
async function needsDeletionMail({ db, now }: Transaction, { phone }: Account) {
  if (phone) return true;
  const deletionCount = sql<number>`(
    select count(*) from account_deletions where created_at > ${addMinutes(now, -60)})`;
  return (await selectValue(db, deletionCount)) <= MAX_HOURLY_NOTICES;
}

/** A suspension and clubs' bans stay under the number's hash, and their retention period starts. */
async function retainSanctions(transaction: Transaction, { id, phone }: Account) {
  const { db, now } = transaction;
  if (!phone) return;
  await db
    .updateTable('clubBans')
    .set({ accountDeletedAt: now })
    .where(hasPhoneHash(phone))
    .execute();
  if ((await lockUser(transaction, id)).suspendedAt)
    await insertSuspendedPhone(transaction, phone, id);
}

/** Deletes the account of the locked user. Its row stays, anonymous, for past results and payments. */
export async function deleteAccount(
  transaction: Transaction,
  userId: string,
  actorId: string,
): Promise<void> {
  const { db, now } = transaction;
  const account = await getAccount(db, userId);
  if (account.isAdmin) await assertOtherAdminExists(transaction, userId);
  await withdrawAccount(transaction, account);
  await retainSanctions(transaction, account);
  await erasePersonalData(transaction, account);
  await db.insertInto('accountDeletions').values({ userId, actorId, createdAt: now }).execute();
  const isLogOnly = !(await needsDeletionMail(transaction, account));
  transaction.enqueueJob(mailDeletionNoticeJob, { userId, isLogOnly });
  transaction.publishUpdate(`user:${userId}`);
}

export function deleteOwnAccount(context: Context, userId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await lockActingUser(transaction, userId);
    await deleteAccount(transaction, userId, userId);
  });
}
