import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';
import { createNotFoundError } from '../../http/ApiError.ts';

const PLAYER_NAME = sql<
  string | null
>`coalesce(guest_name, (select display_name from users where id = user_id))`;

function selectEntries(db: Database, tournamentId: string) {
  return db
    .selectFrom('tournamentEntries')
    .select(['id', 'userId', 'guestName', 'isWaitlisted', 'isAbsent', 'hasPaid'])
    .select(PLAYER_NAME.as('displayName'))
    .where('tournamentId', '=', tournamentId);
}

/** Returns both lists in joining order. */
export async function listEntries(db: Database, tournamentId: string) {
  const rows = await selectEntries(db, tournamentId).orderBy('joinOrder').execute();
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

export function findUserEntry(db: Database, tournamentId: string, userId: string) {
  return selectEntries(db, tournamentId).where('userId', '=', userId).executeTakeFirst();
}
