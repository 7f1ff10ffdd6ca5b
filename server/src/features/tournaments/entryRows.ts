import type { Database } from '../../database/schema.ts';
import { createNotFoundError } from '../../http/ApiError.ts';

function selectEntries(db: Database, tournamentId: string) {
  return db
    .selectFrom('tournamentEntries')
    .select(['id', 'userId', 'guestName', 'isWaitlisted', 'isAbsent', 'hasPaid'])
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

export function findUserEntry(db: Database, tournamentId: string, userId: string) {
  return selectEntries(db, tournamentId).where('userId', '=', userId).executeTakeFirst();
}
