import { listRedrawnGames } from '@padel/core/domain/tournaments/teams/changeDraw.ts';
import {
  hasWithdrawn,
  type ResolvedDraw,
} from '@padel/core/domain/tournaments/teams/resolveDraw.ts';
import {
  findTeamSeed,
  isOnCourt,
  listSeeds,
  type TeamGame,
} from '@padel/core/domain/tournaments/teams/teamGames.ts';
import type { Transaction } from '../../../context.ts';
import { type Club, getClub, getCourt } from '../../clubs/clubSnapshots.ts';
import { listEntries } from '../entries/entryRows.ts';
import type { ScoreWrite } from '../FormatHandler.ts';
import { notifyParticipants, type TournamentMessage } from '../notifications.ts';
import type { TournamentRow } from '../tournamentState.ts';

export type DrawUpdate = Pick<ScoreWrite, 'playedGames'> & {
  /** Absent at the start. */
  previousDraw?: ResolvedDraw;
  draw: ResolvedDraw;
  actorId: string;
};

type TeamMessage = TournamentMessage & { seeds: number[] };

/** Calls the teams of each game that has a new court or new teams, unless they have played it already. */
function listCourtMessages(
  club: Club,
  { previousDraw, draw, playedGames = [] }: DrawUpdate,
): TeamMessage[] {
  const getCallKey = (game: TeamGame) => [game.id, game.courtId, ...listSeeds(game)].join();
  const previousKeys = previousDraw?.teamGames.filter(isOnCourt).map(getCallKey) ?? [];
  return draw.teamGames.filter(isOnCourt).flatMap((game) => {
    const { id, stage, courtId } = game;
    const seeds = listSeeds(game);
    const isPlayed = playedGames.some(
      (played) => played.gameId === id && played.seeds.join() === seeds.join(),
    );
    if (!courtId || isPlayed || previousKeys.includes(getCallKey(game))) return [];
    const params = { stage, courtName: getCourt(club, courtId).name };
    return { type: 'tournaments.gameCalled', params, seeds } as const;
  });
}

function listOtherMessages({ previousDraw, draw }: DrawUpdate): TeamMessage[] {
  if (!previousDraw)
    return [{ type: 'tournaments.drawPublished', seeds: draw.teams.map(({ seed }) => seed) }];
  const busySeeds = draw.teamGames.filter(isOnCourt).flatMap(listSeeds);
  const interruptedSeeds = previousDraw.teamGames
    .filter((game, index) => isOnCourt(game) && draw.teamGames[index]?.finishOrder === null)
    .flatMap(listSeeds)
    .filter((seed) => !busySeeds.includes(seed));
  const redrawnIds = listRedrawnGames(previousDraw, draw).map(({ id }) => id);
  const redrawnSeeds = [...previousDraw.teamGames, ...draw.teamGames]
    .filter(({ id }) => redrawnIds.includes(id))
    .flatMap(listSeeds);
  return [
    { type: 'tournaments.gameCalledOff', seeds: interruptedSeeds },
    { type: 'tournaments.bracketChanged', seeds: redrawnSeeds },
  ];
}

/** Sends each team that has not withdrawn the first message that concerns it. */
export async function announceDraw(
  transaction: Transaction,
  tournament: TournamentRow,
  update: DrawUpdate,
): Promise<void> {
  const { draw, actorId } = update;
  const { entries } = await listEntries(transaction.db, tournament.id);
  const club = await getClub(transaction.db, tournament.clubId);
  const messages = [...listCourtMessages(club, update), ...listOtherMessages(update)];
  const playersByMessage = Map.groupBy(entries, ({ teamId }) => {
    const seed = findTeamSeed(draw, teamId) ?? 0;
    return messages.find(({ seeds }) => seeds.includes(seed) && !hasWithdrawn(draw, seed));
  });
  for (const [message, players] of playersByMessage) {
    if (!message) continue;
    const { type, params } = message;
    await notifyParticipants(transaction, tournament, { type, params, actorId, players });
  }
}
