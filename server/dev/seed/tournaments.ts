import type { RouteBody } from '@padel/core/contract/types.ts';
import { addDays, addMinutes, getWallMinute, MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { GRID_STEP_MINUTES } from '@padel/core/domain/openingHours.ts';
import type { RandomGenerator } from '@padel/core/domain/random.ts';
import { formatTimestamp, resolveInstant } from '@padel/core/domain/timeZones.ts';
import { PLAYERS_PER_GAME } from '@padel/core/domain/tournaments/games.ts';
import type { Context, Transaction } from '../../src/context.ts';
import { runTransaction } from '../../src/database/transaction.ts';
import { finishTournament } from '../../src/features/tournaments/closeTournament.ts';
import { getTournamentQuote } from '../../src/features/tournaments/courts/courtOffers.ts';
import { createTournament } from '../../src/features/tournaments/createTournament.ts';
import { insertEntry } from '../../src/features/tournaments/entries/entries.ts';
import { insertNextRound } from '../../src/features/tournaments/rounds/rounds.ts';
import { writeScore } from '../../src/features/tournaments/scores.ts';
import { lockTournament } from '../../src/features/tournaments/tournamentState.ts';
import type { SessionUser } from '../../src/http/defineRoute.ts';
import { backdateContext } from './backdateContext.ts';
import type { DemoData } from './demoData.ts';
import { playTeamGames } from './teamTournament.ts';

type Settings = Omit<RouteBody<'POST /tournaments'>, 'clubId' | 'courtIds' | 'startsAt'>;

type DemoTournament = Partial<Settings> & {
  clubName: string;
  dayOffset: number;
  startMinute?: number;
  /** The first is the organiser. */
  entrants: SessionUser[];
  courtCount?: number;
  scoredGameCount?: number;
  playGames?: typeof playRounds;
};

const DEFAULT_SETTINGS: Settings = {
  format: 'americano',
  durationMinutes: 120,
  maxPlayers: 8,
  pointsPerGame: 21,
  roundCount: 7,
};

/** Scores the next `gameCount` games, and finishes the tournament if none remains. */
async function playRounds(
  transaction: Transaction,
  tournamentId: string,
  gameCount: number,
  getRandom: RandomGenerator,
): Promise<void> {
  const tournament = await lockTournament(transaction, tournamentId);
  const { currentRound, roundCount, pointsPerGame, organiserId: authorId } = tournament;
  if (gameCount === 0 && currentRound === roundCount)
    await finishTournament(transaction, tournament);
  if (gameCount <= 0) return;
  await insertNextRound(transaction, tournament);
  const games = await transaction.db
    .selectFrom('tournamentGames')
    .select('id')
    .where((eb) => eb.and({ tournamentId, roundNumber: currentRound + 1 }))
    .orderBy('gameIndex')
    .execute();
  for (const { id: gameId } of games.slice(0, gameCount)) {
    const scoreA = Math.round(pointsPerGame * (0.25 + getRandom() / 2));
    const score = { scoreA, scoreB: pointsPerGame - scoreA };
    await writeScore(transaction, tournament, { ...score, gameId, authorId, operationId: gameId });
  }
  await playRounds(transaction, tournamentId, gameCount - games.length, getRandom);
}

async function insertDemoTournament(context: Context, demo: DemoData, plan: DemoTournament) {
  const {
    clubName,
    dayOffset,
    startMinute = 1140,
    entrants,
    courtCount,
    scoredGameCount = 0,
    playGames = playRounds,
    ...overrides
  } = plan;
  const club = demo.busyClubs.find(({ name }) => name === clubName);
  const [organiser] = entrants;
  if (!club || !organiser) throw new Error(`clubName "${clubName}" and entrants[0] must exist`);
  const startsAt = resolveInstant(addDays(demo.today, dayOffset), startMinute, club.timeZone);
  const settings = { ...DEFAULT_SETTINGS, ...overrides, clubId: club.id, startsAt };
  const createdAt = addMinutes(
    context.clock.getTime(),
    Math.min(dayOffset - 2, 0) * MINUTES_PER_DAY,
  );
  const pastContext = backdateContext(context, createdAt);

  const { courts } = await getTournamentQuote(pastContext, organiser.id, club.id, settings);
  const courtIds = courts
    .filter(({ refusal }) => !refusal)
    .slice(0, courtCount ?? settings.maxPlayers / PLAYERS_PER_GAME)
    .map(({ id }) => id);
  const { id } = await createTournament(pastContext, organiser.id, { ...settings, courtIds });
  const playContext = dayOffset < 0 ? backdateContext(context, startsAt) : context;
  await runTransaction(playContext, async (transaction) => {
    const tournament = await lockTournament(transaction, id);
    for (const entrant of entrants)
      await insertEntry(transaction, tournament, { userId: entrant.id });
    await playGames(transaction, id, scoredGameCount, demo.getRandom);
  });
}

export async function seedTournaments(context: Context, demo: DemoData): Promise<void> {
  const { accounts, players, referenceClub } = demo;
  const minute = getWallMinute(formatTimestamp(context.clock.getTime(), referenceClub.timeZone));
  // Before the clubs open at 08:00, a running tournament has started ahead of its time.
  const recentMinute = Math.max(480, minute - (minute % GRID_STEP_MINUTES) - GRID_STEP_MINUTES);
  const plans: DemoTournament[] = [
    {
      title: 'Lakeside Mexicano',
      format: 'mexicano',
      clubName: 'Lakeside Padel Park',
      dayOffset: -6,
      roundCount: 5,
      entrants: [...players.slice(8, 15), accounts.player],
      scoredGameCount: 10,
    },
    {
      title: 'Big Lakeside Americano',
      clubName: 'Lakeside Padel Park',
      dayOffset: 0,
      startMinute: recentMinute,
      maxPlayers: 24,
      pointsPerGame: 24,
      entrants: [...players.slice(0, 23), accounts.player],
      scoredGameCount: 14,
    },
    {
      title: 'Riverside Cup',
      format: 'groups_knockout',
      clubName: 'Riverside Rackets',
      dayOffset: 0,
      startMinute: recentMinute,
      maxPlayers: 24,
      groupCount: 4,
      gameLength: 'one_set',
      hasThirdPlaceGame: true,
      courtCount: 4,
      entrants: [accounts.admin],
      scoredGameCount: 15,
      playGames: playTeamGames,
    },
    {
      title: 'Friends Americano',
      clubName: 'Lakeside Padel Park',
      dayOffset: 1,
      entryFeeTetri: 3500,
      entrants: [accounts.player, ...players.slice(0, 7)],
    },
    {
      title: 'After-work Mexicano',
      description: 'New balls and water are included. Come 10 minutes early to warm up.',
      format: 'mexicano',
      clubName: 'Riverside Rackets',
      dayOffset: 3,
      maxPlayers: 12,
      entryFeeTetri: 4500,
      minRatingMilli: 2000,
      maxRatingMilli: 4000,
      entrants: players.slice(10, 19),
    },
    {
      title: 'Glass House Crown',
      format: 'king_of_hill',
      clubName: 'Glass House Arena',
      dayOffset: 9,
      entrants: players.slice(14, 24),
    },
  ];
  for (const plan of plans) await insertDemoTournament(context, demo, plan);
}
