import { buildTimestamp } from '@padel/core/domain/dates.ts';
import { getOpeningIntervals, listGridMinutes } from '@padel/core/domain/openingHours.ts';
import { useApiQuery } from '../../api/useApiQuery';
import { useNow } from '../../state/serverTime';

export type VenueValues = {
  clubId: string | undefined;
  date: string;
  startMinute: number;
  durationMinutes: number;
};

/** Offered at a club that has published no opening hours. */
const FALLBACK_HOURS = [{ start: 360, end: 1560 }];

/** Returns the start times that remain at the chosen club and date, and `span` if one is chosen. */
export function useVenueDraft({ clubId, date, startMinute, durationMinutes }: VenueValues) {
  const nowMs = useNow();
  const club = useApiQuery('GET /clubs/:clubId', clubId ? { params: { clubId } } : null).data;
  if (!club) return undefined;
  const toTimestamp = (minute: number) => buildTimestamp(date, minute, club.utcOffsetMinutes);
  const hasHours = club.weeklyHours.some((intervals) => intervals.length > 0);
  const startMinutes = (hasHours ? getOpeningIntervals(club, date) : FALLBACK_HOURS)
    .flatMap(listGridMinutes)
    .filter((minute) => Date.parse(toTimestamp(minute)) > nowMs);
  return {
    startMinutes,
    span: startMinutes.includes(startMinute)
      ? { startsAt: toTimestamp(startMinute), endsAt: toTimestamp(startMinute + durationMinutes) }
      : undefined,
  };
}
