type Member = Readonly<{ teamId: string }>;

/** Returns the teams in the order of `entries`. Outside a format for pairs, each entry is its own team. */
export function groupByTeam<Entry extends Member>(entries: readonly Entry[]) {
  const membersByTeam = new Map<string, Entry[]>();
  for (const entry of entries)
    membersByTeam.set(entry.teamId, [...(membersByTeam.get(entry.teamId) ?? []), entry]);
  return Array.from(membersByTeam, ([id, members]) => ({ id, members }));
}

export function countTeams(entries: readonly Member[]): number {
  return new Set(entries.map(({ teamId }) => teamId)).size;
}

type RatedMember = Member & Readonly<{ ratingMilli?: number | null }>;

/** A guest has no rating and does not count. */
function computeMeanRating(members: readonly RatedMember[]): number {
  const ratings = members.flatMap(({ ratingMilli }) => ratingMilli ?? []);
  return ratings.reduce((sum, ratingMilli) => sum + ratingMilli, 0) / Math.max(1, ratings.length);
}

/**
 * Returns the team ids from the first seed to the last: by mean rating, then in the order of
 * `entries`. The teams of `arrangedIds` keep that order among the positions that they take.
 */
export function orderTeams(
  entries: readonly RatedMember[],
  arrangedIds: readonly string[],
): string[] {
  const teamIds = groupByTeam(entries)
    .map(({ id, members }) => ({ id, meanRating: computeMeanRating(members) }))
    .sort((first, second) => second.meanRating - first.meanRating)
    .map(({ id }) => id);
  const queue = arrangedIds.filter((id) => teamIds.includes(id));
  return teamIds.map((id) => (arrangedIds.includes(id) ? (queue.shift() ?? id) : id));
}

/** Seeds are dealt in snake order: with 3 groups, 1 to 6 go to A, B, C, C, B, A. */
export function getGroupIndex(seed: number, groupCount: number): number {
  const offset = (seed - 1) % (2 * groupCount);
  return offset < groupCount ? offset : 2 * groupCount - 1 - offset;
}

/** Returns the items of each group. `teams` is in seed order. */
export function dealGroups<Team>(teams: readonly Team[], groupCount: number): Team[][] {
  return Array.from({ length: groupCount }, (_, groupIndex) =>
    teams.filter((_team, index) => getGroupIndex(index + 1, groupCount) === groupIndex),
  );
}
