import type { City } from '@padel/core/contract/system.ts';
import { formatAtOffset, getWallDate } from '@padel/core/domain/dates.ts';
import { findEveningDate } from '@padel/core/domain/openingHours.ts';
import { resolveViewedCity } from '@padel/core/domain/viewedCity.ts';
import type { Sport } from '@padel/core/enums.ts';
import { usePreferences } from '../state/preferences';
import { useNow } from '../state/serverTime';
import { useUserId } from '../state/session';
import { useApiQuery } from './useApiQuery';

/** Georgia's offset, used until the first configuration has loaded. */
const DEFAULT_UTC_OFFSET_MINUTES = 240;

export function useConfig() {
  return useApiQuery('GET /config', {}, { isShared: true });
}

/** `data` stays undefined without a session. */
export function useMe() {
  return useApiQuery('GET /me', useUserId() ? {} : null, { isShared: true });
}

/** Returns the city whose clubs, matches and coaches the lists show, and whether it replaces an inactive one. */
export function useViewedCity() {
  const cityIds = { viewedCityId: usePreferences().cityId, homeCityId: useMe().data?.cityId };
  return resolveViewedCity(useConfig().data?.cities ?? [], cityIds);
}

export function useCity(): City | undefined {
  return useViewedCity().city;
}

/** Returns the sport that the lists show. */
export function useSport(): Sport {
  const mainSport = useMe().data?.mainSport;
  return usePreferences().sport ?? mainSport ?? 'padel';
}

function useCityTimestamp(): string {
  const utcOffsetMinutes = useCity()?.utcOffsetMinutes ?? DEFAULT_UTC_OFFSET_MINUTES;
  return formatAtOffset(new Date(useNow(60_000)), utcOffsetMinutes);
}

/** Returns today's date in the selected city, whatever the device's clock and time zone. */
export function useToday(): string {
  return getWallDate(useCityTimestamp());
}

/** Returns the first date that a picker offers: yesterday, while its night can still go on. */
export function useEarliestDate(): string {
  const timestamp = useCityTimestamp();
  return findEveningDate(timestamp) ?? getWallDate(timestamp);
}
