import type { Lineup } from '@padel/core/contract/matchViews.ts';
import { countDaysBetween, getWallDate } from '@padel/core/domain/dates.ts';
import type { Sport } from '@padel/core/enums.ts';
import { useApiQuery } from '../../../api/useApiQuery';

const WEEKLY_INTERVALS_DAYS = [7, 14, 21];

/** Returns the player's recent group on the weekday of `startsAt`, or else their latest one. */
export function useUsualLineup(sport: Sport, startsAt: string): Lineup | undefined {
  const lineups = useApiQuery('GET /me/lineups', { query: { sport } }).data?.items ?? [];
  const earlierLineups = lineups.filter((lineup) => lineup.startsAt !== startsAt);
  const isWeekly = (lineup: Lineup) =>
    WEEKLY_INTERVALS_DAYS.includes(
      countDaysBetween(getWallDate(lineup.startsAt), getWallDate(startsAt)),
    );
  return earlierLineups.find(isWeekly) ?? earlierLineups[0];
}
