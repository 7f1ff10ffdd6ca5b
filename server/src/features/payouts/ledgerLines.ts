import { isSaleKind, type OrderKind } from '@padel/core/domain/orders.ts';
import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import { sql } from 'kysely';
import { IS_UNREVERSED } from '../ledger/readLedger.ts';

/** With `kind`, these are what `toLedgerLine` needs of `ledgerEntries` and `orders`. */
export const LINE_COLUMNS = [
  'occurredAt',
  'orderKind',
  'startsAt',
  'reversedTransferId',
  'reason',
] as const;

export const REVERSIBLE_TRANSFER_ID = sql<string | null>`case
  when ledger_entries.kind in ('payout', 'settlement') and ${IS_UNREVERSED} then transfer_id end`.as(
  'reversibleTransferId',
);

type LineRow<Kind> = Readonly<{
  kind: Kind;
  occurredAt: Date;
  orderKind: OrderKind | null;
  /** The start of the entry's order, if it has one. */
  startsAt: Date | null;
  reversedTransferId: string | null;
  reason: string | null;
}>;

/** A `LedgerLine` never names the customer, so it omits the `reason` of an order's entry. */
export function toLedgerLine<Kind extends string, Row>(
  {
    kind,
    occurredAt,
    orderKind,
    startsAt,
    reversedTransferId,
    reason,
    ...row
  }: Row & LineRow<Kind>,
  timeZone: string,
) {
  return {
    ...row,
    kind: reversedTransferId ? ('reversal' as const) : kind,
    occurredAt: formatTimestamp(occurredAt, timeZone),
    order:
      orderKind && startsAt && !isSaleKind(orderKind)
        ? { kind: orderKind, startsAt: formatTimestamp(startsAt, timeZone) }
        : null,
    reason: startsAt ? null : reason,
  };
}
