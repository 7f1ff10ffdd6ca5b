import type { Scoreboard, Tournament } from '@padel/core/contract/tournamentViews.ts';
import { applyScore, type ScoreAuthor } from '@padel/core/domain/tournaments/teams/changeDraw.ts';
import { resolveDraw } from '@padel/core/domain/tournaments/teams/resolveDraw.ts';
import { getGroupIndex } from '@padel/core/domain/tournaments/teams/seeding.ts';
import {
  findTeamSeed,
  hasTeam,
  isOnCourt,
  listSeeds,
  parseSource,
  type TeamGame,
} from '@padel/core/domain/tournaments/teams/teamGames.ts';
import { useTranslation } from 'react-i18next';
import type { Side } from '../live/TeamRow';
import { type QueuedScore, useQueuedScores } from '../scoreQueue';
import { useEntryNames } from '../useEntryNames';
import { getCourtName } from '../useTournamentText';
import { useViewer } from '../useViewer';

export const PHONE_NAME_LENGTH = 16;
const SPECTATOR: ScoreAuthor = { isOrganiser: false, seed: undefined };

export function getGroupLetter(groupIndex: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + groupIndex);
}

type DrawViewOptions = {
  maxNameLength?: number;
  viewer?: ScoreAuthor;
  pendingScores?: readonly QueuedScore[];
};

/** Resolves the draw of `scoreboard`, and returns it with the texts of its teams and games. */
export function useDrawView(
  scoreboard: Scoreboard,
  {
    maxNameLength = PHONE_NAME_LENGTH,
    viewer = SPECTATOR,
    pendingScores = [],
  }: DrawViewOptions = {},
) {
  const { t } = useTranslation();
  const names = useEntryNames(scoreboard, maxNameLength);
  const { teams, courts, groupCount } = scoreboard;
  const draw = pendingScores.reduce(
    (currentDraw, { params, body }) =>
      applyScore(currentDraw, { ...params, ...body }, viewer).draw ?? currentDraw,
    resolveDraw({ ...scoreboard, courtIds: courts.map(({ id }) => id) }),
  );
  const liveGames = draw.courtIds.flatMap((courtId) =>
    draw.teamGames.filter((game) => game.courtId === courtId && isOnCourt(game)),
  );
  const formatGroup = (groupIndex: number) =>
    t('teams.group', { letter: getGroupLetter(groupIndex) });

  const findTeamId = (seed: number | null) => teams.find((team) => team.seed === seed)?.id;
  const formatTeam = (seed: number | null, separator?: string) =>
    names.formatTeam(findTeamId(seed), { separator });

  function formatSource(source: string): string {
    const { kind, number } = parseSource(source);
    if (kind === 'first' || kind === 'second')
      return t(`teams.sources.${kind}`, { letter: getGroupLetter(number) });
    if (kind === 'qualifier')
      return t(number <= groupCount ? 'teams.sources.groupWinner' : 'teams.sources.runnerUp');
    const game = draw.teamGames[number];
    return kind === 'winner' && game && isOnCourt(game)
      ? t('teams.sources.courtWinner', { courtName: getCourtName(scoreboard, game) })
      : t('teams.sources.unknown');
  }

  return {
    draw,
    viewer,
    /** In the order of the courts. */
    liveGames,
    ownGame: liveGames.find((game) => hasTeam(game, viewer.seed)),
    isPending: ({ id }: TeamGame) => pendingScores.some(({ params }) => params.gameId === id),
    listPlayers: (game: TeamGame, side: Side) =>
      names
        .listTeamPlayers(findTeamId(game[`seed${side}`]), game.id)
        .map((player) => ({ ...player, id: String(player.id) })),
    formatGroup,
    formatTeam,
    formatPairing: (game: TeamGame) => names.formatPairing(game.id, listSeeds(game)),
    /** Names the team, or where it will come from. */
    formatSide: (game: TeamGame, side: Side, separator?: string) =>
      names.formatTeam(findTeamId(game[`seed${side}`]), { gameId: game.id, separator }) ||
      formatSource(game[`source${side}`]),
    formatOpponents: ({ seedA, seedB }: TeamGame) =>
      formatTeam(seedA === viewer.seed ? seedB : seedA),
    formatStage: ({ stage, seedA }: TeamGame) =>
      stage === 'group' && seedA
        ? formatGroup(getGroupIndex(seedA, groupCount))
        : t(`teams.stages.${stage}`),
    formatCourt: (game: TeamGame) => getCourtName(scoreboard, game),
  };
}

export type DrawView = ReturnType<typeof useDrawView>;

/** The signed-in user's view, in which their unsent scores count as they will on the server. */
export function useOwnDrawView(tournament: Tournament): DrawView {
  const { isOrganiser, teamId } = useViewer(tournament);
  const { pendingScores } = useQueuedScores(tournament.id);
  const viewer = { isOrganiser, seed: findTeamSeed(tournament, teamId) };
  return useDrawView(tournament, { viewer, pendingScores });
}
