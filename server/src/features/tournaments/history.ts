import type { StoredGame } from '@padel/core/domain/tournaments/teams/teamGames.ts';
import { expressionBuilder, type NotNull } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database, Tables } from '../../database/schema.ts';

const eb = expressionBuilder<Tables, 'tournaments'>();

const allGames = eb
  .selectFrom('tournamentGames')
  .select(['tournamentGames.id', 'courtId', 'scoreA', 'scoreB', 'isScoredByOrganiser'])
  .whereRef('tournamentId', '=', 'tournaments.id')
  .orderBy('roundNumber')
  .orderBy('gameIndex');

/** Selects, for each row of `tournaments`, the rounds or the draw that its format has. */
export const GAME_SELECTIONS = [
  jsonArrayFrom(
    allGames
      .select(['roundNumber', 'teamA', 'teamB'])
      .where('stage', 'is', null)
      .$narrowType<{ courtId: NotNull; teamA: NotNull; teamB: NotNull }>(),
  ).as('games'),
  jsonArrayFrom(
    eb
      .selectFrom('tournamentByes')
      .select(['roundNumber', 'entryId'])
      .whereRef('tournamentId', '=', 'tournaments.id'),
  ).as('byes'),
  jsonArrayFrom(
    allGames
      .select(['stage', 'sourceA', 'sourceB', 'sets', 'isWalkover', 'finishOrder'])
      .where('stage', 'is not', null),
  )
    .$castTo<StoredGame[]>()
    .as('teamGames'),
  jsonArrayFrom(
    eb
      .selectFrom('tournamentSeeds')
      .select(['teamId as id', 'tournamentSeeds.seed', 'withdrawal'])
      .whereRef('tournamentId', '=', 'tournaments.id')
      .orderBy('tournamentSeeds.seed'),
  ).as('teams'),
] as const;

export const HISTORY_SELECTIONS = [
  ...GAME_SELECTIONS,
  jsonArrayFrom(
    eb
      .selectFrom('tournamentEntries')
      .select(['tournamentEntries.id', 'teamId'])
      .whereRef('tournamentId', '=', 'tournaments.id')
      .where('isWaitlisted', 'is', false)
      .orderBy('joinOrder')
      .orderBy('seatIndex'),
  ).as('entries'),
] as const;

export function getTournamentHistory(db: Database, tournamentId: string) {
  return db
    .selectFrom('tournaments')
    .select(HISTORY_SELECTIONS)
    .where('id', '=', tournamentId)
    .executeTakeFirstOrThrow();
}

export type StoredHistory = Awaited<ReturnType<typeof getTournamentHistory>>;
