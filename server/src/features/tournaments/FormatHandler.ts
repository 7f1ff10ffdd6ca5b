import type { Scoreboard } from '@padel/core/contract/tournamentViews.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import type { Transaction } from '../../context.ts';
import type { EntryRow } from './entries/entryRows.ts';
import type { StoredHistory } from './history.ts';
import type { TournamentRow } from './tournamentState.ts';

export type ScoreWrite = RouteBody<'PUT /tournaments/:tournamentId/games/:gameId/score'> & {
  gameId: string;
  authorId: string;
};

export type PlayedTournament = TournamentRow & StoredHistory;

/** The steps that depend on how a format is played. Each write gets the locked tournament. */
export type FormatHandler = Readonly<{
  /** Stores the games of the next round, and tells the players where to go. */
  publishRound: (transaction: Transaction, tournament: TournamentRow) => Promise<void>;
  storeScore: (
    transaction: Transaction,
    tournament: TournamentRow,
    write: ScoreWrite,
  ) => Promise<void>;
  /** Takes a player whose account is no longer active out of the remaining games. */
  excludePlayer: (
    transaction: Transaction,
    tournament: TournamentRow,
    entry: EntryRow & { userId: string },
  ) => Promise<void>;
  /** Applies changed `pausedCourtIds` at once. Without it, they apply from the next draw of a round. */
  reassignCourts?: (transaction: Transaction, tournament: TournamentRow) => Promise<void>;
  /** Records, as effects, the games that a finish leaves without a score. */
  recordUnscoredGames: (transaction: Transaction, tournament: PlayedTournament) => void;
  /** Returns the entries of the team with which `entry` still has to play in the current round. */
  findPlayingTeam: (tournament: PlayedTournament, entry: EntryRow) => string[] | undefined;
  /** Before the start, the order of `teams` needs each entry's `ratingMilli`. */
  deriveResults: (
    tournament: PlayedTournament,
  ) => Pick<Scoreboard, 'standings' | 'teams' | 'teamGames'>;
}>;
