import { addMinutes } from '@padel/core/domain/dates.ts';
import type { Context } from '../../context.ts';
import type { Database, Tables } from '../../database/schema.ts';
import { runTransaction } from '../../database/transaction.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { renderNotification } from '../notifications/renderNotification.ts';
import { listAdminIds } from '../users/administrators.ts';

const STATUS_PATH = '/admin?section=status';
/** After this time, another process takes over a mail whose sender has exited. */
const MAIL_LEASE_MINUTES = 10;

async function listAnnouncements(
  db: Database,
  channel: Tables['incidentAnnouncements']['channel'],
) {
  const rows = await db
    .selectFrom('incidentAnnouncements as announcements')
    .innerJoin('incidents', 'incidents.id', 'incidentId')
    .select(['announcements.id', 'transition', 'kind', 'subject', 'openedAt'])
    .where('channel', '=', channel)
    .orderBy('announcements.id')
    .execute();
  return rows.map(({ id, openedAt, transition, kind, subject }) => ({
    id,
    openedAt,
    message: { type: `account.${transition}` as const, params: { kind, subject } },
  }));
}

/** Returns false if another process has deleted the row. */
async function deleteAnnouncement(db: Database, id: number): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('incidentAnnouncements')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0n;
}

export async function sendIncidentNotifications(context: Context): Promise<void> {
  for (const { id, message } of await listAnnouncements(context.db, 'notification')) {
    await runTransaction(context, async (transaction) => {
      if (!(await deleteAnnouncement(transaction.db, id))) return;
      const adminIds = await listAdminIds(transaction.db);
      await notifyUsers(transaction, adminIds, { ...message, path: STATUS_PATH, actorId: null });
    });
  }
}

/** Sends in order, and stops at a mail that fails or that another process is sending. */
export async function sendIncidentMails({ db, clock, config, mailer }: Context): Promise<void> {
  for (const { id, openedAt, message } of await listAnnouncements(db, 'mail')) {
    const now = clock.getTime();
    const updateAnnouncement = db.updateTable('incidentAnnouncements').where('id', '=', id);
    const lease = await updateAnnouncement
      .set({ leasedUntil: addMinutes(now, MAIL_LEASE_MINUTES) })
      .where((eb) => eb('leasedUntil', 'is', null).or('leasedUntil', '<=', now))
      .returning('id')
      .executeTakeFirst();
    if (!lease) return;

    const { title, body } = renderNotification({ ...message, actorName: null }, 'en');
    const lines = [body, `Started at ${openedAt.toISOString()}`, config.publicUrl + STATUS_PATH];
    try {
      await mailer?.sendAdminMail({ subject: title, text: lines.join('\n\n') });
    } catch (error) {
      await updateAnnouncement.set({ leasedUntil: null }).execute();
      throw error;
    }
    await deleteAnnouncement(db, id);
  }
}
