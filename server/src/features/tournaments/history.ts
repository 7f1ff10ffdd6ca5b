import { expressionBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database, Tables } from '../../database/schema.ts';

const eb = expressionBuilder<Tables, 'tournaments'>();

/** Selects a `TournamentHistory` for each row of `tournaments`. */
export const HISTORY_SELECTIONS = [
  eb
    .fn<string[]>('array', [
      eb
        .selectFrom('tournamentEntries')
        .select('tournamentEntries.id')
        .whereRef('tournamentId', '=', 'tournaments.id')
        .where('isWaitlisted', 'is', false)
        .orderBy('joinOrder'),
    ])
    .as('entryIds'),
  jsonArrayFrom(
    eb
      .selectFrom('tournamentGames')
      .select(['tournamentGames.id', 'roundNumber', 'courtId', 'teamA', 'teamB'])
      .select(['scoreA', 'scoreB', 'isScoredByOrganiser'])
      .whereRef('tournamentId', '=', 'tournaments.id')
      .orderBy('roundNumber')
      .orderBy('courtIndex'),
  ).as('games'),
  jsonArrayFrom(
    eb
      .selectFrom('tournamentByes')
      .select(['roundNumber', 'entryId'])
      .whereRef('tournamentId', '=', 'tournaments.id'),
  ).as('byes'),
] as const;

export function getTournamentHistory(db: Database, tournamentId: string) {
  return db
    .selectFrom('tournaments')
    .select(HISTORY_SELECTIONS)
    .where('id', '=', tournamentId)
    .executeTakeFirstOrThrow();
}
