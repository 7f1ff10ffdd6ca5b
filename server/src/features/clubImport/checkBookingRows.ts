import {
  isSameCustomer,
  markOverlaps,
  type NewRow,
} from '@padel/core/domain/clubImport/markOverlaps.ts';
import {
  listNewRows,
  type ParsedRow,
  rejectRow,
  skipRow,
} from '@padel/core/domain/clubImport/parsedRows.ts';
import { sql } from 'kysely';
import { splitIntoChunks } from '../../chunks.ts';
import type { Database } from '../../database/schema.ts';
import { isOccupying } from '../reservations/readReservations.ts';

type SlotState = {
  isTaken: boolean;
  /** Of the bookings that have exactly this slot now, or had it when they were imported. */
  customers: { customerName: string | null; customerPhone: string | null }[];
};

async function readSlotStates(db: Database, rows: readonly NewRow[], now: Date) {
  const result = await sql<SlotState>`
    select
      exists (
        select from reservations where court_id = slot.court_id
          and ${isOccupying(sql.ref<Date>('slot.starts_at'), sql.ref<Date>('slot.ends_at'), now)}
      ) as is_taken,
      array(
        select (
          select json_build_object('customerName', name, 'customerPhone', phone)
          from orders join customers on customers.id = customer_id where orders.id = booking_id)
        from (
          select owner_id as booking_id, court_id, starts_at, ends_at from reservations
          where kind = 'booking' and hold_expires_at is null
          union all
          select booking_id, court_id, starts_at, ends_at from imported_slots) as known
        where (court_id, starts_at, ends_at) = (slot.court_id, slot.starts_at, slot.ends_at)
      ) as customers
    from unnest(
      ${rows.map(({ booking }) => booking.courtId)}::uuid[],
      ${rows.map(({ booking }) => booking.startsAt)}::timestamptz[],
      ${rows.map(({ booking }) => booking.endsAt)}::timestamptz[]
    ) with ordinality as slot (court_id, starts_at, ends_at, row_index)
    order by row_index`.execute(db);
  return result.rows;
}

function applySlotState(row: ParsedRow, state: SlotState | undefined): ParsedRow {
  const { booking } = row;
  if (booking && state?.customers.some((customer) => isSameCustomer(customer, booking)))
    return skipRow(row, { code: 'alreadyBooked' });
  return state?.isTaken ? rejectRow(row, { code: 'slotTaken' }) : row;
}

/** Compares the new bookings of `rows` with the calendar, then with each other. */
export async function checkBookingRows(
  db: Database,
  rows: readonly ParsedRow[],
  now: Date,
): Promise<ParsedRow[]> {
  const stateByRow = new Map<ParsedRow, SlotState | undefined>();
  for (const chunk of splitIntoChunks(listNewRows(rows, 'booking'))) {
    const states = await readSlotStates(db, chunk, now);
    for (const [index, row] of chunk.entries()) stateByRow.set(row, states[index]);
  }
  return markOverlaps(rows.map((row) => applySlotState(row, stateByRow.get(row))));
}
