import type { RouteQueryInput } from '@padel/core/contract/types.ts';
import { useCity, useSport } from '../api/account';
import { useApiList } from '../api/useApiList';

export type ClassFilter = Pick<RouteQueryInput<'GET /classes'>, 'period' | 'clubId' | 'coachId'>;

const CLASSES_PER_PAGE = 20;

/** Lists the coming classes of a club or a coach, or else those of the selected city and sport. */
export function useClasses(filter: ClassFilter) {
  const city = useCity();
  const sport = useSport();
  const scope = filter.clubId || filter.coachId ? {} : city && { cityId: city.id, sport };
  return useApiList(
    'GET /classes',
    scope ? { query: { ...filter, ...scope, limit: CLASSES_PER_PAGE } } : null,
  );
}
