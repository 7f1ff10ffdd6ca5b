import type { TournamentResult } from '@padel/core/contract/tournamentViews.ts';
import { formatTimeSpan } from '@padel/core/domain/timeZones.ts';
import { countTeams } from '@padel/core/domain/tournaments/teams/seeding.ts';
import { type Page, type PageRequest, selectPage } from '../../database/pagination.ts';
import type { Database } from '../../database/schema.ts';
import { attachClubs } from '../clubs/clubSnapshots.ts';
import { getFormatHandler } from './formatHandlers.ts';
import { HISTORY_SELECTIONS } from './history.ts';
import { TOURNAMENT_COLUMNS } from './tournamentState.ts';

/** An entry's result belongs to the player who held it last. */
export async function listTournamentResults(
  db: Database,
  userId: string,
  pageRequest: PageRequest,
): Promise<Page<TournamentResult>> {
  const { items, nextCursor } = await selectPage(
    db
      .selectFrom('tournaments')
      .innerJoin('clubs', 'clubs.id', 'tournaments.clubId')
      .innerJoin('tournamentEntries as ownEntry', 'ownEntry.tournamentId', 'tournaments.id')
      .select([...TOURNAMENT_COLUMNS, 'clubs.revision'])
      .select(['ownEntry.id as ownEntryId', ...HISTORY_SELECTIONS])
      .where('ownEntry.userId', '=', userId)
      .where('tournaments.status', '=', 'finished')
      .orderBy('startsAt', 'desc')
      .orderBy('tournaments.id'),
    pageRequest,
  );
  const results = (await attachClubs(db, items)).flatMap((row) =>
    getFormatHandler(row)
      .deriveResults(row)
      .standings.filter(({ entryId }) => entryId === row.ownEntryId)
      .map((standing) => ({
        ...row,
        ...formatTimeSpan(row, row.club.timeZone),
        ...standing,
        entryCount: countTeams(row.entries),
      })),
  );
  return { items: results, nextCursor };
}
