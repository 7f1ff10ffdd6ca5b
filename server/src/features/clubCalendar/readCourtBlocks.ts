import type { CourtBlock } from '@padel/core/contract/clubCalendar.ts';
import type { RouteQuery, RouteResponse } from '@padel/core/contract/types.ts';
import { formatTimeSpan, formatTimestamp, resolveInstant } from '@padel/core/domain/timeZones.ts';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/schema.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { getClub } from '../clubs/clubSnapshots.ts';
import { getContactStates, predictContactStates } from './callList.ts';
import {
  assertCourtBlockArea,
  listRevocableReservations,
  toCancellations,
} from './courtBlockCancellations.ts';

const RESERVATION_COLUMNS = ['kind', 'ownerId', 'courtId', 'startsAt', 'endsAt'] as const;

/** Returns a court block of the club `clubId` with the reservations that it holds. */
export async function getCourtBlockRows(db: Database, clubId: string, courtBlockId: string) {
  const courtBlock = await db
    .selectFrom('courtBlocks')
    .innerJoin('users', 'users.id', 'courtBlocks.createdBy')
    .select(['reason', 'startsAt', 'endsAt', 'courtBlocks.createdAt', 'displayName'])
    .where('courtBlocks.id', '=', courtBlockId)
    .where('clubId', '=', clubId)
    .executeTakeFirstOrThrow(() => createNotFoundError('blockId'));
  const reservations = await db
    .selectFrom('reservations')
    .select(RESERVATION_COLUMNS)
    .where('ownerId', '=', courtBlockId)
    .execute();
  return { block: courtBlock, reservations };
}

export async function getCourtBlock(
  context: Context,
  clubId: string,
  courtBlockId: string,
): Promise<CourtBlock> {
  const { db, clock } = context;
  const now = clock.getTime();
  const club = await getClub(db, clubId);
  const { block, reservations } = await getCourtBlockRows(db, clubId, courtBlockId);
  const revokedReservations = await db
    .selectFrom('revokedReservations')
    .select(RESERVATION_COLUMNS)
    .where('blockId', '=', courtBlockId)
    .orderBy('startsAt')
    .orderBy('ownerId')
    .execute();
  return {
    id: courtBlockId,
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
      revokedReservations,
      await getContactStates(context, courtBlockId),
    ),
  };
}

export async function previewCourtBlock(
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
  assertCourtBlockArea(club, area);
  const revocableReservations = await listRevocableReservations(db, area, clock.getTime());
  const contactStates = await predictContactStates(
    context,
    revocableReservations.map(({ ownerId }) => ownerId),
  );
  return {
    ...formatTimeSpan(area, club.timeZone),
    cancellations: await toCancellations(context, club, revocableReservations, contactStates),
  };
}
