import { LIMITS } from '@padel/core/limits.ts';
import { type RawBuilder, sql } from 'kysely';
import type { Transaction } from '../../context.ts';
import { type Operand, selectValue } from '../../database/expressions.ts';
import type { Database } from '../../database/schema.ts';
import { ApiError } from '../../http/ApiError.ts';
import { notifyAboutSubject, type SubjectMessage } from '../clubs/notifyAboutSubject.ts';
import type { JoinableSubject } from './candidates.ts';
import { assertCoPlayers } from './coPlayers.ts';

export function selectInviteeIds(subjectId: Operand<string>): RawBuilder<string[]> {
  return sql`array(select user_id from invitations where subject_id = ${subjectId})`;
}

export function listInviteeIds(db: Database, subjectId: string): Promise<string[]> {
  return selectValue(db, selectInviteeIds(subjectId));
}

type InvitationRequest = Readonly<{
  inviteeIds: readonly string[];
  /** Players who were removed from the subject. They count as co-players for it. */
  formerPlayerIds?: readonly string[];
}>;

/**
 * Invites co-players of the locked `message.actorId` to the locked `subject`. Those who are already
 * invited are skipped. Returns the number of new invitations.
 */
export async function inviteCoPlayers(
  transaction: Transaction,
  subject: JoinableSubject,
  { inviteeIds, formerPlayerIds = [] }: InvitationRequest,
  message: SubjectMessage & { actorId: string },
): Promise<number> {
  const { db, now } = transaction;
  const currentIds = await listInviteeIds(db, subject.id);
  const newIds = [...new Set(inviteeIds)].filter((userId) => !currentIds.includes(userId));
  if (newIds.length === 0) return 0;
  const ownCount = sql<number>`(
    select count(*) from invitations where subject_id = ${subject.id} and inviter_id = ${message.actorId})`;
  if ((await selectValue(db, ownCount)) + newIds.length > LIMITS.inviteesPerSubject)
    throw new ApiError('invitee_limit_reached', { limit: LIMITS.inviteesPerSubject });
  await assertCoPlayers(db, message.actorId, newIds, formerPlayerIds);
  const row = { subjectKind: subject.kind, subjectId: subject.id, inviterId: message.actorId };
  await db
    .insertInto('invitations')
    .values(newIds.map((userId) => ({ ...row, userId, createdAt: now })))
    .execute();
  await notifyAboutSubject(transaction, newIds, subject, {
    subject: subject.notificationSubject,
    ...message,
  });
  return newIds.length;
}
