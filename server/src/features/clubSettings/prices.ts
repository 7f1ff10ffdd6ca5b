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
import { ApiError, createNotFoundError, createValidationError } from '../../http/ApiError.ts';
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

function assertScheduled(period: PricePeriod, businessDate: string): void {
  if (!isScheduled(period, businessDate))
    throw createValidationError('date', `must be after ${businessDate}, or lastDate not before it`);
}

async function deleteLayers(
  { db }: Transaction,
  club: Club,
  { firstDate, lastDate }: PricePeriod,
): Promise<void> {
  await db
    .deleteFrom('priceLayers')
    .where((eb) => eb.and({ clubId: club.id, firstDate }))
    .where('lastDate', 'is not distinct from', lastDate)
    .execute();
}

/** The hours of `source` override those of a change that already has the dates of `target`. */
async function moveLayers(
  transaction: Transaction,
  club: Club,
  source: PricePeriod,
  target: PricePeriod,
): Promise<void> {
  await deleteLayers(transaction, club, source);
  await writeLayers(transaction, club, target, (court, weekdayIndex) =>
    [target, source].flatMap((period) => getLayerSegments(court, period, weekdayIndex)),
  );
}

export async function reschedulePrices(
  transaction: Transaction,
  club: Club,
  source: PricePeriod,
  target: PricePeriod,
): Promise<void> {
  const businessDate = getBusinessDate(club, transaction.now);
  assertScheduled(source, businessDate);
  const hasBegun = source.firstDate < businessDate;
  if (hasBegun && target.firstDate !== source.firstDate)
    throw createValidationError('firstDate', `must stay ${source.firstDate}, which has passed`);
  const upcomingPart = hasBegun ? { ...target, firstDate: businessDate } : target;
  assertSchedulablePeriod('firstDate', upcomingPart, businessDate);

  const layers = club.courts.flatMap(({ priceLayers }) => priceLayers);
  const hasLayer = (period: PricePeriod) =>
    layers.some((layer) => comparePeriods(layer, period) === 0);
  // A repeated request finds only `target`.
  if (![source, target].some(hasLayer)) throw createNotFoundError('date');
  await moveLayers(transaction, club, source, target);
}

/** Removes the change for `period` from the current business date on. Past dates keep it. */
export async function deleteScheduledPrices(
  transaction: Transaction,
  club: Club,
  period: PricePeriod,
): Promise<void> {
  const businessDate = getBusinessDate(club, transaction.now);
  assertScheduled(period, businessDate);
  if (period.firstDate >= businessDate) return deleteLayers(transaction, club, period);
  await moveLayers(transaction, club, period, { ...period, lastDate: addDays(businessDate, -1) });
}
