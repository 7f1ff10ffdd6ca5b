import type { CourtBlock } from '@padel/core/contract/clubCalendar.ts';
import type { RouteQuery, RouteResponse } from '@padel/core/contract/types.ts';
import { formatTimeSpan, formatTimestamp, resolveInstant } from '@padel/core/domain/timeZones.ts';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/schema.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { getClub } from '../clubs/clubSnapshots.ts';
import {
  assertBlockArea,
  listRevocableReservations,
  toCancellations,
} from './blockCancellations.ts';
import { getContactStates, predictContactStates } from './callList.ts';

const RESERVATION_COLUMNS = ['kind', 'ownerId', 'courtId', 'startsAt', 'endsAt'] as const;

/** Returns a block of the club `clubId` with the reservations that it holds. */
export async function getBlockRows(db: Database, clubId: string, blockId: string) {
  const block = await db
    .selectFrom('courtBlocks')
    .innerJoin('users', 'users.id', 'courtBlocks.createdBy')
    .select(['reason', 'startsAt', 'endsAt', 'courtBlocks.createdAt', 'displayName'])
    .where('courtBlocks.id', '=', blockId)
    .where('clubId', '=', clubId)
    .executeTakeFirstOrThrow(() => createNotFoundError('blockId'));
  const reservations = await db
    .selectFrom('reservations')
    .select(RESERVATION_COLUMNS)
    .where('ownerId', '=', blockId)
    .execute();
  return { block, reservations };
}

export async function getBlock(
  context: Context,
  clubId: string,
  blockId: string,
): Promise<CourtBlock> {
  const { db, clock } = context;
  const now = clock.getTime();
  const club = await getClub(db, clubId);
  const { block, reservations } = await getBlockRows(db, clubId, blockId);
  const revoked = await db
    .selectFrom('revokedReservations')
    .select(RESERVATION_COLUMNS)
    .where('blockId', '=', blockId)
    .orderBy('startsAt')
    .orderBy('ownerId')
    .execute();
  return {
    id: blockId,
    reason: block.reason,
    ...formatTimeSpan(block, club.timeZone),
    courts: club.courts.filter(({ id }) =>
      reservations.some(({ courtId, endsAt }) => courtId === id && endsAt > now),
    ),
    creator: { displayName: block.displayName },
    createdAt: formatTimestamp(block.createdAt, club.timeZone),
    cancellations: await toCancellations(
      context,
      club,
      revoked,
      await getContactStates(context, blockId),
    ),
  };
}

export async function previewBlock(
  context: Context,
  clubId: string,
  query: RouteQuery<'GET /clubs/:clubId/court-block-preview'>,
): Promise<RouteResponse<'GET /clubs/:clubId/court-block-preview'>> {
  const { db, clock } = context;
  const club = await getClub(db, clubId);
  const area = {
    courtIds: query.courtIds,
    startsAt: resolveInstant(query.startDate, query.startMinute, club.timeZone),
    endsAt: resolveInstant(query.endDate, query.endMinute, club.timeZone),
  };
  assertBlockArea(club, area);
  const revocable = await listRevocableReservations(db, area, clock.getTime());
  const contactStates = await predictContactStates(
    context,
    revocable.map(({ ownerId }) => ownerId),
  );
  return {
    ...formatTimeSpan(area, club.timeZone),
    cancellations: await toCancellations(context, club, revocable, contactStates),
  };
}
