import { isDeepStrictEqual } from 'node:util';
import type { DrawChange } from '@padel/core/domain/tournaments/teams/changeDraw.ts';
import {
  resolveDraw,
  type ResolvedDraw,
} from '@padel/core/domain/tournaments/teams/resolveDraw.ts';
import {
  findTeamSeed,
  hasEnteredResult,
  hasTeam,
  isOnCourt,
  listSeeds,
  NO_RESULT,
  type TeamGame,
} from '@padel/core/domain/tournaments/teams/teamGames.ts';
import type { Transaction } from '../../../context.ts';
import { toJsonb } from '../../../database/expressions.ts';
import type { Database } from '../../../database/schema.ts';
import { ApiError } from '../../../http/ApiError.ts';
import { getClub, getCourt } from '../../clubs/clubSnapshots.ts';
import { listEntries } from '../entryRows.ts';
import { getTournamentHistory } from '../history.ts';
import { notifyParticipants } from '../notifications.ts';
import type { TournamentRow } from '../tournamentState.ts';

/** The tournament must have started. */
export async function getDraw(db: Database, tournament: TournamentRow): Promise<ResolvedDraw> {
  return resolveDraw({ ...tournament, ...(await getTournamentHistory(db, tournament.id)) });
}

/** Calls the players of each game that has a new court or new teams, and tells those whose game has left its court. */
export async function announceCourts(
  transaction: Transaction,
  tournament: TournamentRow,
  draw: ResolvedDraw,
  { previousGames, actorId }: { previousGames: readonly TeamGame[]; actorId: string },
): Promise<void> {
  const { entries } = await listEntries(transaction.db, tournament.id);
  const club = await getClub(transaction.db, tournament.clubId);
  const listPlayers = (seeds: number[]) =>
    entries.filter(({ teamId }) => seeds.includes(findTeamSeed(draw, teamId) ?? 0));
  const getCallKey = (game: TeamGame) => [game.id, game.courtId, ...listSeeds(game)].join();
  const previousKeys = previousGames.filter(isOnCourt).map(getCallKey);
  const liveGames = draw.teamGames.filter(isOnCourt);
  for (const game of liveGames) {
    if (!game.courtId || previousKeys.includes(getCallKey(game))) continue;
    await notifyParticipants(transaction, tournament, {
      type: 'tournaments.gameCalled',
      actorId,
      players: listPlayers(listSeeds(game)),
      params: { stage: game.stage, courtName: getCourt(club, game.courtId).name },
    });
  }
  const idleSeeds = previousGames
    .filter((game, index) => isOnCourt(game) && draw.teamGames[index]?.finishOrder === null)
    .flatMap(listSeeds)
    .filter((seed) => !draw.teams[seed - 1]?.withdrawal)
    .filter((seed) => !liveGames.some((game) => hasTeam(game, seed)));
  if (idleSeeds.length === 0) return;
  await notifyParticipants(transaction, tournament, {
    type: 'tournaments.gameCalledOff',
    actorId,
    players: listPlayers(idleSeeds),
  });
}

/** A withdrawn team's walkover is derived, and so is not among the columns. */
function toColumns(game: TeamGame) {
  const { id, courtId, finishOrder, isScoredByOrganiser } = game;
  const { scoreA, scoreB, sets, isWalkover } = hasEnteredResult(game) ? game : NO_RESULT;
  return { id, courtId, finishOrder, isScoredByOrganiser, scoreA, scoreB, sets, isWalkover };
}

/** Stores the games that `change` makes of those of `draw`, and notifies. Throws its refusal. */
export async function storeDrawChange(
  transaction: Transaction,
  tournament: TournamentRow,
  { draw, change, actorId }: { draw: ResolvedDraw; change: DrawChange; actorId: string },
): Promise<ResolvedDraw> {
  if (!change.draw) throw new ApiError(change.refusal);
  const previousGames = draw.teamGames;
  const previousRows = previousGames.map(toColumns);
  // A game leaves its court before another one takes it.
  const changedRows = change.draw.teamGames
    .filter((game, index) => !isDeepStrictEqual(toColumns(game), previousRows[index]))
    .sort((first, second) => Number(isOnCourt(first)) - Number(isOnCourt(second)))
    .map(toColumns);
  for (const { id, sets, ...columns } of changedRows) {
    await transaction.db
      .updateTable('tournamentGames')
      .set({ ...columns, sets: sets && toJsonb(sets) })
      .where('id', '=', id)
      .execute();
  }
  await announceCourts(transaction, tournament, change.draw, { previousGames, actorId });
  return change.draw;
}
