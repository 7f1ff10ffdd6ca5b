import { listCourtBlockIntervals } from '@padel/core/domain/courtBlocks.ts';
import {
  type CourtSpan,
  fromEpochInterval,
  getEnclosingSpan,
  toEpochInterval,
} from '@padel/core/domain/dates.ts';
import { sql } from 'kysely';
import type { Transaction } from '../../context.ts';
import { listReservations } from './readReservations.ts';

/** Returns the reservations with which the club's court blocks, oldest first, cover the free parts of `spans`. */
export async function planBlockCoverage(
  { db, now }: Transaction,
  clubId: string,
  spans: readonly CourtSpan[],
) {
  const spansByCourtId = Map.groupBy(spans, ({ courtId }) => courtId);
  const courtIds = [...spansByCourtId.keys()];
  const bounds = getEnclosingSpan(spans);
  const courtBlocks = await db
    .selectFrom('courtBlocks')
    .select(['id', 'courtIds', 'startsAt', 'endsAt'])
    .where('clubId', '=', clubId)
    .where('endsAt', '>', bounds.startsAt)
    .where('startsAt', '<', bounds.endsAt)
    .where('courtIds', '&&', sql.val(courtIds))
    .orderBy('createdAt')
    .orderBy('id')
    // A release holds no court lock, so this orders it with a block's removal.
    .forShare()
    .execute();
  if (courtBlocks.length === 0) return [];

  const reservations = await listReservations(db, courtIds, bounds, now);
  const reservationsByCourtId = Map.groupBy(reservations, ({ courtId }) => courtId);
  return [...spansByCourtId].flatMap(([courtId, courtSpans]) =>
    listCourtBlockIntervals(
      courtSpans.map(toEpochInterval),
      courtBlocks
        .filter((courtBlock) => courtBlock.courtIds.includes(courtId))
        .map((courtBlock) => ({ id: courtBlock.id, ...toEpochInterval(courtBlock) })),
      (reservationsByCourtId.get(courtId) ?? []).map(toEpochInterval),
    ).map(({ id: ownerId, ...interval }) => ({
      kind: 'block' as const,
      ownerId,
      courtId,
      ...fromEpochInterval(interval),
    })),
  );
}
