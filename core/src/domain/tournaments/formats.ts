// What differs between the formats, apart from how their games are drawn.
import { PLAYERS_PER_GAME } from './games.ts';
import {
  countMissingPlayers,
  getMaxDurationMinutes,
  PLAYER_COUNTS,
  TOURNAMENT_LIMITS,
  type TournamentFormat,
} from './setup.ts';
import { countFirstGames } from './teams/estimates.ts';
import { countTeams, groupByTeam } from './teams/seeding.ts';
import {
  countMissingTeams,
  fitDrawSettings,
  TEAM_LIMITS,
  type TeamSettings,
} from './teams/teamSettings.ts';

/** In `rounds`, players enter alone and change partners. `teams` are fixed, and play one draw. */
export type FormatKind = 'rounds' | 'teams';

type FormatRules = Readonly<{
  kind: FormatKind;
  /** Players can sit out a round, or be absent from it. */
  allowsByes?: true;
  /** The two scores of a game add up to `pointsPerGame`. */
  hasFixedTotal?: true;
  /** All the games of a round are played at once. */
  needsCourtPerGame?: true;
}>;

export const FORMAT_RULES: Readonly<Record<TournamentFormat, FormatRules>> = {
  americano: { kind: 'rounds', allowsByes: true, hasFixedTotal: true },
  mexicano: { kind: 'rounds', allowsByes: true, hasFixedTotal: true },
  king_of_hill: { kind: 'rounds', needsCourtPerGame: true },
  groups_knockout: { kind: 'teams' },
};

type Capacity = Readonly<{ format: TournamentFormat; maxPlayers: number; teamSize: number }>;
type Setup = Capacity & TeamSettings;
type Entries = readonly Readonly<{ teamId: string }>[];

const KIND_RULES = {
  rounds: {
    fixedSettings: {},
    getTeamSize: () => 1,
    countSimultaneousGames: (_setup: Setup, playerCount: number) =>
      Math.ceil(playerCount / PLAYERS_PER_GAME),
    findInvalidField: ({ maxPlayers }: Setup) =>
      PLAYER_COUNTS.some((count) => count === maxPlayers) ? undefined : 'maxPlayers',
    findStartRefusal: (_setup: Setup, entries: Entries) => {
      const missingCount = countMissingPlayers(entries.length);
      if (missingCount === 0) return undefined;
      return { code: 'tournament_players_missing', details: { missingCount } } as const;
    },
  },
  teams: {
    fixedSettings: { roundCount: 1 },
    getTeamSize: ({ teamSize }: Capacity) => teamSize,
    countSimultaneousGames: (setup: Setup, playerCount: number) =>
      countFirstGames(setup, playerCount / setup.teamSize),
    findInvalidField: (setup: Setup) => {
      const teamCount = setup.maxPlayers / setup.teamSize;
      const isInRange = teamCount >= TEAM_LIMITS.minCount && teamCount <= TEAM_LIMITS.maxCount;
      if (!isInRange || !Number.isInteger(teamCount)) return 'maxPlayers';
      const validSettings = fitDrawSettings(setup, teamCount);
      return (['groupCount', 'qualifiersPerGroup', 'hasThirdPlaceGame'] as const).find(
        (field) => setup[field] !== validSettings[field],
      );
    },
    findStartRefusal: (setup: Setup, entries: Entries) => {
      const teams = groupByTeam(entries);
      const missingCount = countMissingTeams(setup, teams.length);
      const code =
        teams.length < TEAM_LIMITS.minCount
          ? 'tournament_teams_missing'
          : 'tournament_groups_too_small';
      if (missingCount > 0) return { code, details: { missingCount } } as const;
      const details = { missingCount: teams.length * setup.teamSize - entries.length };
      if (details.missingCount === 0) return undefined;
      return { code: 'tournament_partners_missing', details } as const;
    },
  },
} satisfies Record<FormatKind, unknown>;

export function getFormatKind({ format }: { format: TournamentFormat }): FormatKind {
  return FORMAT_RULES[format].kind;
}

/** Returns the settings that the format does not leave to the organiser. */
export function getFixedSettings(setup: { format: TournamentFormat }): { roundCount?: number } {
  return KIND_RULES[getFormatKind(setup)].fixedSettings;
}

/** Returns how many players share a spot. */
export function getTeamSize(capacity: Capacity): number {
  return KIND_RULES[getFormatKind(capacity)].getTeamSize(capacity);
}

export function countSpots(capacity: Capacity): number {
  return capacity.maxPlayers / getTeamSize(capacity);
}

export function hasFreeSpot(tournament: Capacity & { entries: Entries }): boolean {
  return countTeams(tournament.entries) < countSpots(tournament);
}

function countSimultaneousGames(setup: Setup, playerCount: number): number {
  return KIND_RULES[getFormatKind(setup)].countSimultaneousGames(setup, playerCount);
}

/** Returns how many courts a full tournament can use, within the limit for a player. */
export function countUsableCourts(setup: Setup): number {
  return Math.min(countSimultaneousGames(setup, setup.maxPlayers), TOURNAMENT_LIMITS.courtCount);
}

/** Returns how many courts a running tournament must keep in play. */
export function countRequiredCourts({ format }: Capacity, entries: Entries): number {
  return FORMAT_RULES[format].needsCourtPerGame ? entries.length / PLAYERS_PER_GAME : 1;
}

/** Returns how many players of a full tournament sit out each round. */
export function countByes({ format, maxPlayers }: Capacity, courtCount: number): number {
  if (!FORMAT_RULES[format].allowsByes) return 0;
  return Math.max(0, maxPlayers - courtCount * PLAYERS_PER_GAME);
}

/** Returns the error code and details with which a start with `entries` is refused, if any. */
export function findStartRefusal(setup: Setup, entries: Entries) {
  return KIND_RULES[getFormatKind(setup)].findStartRefusal(setup, entries);
}

/** Returns the last of `courts`, which a start with `entries` leaves empty. */
export function listUnusedCourts<Court>(setup: Setup, courts: readonly Court[], entries: Entries) {
  if (findStartRefusal(setup, entries)) return [];
  return courts.slice(countSimultaneousGames(setup, entries.length));
}

/** Returns the error code and details of the first rule that `setup` breaks. */
export function findSetupViolation(
  setup: Setup & { courtCount: number; durationMinutes: number },
  isManager: boolean,
) {
  const field = KIND_RULES[getFormatKind(setup)].findInvalidField(setup);
  if (field) return { code: 'validation_failed', details: { field } } as const;
  const courtCount = countUsableCourts(setup);
  const courtDetails = { field: 'courtIds', courtCount };
  if (setup.courtCount < courtCount && FORMAT_RULES[setup.format].needsCourtPerGame)
    return { code: 'tournament_needs_more_courts', details: courtDetails } as const;
  if (setup.courtCount > courtCount && !isManager)
    return { code: 'tournament_too_many_courts', details: courtDetails } as const;
  const maxMinutes = getMaxDurationMinutes(isManager);
  return setup.durationMinutes > maxMinutes
    ? ({ code: 'tournament_too_long', details: { field: 'durationMinutes', maxMinutes } } as const)
    : undefined;
}
