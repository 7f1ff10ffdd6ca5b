import { countBracketByes, createBracket, rankQualifiers } from './bracket.ts';
import { dealGroups } from './seeding.ts';
import { createSource, type DrawnGame } from './teamGames.ts';
import { countBracketTeams, type TeamSettings } from './teamSettings.ts';

/** The circle method: the first team stays, and the others rotate. With an odd count, one rests. */
function createRoundRobin(sources: readonly string[]) {
  const circle = sources.length % 2 === 0 ? sources : [undefined, ...sources];
  const [fixedSource, ...others] = circle;
  return others.flatMap((_, roundIndex) => {
    const splitIndex = others.length - roundIndex;
    const lineup = [fixedSource, ...others.slice(splitIndex), ...others.slice(0, splitIndex)];
    return lineup.slice(0, lineup.length / 2).flatMap((sourceA, index) => {
      const sourceB = lineup.at(-1 - index);
      return sourceA && sourceB ? { roundIndex, sourceA, sourceB } : [];
    });
  });
}

/** Byes are decided across the groups. Without any, each group's teams have fixed positions. */
function listQualifierSources(settings: TeamSettings, teamCount: number): string[] {
  const { groupCount, qualifiersPerGroup } = settings;
  const qualifierCount = countBracketTeams(settings, teamCount);
  if (countBracketByes(qualifierCount) > 0)
    return Array.from({ length: qualifierCount }, (_, index) =>
      createSource('qualifier', index + 1),
    );
  const [winners = [], runnersUp = []] = (['first', 'second'] as const)
    .slice(0, qualifiersPerGroup)
    .map((kind) => Array.from({ length: groupCount }, (_, groupIndex) => ({ kind, groupIndex })));
  return rankQualifiers(winners, runnersUp).map(({ kind, groupIndex }) =>
    createSource(kind, groupIndex),
  );
}

/** Returns every game of a tournament in draw order. `settings` must be valid for `teamCount`. */
export function createDraw(settings: TeamSettings, teamCount: number): DrawnGame[] {
  const { groupCount, hasThirdPlaceGame } = settings;
  const seeds = Array.from({ length: teamCount }, (_, index) => createSource('seed', index + 1));
  const groupGames = dealGroups(seeds, groupCount)
    .flatMap(createRoundRobin)
    .sort((first, second) => first.roundIndex - second.roundIndex)
    .map(({ sourceA, sourceB }) => ({ stage: 'group' as const, sourceA, sourceB }));
  const sources = groupCount === 0 ? seeds : listQualifierSources(settings, teamCount);
  const firstGameIndex = groupGames.length;
  return [...groupGames, ...createBracket(sources, { firstGameIndex, hasThirdPlaceGame })];
}
