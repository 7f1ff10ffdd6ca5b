import type { OrderCustomer, OrderReference } from '@padel/core/contract/orderViews.ts';
import { toEpochMinute } from '@padel/core/domain/dates.ts';
import { formatEpochMinute } from '@padel/core/domain/timeZones.ts';
import { type RawBuilder, sql } from 'kysely';
import type { Club } from '../clubs/clubSnapshots.ts';
import { COURT_IDS } from './orderSummaries.ts';

/** `startsAt` is in UTC. */
export type StoredOrderReference = OrderCustomer &
  Pick<OrderReference, 'id' | 'kind' | 'startsAt'> & { courtIds: (string | null)[] };

/** Selects what `toOrderReference` needs, for the club's staff. It is null if `idColumn` is. */
export function selectOrderReference(idColumn: string): RawBuilder<StoredOrderReference> {
  return sql`(
    select json_build_object('id', orders.id, 'kind', orders.kind, 'startsAt', orders.starts_at,
      'courtIds', ${COURT_IDS}, 'customerName', customers.name, 'customerPhone', customers.phone,
      'customerId', case when customers.club_id is not null then customers.id end)
    from orders join customers on customers.id = orders.customer_id
    where orders.id = ${sql.ref(idColumn)})`;
}

export function toOrderReference(club: Club, order: StoredOrderReference): OrderReference {
  const { id, kind, customerId, customerName, customerPhone, courtIds } = order;
  return {
    id,
    kind,
    customerId,
    customerName,
    customerPhone,
    startsAt: formatEpochMinute(Math.floor(toEpochMinute(new Date(order.startsAt))), club.timeZone),
    courtNames: club.courts.filter((court) => courtIds.includes(court.id)).map(({ name }) => name),
  };
}
