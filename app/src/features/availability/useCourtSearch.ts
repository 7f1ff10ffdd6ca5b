import { parseCourtSearch } from '@padel/core/domain/courtSearch.ts';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useParamsUpdater } from '../../screenPaths/useAppNavigation';
import { updatePreferences, usePreferences } from '../../state/preferences';

export type SearchParams = ScreenProps<'Courts'>;

const NO_FILTERS = { from: undefined, to: undefined, duration: undefined, indoor: undefined };

/** The device stores the filters, so all screens share them. A link's filters apply until one is changed. */
export function useCourtSearch(params: SearchParams) {
  const updateParams = useParamsUpdater<SearchParams>();
  const storedFilters = usePreferences().courtFilters ?? NO_FILTERS;
  const {
    from = storedFilters.from,
    to = storedFilters.to,
    duration = storedFilters.duration,
    indoor = storedFilters.indoor,
  } = params;
  const filters = { from, to, duration, indoor };

  /** `change` has either filters or other params. */
  function changeSearch(change: SearchParams) {
    const hasFilters = Object.keys(change).some((name) => name in filters);
    if (hasFilters) updatePreferences({ courtFilters: { ...filters, ...change } });
    updateParams(hasFilters ? NO_FILTERS : change);
  }
  return { search: parseCourtSearch({ ...params, ...filters }), changeSearch };
}
