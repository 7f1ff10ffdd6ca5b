import { addDays } from '@padel/core/domain/dates.ts';
import type { SetScore } from '@padel/core/domain/matchScore.ts';
import { resolveInstant } from '@padel/core/domain/timeZones.ts';
import type { Context } from '../../src/context.ts';
import { getDayGrid } from '../../src/features/availability/getDayGrid.ts';
import { createBooking } from '../../src/features/bookings/createBooking.ts';
import { inviteToMatch } from '../../src/features/matches/matchInvitations.ts';
import { disputeResult } from '../../src/features/matches/results/disputes.ts';
import type { SessionUser } from '../../src/http/defineRoute.ts';
import { insertMatch, type MatchOptions } from '../matchFixtures.ts';
import type { DemoData } from './demoData.ts';
import { payDemoShare } from './shares.ts';

type DemoMatch = Partial<Omit<MatchOptions, 'players'>> & {
  dayOffset: number;
  hour: number;
  players: (SessionUser | undefined)[];
  levels?: [min: number, max: number];
  isBooked?: boolean;
  club?: DemoData['referenceClub'];
};

/** The demo player's results, oldest first. */
const HISTORY_SCORES = [
  '6-4 3-6 10-8',
  '4-6 5-7',
  '6-3 6-4',
  '6-2 6-7 8-10',
  '7-5 6-4',
  '6-4 6-4',
  '3-6 4-6',
  '6-1 4-6 6-3',
  '4-6 6-7',
  '6-3 6-4',
];
const FRIENDLY_HISTORY_INDEX = 5;
const HISTORY_INTERVAL_DAYS = 6;
/** This many of the last demo players take turns in the history, and so have a city rank. */
const RANKED_PLAYER_COUNT = 11;

function parseSets(score: string): SetScore[] {
  return score.split(' ').map((set) => set.split('-').map(Number) as SetScore);
}

async function bookFreeCourt(
  context: Context,
  user: SessionUser,
  clubId: string,
  date: string,
  startsAt: Date,
) {
  const durationMinutes = 90;
  const { courts } = await getDayGrid(context, clubId, { date, durationMinutes });
  for (const { id: courtId, sport, slots } of courts) {
    const slot = slots.find((candidate) => Date.parse(candidate.startsAt) === startsAt.getTime());
    if (slot && sport === 'padel') {
      return createBooking(context, user, {
        courtId,
        startsAt,
        durationMinutes,
        paymentMethod: 'cash',
        expectedPriceTetri: slot.priceTetri,
      });
    }
  }
  return undefined;
}

async function insertDemoMatch(context: Context, demo: DemoData, match: DemoMatch) {
  const { dayOffset, hour, isBooked, club: chosenClub, levels = [2000, 4500], ...options } = match;
  const clubs = demo.busyClubs.filter(({ courts }) => courts[0]?.sport === 'padel');
  const club = chosenClub ?? clubs[Math.abs(dayOffset + hour) % clubs.length] ?? demo.referenceClub;
  const date = addDays(demo.today, dayOffset);
  const startsAt = resolveInstant(date, hour * 60, club.timeZone);
  const [organiser] = options.players;
  const booking =
    isBooked && organiser
      ? await bookFreeCourt(context, organiser, club.id, date, startsAt)
      : undefined;
  return insertMatch(context, {
    ...options,
    clubId: club.id,
    startsAt,
    bookingId: booking?.id,
    minRatingMilli: levels[0],
    maxRatingMilli: levels[1],
  });
}

/** Each round has two matches: one of the demo player, and one of four others. */
function listHistory({ accounts, players }: DemoData): DemoMatch[] {
  return HISTORY_SCORES.flatMap((score, roundIndex) => {
    const pickPlayers = (...indexes: number[]) =>
      indexes.map((index) => players.at(-1 - ((roundIndex * 7 + index) % RANKED_PLAYER_COUNT)));
    const round = {
      dayOffset: (roundIndex - HISTORY_SCORES.length) * HISTORY_INTERVAL_DAYS,
      sets: parseSets(score),
      isConfirmed: true,
    };
    const matchType = roundIndex === FRIENDLY_HISTORY_INDEX ? 'friendly' : 'competitive';
    return [
      { ...round, hour: 19, matchType, players: [accounts.player, ...pickPlayers(0, 1, 2)] },
      { ...round, hour: 20, players: pickPlayers(3, 4, 5, 6) },
    ];
  });
}

/** The demo administrator is an opponent, so that one person can both submit and confirm a result. */
function listUnscoredMatches({ accounts, players }: DemoData): DemoMatch[] {
  const lineup = [accounts.player, players[1], accounts.admin, players[8]];
  return [
    { dayOffset: -1, hour: 19, players: lineup },
    { dayOffset: -2, hour: 20, players: lineup, matchType: 'friendly' },
  ];
}

function listOpenMatches({ players, referenceClub }: DemoData): DemoMatch[] {
  const pickPlayers = (...indexes: number[]) => indexes.map((index) => players[index]);
  return [
    {
      dayOffset: 1,
      hour: 20,
      levels: [3000, 4000],
      players: pickPlayers(4, 1, 2),
      isBooked: true,
      description: 'Three sets if time allows. I will bring new balls.',
    },
    {
      dayOffset: 1,
      hour: 14,
      levels: [2000, 3250],
      players: pickPlayers(3, 0),
      matchType: 'friendly',
      isBooked: true,
    },
    {
      dayOffset: 1,
      hour: 18,
      levels: [1000, 7000],
      players: pickPlayers(12),
      isVerifiedOnly: true,
      isBooked: true,
    },
    { dayOffset: 2, hour: 21, levels: [2500, 3750], players: pickPlayers(6, 11) },
    { dayOffset: 3, hour: 19, levels: [3500, 4500], players: pickPlayers(7, 9), isBooked: true },
    { dayOffset: 4, hour: 10, levels: [2000, 4000], players: pickPlayers(2), seatCount: 2 },
    {
      dayOffset: 5,
      hour: 11,
      levels: [1000, 3000],
      players: pickPlayers(5),
      matchType: 'friendly',
      description: 'Beginners welcome.',
    },
    { club: referenceClub, dayOffset: 5, hour: 20, players: pickPlayers(6, 11, 3) },
    { club: referenceClub, dayOffset: 6, hour: 10, players: pickPlayers(2), matchType: 'friendly' },
  ];
}

/** Yesterday's partner invites the demo player to the last seat of a private match. */
async function seedInvitation(context: Context, demo: DemoData): Promise<void> {
  const players = [1, 8, 10].map((index) => demo.players[index]);
  const matchId = await insertDemoMatch(context, demo, {
    dayOffset: 6,
    hour: 20,
    levels: [1000, 7000],
    players,
    matchType: 'friendly',
    visibility: 'private',
    isBooked: true,
  });
  if (players[0]) await inviteToMatch(context, players[0], matchId, [demo.accounts.player.id]);
}

/** The demo player has booked a court for two friends, of whom one has yet to pay. */
async function seedHalfPaidMatch(context: Context, demo: DemoData): Promise<void> {
  const players = [demo.accounts.player, ...demo.players.slice(-2)];
  const matchId = await insertDemoMatch(context, demo, {
    dayOffset: 4,
    hour: 13,
    levels: [1000, 7000],
    players,
    matchType: 'friendly',
    visibility: 'private',
    isBooked: true,
  });
  for (const player of players.slice(0, 2)) await payDemoShare(context, player, matchId);
}

export async function seedMatches(context: Context, demo: DemoData): Promise<void> {
  for (const match of [
    ...listHistory(demo),
    ...listUnscoredMatches(demo),
    ...listOpenMatches(demo),
  ])
    await insertDemoMatch(context, demo, match);
  await seedInvitation(context, demo);
  await seedHalfPaidMatch(context, demo);

  const players = demo.players.slice(3, 7);
  const matchId = await insertDemoMatch(context, demo, {
    dayOffset: -1,
    hour: 18,
    players,
    sets: parseSets('6-4 7-5'),
  });
  const reason = 'We won the second set 7–5, and then our court time ran out.';
  if (players[2]) await disputeResult(context, players[2], matchId, { reason });
}
