import { getOrderPath } from '@padel/core/domain/orderKinds.ts';
import type { ReservingOrderKind } from '@padel/core/domain/orders.ts';
import type { NotificationCategory } from '@padel/core/enums.ts';
import { type Expression, sql, type SqlBool } from 'kysely';
import type { Context } from '../../context.ts';
import { isAnyOf } from '../../database/expressions.ts';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import type { Database } from '../../database/schema.ts';
import { getPushTokensByUserId } from '../notifications/pushTokens.ts';

export type Participant = Readonly<{
  orderId: string;
  kind: ReservingOrderKind;
  endsAt: Date;
  isCustomer: boolean;
  /** Null for a customer without a linked account. */
  userId: string | null;
  /** `userId`, or else the id of the customer record. */
  personId: string;
  /** The screen on which they see the game. */
  path: string;
}>;

/**
 * Returns the customer, coach, students, seated players and entries of each order that matches `condition`,
 * earliest order first. A guest has no contact details, and so is omitted.
 */
export async function listParticipants(
  db: Database,
  condition: Expression<SqlBool>,
): Promise<Participant[]> {
  // A tournament can have several orders, and its entries belong to the first.
  const { rows } = await sql<Omit<Participant, 'path'> & { path: string | null }>`
    with games as (
      select orders.id as order_id, orders.kind, orders.starts_at, orders.ends_at, orders.coach_id,
        customer_id, coalesce(booker_id, customers.user_id) as account_id,
        coalesce((select tournament_id from bookings where id = orders.id), orders.id) as subject_id
      from orders join customers on customers.id = customer_id where ${condition}
    ), participants as (
      select games.*, true as is_customer, account_id as user_id, null as path
      from games
      union all (
        select distinct on (user_id, path) games.*, false, user_id, path from games, lateral (
          select coach_id, '/coach/lessons/' || order_id
          union all select user_id, '/enrollments/' || enrollments.id
            from enrollments join orders using (id) join customers on customers.id = student_record_id
            where class_id = games.order_id and status = 'confirmed'
          union all select user_id, '/matches/' || match_id
            from matches join match_seats on match_id = matches.id
            where booking_id = games.order_id and matches.status <> 'cancelled'
          union all select user_id, '/tournaments/' || tournament_id from tournament_entries
            where tournament_id = subject_id and not is_waitlisted) as others (user_id, path)
        where user_id is not null and user_id is distinct from account_id
        order by user_id, path, starts_at, order_id))
    select order_id, kind, ends_at, is_customer, user_id, path, coalesce(user_id, customer_id) as person_id
    from participants order by starts_at, order_id, is_customer desc, user_id`.execute(db);
  return rows.map((row) => ({
    ...row,
    path: row.path ?? getOrderPath({ ...row, id: row.orderId }),
  }));
}

const selectChannelSettings = prepareQuery(
  (db, bindParameter: ParameterBinder<{ userIds: string[] }>) =>
    db
      .selectFrom('users')
      .select(['id', 'telegramId', 'mutedCategories'])
      .where(isAnyOf('id', bindParameter('userIds'))),
);

/** Returns those of `recipients` who have no channel, or have muted their message's category. */
export async function filterUnreachable<Recipient extends Pick<Participant, 'userId'>>(
  context: Context,
  recipients: readonly Recipient[],
  getCategory: (recipient: Recipient) => NotificationCategory,
): Promise<Recipient[]> {
  const userIds = recipients.flatMap(({ userId }) => userId ?? []);
  const tokensByUserId = await getPushTokensByUserId(context, userIds);
  const { rows: users } = await selectChannelSettings(context.db, { userIds });
  const userById = new Map(users.map((user) => [user.id, user]));
  return recipients.filter((recipient) => {
    const user = recipient.userId && userById.get(recipient.userId);
    if (!user || user.mutedCategories.includes(getCategory(recipient))) return true;
    return !tokensByUserId.has(user.id) && !(context.telegramNotifier && user.telegramId);
  });
}
