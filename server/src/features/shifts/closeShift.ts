import type { ShiftClosing } from '@padel/core/contract/shifts.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import type { Context } from '../../context.ts';
import { createValidationError } from '../../http/ApiError.ts';
import { assertUnchanged } from '../../http/assertUnchanged.ts';
import type { Staff } from '../../http/defineRoute.ts';
import { type IdempotentRequest, runIdempotentWrite } from '../../http/idempotency.ts';
import { getClub } from '../clubs/clubSnapshots.ts';
import { beginStaffWrite } from '../clubs/staff.ts';
import { lockShift } from '../ledger/shiftMembership.ts';
import { getShiftClosing } from './readShifts.ts';
import { getOpenShift } from './shiftRanges.ts';
import { getShiftTotals } from './shiftTotals.ts';

export async function closeShift(
  context: Context,
  staff: Staff,
  { expected, openingCashTetri = 0, ...cashCount }: RouteBody<'POST /clubs/:clubId/shifts'>,
  idempotency?: IdempotentRequest,
): Promise<ShiftClosing> {
  if (cashCount.remainingCashTetri > cashCount.countedCashTetri)
    throw createValidationError('remainingCashTetri', 'must be at most countedCashTetri');
  const shiftId = await runIdempotentWrite(context, idempotency, async (transaction, id) => {
    const { db, now } = transaction;
    const club = await beginStaffWrite(transaction, staff);
    await lockShift(transaction, club.id);
    const { shift, previousShift } = await getOpenShift(db, club, now);
    const { expectedCashTetri } = await getShiftTotals(db, shift);
    assertUnchanged({ shiftNumber: shift.shiftNumber, expectedCashTetri }, { expected });
    if (previousShift && openingCashTetri > 0)
      throw createValidationError('openingCashTetri', 'must be absent after the first shift');
    await db
      .insertInto('shifts')
      .values({
        ...shift,
        ...cashCount,
        id,
        openingCashTetri: shift.openingCashTetri + openingCashTetri,
        expectedCashTetri: expectedCashTetri + openingCashTetri,
        closedAt: now,
        closedBy: staff.userId,
      })
      .execute();
  });
  return getShiftClosing(context.db, await getClub(context.db, staff.clubId), shiftId);
}
