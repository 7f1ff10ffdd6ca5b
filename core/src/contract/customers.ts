import { type } from 'arktype';
import { CUSTOMER_FILTERS, MIN_SUGGESTION_LENGTH } from '../domain/customers.ts';
import {
  definePage,
  FreeText,
  Id,
  Name,
  PageQuery,
  PhoneText,
  Precondition,
  ShortText,
  TextSearch,
} from './primitives.ts';
import type { ErrorTable, RouteTable } from './route.ts';

const CustomerSummary = type({
  id: 'string',
  /** Null once the customer has deleted their account. */
  name: 'string | null',
  phone: 'string | null',
  /** Whether the customer has claimed the record in the app. It does not tell whether an account exists. */
  isLinked: 'boolean',
  isTrusted: 'boolean',
  isBanned: 'boolean',
  /** Off the list price of the courts that the customer books. */
  discountPercent: 'number',
  /** A visit is a confirmed booking, lesson or tournament that has started, unless it was missed. */
  lastVisitDate: 'string | null',
  visitCount: 'number',
  noShowCount: 'number',
  /** What is due on orders that have ended or are cancelled. */
  unpaidTetri: 'number',
  overpaidTetri: 'number',
  /** What goes back to the other players of the customer's bookings. It is not in `overpaidTetri`. */
  shareReturnTetri: 'number',
  creditTetri: 'number',
});
export type CustomerSummary = typeof CustomerSummary.infer;

export const Customer = CustomerSummary.merge({
  note: 'string',
  /** Changing the number then needs the permission `manageCustomers`. */
  hasPayments: 'boolean',
  /** True while the linked account cannot spend the record's credit in the app. */
  needsLinkConfirmation: 'boolean',
});
export type Customer = typeof Customer.infer;

const SuggestionSearch = type({
  text: ShortText.to(type.string.atLeastLength(MIN_SUGGESTION_LENGTH)),
});

export const LinkRequest = type({ customerId: 'string', clubName: 'string', startsAt: 'string' });
export type LinkRequest = typeof LinkRequest.infer;

export const customerRoutes = {
  'POST /clubs/:clubId/customer-searches': {
    summary:
      "The club's customers, latest visit first. The text is part of a name in any script or of a number, or a reference",
    isSearch: true,
    query: PageQuery,
    body: TextSearch.merge({ filter: type.enumerated(...CUSTOMER_FILTERS).default('all') }),
    response: definePage(CustomerSummary),
  },
  'POST /clubs/:clubId/customer-suggestions': {
    summary:
      'The latest visitors whose name has words that begin like the text, or whose number contains it',
    isSearch: true,
    body: SuggestionSearch,
    response: type({ items: CustomerSummary.array(), nextCursor: 'null' }),
  },
  'POST /me/coach/customer-suggestions': {
    summary: "Like a club's suggestions, among the coach's own records",
    isSearch: true,
    body: SuggestionSearch,
    response: type({
      items: CustomerSummary.pick('id', 'name', 'phone').array(),
      nextCursor: 'null',
    }),
  },
  'GET /clubs/:clubId/customer-totals': {
    summary: "The counts and sums of the customer list's filters",
    response: type({
      customerCount: 'number',
      absentCount: 'number',
      /** Includes the banned numbers that no record has, which the list omits. */
      banCount: 'number',
      /** Counts the orders that `isCancelledLate` lists. */
      lateCancellationCount: 'number',
      /** These four include the students whose lessons a coach entered, who have no record at the club. */
      owingCount: 'number',
      unpaidTetri: 'number',
      owedCount: 'number',
      /** All the money to return, shares included. */
      overpaidTetri: 'number',
      withCreditCount: 'number',
      creditTetri: 'number',
    }),
  },
  'POST /clubs/:clubId/customers': {
    summary: 'Returns the record with this number, and first creates it if there is none',
    body: type({ name: Name, phone: PhoneText }),
    response: Customer,
  },
  'GET /clubs/:clubId/customers/:customerId': {
    summary: "A customer's record",
    response: Customer,
  },
  'PATCH /clubs/:clubId/customers/:customerId': {
    summary: 'Edits a record. Another number unlinks it from its account',
    body: Precondition.merge({
      'name?': Name,
      'phone?': PhoneText.or('null'),
      'note?': FreeText,
      'discountPercent?': '0 <= number.integer <= 100',
      'isTrusted?': 'boolean',
      'isBanned?': 'boolean',
    }),
    response: Customer,
  },
  'POST /clubs/:clubId/customers/:customerId/merges': {
    summary:
      'Moves the orders, credit and note of duplicateId to this record, and deletes that one',
    body: type({ duplicateId: Id }),
    response: Customer,
  },
  'GET /me/link-requests': {
    summary: "The unlinked records with the caller's number, each with its next booking or lesson",
    response: type({ items: LinkRequest.array(), nextCursor: 'null' }),
  },
  'PUT /me/link-requests/:customerId': {
    summary: "Links the record to the caller's account, or removes their number from it",
    body: type({ isMine: 'boolean' }),
  },
} as const satisfies RouteTable;

export const customerErrors = {
  banned_from_club: 403,
  customer_banned: 409,
  customer_has_no_phone: 409,
  customer_phone_taken: 409,
  customer_has_payments: 403,
  customers_both_linked: 409,
  order_has_payments: 409,
} as const satisfies ErrorTable;
