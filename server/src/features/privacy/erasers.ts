import { sql } from 'kysely';
import type { Transaction } from '../../context.ts';
// One eraser per kind of personal data. A migration that stores a new kind adds its eraser here.
import { IS_CLASS } from '../classes/classRows.ts';
import { eraseCustomers } from '../customers/accountLinks.ts';
import { belongsToUser } from '../orders/orderRows.ts';
import { deletePhotoJob } from '../photos/photoStore.ts';
import { type Account, isOwnShareEntry } from './ownRows.ts';

async function eraseProfile({ db, now }: Transaction, { id }: Account) {
  await db
    .updateTable('users')
    .set({
      phone: null,
      telegramId: null,
      displayName: null,
      cityId: null,
      language: 'en',
      mutedCategories: [],
      isAdmin: false,
      deletedAt: now,
    })
    .where('id', '=', id)
    .execute();
}

export async function erasePhoto(
  { db, enqueueJob }: Transaction,
  { id, photoId }: Pick<Account, 'id' | 'photoId'>,
) {
  if (!photoId) return;
  await db.updateTable('users').set({ photoId: null }).where('id', '=', id).execute();
  enqueueJob(deletePhotoJob, { photoId });
}

/** Push tokens and their receipts cascade from `sessions`. */
async function eraseActivity({ db }: Transaction, { id }: Account) {
  const tables = [
    'accessKeys',
    'sessions',
    'callRecipients',
    'notifications',
    'notificationWindows',
    'invitations',
    'seatSubscriptions',
    'slotAlerts',
    'idempotencyRecords',
  ] as const;
  for (const table of tables) await db.deleteFrom(table).where('userId', '=', id).execute();
  await db.deleteFrom('invitations').where('inviterId', '=', id).execute();
}

/** What staff or a coach wrote about an order can name its customer, and a reversal's reason its coach or payer. */
async function eraseOrderTexts({ db }: Transaction, { id }: Account) {
  const orderIds = db.selectFrom('orders').select('id').where(belongsToUser(id));
  for (const table of ['bookings', 'lessons'] as const)
    await db
      .updateTable(table)
      .set({ note: '' })
      .where('id', 'in', orderIds)
      .where('note', '<>', '')
      .execute();
  await db
    .updateTable('ledgerEntries')
    .set({ reason: null })
    .where('reversedTransferId', 'is not', null)
    .where('reason', 'is not', null)
    .where((eb) => eb('orderId', 'in', orderIds).or('coachId', '=', id).or(isOwnShareEntry(id)))
    .execute();
}

async function eraseCreditReasons({ db }: Transaction, { id }: Account) {
  await db
    .updateTable('creditEntries')
    .set({ reason: null })
    .where('customerId', 'in', db.selectFrom('customers').select('id').where('userId', '=', id))
    .where('reason', 'is not', null)
    .execute();
}

async function eraseClubContacts({ db }: Transaction, { id, phone }: Account) {
  await db
    .deleteFrom('clubInvitations')
    .where((eb) => eb('inviterId', '=', id).or('phone', '=', phone))
    .execute();
  await db.updateTable('clubs').set({ phone: null }).where('phone', '=', phone).execute();
}

export async function eraseCoachBio({ db }: Transaction, { id }: Pick<Account, 'id'>) {
  await db
    .updateTable('coaches')
    .set({ bios: sql`default` })
    .where('userId', '=', id)
    .execute();
}

async function eraseCoachRecords({ db }: Transaction, { id }: Account) {
  for (const table of ['coachApplications', 'coachClubs', 'lessonTypes'] as const)
    await db.deleteFrom(table).where('coachId', '=', id).execute();
}

/** Free text can name its author, and a chat link can contain their number. */
async function eraseAuthoredTexts({ db }: Transaction, { id }: Account) {
  const texts = { description: '', chatUrl: null };
  await db
    .updateTable('tournaments')
    .set({ ...texts, title: '' })
    .where('organiserId', '=', id)
    .execute();
  await db
    .updateTable('classes')
    .set({ title: '' })
    .where(
      'id',
      'in',
      db.selectFrom('orders').select('id').where('coachId', '=', id).where(IS_CLASS),
    )
    .execute();
  await db.updateTable('matches').set(texts).where('organiserId', '=', id).execute();
  await db
    .updateTable('matchResults')
    .set({ disputeReason: null })
    .where('disputedBy', '=', id)
    .execute();
  await db.updateTable('userReports').set({ comment: '' }).where('reporterId', '=', id).execute();
}

async function eraseModerationRecords({ db }: Transaction, { id }: Account) {
  await db.deleteFrom('userReports').where('reportedId', '=', id).execute();
  await db
    .deleteFrom('userBlocks')
    .where((eb) => eb.or({ blockerId: id, blockedId: id }))
    .execute();
}

/** Each receives the account as it was before the first one ran. */
const ERASERS = [
  eraseOrderTexts,
  eraseCreditReasons,
  eraseCustomers,
  eraseAuthoredTexts,
  eraseClubContacts,
  eraseCoachBio,
  eraseCoachRecords,
  erasePhoto,
  // Clearing a unique column waits for every uncommitted row that references the user, so the
  // erasers after this one see those rows.
  eraseProfile,
  eraseActivity,
  eraseModerationRecords,
];

export async function erasePersonalData(transaction: Transaction, account: Account): Promise<void> {
  for (const eraseData of ERASERS) await eraseData(transaction, account);
  await transaction.emitEvent('userRenamed', { userId: account.id });
}
