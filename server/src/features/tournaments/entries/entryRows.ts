import { sql } from 'kysely';
import { isAnyOf } from '../../../database/expressions.ts';
import type { Database } from '../../../database/schema.ts';
import { createNotFoundError } from '../../../http/ApiError.ts';

const PLAYER_NAME = sql<
  string | null
>`coalesce(guest_name, (select display_name from users where id = user_id))`;

function selectEntries(db: Database, tournamentId: string) {
  return db
    .selectFrom('tournamentEntries')
    .select(['id', 'userId', 'guestName', 'isWaitlisted', 'isAbsent', 'hasPaid'])
    .select(['teamId', 'seatIndex', 'joinOrder', 'isPartnerGuest'])
    .select(PLAYER_NAME.as('displayName'))
    .where('tournamentId', '=', tournamentId);
}

/** Returns both lists in joining order. */
export async function listEntries(db: Database, tournamentId: string) {
  const rows = await selectEntries(db, tournamentId)
    .orderBy('joinOrder')
    .orderBy('seatIndex')
    .execute();
  return {
    entries: rows.filter(({ isWaitlisted }) => !isWaitlisted),
    waitlist: rows.filter(({ isWaitlisted }) => isWaitlisted),
  };
}

export function getEntry(db: Database, tournamentId: string, entryId: string) {
  return selectEntries(db, tournamentId)
    .where('id', '=', entryId)
    .executeTakeFirstOrThrow(() => createNotFoundError('entryId'));
}

export type EntryRow = Awaited<ReturnType<typeof getEntry>>;

export function listTeamMembers(db: Database, tournamentId: string, teamIds: readonly string[]) {
  return selectEntries(db, tournamentId)
    .where(isAnyOf('teamId', teamIds))
    .orderBy('joinOrder')
    .orderBy('seatIndex')
    .execute();
}

export function findUserEntry(db: Database, tournamentId: string, userId: string) {
  return selectEntries(db, tournamentId).where('userId', '=', userId).executeTakeFirst();
}
