import { randomUUID } from 'node:crypto';
import {
  type Charge,
  computeBalance,
  type Entry,
  negateAmounts,
  sumAmounts,
} from '@padel/core/domain/billing/ledger.ts';
import { type DividedLedger, divideLines } from '@padel/core/domain/billing/sources.ts';
import { planWriteOffReduction } from '@padel/core/domain/billing/writeOffs.ts';
import { getBusinessDate } from '@padel/core/domain/schedule.ts';
import { type Insertable, sql } from 'kysely';
import type { Transaction } from '../../context.ts';
import { type BulkInsert, defineBulkInsert, executeInserts } from '../../database/bulkInsert.ts';
import type { Tables } from '../../database/schema.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import type { OrderRow } from '../../orderHandlers.ts';
import { type Club, getClub } from '../clubs/clubSnapshots.ts';
import { moveCredit } from './creditMovements.ts';
import { markSharesChanged } from './markSharesChanged.ts';
import { getLedger, IS_UNREVERSED } from './readLedger.ts';
import { shareLockShift } from './shiftMembership.ts';

// The only module that inserts into `charges` and `ledger_entries`. A caller has locked the order,
// or the payee of a transfer without one.

export type LedgerOrder = Pick<OrderRow, 'id' | 'kind' | 'clubId' | 'coachId'>;

type EntryRow = Insertable<Tables['ledgerEntries']>;

export type NewEntry = Entry &
  Pick<EntryRow, 'transferId' | 'kind'> &
  Partial<
    Pick<EntryRow, 'refundId' | 'reversedTransferId' | 'reason' | 'isImported' | 'occurredAt'>
  > & {
    /** The record whose credit makes a payment. It need not be the order's customer. */
    creditCustomerId?: string;
  };

type NewLines = Readonly<{ charges: readonly Charge[]; entries: readonly NewEntry[] }>;

const buildChargeInsert = defineBulkInsert('charges', [
  'orderId',
  'clubId',
  'kind',
  'payee',
  'amountTetri',
  'productTetri',
  'feeTetri',
  'durationMinutes',
  'productId',
  'productName',
  'quantity',
  'actorId',
  'occurredAt',
  'businessDate',
]);

const ENTRY_COLUMNS = [
  'transferId',
  'kind',
  'orderId',
  'orderKind',
  'clubId',
  'coachId',
  'payee',
  'payerId',
  'shareId',
  'receivedBy',
  'method',
  'amountTetri',
  'productTetri',
  'feeTetri',
  'paymentId',
  'refundId',
  'creditEntryId',
  'reversedTransferId',
  'reason',
  'bankReference',
  'isImported',
  'actorId',
  'occurredAt',
  'businessDate',
] as const;

const buildEntryInsert = defineBulkInsert('ledgerEntries', ENTRY_COLUMNS);

async function lockShiftForEntries(
  transaction: Transaction,
  clubId: string | null | undefined,
  entries: readonly Pick<Entry, 'receivedBy' | 'method'>[],
): Promise<void> {
  const hasDeskMoney = entries.some(
    ({ receivedBy, method }) => receivedBy === 'club' && method !== 'credit',
  );
  if (clubId && hasDeskMoney) await shareLockShift(transaction, clubId);
}

/**
 * Returns the inserts for new lines of orders of `club` whose `dueTetri` includes them. Outside this
 * module, the entries must be imported ones, which belong to no shift. `earlierLines` is needed
 * unless the order is new or the lines are write-offs.
 */
export function buildLineInserts(
  { now }: Transaction,
  club: Club,
  orders: readonly (LedgerOrder & NewLines & { earlierLines?: DividedLedger })[],
  actorId: string | null,
): BulkInsert[] {
  const describeOrigin = (orderId: string, occurredAt = now) => ({
    orderId,
    actorId,
    occurredAt,
    businessDate: getBusinessDate(club, occurredAt),
  });
  const dividedOrders = orders.map((order) => ({
    ...order,
    ...divideLines(order, order.earlierLines),
  }));
  const chargeRows = dividedOrders.flatMap(({ id, clubId, charges }) =>
    charges.map((charge) => ({ ...charge, ...describeOrigin(id), clubId })),
  );
  const entryRows = dividedOrders.flatMap(({ id, kind: orderKind, clubId, coachId, entries }) =>
    entries.map(({ isImported = false, ...entry }) => ({
      ...entry,
      ...describeOrigin(id, entry.occurredAt),
      isImported,
      orderKind,
      clubId,
      coachId,
    })),
  );
  return [buildChargeInsert(chargeRows), buildEntryInsert(entryRows)];
}

async function appendLines(
  transaction: Transaction,
  order: LedgerOrder,
  lines: NewLines,
  actorId: string | null,
): Promise<void> {
  const { db } = transaction;
  if (lines.charges.length + lines.entries.length === 0) return;
  if (order.kind === 'booking') markSharesChanged(transaction, order.id);
  const club = await getClub(db, order.clubId);
  const earlierLines = await getLedger(db, order.id);
  const entries = [];
  for (const entry of lines.entries) {
    const creditEntryId =
      entry.method === 'credit'
        ? await moveCredit(transaction, club, { ...entry, orderId: order.id }, actorId)
        : null;
    entries.push({ ...entry, creditEntryId });
  }
  await lockShiftForEntries(transaction, club.id, entries);
  await executeInserts(
    db,
    buildLineInserts(transaction, club, [{ ...order, ...lines, entries, earlierLines }], actorId),
  );
  await db
    .updateTable('orders')
    .set((eb) => ({ dueTetri: eb('dueTetri', '+', computeBalance(lines).dueTetri) }))
    .where('id', '=', order.id)
    .execute();
}

/** Follows new lines that may have lowered the amount due, so that no write-off exceeds it. */
export async function reduceWriteOff(
  transaction: Transaction,
  order: LedgerOrder,
  actorId: string | null,
): Promise<void> {
  const charges = planWriteOffReduction(await getLedger(transaction.db, order.id));
  await appendLines(transaction, order, { charges, entries: [] }, actorId);
}

export async function addCharges(
  transaction: Transaction,
  order: LedgerOrder,
  charges: readonly Charge[],
  actorId: string | null,
): Promise<void> {
  await appendLines(transaction, order, { charges, entries: [] }, actorId);
  if (charges.some(({ amountTetri }) => amountTetri < 0))
    await reduceWriteOff(transaction, order, actorId);
}

/** Adds the `charges` of each of `orders`, which are the result of `planWriteOff`, in two statements. */
export async function addWriteOffs(
  transaction: Transaction,
  club: Club,
  orders: readonly (LedgerOrder & Pick<NewLines, 'charges'>)[],
  actorId: string,
): Promise<void> {
  const { db } = transaction;
  const newLines = orders.map((order) => ({ ...order, entries: [] }));
  await executeInserts(db, buildLineInserts(transaction, club, newLines, actorId));
  await sql`update orders set due_tetri = due_tetri + amount_tetri
    from unnest(${orders.map(({ id }) => id)}::uuid[], ${orders.map(({ charges }) => sumAmounts(charges))}::bigint[])
      as changes (order_id, amount_tetri)
    where id = order_id`.execute(db);
}

export function addEntries(
  transaction: Transaction,
  order: LedgerOrder,
  entries: readonly NewEntry[],
  actorId: string | null,
): Promise<void> {
  return appendLines(transaction, order, { charges: [], entries }, actorId);
}

type OrderlessTransfer = Pick<
  EntryRow,
  | 'transferId'
  | 'orderKind'
  | 'clubId'
  | 'coachId'
  | 'method'
  | 'bankReference'
  | 'actorId'
  | 'businessDate'
> & {
  kind: 'payout' | 'settlement';
  entries: readonly Pick<Entry, 'payee' | 'receivedBy' | 'amountTetri'>[];
};

export async function addOrderlessTransfer(
  transaction: Transaction,
  { entries, ...transfer }: OrderlessTransfer,
): Promise<void> {
  const { db, now } = transaction;
  const rows = entries.map((entry) => ({
    ...transfer,
    ...entry,
    productTetri: 0,
    feeTetri: 0,
    isImported: false,
    occurredAt: now,
  }));
  await lockShiftForEntries(transaction, transfer.clubId, rows);
  await executeInserts(db, [buildEntryInsert(rows)]);
}

/**
 * Appends the opposite of the payout or settlement that matches `criteria`. Returns false, and
 * writes nothing, if it is already reversed.
 */
export async function reverseOrderlessTransfer(
  transaction: Transaction,
  criteria: Pick<OrderlessTransfer, 'transferId' | 'kind'> & { clubId?: string; coachId?: string },
  reversal: Pick<EntryRow, 'reason' | 'actorId' | 'businessDate'>,
): Promise<boolean> {
  const { db, now } = transaction;
  const entries = await db
    .selectFrom('ledgerEntries')
    .select(ENTRY_COLUMNS)
    .select(IS_UNREVERSED.as('isUnreversed'))
    .where((eb) => eb.and(criteria))
    .where('orderId', 'is', null)
    .where('reversedTransferId', 'is', null)
    .orderBy('id')
    .execute();
  if (entries.length === 0) throw createNotFoundError('transferId');
  if (!entries.every(({ isUnreversed }) => isUnreversed)) return false;
  const transfer = {
    ...reversal,
    transferId: randomUUID(),
    reversedTransferId: criteria.transferId,
    occurredAt: now,
  };
  await lockShiftForEntries(transaction, criteria.clubId, entries);
  await executeInserts(db, [
    buildEntryInsert(negateAmounts(entries).map((entry) => ({ ...entry, ...transfer }))),
  ]);
  return true;
}
