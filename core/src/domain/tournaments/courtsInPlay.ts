export type TournamentCourts = Readonly<{
  courtIds: readonly string[];
  pausedCourtIds?: readonly string[];
}>;

/** Returns the courts that get games, from the top court down. */
export function listCourtsInPlay({ courtIds, pausedCourtIds = [] }: TournamentCourts): string[] {
  return courtIds.filter((courtId) => !pausedCourtIds.includes(courtId));
}
