import { createRandomGenerator, type RandomGenerator, shuffleItems } from '../random.ts';
import { findTableLineup } from './americanoTables.ts';
import { type Pairing, PLAYERS_PER_GAME, splitLineup, type TournamentHistory } from './games.ts';
import { buildKingOfTheHillLineup } from './kingOfTheHill.ts';
import { searchLineup } from './searchLineup.ts';
import type { TournamentFormat } from './setup.ts';
import { computeStandings } from './standings.ts';

type RoundRequest = TournamentHistory &
  Readonly<{
    format: TournamentFormat;
    pointsPerGame: number;
    roundCount: number;
    courtCount: number;
    seed: number;
    /** The round to pair. Every earlier game has its score. */
    roundNumber: number;
    absentEntryIds: readonly string[];
  }>;

/**
 * Returns the entries that play, in random order. Those with the fewest byes get a bye. The previous
 * round's byes play, unless half or more get a bye: that would make two groups that never meet.
 */
function drawPlayers(request: RoundRequest, getRandom: RandomGenerator): string[] {
  const { entryIds, absentEntryIds, byes, courtCount, roundNumber } = request;
  const presentIds = entryIds.filter((entryId) => !absentEntryIds.includes(entryId));
  const gameCount = Math.min(courtCount, Math.floor(presentIds.length / PLAYERS_PER_GAME));
  const playerCount = gameCount * PLAYERS_PER_GAME;
  const avoidsConsecutiveByes = playerCount > presentIds.length / 2;
  const candidates = shuffleItems(presentIds, getRandom).map((entryId) => {
    const ownByes = byes.filter((bye) => bye.entryId === entryId);
    const hadPreviousBye = ownByes.some((bye) => bye.roundNumber === roundNumber - 1);
    return { entryId, mustPlay: avoidsConsecutiveByes && hadPreviousBye, byeCount: ownByes.length };
  });
  const playerIds = candidates
    .sort(
      (first, second) =>
        Number(second.mustPlay) - Number(first.mustPlay) || second.byeCount - first.byeCount,
    )
    .slice(0, playerCount)
    .map(({ entryId }) => entryId);
  return shuffleItems(playerIds, getRandom);
}

function buildAmericanoLineup(request: RoundRequest, drawLineup: () => string[]): string[] {
  const isEveryonePlaying = drawLineup().length === request.entryIds.length;
  const tableLineup = isEveryonePlaying
    ? findTableLineup(request, request.roundNumber, request.roundCount)
    : undefined;
  return tableLineup ?? searchLineup(request, drawLineup);
}

/** In each group of four by standing, the first and fourth play the second and third. */
function buildMexicanoLineup(request: RoundRequest, playerIds: readonly string[]): string[] {
  const rankedIds = computeStandings(request, request.pointsPerGame)
    .map(({ entryId }) => entryId)
    .filter((entryId) => playerIds.includes(entryId));
  return splitLineup(rankedIds).flatMap(({ teamA: [first, second], teamB: [third, fourth] }) =>
    [first, fourth, second, third].filter((entryId) => entryId !== undefined),
  );
}

function buildLineup(request: RoundRequest): string[] {
  const { format, games, roundNumber, seed } = request;
  const getRandom = createRandomGenerator(seed + roundNumber);
  const drawLineup = () => drawPlayers(request, getRandom);
  if (format === 'americano') return buildAmericanoLineup(request, drawLineup);
  if (roundNumber === 1) return drawLineup();
  return format === 'mexicano'
    ? buildMexicanoLineup(request, drawLineup())
    : buildKingOfTheHillLineup(games, roundNumber);
}

/** Returns a round's games, from the top court down, and the present entries that have a bye. */
export function pairRound(request: RoundRequest): { pairings: Pairing[]; byeEntryIds: string[] } {
  const { entryIds, absentEntryIds, seed } = request;
  // One order for all rounds assigns the table indexes and separates shared ranks.
  const seededIds = shuffleItems(entryIds, createRandomGenerator(seed));
  const lineup = buildLineup({ ...request, entryIds: seededIds });
  return {
    pairings: splitLineup(lineup),
    byeEntryIds: entryIds.filter((id) => !lineup.includes(id) && !absentEntryIds.includes(id)),
  };
}
