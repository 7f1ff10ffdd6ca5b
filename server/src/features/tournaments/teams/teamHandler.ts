import { applyScore, canWithdraw } from '@padel/core/domain/tournaments/teams/changeDraw.ts';
import { assignCourts } from '@padel/core/domain/tournaments/teams/courts.ts';
import { rankTeams } from '@padel/core/domain/tournaments/teams/rankTeams.ts';
import { resolveDraw } from '@padel/core/domain/tournaments/teams/resolveDraw.ts';
import { orderTeams } from '@padel/core/domain/tournaments/teams/seeding.ts';
import {
  findTeamSeed,
  isDecided,
  isOnCourt,
} from '@padel/core/domain/tournaments/teams/teamGames.ts';
import { findUserEntry } from '../entries/entryRows.ts';
import type { FormatHandler, PlayedTournament } from '../FormatHandler.ts';
import { getDraw, removeGameFromSubstitutions, storeDrawChange } from './draw.ts';
import { publishDraw } from './publishDraw.ts';
import { withdrawTeam } from './withdrawals.ts';

function listMemberIds({ entries }: PlayedTournament, teamId: string): string[] {
  return entries.filter((entry) => entry.teamId === teamId).map(({ id }) => id);
}

function listProvisionalSeeds({ entries, teams }: PlayedTournament) {
  const arrangedIds = teams.map(({ id }) => id);
  return orderTeams(entries, arrangedIds).map((id, index) => ({
    id,
    seed: index + 1,
    withdrawal: null,
  }));
}

export const teamHandler: FormatHandler = {
  publishRound: publishDraw,
  storeScore: async (transaction, tournament, write) => {
    const draw = await getDraw(transaction.db, tournament);
    const entry = await findUserEntry(transaction.db, tournament.id, write.authorId);
    const isOrganiser = write.authorId === tournament.organiserId;
    const change = applyScore(draw, write, {
      isOrganiser,
      seed: findTeamSeed(draw, entry?.teamId),
    });
    await storeDrawChange(transaction, tournament, {
      draw,
      change,
      actorId: write.authorId,
      playedGames: isOrganiser ? write.playedGames : [],
    });
    if (write.scoreA === null)
      await removeGameFromSubstitutions(transaction, tournament.id, write.gameId);
  },
  excludePlayer: async (transaction, tournament, { teamId, userId }) => {
    const draw = await getDraw(transaction.db, tournament);
    const seed = findTeamSeed(draw, teamId);
    if (seed && canWithdraw(draw, seed))
      await withdrawTeam(transaction, tournament, teamId, userId);
  },
  reassignCourts: async (transaction, tournament) => {
    const { pausedCourtIds, organiserId: actorId } = tournament;
    const draw = await getDraw(transaction.db, tournament);
    const liveGames = draw.teamGames.filter(isOnCourt);
    if (liveGames.some(({ courtId }) => courtId && pausedCourtIds.includes(courtId)))
      transaction.recordEffect({ type: 'gameInterrupted', params: {} });
    const change = { draw: assignCourts(draw) };
    await storeDrawChange(transaction, tournament, { draw, change, actorId });
  },
  recordUnscoredGames: ({ recordEffect }, tournament) => {
    const gameCount = resolveDraw(tournament).teamGames.filter((game) => !isDecided(game)).length;
    if (gameCount > 0) recordEffect({ type: 'teamGamesUnplayed', params: { gameCount } });
  },
  findPlayingTeam: (tournament, { teamId }) => listMemberIds(tournament, teamId),
  deriveResults: (tournament) => {
    if (tournament.currentRound === 0)
      return { standings: [], teams: listProvisionalSeeds(tournament), teamGames: [] };
    const draw = resolveDraw(tournament);
    const ranks = tournament.status === 'finished' ? rankTeams(draw) : [];
    const standings = ranks.flatMap(({ id, rank, gamesWon }) =>
      listMemberIds(tournament, id).map((entryId) => ({ entryId, rank, gamesWon, points: 0 })),
    );
    return { standings, teams: tournament.teams, teamGames: draw.teamGames };
  },
};
