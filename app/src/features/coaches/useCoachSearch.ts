import type { ClubSummary } from '@padel/core/contract/clubs.ts';
import type { CoachListItem } from '@padel/core/contract/coachViews.ts';
import type { RouteQueryInput } from '@padel/core/contract/types.ts';
import { LIMITS } from '@padel/core/limits.ts';
import { useCity, useSport } from '../../api/account';
import { type ListQuery, type Page, useApiList } from '../../api/useApiList';
import { refreshQueries } from '../../api/useApiQuery';
import { useClubSearch } from '../../components/useClubSearch';
import type { ScreenProps } from '../../screenPaths/screenParams';

/** `clubs` is sorted by distance. */
export type ListedCoach = CoachListItem & {
  clubs: ClubSummary[];
  /** Shared by neighbours in the list, so that the cards in view make one request. */
  freeTimeQuery: RouteQueryInput<'GET /coaches/free-times'>;
};

/** Lists the coaches of the selected city and sport, by their nearest club or by price. */
export function useCoachSearch({ clubId, sort }: ScreenProps<'Coaches'>) {
  const city = useCity();
  const sport = useSport();
  const clubQuery = useClubSearch({});
  const coachQuery = useApiList(
    'GET /coaches',
    city ? { query: { cityId: city.id, sport, limit: LIMITS.pageSize } } : null,
    { shouldLoadAll: true },
  );
  const coaches = coachQuery.data?.items ?? [];
  const clubs = (clubQuery.data?.items ?? []).filter(({ id }) =>
    coaches.some(({ clubIds }) => clubIds.includes(id)),
  );
  // A club of another city or sport no longer filters.
  const selectedClub = clubs.find(({ id }) => id === clubId);
  const shownClubs = selectedClub ? [selectedClub] : clubs;

  const coachesByDistance = new Set(
    shownClubs.flatMap(({ id }) => coaches.filter(({ clubIds }) => clubIds.includes(id))),
  );
  const sortedCoaches = [...coachesByDistance];
  if (sort === 'price')
    sortedCoaches.sort((first, second) => first.minPriceTetri - second.minPriceTetri);
  const items = sortedCoaches.map((coach, index) => {
    const batchStart = index - (index % LIMITS.coachesPerFreeTimeQuery);
    const batch = sortedCoaches.slice(batchStart, batchStart + LIMITS.coachesPerFreeTimeQuery);
    return {
      ...coach,
      clubs: shownClubs.filter(({ id }) => coach.clubIds.includes(id)),
      freeTimeQuery: {
        coachIds: batch.map(({ id }) => id).join(),
        sport,
        clubId: selectedClub?.id,
      },
    };
  });

  const query: ListQuery<Page<ListedCoach>> = {
    ...coachQuery,
    data: coachQuery.data && clubQuery.data && { items, nextCursor: null },
    error: coachQuery.error ?? clubQuery.error,
    refetchData: refreshQueries,
  };
  return { query, clubs, selectedClub };
}
