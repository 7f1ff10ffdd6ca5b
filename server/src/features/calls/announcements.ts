import type { RouteBody, RouteQuery, RouteResponse } from '@padel/core/contract/types.ts';
import { addMinutes, MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { formatTimestamp, resolveInstant } from '@padel/core/domain/timeZones.ts';
import { LIMITS } from '@padel/core/limits.ts';
import { sql } from 'kysely';
import type { Context, QueryContext } from '../../context.ts';
import { ApiError, createValidationError } from '../../http/ApiError.ts';
import type { Staff } from '../../http/defineRoute.ts';
import { type IdempotentRequest, runIdempotentWrite } from '../../http/idempotency.ts';
import { type Club, getClub } from '../clubs/clubSnapshots.ts';
import { beginStaffWrite } from '../clubs/staff.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { isInForce, isPayableTo } from '../orders/orderRows.ts';
import { isCreatedInLastDay } from '../users/dailyLimits.ts';
import { filterUnreachable, listParticipants, type Participant } from './participants.ts';
import { storeCalls } from './writeCalls.ts';

type AnnouncementSpan = RouteQuery<'GET /clubs/:clubId/announcement-preview'>;

/** Returns each person but the sender once, with their earliest game. */
async function listRecipients(
  { db, now }: QueryContext,
  club: Club,
  { date, startMinute, endMinute }: AnnouncementSpan,
  senderId: string,
): Promise<Participant[]> {
  if (endMinute <= startMinute)
    throw createValidationError('endMinute', 'must be greater than startMinute');
  const startsAt = resolveInstant(date, startMinute, club.timeZone);
  const endsAt = resolveInstant(date, endMinute, club.timeZone);
  const participants = await listParticipants(
    db,
    sql`${isPayableTo('club', club.id)} and ${isInForce(now)} and submitted_at is not null
      and starts_at > ${addMinutes(startsAt, -MINUTES_PER_DAY)} and starts_at < ${endsAt}
      and ends_at > ${startsAt > now ? startsAt : now}`,
  );
  return [...Map.groupBy(participants, ({ personId }) => personId)].flatMap(([personId, games]) =>
    personId === senderId ? [] : games.slice(0, 1),
  );
}

function listRecentAnnouncements({ db, now }: QueryContext, clubId: string) {
  return db
    .selectFrom('announcements')
    .select(['id', 'text', 'createdAt'])
    .where('clubId', '=', clubId)
    .where(isCreatedInLastDay(now))
    .orderBy('createdAt', 'desc')
    .execute();
}

export async function previewAnnouncement(
  context: Context,
  staff: Staff,
  span: AnnouncementSpan,
): Promise<RouteResponse<'GET /clubs/:clubId/announcement-preview'>> {
  const queryContext = { db: context.db, now: context.clock.getTime() };
  const club = await getClub(queryContext.db, staff.clubId);
  const recipients = await listRecipients(queryContext, club, span, staff.userId);
  const announcements = await listRecentAnnouncements(queryContext, club.id);
  return {
    recipientCount: recipients.length,
    unreachableCount: (await filterUnreachable(context, recipients, () => 'bookings')).length,
    recentAnnouncements: announcements.map((row) => ({
      ...row,
      createdAt: formatTimestamp(row.createdAt, club.timeZone),
    })),
  };
}

export async function sendAnnouncement(
  context: Context,
  staff: Staff,
  { text, ...span }: RouteBody<'POST /clubs/:clubId/announcements'>,
  idempotency?: IdempotentRequest,
): Promise<void> {
  const { clubId, userId: actorId } = staff;
  await runIdempotentWrite(context, idempotency, async (transaction, id) => {
    const { db, now } = transaction;
    const club = await beginStaffWrite(transaction, staff);
    // Serializes the check of the club's daily limit.
    await db.selectFrom('clubs').select('id').where('id', '=', clubId).forNoKeyUpdate().execute();
    const limit = LIMITS.announcementsPerDay;
    if ((await listRecentAnnouncements(transaction, clubId)).length >= limit)
      throw new ApiError('announcement_limit_reached', { limit });
    const recipients = await listRecipients(transaction, club, span, actorId);
    if (recipients.length === 0) throw new ApiError('announcement_has_no_recipients');

    await db
      .insertInto('announcements')
      .values({ id, clubId, text, createdBy: actorId, createdAt: now })
      .execute();
    const message = { type: 'bookings.announcement', actorId, club, params: { text } } as const;
    for (const [path, group] of Map.groupBy(recipients, (recipient) => recipient.path)) {
      const userIds = group.map(({ userId }) => userId);
      await notifyUsers(transaction, userIds, { ...message, path });
    }
    await storeCalls(transaction, staff, { announcementId: id }, recipients);
  });
}
