import { type HoursChange, MAX_OVERRIDE_COUNT } from '@padel/core/contract/coaches.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import type { Interval } from '@padel/core/domain/intervals.ts';
import { omitPastOverrides } from '@padel/core/domain/openingHours.ts';
import { getBusinessDate } from '@padel/core/domain/schedule.ts';
import type { Context, Transaction } from '../../../context.ts';
import { toJsonb } from '../../../database/expressions.ts';
import { createNotFoundError, createValidationError } from '../../../http/ApiError.ts';
import { assertUnchanged } from '../../../http/assertUnchanged.ts';
import { editCoach } from '../locks.ts';
import type { Membership } from './membership.ts';

async function writeHours(
  { db }: Transaction,
  membership: Membership,
  weeklyHours: Interval[][],
  hoursByDate: Record<string, Interval[]>,
): Promise<void> {
  await db
    .updateTable('coachClubs')
    .set({ weeklyHours: toJsonb(weeklyHours), hoursByDate: toJsonb(hoursByDate) })
    .where((eb) => eb.and(membership))
    .returning('clubId')
    .executeTakeFirstOrThrow(() => createNotFoundError('clubId'));
}

export function replaceWorkingHours(
  context: Context,
  membership: Membership,
  { weeklyHours, overrides }: RouteBody<'PUT /me/coach/clubs/:clubId/hours'>,
): Promise<void> {
  const hoursByDate = Object.fromEntries(overrides.map(({ date, intervals }) => [date, intervals]));
  return editCoach(context, membership.coachId, (transaction) =>
    writeHours(transaction, membership, weeklyHours, hoursByDate),
  );
}

async function applyChanges(
  transaction: Transaction,
  membership: Membership,
  changes: readonly HoursChange[],
): Promise<void> {
  const schedule = await transaction.db
    .selectFrom('coachClubs')
    .innerJoin('clubs', 'clubs.id', 'clubId')
    .select(['coachClubs.weeklyHours', 'hoursByDate', 'timeZone'])
    .where((eb) => eb.and(membership))
    .executeTakeFirstOrThrow(() => createNotFoundError('clubId'));
  const { weeklyHours } = schedule;
  const businessDate = getBusinessDate(schedule, transaction.now);
  const hoursByDate = omitPastOverrides(schedule.hoursByDate, businessDate);
  for (const change of changes) {
    const { day, intervals } = change;
    const isWeekday = typeof day === 'number';
    assertUnchanged(
      { intervals: isWeekday ? weeklyHours[day] : (hoursByDate[day] ?? null) },
      change,
    );
    if (isWeekday) weeklyHours[day] = intervals ?? [];
    else if (intervals) hoursByDate[day] = intervals;
    else delete hoursByDate[day];
  }
  if (Object.keys(hoursByDate).length > MAX_OVERRIDE_COUNT)
    throw createValidationError(
      'changes',
      `must leave at most ${MAX_OVERRIDE_COUNT} dates per club`,
    );
  await writeHours(transaction, membership, weeklyHours, hoursByDate);
}

export function changeWorkingHours(
  context: Context,
  coachId: string,
  changes: readonly HoursChange[],
): Promise<void> {
  return editCoach(context, coachId, async (transaction) => {
    for (const [clubId, clubChanges] of Map.groupBy(changes, (change) => change.clubId))
      await applyChanges(transaction, { coachId, clubId }, clubChanges);
  });
}
