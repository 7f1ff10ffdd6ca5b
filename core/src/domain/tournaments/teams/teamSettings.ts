export const GAME_LENGTHS = ['points', 'one_set', 'best_of_three'] as const;
export type GameLength = (typeof GAME_LENGTHS)[number];

export const TEAM_LIMITS = { minCount: 4, maxCount: 32, minGroupSize: 3, maxGroupSize: 8 } as const;

/** The settings of `groups_knockout`. The other formats ignore them. */
export type TeamSettings = Readonly<{
  teamSize: number;
  /** 0 for a straight knockout. */
  groupCount: number;
  qualifiersPerGroup: number;
  hasThirdPlaceGame: boolean;
  gameLength: GameLength;
}>;

export const DEFAULT_TEAM_SETTINGS: TeamSettings = {
  teamSize: 2,
  groupCount: 0,
  qualifiersPerGroup: 2,
  hasThirdPlaceGame: false,
  gameLength: 'points',
};

export function listGroupCounts(teamCount: number): number[] {
  const minCount = Math.ceil(teamCount / TEAM_LIMITS.maxGroupSize);
  const maxCount = Math.floor(teamCount / TEAM_LIMITS.minGroupSize);
  return [0, ...Array.from({ length: maxCount - minCount + 1 }, (_, index) => minCount + index)];
}

/** Returns the valid values of `qualifiersPerGroup`, for a `groupCount` of at least 1. */
export function listQualifierCounts(groupCount: number): number[] {
  return groupCount === 1 ? [0, 2] : [1, 2];
}

export function countBracketTeams(settings: TeamSettings, teamCount: number): number {
  return settings.groupCount === 0 ? teamCount : settings.groupCount * settings.qualifiersPerGroup;
}

export function hasTwoSemiFinals(settings: TeamSettings, teamCount: number): boolean {
  return countBracketTeams(settings, teamCount) >= 4;
}

export function countMissingTeams({ groupCount }: TeamSettings, teamCount: number): number {
  const minCount = Math.max(TEAM_LIMITS.minCount, groupCount * TEAM_LIMITS.minGroupSize);
  return Math.max(0, minCount - teamCount);
}

/** Returns the settings that depend on `teamCount`, each with its nearest valid value. */
export function fitDrawSettings(settings: TeamSettings, teamCount: number) {
  const groupCounts = listGroupCounts(teamCount);
  const groupCount =
    groupCounts.find((count) => count >= settings.groupCount) ?? Math.max(...groupCounts);
  const isQualifierCountValid =
    groupCount === 0 || listQualifierCounts(groupCount).includes(settings.qualifiersPerGroup);
  const qualifiersPerGroup = isQualifierCountValid ? settings.qualifiersPerGroup : 2;
  const hasThirdPlaceGame =
    settings.hasThirdPlaceGame &&
    hasTwoSemiFinals({ ...settings, groupCount, qualifiersPerGroup }, teamCount);
  return { groupCount, qualifiersPerGroup, hasThirdPlaceGame };
}
