export const TOURNAMENT_FORMATS = [
  'americano',
  'mexicano',
  'king_of_hill',
  'groups_knockout',
] as const;
export type TournamentFormat = (typeof TOURNAMENT_FORMATS)[number];

export const TOURNAMENT_STATUSES = ['open', 'running', 'finished', 'cancelled'] as const;
export type TournamentStatus = (typeof TOURNAMENT_STATUSES)[number];

export const PLAYER_COUNTS = [8, 12, 16, 20, 24] as const;

export const TOURNAMENT_LIMITS = {
  points: 99,
  roundCount: 40,
  courtCount: 6,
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

export function getMaxDurationMinutes(isManager: boolean): number {
  return isManager ? TOURNAMENT_LIMITS.managerDurationMinutes : TOURNAMENT_LIMITS.durationMinutes;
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
