import { PLAYERS_PER_GAME } from './games.ts';

export const TOURNAMENT_FORMATS = ['americano', 'mexicano', 'king_of_hill'] as const;
export type TournamentFormat = (typeof TOURNAMENT_FORMATS)[number];

export const TOURNAMENT_STATUSES = ['open', 'running', 'finished', 'cancelled'] as const;
export type TournamentStatus = (typeof TOURNAMENT_STATUSES)[number];

export const PLAYER_COUNTS = [8, 12, 16, 20, 24] as const;

export const TOURNAMENT_LIMITS = {
  points: 99,
  roundCount: 40,
  waitlistLength: 100,
  durationMinutes: 240,
  managerDurationMinutes: 720,
} as const;

const MINUTES_PER_POINT = 0.5;
const CHANGEOVER_MINUTES = 3;

type Setup = Readonly<{ format: TournamentFormat; maxPlayers: number; durationMinutes: number }>;

export function isActive({ status }: { status: TournamentStatus }): boolean {
  return status === 'open' || status === 'running';
}

/** Whether its time has ended without a start. It then takes no entries, but its organiser can still start it. */
export function hasExpired(
  { status, endsAt }: { status: TournamentStatus; endsAt: Date | string },
  now: Date,
): boolean {
  return status === 'open' && new Date(endsAt) <= now;
}

/** Returns how many of `playerCount` players do not fit on the courts. */
export function countByes(playerCount: number, courtCount: number): number {
  return Math.max(0, playerCount - courtCount * PLAYERS_PER_GAME);
}

/** Returns the last of `courts`, which `playerCount` players leave empty. */
export function listUnusedCourts<Court>(courts: readonly Court[], playerCount: number): Court[] {
  return courts.slice(Math.ceil(playerCount / PLAYERS_PER_GAME));
}

/** King of the Hill derives each court from the previous round, so everyone plays every round. */
export function allowsByes(format: TournamentFormat): boolean {
  return format !== 'king_of_hill';
}

export function getMaxDurationMinutes(isManager: boolean): number {
  return isManager ? TOURNAMENT_LIMITS.managerDurationMinutes : TOURNAMENT_LIMITS.durationMinutes;
}

/** Returns the error code and details of the first rule that `setup` breaks. */
export function findSetupViolation(setup: Setup & { courtCount: number }, isManager: boolean) {
  const courtCount = setup.maxPlayers / PLAYERS_PER_GAME;
  const courtDetails = { field: 'courtIds', courtCount };
  if (setup.courtCount < courtCount && !allowsByes(setup.format))
    return { code: 'tournament_needs_more_courts', details: courtDetails } as const;
  if (setup.courtCount > courtCount && !isManager)
    return { code: 'tournament_too_many_courts', details: courtDetails } as const;
  const maxMinutes = getMaxDurationMinutes(isManager);
  return setup.durationMinutes > maxMinutes
    ? ({ code: 'tournament_too_long', details: { field: 'durationMinutes', maxMinutes } } as const)
    : undefined;
}

/** Returns how many more entries a start needs: at least 8, and a multiple of 4. */
export function countMissingPlayers(entryCount: number): number {
  return (
    (PLAYER_COUNTS.find((playerCount) => playerCount >= entryCount) ?? entryCount) - entryCount
  );
}

/** Returns the rounds that fit the duration. An Americano stops before partners must repeat. */
export function suggestRoundCount(setup: Setup & { pointsPerGame: number }): number {
  const roundMinutes = setup.pointsPerGame * MINUTES_PER_POINT + CHANGEOVER_MINUTES;
  const maxRoundCount =
    setup.format === 'americano' ? setup.maxPlayers - 1 : TOURNAMENT_LIMITS.roundCount;
  return Math.max(1, Math.min(Math.floor(setup.durationMinutes / roundMinutes), maxRoundCount));
}
