import { isDeepStrictEqual } from 'node:util';
import { addMinutes } from '@padel/core/domain/dates.ts';
import {
  COALESCING_WINDOW_MINUTES,
  NOTIFICATION_POLICIES,
} from '@padel/core/domain/notificationPolicies.ts';
import type { NotificationType } from '@padel/core/i18n/catalog.ts';
import { type Expression, sql, type SqlBool } from 'kysely';
import type { Context, Transaction } from '../../context.ts';
import { isAnyOf, toJsonb } from '../../database/expressions.ts';
import type { NotificationContent } from '../../database/tables/notifications.ts';
import { runTransaction } from '../../database/transaction.ts';
import { processRows } from '../../processRows.ts';
import { insertNotifications } from './insertNotifications.ts';

function getRank(type: NotificationType): number {
  const { statesTerms, isEssential } = NOTIFICATION_POLICIES[type];
  return statesTerms ? 2 : Number(isEssential);
}

/** Returns the types that stay held when one of `type` follows. */
function listOutrankingTypes(type: NotificationType): NotificationType[] {
  const types = Object.keys(NOTIFICATION_POLICIES) as NotificationType[];
  return types.filter((otherType) => getRank(otherType) > getRank(type));
}

function hasType(column: 'sentContent' | 'heldContent', types: readonly string[] | 'all') {
  const content = sql.ref(`notificationWindows.${column}`);
  return types === 'all'
    ? sql<SqlBool>`true`
    : sql<SqlBool>`coalesce(${content} ->> 'type' = any(${types}), false)`;
}

/** Deletes the ended windows that match `condition`, and sends each one's final state if it differs. */
async function closeWindows(transaction: Transaction, condition: Expression<SqlBool>) {
  const windows = await transaction.db
    .deleteFrom('notificationWindows')
    .where(condition)
    .where('endsAt', '<=', transaction.now)
    .returning(['userId', 'actorId', 'sentContent', 'heldContent'])
    .execute();
  for (const { userId, actorId, sentContent, heldContent } of windows) {
    if (heldContent && !isDeepStrictEqual(heldContent, sentContent))
      await insertNotifications(transaction, [userId], heldContent, actorId);
  }
}

/**
 * Sends `content` at once to those of `userIds` who have no open window for this subject and actor.
 * For the others it replaces the held content, unless that has a higher rank.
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
  const keptTypes = listOutrankingTypes(content.type);
  const windows = await transaction.db
    .insertInto('notificationWindows')
    .values(userIds.toSorted().map((userId) => ({ subject, userId, actorId, sentContent, endsAt })))
    .onConflict((conflict) =>
      conflict
        .columns(['subject', 'userId', 'actorId'])
        .doUpdateSet({ heldContent: sentContent })
        .where((eb) => eb.not(hasType('heldContent', keptTypes))),
    )
    .returning(['userId', 'heldContent'])
    .execute();
  const openedIds = windows.flatMap(({ userId, heldContent }) => (heldContent ? [] : userId));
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
  const clearContent = (column: 'sentContent' | 'heldContent') =>
    sql<null>`case when not ${hasType(column, types)} then ${sql.ref(column)} end`;
  await db
    .updateTable('notificationWindows')
    .set({ sentContent: clearContent('sentContent'), heldContent: clearContent('heldContent') })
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
