import type { Transaction } from '../../context.ts';
import { markListChanged } from '../clubs/markListChanged.ts';

/** Follows a change of the player's name, which their tournaments and scoreboards show. */
export async function publishPlayerTournaments(
  transaction: Transaction,
  { userId }: { userId: string },
): Promise<void> {
  const entries = await transaction.db
    .selectFrom('tournamentEntries')
    .innerJoin('tournaments', 'tournaments.id', 'tournamentId')
    .select(['tournamentId', 'clubId'])
    .where('userId', '=', userId)
    .where('tournaments.status', 'in', ['open', 'running'])
    .execute();
  for (const { tournamentId, clubId } of entries) {
    transaction.publishUpdate(`tournament:${tournamentId}`);
    markListChanged(transaction, 'tournament', clubId);
  }
}
