import type { UserSummary } from '@padel/core/contract/primitives.ts';
import { type RawBuilder, sql } from 'kysely';
import { USER_SUMMARY } from '../users/readUsers.ts';
import { isReachableBy } from './coPlayers.ts';

/** Selects who has invited `userId` to the subject whose id is in `idColumn`, unless they no longer could. */
export function selectInviter(
  idColumn: string,
  userId: RawBuilder<string>,
): RawBuilder<UserSummary | null> {
  return sql`(
    select ${USER_SUMMARY} from invitations join users on users.id = inviter_id
    where subject_id = ${sql.ref(idColumn)} and invitations.user_id = ${userId} and ${isReachableBy(userId)})`;
}
