import { type } from 'arktype';
import { REDUCTION_ACTIONS } from '../domain/orderEvents.ts';
import { DESK_PAYMENT_METHODS } from '../enums.ts';
import { OrderReference } from './orderViews.ts';
import { AmountTetri, definePage, FreeText, PageQuery, Precondition } from './primitives.ts';
import type { ErrorTable, RouteTable } from './route.ts';

const DeskMethod = type.enumerated(...DESK_PAYMENT_METHODS);

/** A movement of money at the desk or, with no `method`, a reduction of an order's charges by staff. */
const ShiftLine = type({
  id: 'number',
  kind: type.enumerated('payment', 'return', 'reversal', 'settlement', ...REDUCTION_ACTIONS),
  method: DeskMethod.or('null'),
  /** Positive towards the club. */
  amountTetri: 'number',
  occurredAt: 'string',
  actorName: 'string | null',
  /** Null for a settlement with a coach, and for its reversal. */
  order: OrderReference.or('null'),
  coach: type({ id: 'string', displayName: 'string | null' }).or('null'),
  /** The products of a sale, or the reason for a reversal. */
  detail: 'string | null',
});
export type ShiftLine = typeof ShiftLine.infer;

const ShiftClosing = type({
  id: 'string',
  openedAt: 'string',
  closedAt: 'string',
  closerName: 'string | null',
  expectedCashTetri: 'number',
  countedCashTetri: 'number',
  remainingCashTetri: 'number',
  note: 'string',
});
export type ShiftClosing = typeof ShiftClosing.infer;

const ShiftTotals = type({
  /** One item for each method that was used. */
  methodTotals: type({
    method: DeskMethod,
    receivedTetri: 'number',
    returnedTetri: 'number',
    transferCount: 'number',
  }).array(),
  reductionCount: 'number',
});
export type ShiftTotals = typeof ShiftTotals.infer;

/** `items` are newest first. */
const Shift = ShiftTotals.merge({
  shiftNumber: 'number',
  openedAt: 'string',
  openingCashTetri: 'number',
  expectedCashTetri: 'number',
  items: ShiftLine.array(),
  nextCursor: 'string | null',
});
export type Shift = typeof Shift.infer;

const CurrentShift = Shift.merge({
  previousClosing: ShiftClosing.pick('closerName', 'note').or('null'),
});
export type CurrentShift = typeof CurrentShift.infer;

const ClosedShift = Shift.merge(ShiftClosing);
export type ClosedShift = typeof ClosedShift.infer;

const ShiftQuery = PageQuery.merge({ lineType: "'transfers' | 'reductions' = 'transfers'" });
export type ShiftQuery = typeof ShiftQuery.infer;

export const shiftRoutes = {
  'GET /clubs/:clubId/shifts/current': {
    summary: "The desk's money since the last closing or, before the first, since 06:00",
    query: ShiftQuery,
    response: CurrentShift,
  },
  'POST /clubs/:clubId/shifts': {
    summary: 'Closes the current shift. `expected` can hold its shiftNumber and expectedCashTetri',
    body: Precondition.merge({
      countedCashTetri: AmountTetri,
      /** The part of the counted cash that stays in the drawer. */
      remainingCashTetri: AmountTetri,
      /** Only for a club's first shift: what the drawer held when that began. */
      'openingCashTetri?': AmountTetri,
      note: FreeText.default(''),
    }),
    response: ShiftClosing,
    status: 201,
  },
  'GET /clubs/:clubId/shifts': {
    summary: 'The closed shifts, newest first',
    query: PageQuery,
    response: definePage(ShiftClosing),
  },
  'GET /clubs/:clubId/shifts/:shiftId': {
    summary: 'A closed shift',
    query: ShiftQuery,
    response: ClosedShift,
  },
} as const satisfies RouteTable;

export const shiftErrors = { reversal_needs_manager: 403 } as const satisfies ErrorTable;
