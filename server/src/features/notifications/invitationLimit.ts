import { addMinutes, MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { MAX_DAILY_INVITATIONS } from '@padel/core/domain/notificationPolicies.ts';
import { sql } from 'kysely';
import type { Transaction } from '../../context.ts';
import type { Database, Tables } from '../../database/schema.ts';
import { ApiError } from '../../http/ApiError.ts';

/** The limit applies to the 24 hours before `now`. */
export async function countRemainingInvitations(db: Database, actorId: string, now: Date) {
  const { sentCount } = await db
    .selectFrom('sentInvitations')
    .select((eb) => eb.fn.countAll<number>().as('sentCount'))
    .where('actorId', '=', actorId)
    .where('createdAt', '>', addMinutes(now, -MINUTES_PER_DAY))
    .executeTakeFirstOrThrow();
  return MAX_DAILY_INVITATIONS - sentCount;
}

type Invitations = {
  actorId: string | null;
  club?: Pick<Tables['clubs'], 'status'>;
  invitationCount: number;
};

/** Counts invitations by the locked `actorId`, or returns the reason why they cannot be sent. */
export async function admitInvitations(
  { db, now }: Transaction,
  { actorId, club, invitationCount }: Invitations,
): Promise<ApiError | undefined> {
  if (!actorId) throw new Error('actorId of an invitation must not be null');
  if (club && club.status !== 'active') return new ApiError('club_not_listed');
  if ((await countRemainingInvitations(db, actorId, now)) < invitationCount)
    return new ApiError('daily_invitation_limit_reached', { limit: MAX_DAILY_INVITATIONS });
  await db
    .insertInto('sentInvitations')
    .columns(['actorId', 'createdAt'])
    .expression(sql`select ${actorId}, ${now} from generate_series(1, ${invitationCount})`)
    .execute();
  return undefined;
}
