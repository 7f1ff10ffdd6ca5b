// A customer's money across all their orders at a club.
import { type } from 'arktype';
import { CHARGE_KINDS, LEDGER_METHODS, RECEIVERS } from '../domain/billing/ledger.ts';
import { Customer } from './customers.ts';
import { DeskPayment } from './orders.ts';
import { AmountTetri, definePage, Id, LocalDate, PageQuery } from './primitives.ts';
import type { ErrorTable, RouteTable } from './route.ts';

/** Has either a `charge` or a `transfer`. */
const MoneyLine = type({
  id: 'string',
  orderId: 'string',
  orderStartsAt: 'string',
  occurredAt: 'string',
  amountTetri: 'number',
  /** `no_show` is the reversal of an order that is not cancelled. */
  charge: type({
    kind: type.enumerated(...CHARGE_KINDS, 'no_show'),
    productName: 'string | null',
    quantity: 'number | null',
  }).or('null'),
  transfer: type({
    kind: "'payment' | 'return' | 'reversal'",
    method: type.enumerated(...LEDGER_METHODS),
    receivedBy: type.enumerated(...RECEIVERS),
    /** The account whose share it is. */
    shareHolderName: 'string | null',
  }).or('null'),
});
export type MoneyLine = typeof MoneyLine.infer;

export const debtRoutes = {
  'GET /clubs/:clubId/customers/:customerId/money-lines': {
    summary:
      "The charges and transfers of the customer's orders except credit purchases, newest first, and the sum of each",
    query: PageQuery,
    response: definePage(MoneyLine).merge({ chargedTetri: 'number', paidTetri: 'number' }),
  },
  'POST /clubs/:clubId/customers/:customerId/debt-payments': {
    summary: "Records a desk payment in full for each of the customer's unpaid orders",
    body: type({
      method: DeskPayment.get('method'),
      expectedAmountTetri: AmountTetri,
    }),
    response: Customer,
    status: 201,
  },
  'POST /clubs/:clubId/write-offs': {
    summary:
      "Writes off the club's part of the unpaid orders of a customer, before a business date, or both",
    body: type({ 'customerId?': Id, 'beforeDate?': LocalDate }),
  },
} as const satisfies RouteTable;

export const debtErrors = { nothing_to_write_off: 409 } as const satisfies ErrorTable;
