import type { OrderKind } from '@padel/core/domain/orders.ts';
import { formatTimestamp } from '@padel/core/domain/timeZones.ts';

type LineRow = Readonly<{
  occurredAt: Date;
  orderKind: OrderKind | null;
  /** The start of the entry's order, if it has one. */
  startsAt: Date | null;
}>;

/** Gives `row` the time and the order of a `LedgerLine`, which never names the customer. */
export function toLedgerLine<Row extends LineRow>(
  { occurredAt, orderKind: kind, startsAt, ...row }: Row,
  timeZone: string,
) {
  return {
    ...row,
    occurredAt: formatTimestamp(occurredAt, timeZone),
    order: kind && startsAt && { kind, startsAt: formatTimestamp(startsAt, timeZone) },
  };
}
