// A subject's candidates are its invitees and its seat subscribers. Neither holds a seat.
// Every write here needs the subject's lock.
import type { NotificationType } from '@padel/core/i18n/catalog.ts';
import { type RawBuilder, sql } from 'kysely';
import type { Transaction } from '../../context.ts';
import { type Operand, selectValue } from '../../database/expressions.ts';
import type { JoinableKind } from '../../database/tables/invitations.ts';
import { notifyAboutSubject, type SubjectMessage } from '../clubs/notifyAboutSubject.ts';
import { discardHeldNotifications } from '../notifications/coalescing.ts';

/** Something with a limited number of seats, whose screen is at `path`. */
export type JoinableSubject = Readonly<{
  kind: JoinableKind;
  id: string;
  clubId: string;
  startsAt: Date;
  path: string;
  /** What its invitations are coalesced under, if not `path`. */
  notificationSubject?: string;
}>;

const CANDIDATES = sql`(
  select subject_id, user_id from invitations
  union all select subject_id, user_id from seat_subscriptions) as candidates`;

export function selectCandidateIds(subjectId: Operand<string>): RawBuilder<string[]> {
  return sql`array(select user_id from ${CANDIDATES} where subject_id = ${subjectId})`;
}

/** A condition on the subject whose id is in `idColumn`. */
export function hasCandidate(idColumn: string, userId: string): RawBuilder<boolean> {
  return sql`${sql.ref(idColumn)} = any(array(select subject_id from ${CANDIDATES} where user_id = ${userId}))`;
}

/** Tells the candidates of a full subject that a seat has freed. The first to take it has it. */
export async function announceFreeSeat(
  transaction: Transaction,
  subject: JoinableSubject,
  message: SubjectMessage,
): Promise<void> {
  const userIds = await selectValue(transaction.db, selectCandidateIds(subject.id));
  if (userIds.length > 0) await notifyAboutSubject(transaction, userIds, subject, message);
}

/** Discards the announcements of `type` that are still held when the subject is full again. */
export function retractFreeSeat(
  transaction: Transaction,
  { path }: JoinableSubject,
  type: NotificationType,
): Promise<void> {
  return discardHeldNotifications(transaction, path, { types: [type] });
}

/** Ends the invitation and the subscription of `userId`, or of everyone. */
export async function removeCandidates(
  transaction: Transaction,
  { id, path, notificationSubject = path }: JoinableSubject,
  userId?: string,
): Promise<void> {
  const condition = sql`subject_id = ${id} and (user_id = ${userId ?? null}) is not false`;
  const { rows } = await sql<{ userId: string }>`
    with invitees as (delete from invitations where ${condition} returning user_id),
      subscribers as (delete from seat_subscriptions where ${condition} returning user_id)
    select user_id from invitees union select user_id from subscribers`.execute(transaction.db);
  if (rows.length === 0) return;
  const userIds = rows.map((row) => row.userId);
  await discardHeldNotifications(transaction, notificationSubject, { userIds });
  for (const candidateId of userIds) transaction.publishUpdate(`user:${candidateId}`);
}
