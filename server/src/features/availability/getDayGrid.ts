import type { DayGrid } from '@padel/core/contract/availability.ts';
import type { RouteQuery } from '@padel/core/contract/types.ts';
import { listFreeIntervals, listSlots } from '@padel/core/domain/availability.ts';
import { toEpochMinute } from '@padel/core/domain/dates.ts';
import type { Context } from '../../context.ts';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { attachClubs } from '../clubs/clubSnapshots.ts';
import { getBookableDates, getClubDay } from './clubDays.ts';
import { type DayParams, parseReservedTime, selectClubsWithReservedTime } from './reservedTime.ts';

const selectClub = prepareQuery(
  (db, bindParameter: ParameterBinder<DayParams & { clubId: string }>) =>
    selectClubsWithReservedTime(db, bindParameter).where('id', '=', bindParameter('clubId')),
);

export async function getDayGrid(
  { db, clock }: Context,
  clubId: string,
  query: RouteQuery<'GET /clubs/:clubId/availability'>,
): Promise<DayGrid> {
  const now = clock.getTime();
  const { rows } = await selectClub(db, { clubId, date: query.date ?? null, now });
  const [row] = await attachClubs(db, rows);
  if (!row) throw createNotFoundError('clubId');

  const getReservedIntervals = parseReservedTime(row.reservedTime);
  const bookableDates = getBookableDates(row.club, now);
  const date = query.date ?? bookableDates.today;
  const { startMinutes, courts, formatMinute } = getClubDay(row.club, date);
  const cutoffMinute = date <= bookableDates.lastDate ? toEpochMinute(now) : Infinity;
  return {
    date,
    bookableDates,
    startTimes: startMinutes.filter((minute) => minute > cutoffMinute).map(formatMinute),
    courts: courts.map(({ court: { id, name, sport, isIndoor }, day }) => {
      const freeIntervals = listFreeIntervals(day, getReservedIntervals(id), cutoffMinute);
      const slots = listSlots(day, freeIntervals, query.durationMinutes);
      return {
        id,
        name,
        sport,
        isIndoor,
        slots: slots.map(({ start, priceTetri }) => ({
          startsAt: formatMinute(start),
          priceTetri,
        })),
      };
    }),
  };
}
