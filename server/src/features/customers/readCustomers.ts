import type { Customer, CustomerSummary } from '@padel/core/contract/customers.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Context } from '../../context.ts';
import { selectValue } from '../../database/expressions.ts';
import { type Page, type PageRequest, selectPage } from '../../database/pagination.ts';
import type { Database } from '../../database/schema.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { HAS_CREDIT_ENTRIES, NEEDS_LINK_CONFIRMATION } from '../ledger/readCredit.ts';
import {
  HAS_CLUB_CHARGE,
  HAS_ENTRIES,
  IS_OVERPAID,
  IS_SALE,
  isRecentLateCancellation,
  isUnpaid,
} from '../ledger/readLedger.ts';
import { matchesNameOrPhone } from '../users/readUsers.ts';
import { isPhoneBanned } from './bans.ts';

const AMOUNT_DUE_SUM = sql<number>`coalesce(abs(sum(due_tetri)), 0)`;

function aggregateOrders<Value>(
  aggregate: RawBuilder<Value>,
  condition: Expression<SqlBool> = sql`true`,
) {
  return sql<Value>`(select ${aggregate} from orders where customer_id = customers.id and ${condition})`;
}

function selectCustomers(db: Database, clubId: string, now: Date) {
  const hasStarted = sql<SqlBool>`status = 'confirmed' and starts_at <= ${now} and not ${IS_SALE}`;
  const orderCount = sql<number>`count(*)`;
  return db
    .selectFrom('customers')
    .select(['id', 'name', 'phone', 'isTrusted', 'discountPercent', 'creditTetri'])
    .select([
      sql<boolean>`user_id is not null`.as('isLinked'),
      isPhoneBanned(clubId, sql.ref('customers.phone')).as('isBanned'),
      aggregateOrders(AMOUNT_DUE_SUM, isUnpaid(now)).as('unpaidTetri'),
      aggregateOrders(AMOUNT_DUE_SUM, IS_OVERPAID).as('overpaidTetri'),
      aggregateOrders(orderCount, sql`${hasStarted} and not is_no_show`).as('visitCount'),
      aggregateOrders(orderCount, sql`${hasStarted} and is_no_show`).as('noShowCount'),
    ])
    .where('ownerId', '=', clubId);
}

export function getCustomer(
  db: Database,
  { clubId, customerId }: { clubId: string; customerId: string },
  now: Date,
): Promise<Customer> {
  return selectCustomers(db, clubId, now)
    .select([
      'note',
      sql<boolean>`exists ${aggregateOrders(sql`true`, HAS_ENTRIES)} or ${HAS_CREDIT_ENTRIES}`.as(
        'hasPayments',
      ),
      NEEDS_LINK_CONFIRMATION.as('needsLinkConfirmation'),
    ])
    .where('id', '=', customerId)
    .executeTakeFirstOrThrow(() => createNotFoundError('customerId'));
}

/** Matches part of a name or number, or a whole reference of `formatReference`. */
function matchesSearchText(text: string): RawBuilder<SqlBool> {
  const matchesContact = matchesNameOrPhone('name', 'phone', text);
  if (!/^[\da-f]{8}$/i.test(text)) return matchesContact;
  return sql`(${matchesContact} or id between ${text.padEnd(32, '0')} and ${text.padEnd(32, 'f')})`;
}

/** A record without a number is listed while it has credit, while an order is open or has a non-zero `dueTetri`, or if it is a regular's. */
function isListed(now: Date): RawBuilder<SqlBool> {
  const isRelevant = sql<SqlBool>`count(*) > 1 and customers.name is not null
    or bool_or(due_tetri <> 0 or status <> 'cancelled' and ends_at > ${now})`;
  return sql`(phone is not null or credit_tetri > 0 or ${aggregateOrders(isRelevant)})`;
}

/** The calendar omits a cancelled order, so only its record leads to its fee and its payments. */
const HAS_CANCELLED_PAYMENT = sql<SqlBool>`exists ${aggregateOrders(sql`true`, sql`status = 'cancelled' and ${HAS_ENTRIES}`)}`;

export async function getCustomerTotals({ db, clock }: Context, clubId: string) {
  const now = clock.getTime();
  const counts = await db
    .selectFrom('customers')
    .select(({ fn }) => [
      fn.countAll<number>().as('customerCount'),
      fn
        .countAll<number>()
        .filterWhere(isPhoneBanned(clubId, sql.ref('customers.phone')))
        .as('bannedCount'),
    ])
    .where('ownerId', '=', clubId)
    .where(isListed(now))
    .executeTakeFirstOrThrow();
  const aggregateClubOrders = (aggregate: Expression<number>, condition: Expression<SqlBool>) =>
    selectValue(
      db,
      sql<number>`(select ${aggregate} from orders
      where club_id = ${clubId} and ${condition} and ${HAS_CLUB_CHARGE})`,
    );
  return {
    ...counts,
    lateCancellationCount: await aggregateClubOrders(sql`count(*)`, isRecentLateCancellation(now)),
    unpaidTetri: await aggregateClubOrders(AMOUNT_DUE_SUM, isUnpaid(now)),
    overpaidTetri: await aggregateClubOrders(AMOUNT_DUE_SUM, IS_OVERPAID),
  };
}

export function searchCustomers(
  { db, clock }: Context,
  clubId: string,
  { text, isBanned }: RouteBody<'POST /clubs/:clubId/customer-searches'>,
  page: PageRequest,
): Promise<Page<CustomerSummary>> {
  const now = clock.getTime();
  const customers = selectCustomers(db, clubId, now)
    .where(matchesSearchText(text))
    .where((eb) => (text ? eb.or([isListed(now), HAS_CANCELLED_PAYMENT]) : isListed(now)))
    .$if(isBanned !== undefined, (query) =>
      query.where(isPhoneBanned(clubId, sql.ref('customers.phone')), '=', Boolean(isBanned)),
    )
    .orderBy('name')
    .orderBy('id');
  return selectPage(customers, page);
}
