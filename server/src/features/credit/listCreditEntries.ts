import type { CreditEntry } from '@padel/core/contract/credit.ts';
import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import { type Page, type PageRequest, selectPage } from '../../database/pagination.ts';
import type { Database } from '../../database/schema.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { selectUserSummary } from '../users/readUsers.ts';

export async function listCreditEntries(
  db: Database,
  { clubId, customerId }: { clubId: string; customerId: string },
  page: PageRequest,
): Promise<Page<CreditEntry>> {
  const { timeZone } = await db
    .selectFrom('customers')
    .innerJoin('clubs', 'clubs.id', 'clubId')
    .select('timeZone')
    .where((eb) => eb.and({ 'customers.id': customerId, clubId }))
    .executeTakeFirstOrThrow(() => createNotFoundError('customerId'));
  const entries = db
    .selectFrom('creditEntries')
    .select(['id', 'kind', 'amountTetri', 'orderId', 'reason', 'occurredAt'])
    .select(selectUserSummary('actorId').$castTo<CreditEntry['actor']>().as('actor'))
    .where('customerId', '=', customerId)
    .orderBy('sequenceNumber', 'desc');
  const { items, nextCursor } = await selectPage(entries, page);
  return {
    items: items.map((row) => ({ ...row, occurredAt: formatTimestamp(row.occurredAt, timeZone) })),
    nextCursor,
  };
}
