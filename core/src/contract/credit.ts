import { type } from 'arktype';
import { DeskAmount } from './orders.ts';
import { Order } from './orderViews.ts';
import {
  AmountTetri,
  definePage,
  PageQuery,
  Precondition,
  RequiredFreeText,
} from './primitives.ts';
import type { ErrorTable, RouteTable } from './route.ts';

const CreditEntry = type({
  id: 'string',
  kind: "'purchase' | 'bonus' | 'spending' | 'return' | 'correction' | 'cancelled_purchase' | 'import'",
  amountTetri: 'number',
  /** Null for a correction and an import. */
  orderId: 'string | null',
  reason: 'string | null',
  actor: type({ displayName: 'string | null' }).or('null'),
  occurredAt: 'string',
});
export type CreditEntry = typeof CreditEntry.infer;

const OwnCredit = type({
  clubId: 'string',
  clubName: 'string',
  creditTetri: 'number',
  /** If true, the credit pays only at the desk. */
  needsLinkConfirmation: 'boolean',
});

export const creditRoutes = {
  'GET /me/credits': {
    summary: "The caller's credit at each club where they have some",
    response: type({ items: OwnCredit.array(), nextCursor: 'null' }),
  },
  'GET /clubs/:clubId/customers/:customerId/credit-entries': {
    summary: "The changes of a customer's credit, latest first",
    query: PageQuery,
    response: definePage(CreditEntry),
  },
  'POST /clubs/:clubId/customers/:customerId/credit-purchases': {
    summary: 'Sells credit, paid in full at once',
    body: DeskAmount.merge({
      /** Unless it is 0, the club must have a package with this amount and bonus. */
      bonusTetri: AmountTetri.default(0),
    }),
    response: Order,
    status: 201,
  },
  'PUT /clubs/:clubId/customers/:customerId/credit': {
    summary: "Corrects a customer's credit to the given balance. No money moves",
    body: Precondition.merge({ creditTetri: AmountTetri, reason: RequiredFreeText }),
  },
  'PUT /clubs/:clubId/customers/:customerId/link-confirmation': {
    summary: "Lets the linked account spend the record's credit in the app",
    /** `expected` takes the record's `phone`. */
    body: Precondition,
  },
} as const satisfies RouteTable;

export const creditErrors = {
  insufficient_credit: 409,
  credit_exceeds_club_charges: 409,
  credit_package_changed: 409,
  purchased_credit_spent: 409,
  purchase_needs_manager: 403,
  customer_not_linked: 409,
} as const satisfies ErrorTable;
