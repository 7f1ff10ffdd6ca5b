import type { BookingHistoryEntry } from '@padel/core/contract/clubBookings.ts';
import type { EventEntry } from '@padel/core/contract/clubCalendar.ts';
import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { fetchPage, type Page, type PageRequest, selectPage } from '../../database/pagination.ts';
import type { Database } from '../../database/schema.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { getClub } from '../clubs/clubSnapshots.ts';
import { type Reservation, toCalendarEntries } from './calendarEntries.ts';

/** Throws `not_found` unless `ownerId` is a lesson or a tournament of the club. */
export async function getEventTableName(db: Database, clubId: string, ownerId: string) {
  for (const tableName of ['lessons', 'tournaments'] as const) {
    const event = await db
      .selectFrom(tableName)
      .select('id')
      .where((eb) => eb.and({ id: ownerId, clubId }))
      .executeTakeFirst();
    if (event) return tableName;
  }
  throw createNotFoundError('ownerId');
}

export async function listEventPayments(
  db: Database,
  { clubId, ownerId }: { clubId: string; ownerId: string },
  page: PageRequest,
): Promise<Page<BookingHistoryEntry>> {
  const { timeZone } = await getClub(db, clubId);
  await getEventTableName(db, clubId, ownerId);
  const payments = db
    .selectFrom('eventPayments')
    .innerJoin('users', 'users.id', 'actorId')
    .select(['amountTetri', 'method', 'displayName', 'eventPayments.createdAt'])
    .where((eb) => eb.and({ clubId, ownerId }))
    .orderBy('eventPayments.id');
  const { items, nextCursor } = await selectPage(payments, page);
  return {
    items: items.map(({ amountTetri, method, displayName, createdAt }) => ({
      action: amountTetri > 0 ? 'paid' : 'paymentReturned',
      params: { amountTetri: Math.abs(amountTetri), method },
      actor: { displayName },
      createdAt: formatTimestamp(createdAt, timeZone),
    })),
    nextCursor,
  };
}

/** A cancelled lesson or tournament has left the calendar, so staff find its desk payments here. */
export async function listOverpaidEvents(
  { db, clock }: Context,
  clubId: string,
  page: PageRequest,
): Promise<Page<EventEntry>> {
  const club = await getClub(db, clubId);
  const { items, nextCursor } = await fetchPage(page, async ({ offset, limit }) => {
    const { rows } = await sql<Reservation>`
      select 'lesson' as kind, id as owner_id, court_id, starts_at, ends_at from lessons
      where club_id = ${clubId} and status = 'cancelled' and desk_paid_tetri > 0
      union all
      select 'tournament', id, court_ids[1], starts_at, ends_at from tournaments
      where club_id = ${clubId} and desk_paid_tetri > court_price_tetri
      order by starts_at, owner_id limit ${limit} offset ${offset}`.execute(db);
    return rows;
  });
  const entries = await toCalendarEntries(db, club, items, clock.getTime());
  return { items: entries.filter((entry) => 'courtPriceTetri' in entry), nextCursor };
}
