import { addMinutes } from '@padel/core/domain/dates.ts';
import { COALESCING_WINDOW_MINUTES } from '@padel/core/domain/notificationPolicies.ts';
import type { NotificationType } from '@padel/core/i18n/catalog.ts';
import { type Expression, sql, type SqlBool } from 'kysely';
import type { Context, Transaction } from '../../context.ts';
import { isAnyOf, toJsonb } from '../../database/expressions.ts';
import type { NotificationContent } from '../../database/tables/notifications.ts';
import { runTransaction } from '../../database/transaction.ts';
import { processRows } from '../../processRows.ts';
import { combineHeldContents, getHeldKey } from './heldContents.ts';
import { insertNotifications } from './insertNotifications.ts';

/** Deletes the ended windows that match `condition`, and sends each one's final state if it differs. */
async function closeWindows(transaction: Transaction, condition: Expression<SqlBool>) {
  const windows = await transaction.db
    .deleteFrom('notificationWindows')
    .where(condition)
    .where('endsAt', '<=', transaction.now)
    .returning(['userId', 'actorId', 'sentContent', 'heldContents'])
    .execute();
  for (const { userId, actorId, sentContent, heldContents } of windows) {
    const content = combineHeldContents(heldContents, sentContent);
    if (content) await insertNotifications(transaction, [userId], content, actorId);
  }
}

/**
 * Sends `content` at once to those of `userIds` who have no open window for this subject and actor.
 * For the others it is held, in place of the one with its key and of any that is not essential.
 */
export async function coalesceNotification(
  transaction: Transaction,
  userIds: readonly string[],
  content: NotificationContent,
  { subject, actorId }: { subject: string; actorId: string },
): Promise<void> {
  if (userIds.length === 0) return;
  await closeWindows(transaction, sql`subject = ${subject} and actor_id = ${actorId}`);
  const endsAt = addMinutes(transaction.now, COALESCING_WINDOW_MINUTES);
  const sentContent = toJsonb(content);
  const newContents = toJsonb({ [getHeldKey(content)]: content });
  const windows = await transaction.db
    .insertInto('notificationWindows')
    .values(userIds.toSorted().map((userId) => ({ subject, userId, actorId, sentContent, endsAt })))
    .onConflict((conflict) =>
      conflict.columns(['subject', 'userId', 'actorId']).doUpdateSet({
        heldContents: sql`(notification_windows.held_contents - 'notice') || ${newContents}`,
      }),
    )
    .returning(['userId', sql<boolean>`held_contents = '{}'`.as('isNew')])
    .execute();
  const openedIds = windows.flatMap(({ userId, isNew }) => (isNew ? userId : []));
  await insertNotifications(transaction, openedIds, content, actorId);
}

type DiscardFilter = {
  /** All recipients by default. */
  userIds?: readonly string[];
  types?: readonly NotificationType[] | 'all';
  exceptActorId?: string | null;
};

/** Also clears the sent content of `types`, so that a later return to that state counts as a change. */
export async function discardHeldNotifications(
  { db }: Transaction,
  subject: string,
  { userIds, types = 'all', exceptActorId = null }: DiscardFilter = {},
): Promise<void> {
  const isKept = (column: string) =>
    types === 'all' ? sql`false` : sql`${sql.ref(column)} ->> 'type' <> all(${types})`;
  await db
    .updateTable('notificationWindows')
    .set({
      sentContent: sql`case when ${isKept('sentContent')} then sent_content end`,
      heldContents: sql`(select coalesce(jsonb_object_agg(key, value), '{}')
        from jsonb_each(held_contents) where ${isKept('value')})`,
    })
    .where('subject', '=', subject)
    .where(userIds ? isAnyOf('userId', userIds) : sql.lit(true))
    .where('actorId', 'is distinct from', exceptActorId)
    .execute();
}

export async function sendHeldNotifications(context: Context, now: Date): Promise<void> {
  const windows = await context.db
    .selectFrom('notificationWindows')
    .select('id')
    .where('endsAt', '<=', now)
    .orderBy('id')
    .execute();
  await processRows(context, windows, ({ id }) =>
    runTransaction(context, (transaction) => closeWindows(transaction, sql`id = ${id}`)),
  );
}
