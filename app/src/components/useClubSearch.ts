import type { ClubSearchItem } from '@padel/core/contract/availability.ts';
import type { CourtSearch } from '@padel/core/domain/courtSearch.ts';
import { MINUTE_MS } from '@padel/core/domain/dates.ts';
import { LIMITS } from '@padel/core/limits.ts';
import { useCity, useConfig, useSport } from '../api/account';
import { useApiList } from '../api/useApiList';
import { useDistances } from '../state/location';
import { usePreferences } from '../state/preferences';

/** Runs `search` in the selected city. The device sorts the result, since only it knows the distances. */
export function useClubSearch({
  date,
  window,
  durationMinutes,
  isIndoorOnly,
  sortOrder = 'distance',
}: Partial<CourtSearch>) {
  const city = useCity();
  const sport = useSport();
  const storedCityId = usePreferences().cityId;
  // The server's default is not named, so that the first search need not wait for the configuration.
  const isDefaultCity = city === useConfig().data?.cities[0] && !storedCityId;
  const cityId = isDefaultCity ? undefined : (city?.id ?? storedCityId);
  const { getDistanceMeters } = useDistances();
  const query = useApiList(
    'GET /clubs',
    {
      query: {
        cityId,
        sport,
        date,
        durationMinutes,
        fromMinute: window?.start,
        toMinute: window?.end,
        isIndoor: isIndoorOnly || undefined,
        slotOrder: sortOrder === 'price' ? 'price' : undefined,
        limit: LIMITS.pageSize,
      },
    },
    { shouldLoadAll: true, refreshIntervalMs: MINUTE_MS },
  );

  function getSlotRank({ slots: [slot] }: ClubSearchItem): number {
    if (sortOrder === 'distance') return 0;
    if (!slot) return Number.MAX_SAFE_INTEGER;
    return sortOrder === 'price' ? slot.priceTetri : Date.parse(slot.startsAt);
  }
  const compareClubs = (first: ClubSearchItem, second: ClubSearchItem) =>
    Number(first.kind === 'external') - Number(second.kind === 'external') ||
    getSlotRank(first) - getSlotRank(second) ||
    (getDistanceMeters(first, city) ?? 0) - (getDistanceMeters(second, city) ?? 0);

  return {
    ...query,
    data: query.data && { ...query.data, items: [...query.data.items].sort(compareClubs) },
  };
}
