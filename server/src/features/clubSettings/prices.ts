import type { RouteBody } from '@padel/core/contract/types.ts';
import {
  applyPriceSegment,
  getWeeklyRules,
  listScheduledPriceDates,
} from '@padel/core/domain/priceEditing.ts';
import { getBusinessDate } from '@padel/core/domain/schedule.ts';
import type { Transaction } from '../../context.ts';
import { toJsonb } from '../../database/expressions.ts';
import { ApiError, createValidationError } from '../../http/ApiError.ts';
import { assertHasCourts, type Club } from '../clubs/clubSnapshots.ts';
import { assertSchedulableDate } from './scheduleDates.ts';

const MAX_SCHEDULED_TABLES = 12;

/**
 * Writes the table of `effectiveDate` for every court, so that a scheduled table is complete and
 * no later edit of an earlier table changes it.
 */
export async function setPrices(
  { db, now }: Transaction,
  club: Club,
  edit: RouteBody<'PATCH /clubs/:clubId/prices'>,
): Promise<void> {
  const businessDate = getBusinessDate(club, now);
  const { courtIds, weekdayIndexes, effectiveDate = businessDate, ...segment } = edit;
  assertSchedulableDate('effectiveDate', effectiveDate, businessDate);
  if (segment.end <= segment.start) throw createValidationError('end', 'must be after start');
  assertHasCourts(club, courtIds);
  const scheduledDates = listScheduledPriceDates(club.courts, businessDate);
  const isNewTable = effectiveDate > businessDate && !scheduledDates.includes(effectiveDate);
  if (isNewTable && scheduledDates.length >= MAX_SCHEDULED_TABLES)
    throw new ApiError('price_table_limit_reached', { limit: MAX_SCHEDULED_TABLES });

  const tables = club.courts.map(({ id: courtId, priceTables }) => {
    const weeklyRules = getWeeklyRules(priceTables, effectiveDate).map((rules, weekdayIndex) =>
      courtIds.includes(courtId) && weekdayIndexes.includes(weekdayIndex)
        ? applyPriceSegment(rules, segment)
        : rules,
    );
    return { clubId: club.id, courtId, effectiveDate, weeklyRules: toJsonb(weeklyRules) };
  });
  await db
    .insertInto('priceTables')
    .values(tables)
    .onConflict((conflict) =>
      conflict
        .columns(['courtId', 'effectiveDate'])
        .doUpdateSet((eb) => ({ weeklyRules: eb.ref('excluded.weeklyRules') })),
    )
    .execute();
}

export async function deleteScheduledPrices(
  { db, now }: Transaction,
  club: Club,
  effectiveDate: string,
): Promise<void> {
  const businessDate = getBusinessDate(club, now);
  if (effectiveDate <= businessDate)
    throw createValidationError('date', `must be after ${businessDate}`);
  await db
    .deleteFrom('priceTables')
    .where((eb) => eb.and({ clubId: club.id, effectiveDate }))
    .execute();
}
