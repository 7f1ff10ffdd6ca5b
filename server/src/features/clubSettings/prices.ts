import type { RouteBody } from '@padel/core/contract/types.ts';
import { addDays } from '@padel/core/domain/dates.ts';
import {
  getLayerSegments,
  isScheduled,
  listReplacedRates,
  listScheduledPeriods,
} from '@padel/core/domain/priceEditing.ts';
import {
  comparePeriods,
  flattenSegments,
  type PricePeriod,
  type PriceSegment,
} from '@padel/core/domain/pricing.ts';
import { getBusinessDate } from '@padel/core/domain/schedule.ts';
import type { Transaction } from '../../context.ts';
import { toJsonb } from '../../database/expressions.ts';
import { ApiError, createValidationError } from '../../http/ApiError.ts';
import { assertUnchanged } from '../../http/assertUnchanged.ts';
import { assertHasCourts, type Club, type Court } from '../clubs/clubSnapshots.ts';
import { assertSchedulablePeriod } from './scheduleDates.ts';

const MAX_SCHEDULED_PERIODS = 24;

/** Replaces the layer for `period` on each court for which `listSegments` returns anything. */
async function writeLayers(
  { db }: Transaction,
  club: Club,
  period: PricePeriod,
  listSegments: (court: Court, weekdayIndex: number) => PriceSegment[],
): Promise<void> {
  const layers = club.courts.flatMap((court) => {
    const weeklySegments = Array.from({ length: 7 }, (_, weekdayIndex) =>
      flattenSegments(listSegments(court, weekdayIndex)),
    );
    return weeklySegments.flat().length > 0
      ? { ...period, clubId: club.id, courtId: court.id, weeklySegments: toJsonb(weeklySegments) }
      : [];
  });
  if (layers.length === 0) return;
  await db
    .insertInto('priceLayers')
    .values(layers)
    .onConflict((conflict) =>
      conflict
        .columns(['courtId', 'firstDate', 'lastDate'])
        .doUpdateSet((eb) => ({ weeklySegments: eb.ref('excluded.weeklySegments') })),
    )
    .execute();
}

function assertPeriodLimit({ courts }: Club, period: PricePeriod, businessDate: string): void {
  const otherPeriods = listScheduledPeriods(courts, businessDate).filter(
    (otherPeriod) => comparePeriods(otherPeriod, period) !== 0,
  );
  if (isScheduled(period, businessDate) && otherPeriods.length >= MAX_SCHEDULED_PERIODS)
    throw new ApiError('price_table_limit_reached', { limit: MAX_SCHEDULED_PERIODS });
}

export async function setPrices(
  transaction: Transaction,
  club: Club,
  edit: RouteBody<'PATCH /clubs/:clubId/prices'>,
): Promise<void> {
  const businessDate = getBusinessDate(club, transaction.now);
  const { courtIds, weekdayIndexes, start, end, hourlyRateTetri, expected } = edit;
  const period = { firstDate: edit.effectiveDate ?? businessDate, lastDate: edit.lastDate ?? null };
  assertSchedulablePeriod('effectiveDate', period, businessDate);
  if (end <= start) throw createValidationError('end', 'must be after start');
  assertHasCourts(club, courtIds);
  assertPeriodLimit(club, period, businessDate);
  assertUnchanged(
    { hourlyRatesTetri: listReplacedRates(club.courts, { ...edit, ...period }) },
    { hourlyRatesTetri: [hourlyRateTetri], expected },
  );

  await writeLayers(transaction, club, period, (court, weekdayIndex) => {
    const segments = getLayerSegments(court, period, weekdayIndex);
    return courtIds.includes(court.id) && weekdayIndexes.includes(weekdayIndex)
      ? [...segments, { start, end, hourlyRateTetri }]
      : segments;
  });
}

/** Removes the change for `period` from the current business date on. Past dates keep it. */
export async function deleteScheduledPrices(
  transaction: Transaction,
  club: Club,
  period: PricePeriod,
): Promise<void> {
  const { firstDate, lastDate } = period;
  const businessDate = getBusinessDate(club, transaction.now);
  if (!isScheduled(period, businessDate))
    throw createValidationError('date', `must be after ${businessDate}, or lastDate not before it`);
  if (firstDate < businessDate) {
    const pastPeriod = { firstDate, lastDate: addDays(businessDate, -1) };
    await writeLayers(transaction, club, pastPeriod, (court, weekdayIndex) => [
      ...getLayerSegments(court, period, weekdayIndex),
      ...getLayerSegments(court, pastPeriod, weekdayIndex),
    ]);
  }
  await transaction.db
    .deleteFrom('priceLayers')
    .where((eb) => eb.and({ clubId: club.id, firstDate }))
    .where('lastDate', 'is not distinct from', lastDate)
    .execute();
}
