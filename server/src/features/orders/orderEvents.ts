// The only module that writes `order_events`.
import type { OrderAction, ReductionAction } from '@padel/core/domain/orderEvents.ts';
import { isSaleKind } from '@padel/core/domain/orders.ts';
import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import type { Transaction } from '../../context.ts';
import { type BulkInsert, defineBulkInsert, executeInserts } from '../../database/bulkInsert.ts';
import type { Database, Tables } from '../../database/schema.ts';
import type { OrderRow } from '../../orderHandlers.ts';
import { type Club, getCourt } from '../clubs/clubSnapshots.ts';
import { listStaffIds } from '../clubs/staff.ts';
import { shareLockShift } from '../ledger/shiftMembership.ts';

type EventOrder = Pick<OrderRow, 'id' | 'clubId' | 'userId' | 'coachId'>;

type OrderEvent = Readonly<{
  action: OrderAction;
  params?: Tables['orderEvents']['params'];
  /** What the action took off the order's charges. */
  reductionTetri?: number;
}>;

type PendingEvent = OrderEvent & { order: EventOrder; actorId: string | null; createdAt: Date };

const buildEventInsert = defineBulkInsert('orderEvents', [
  'orderId',
  'clubId',
  'action',
  'params',
  'orderCount',
  'reductionTetri',
  'actorId',
  'createdAt',
]);

function toEventRow({ order, params = {}, ...event }: PendingEvent, orderCount = 1) {
  return { ...event, params, orderCount, orderId: order.id, clubId: order.clubId };
}

/** Staff count as such on their own orders too. Anyone else but the customer and the coach is an administrator. */
function isByStaff({ actorId, order }: PendingEvent, staffIds: readonly string[]): boolean {
  if (actorId === null) return false;
  return staffIds.includes(actorId) || (actorId !== order.userId && actorId !== order.coachId);
}

async function insertEvents(transaction: Transaction, allEvents: PendingEvent[]): Promise<void> {
  const hasReduction = (event: OrderEvent) => event.reductionTetri !== undefined;
  for (const [clubId, events] of Map.groupBy(allEvents, ({ order }) => order.clubId)) {
    const staffIds = events.some(hasReduction) ? await listStaffIds(transaction.db, clubId) : [];
    const rows = events.map((event) =>
      toEventRow(isByStaff(event, staffIds) ? event : { ...event, reductionTetri: undefined }),
    );
    if (rows.some(hasReduction)) await shareLockShift(transaction, clubId);
    await executeInserts(transaction.db, [buildEventInsert(rows)]);
  }
}

/** The transaction's events are inserted together, just before its commit. */
export function logOrderEvent(
  { deferItem, now }: Transaction,
  order: EventOrder,
  actorId: string | null,
  event: OrderEvent,
): void {
  deferItem(insertEvents, { ...event, order, actorId, createdAt: now });
}

/** Logs nothing unless `reductionTetri` is positive. */
export function logReduction(
  transaction: Transaction,
  order: EventOrder,
  actorId: string,
  event: { action: ReductionAction; reductionTetri: number },
): void {
  if (event.reductionTetri > 0) logOrderEvent(transaction, order, actorId, event);
}

/** `courtId` is absent for an order with several courts. */
type Position = Readonly<{ startsAt: Date; courtId?: string | null }>;

export function buildMoveEvent(club: Club, source: Position, target: Position): OrderEvent {
  const getCourtName = ({ courtId }: Position) => (courtId ? getCourt(club, courtId).name : '');
  const params = {
    fromCourtName: getCourtName(source),
    toCourtName: getCourtName(target),
    from: formatTimestamp(source.startsAt, club.timeZone),
    to: formatTimestamp(target.startsAt, club.timeZone),
  };
  return { action: 'moved', params };
}

/** Returns the one event of new `orders`, for the statement that inserts them. A hold and a sale have none. */
export function buildCreationEventInsert(
  { now }: Transaction,
  orders: readonly (OrderRow & { isImported?: boolean })[],
  actorId: string | null,
): BulkInsert {
  const [order] = orders;
  if (!order?.submittedAt || isSaleKind(order.kind)) return buildEventInsert([]);
  const action = order.isImported ? 'imported' : 'booked';
  return buildEventInsert([toEventRow({ order, action, actorId, createdAt: now }, orders.length)]);
}

/** Counts the logged changes of an order's court or time. */
export async function countSpanChanges(db: Database, orderId: string): Promise<number> {
  const { changeCount } = await db
    .selectFrom('orderEvents')
    .select(({ fn }) => fn.countAll<number>().as('changeCount'))
    .where('orderId', '=', orderId)
    .where('action', 'in', ['moved', 'durationChanged'])
    .executeTakeFirstOrThrow();
  return changeCount;
}
