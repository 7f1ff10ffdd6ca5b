import type { ShiftTotals } from '@padel/core/contract/shifts.ts';
import { addMinutes, MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { sql } from 'kysely';
import type { Context, Transaction } from '../../context.ts';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import type { Database } from '../../database/schema.ts';
import { runTransaction } from '../../database/transaction.ts';
import { processRows } from '../../processRows.ts';
import { getClub } from '../clubs/clubSnapshots.ts';
import { lockShift } from '../ledger/shiftMembership.ts';
import { buildEntryRange, buildEventRange, getOpenShift, type ShiftRange } from './shiftRanges.ts';

const LONG_SHIFT_MINUTES = 7 * MINUTES_PER_DAY;

// A transfer has an entry per payee, and those of a settlement have opposite signs.
const selectMethodTotals = prepareQuery(
  (_db, bindParameter: ParameterBinder<ShiftRange>) => sql<ShiftTotals['methodTotals'][number]>`
    with subtotals as (
      select * from shift_subtotals where club_id = ${bindParameter('clubId')}
        and after_entry_id = ${bindParameter('afterEntryId')} and last_entry_id <= ${bindParameter('lastEntryId')}
    ), later_transfers as (
      select method, sum(amount_tetri) as net_tetri ${buildEntryRange(bindParameter)}
        and id > (select coalesce(max(last_entry_id), 0) from subtotals)
      group by transfer_id, method having sum(amount_tetri) <> 0)
    select method, sum(transfer_count) as transfer_count,
      sum(received_tetri) as received_tetri, sum(returned_tetri) as returned_tetri
    from (
      select method, transfer_count, received_tetri, returned_tetri from subtotals
      union all select method, 1, greatest(net_tetri, 0), greatest(-net_tetri, 0) from later_transfers
    ) as parts
    group by method order by method`,
);

const selectReductionCount = prepareQuery(
  (_db, bindParameter: ParameterBinder<ShiftRange>) => sql<Pick<ShiftTotals, 'reductionCount'>>`
    select count(*) as reduction_count ${buildEventRange(bindParameter)}`,
);

export async function getShiftTotals(
  db: Database,
  shift: ShiftRange & { openingCashTetri: number },
): Promise<ShiftTotals & { expectedCashTetri: number }> {
  const { rows: methodTotals } = await selectMethodTotals(db, shift);
  const [reductions] = (await selectReductionCount(db, shift)).rows;
  const { receivedTetri = 0, returnedTetri = 0 } =
    methodTotals.find(({ method }) => method === 'cash') ?? {};
  return {
    methodTotals,
    reductionCount: reductions?.reductionCount ?? 0,
    expectedCashTetri: shift.openingCashTetri + receivedTetri - returnedTetri,
  };
}

async function replaceSubtotals(transaction: Transaction, clubId: string): Promise<void> {
  const { db, now } = transaction;
  await lockShift(transaction, clubId);
  const { shift } = await getOpenShift(db, await getClub(db, clubId), now);
  const { afterEntryId, lastEntryId } = shift;
  const { rows } = await selectMethodTotals(db, shift);
  if (rows.length === 0) return;
  await db.deleteFrom('shiftSubtotals').where('clubId', '=', clubId).execute();
  await db
    .insertInto('shiftSubtotals')
    .values(rows.map((row) => ({ ...row, clubId, afterEntryId, lastEntryId })))
    .execute();
}

/** Leaves a read at most a day's entries to sum, at a club that has stopped closing its shifts. */
export async function storeShiftSubtotals(context: Context, now: Date): Promise<void> {
  const clubs = await context.db
    .selectFrom('shifts')
    .select('clubId as id')
    .groupBy('clubId')
    .having(({ fn }) => fn.max('closedAt'), '<', addMinutes(now, -LONG_SHIFT_MINUTES))
    .execute();
  await processRows(context, clubs, ({ id }) =>
    runTransaction(context, (transaction) => replaceSubtotals(transaction, id)),
  );
}
