import type { CustomerSummary } from '@padel/core/contract/customers.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import { type CustomerFilter, WALK_IN_NAME } from '@padel/core/domain/customers.ts';
import { extractPhoneDigits } from '@padel/core/domain/phones.ts';
import { type Expression, type RawBuilder, sql } from 'kysely';
import type { Context } from '../../context.ts';
import { buildContainsPattern } from '../../database/expressions.ts';
import {
  fetchPage,
  type Page,
  type PageRequest,
  type RowRange,
} from '../../database/pagination.ts';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import { HAS_ENTRIES, HAS_PENDING_RETURNS, isUnpaid } from '../ledger/readLedger.ts';
import { isAbsent, refreshCustomerFigures } from './customerFigures.ts';
import { hasOrder, selectCustomerSummaries } from './readCustomers.ts';

const SUGGESTION_COUNT = 4;
const RECENT_CUSTOMER_COUNT = 250;

/** The order of the index `customers_by_last_visit`. */
const LIST_ORDER = sql`is_listed desc, last_visit_at desc nulls last, name, id`;

/** A record matches if its search key contains the key of each of `terms`. */
type Search = RowRange & { ownerId: string; terms: string[] };
type SearchParams = Search & { now: Date; patterns: string[] };

function bindOperands(bindParameter: ParameterBinder<SearchParams>) {
  const buildKeys = (name: 'terms' | 'patterns') =>
    sql`array(select build_search_key(unnest(${bindParameter(name)}::text[])))`;
  return {
    ownerId: bindParameter('ownerId'),
    now: bindParameter('now'),
    offset: bindParameter('offset'),
    limit: bindParameter('limit'),
    termKeys: buildKeys('terms'),
    patternKeys: buildKeys('patterns'),
  };
}
type Operands = ReturnType<typeof bindOperands>;

function selectPageIds(
  { ownerId, offset, limit }: Operands,
  source: Expression<unknown>,
  condition: Expression<unknown>,
) {
  return sql`select id from ${source} as customers where owner_id = ${ownerId} and ${condition}
    order by ${LIST_ORDER} offset ${offset} limit ${limit}`;
}

/**
 * A frequent name fills the page from the latest visitors, where the index would return thousands of
 * rows to sort. Any other name has few matches, which the index finds.
 */
function selectMatchingIds(operands: Operands, filterCondition: Expression<unknown>) {
  const { ownerId, limit, termKeys, patternKeys } = operands;
  const condition = sql`search_key like all (${patternKeys}) and ${filterCondition}`;
  const recentCustomers = sql`(select * from customers where owner_id = ${ownerId}
    order by ${LIST_ORDER} limit ${sql.lit(RECENT_CUSTOMER_COUNT)})`;
  // `offset 0` keeps the planner from choosing the index of `LIST_ORDER` instead.
  const indexedCustomers = sql`(select * from customers
    where build_search_tokens(owner_id, array[search_key]) @> (select build_search_tokens(${ownerId}, ${termKeys}))
    offset 0)`;
  return sql`coalesce(
    (select array_agg(id) from (${selectPageIds(operands, recentCustomers, condition)}) as page having count(*) = ${limit}),
    array(${selectPageIds(operands, indexedCustomers, condition)}))`;
}

/** Prepares the statements, with and without terms, for the records that match `buildCondition`. */
function defineSearch(
  buildCondition: (operands: Operands, hasTerms: boolean) => RawBuilder<unknown>,
) {
  const prepareStatement = (hasTerms: boolean) =>
    prepareQuery((db, bindParameter: ParameterBinder<SearchParams>) => {
      const operands = bindOperands(bindParameter);
      const condition = buildCondition(operands, hasTerms);
      const pageIds = hasTerms
        ? selectMatchingIds(operands, condition)
        : sql`array(${selectPageIds(operands, sql.table('customers'), condition)})`;
      return selectCustomerSummaries(db, operands.now, 'customers')
        .where(sql<boolean>`id = any(${pageIds})`)
        .orderBy(LIST_ORDER);
    });
  const [selectAll, selectMatches] = [prepareStatement(false), prepareStatement(true)];
  return async (context: Context, search: Search): Promise<CustomerSummary[]> => {
    await refreshCustomerFigures(context, search.ownerId);
    const params = {
      ...search,
      now: context.clock.getTime(),
      patterns: search.terms.map(buildContainsPattern),
    };
    return (await (search.terms.length > 0 ? selectMatches : selectAll)(context.db, params)).rows;
  };
}

function hasClubOrder(clubId: Expression<string>, condition: Expression<unknown>) {
  return sql`id = any(array(select customer_id from orders where club_id = ${clubId} and ${condition}))`;
}

/** The calendar omits a cancelled order, so only its record leads to its fee and its payments. */
const HAS_CANCELLED_PAYMENT = hasOrder(sql`status = 'cancelled' and ${HAS_ENTRIES}`);

const SEARCH_BY_FILTER = {
  all: defineSearch((_, hasTerms) =>
    hasTerms ? sql`(is_listed or ${HAS_CANCELLED_PAYMENT})` : sql`is_listed`,
  ),
  owing: defineSearch(({ ownerId, now }) => hasClubOrder(ownerId, isUnpaid(now))),
  owed: defineSearch(({ ownerId }) => hasClubOrder(ownerId, HAS_PENDING_RETURNS)),
  withCredit: defineSearch(() => sql`credit_tetri > 0`),
  absent: defineSearch(({ now }) => sql`is_listed and ${isAbsent(now)}`),
  banned: defineSearch(
    ({ ownerId }) =>
      sql`id = any(array(select customer_id from club_bans where club_id = ${ownerId}))`,
  ),
} satisfies Record<CustomerFilter, unknown>;

const searchNamedCustomers = defineSearch(
  () => sql`is_listed and name <> ${sql.lit(WALK_IN_NAME)}`,
);

/** Returns the digits of a number, or else each word after `wordPrefix`. */
function splitTerms(text: string, wordPrefix = ''): string[] {
  const digits = extractPhoneDigits(text);
  return digits ? [digits] : (text.match(/\S+/g) ?? []).map((word) => wordPrefix + word);
}

export function searchCustomers(
  context: Context,
  clubId: string,
  { text, filter }: RouteBody<'POST /clubs/:clubId/customer-searches'>,
  page: PageRequest,
): Promise<Page<CustomerSummary>> {
  return fetchPage(page, (range) =>
    SEARCH_BY_FILTER[filter](context, { ...range, ownerId: clubId, terms: splitTerms(text) }),
  );
}

/** Each word of `text` must begin a word of the name. `ownerId` is a club or a coach. */
export async function suggestCustomers(context: Context, ownerId: string, text: string) {
  const search = { ownerId, terms: splitTerms(text, ' '), offset: 0, limit: SUGGESTION_COUNT };
  return { items: await searchNamedCustomers(context, search), nextCursor: null };
}
