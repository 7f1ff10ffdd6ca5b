import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import type { Page } from '../../database/pagination.ts';
import type { Database } from '../../database/schema.ts';
import { getCity } from '../users/cities.ts';

/** The admin console uses the time zone of the first active city. */
export async function getAdminTimeZone(db: Database): Promise<string> {
  return (await getCity(db, null)).timeZone;
}

export async function formatCreationTimes<Row extends { createdAt: Date }>(
  db: Database,
  { items, nextCursor }: Page<Row>,
): Promise<Page<Omit<Row, 'createdAt'> & { createdAt: string }>> {
  const timeZone = await getAdminTimeZone(db);
  return {
    items: items.map((row) => ({ ...row, createdAt: formatTimestamp(row.createdAt, timeZone) })),
    nextCursor,
  };
}
