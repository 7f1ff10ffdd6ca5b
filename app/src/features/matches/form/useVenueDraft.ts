import { buildTimestamp } from '@padel/core/domain/dates.ts';
import { listOpenStarts } from '@padel/core/domain/openingHours.ts';
import { useApiQuery } from '../../../api/useApiQuery';
import { useNow } from '../../../state/serverTime';

export type VenueValues = {
  clubId: string | undefined;
  date: string;
  startMinute: number;
  durationMinutes: number;
};

/** Returns the start times that remain at the chosen club and date, and `span` if one is chosen. */
export function useVenueDraft({ clubId, date, startMinute, durationMinutes }: VenueValues) {
  const nowMs = useNow();
  const club = useApiQuery('GET /clubs/:clubId', clubId ? { params: { clubId } } : null).data;
  if (!club) return undefined;
  const toTimestamp = (minute: number) => buildTimestamp(date, minute, club.utcOffsetMinutes);
  const startMinutes = listOpenStarts(club, date, durationMinutes).filter(
    (minute) => Date.parse(toTimestamp(minute)) > nowMs,
  );
  return {
    startMinutes,
    span: startMinutes.includes(startMinute)
      ? { startsAt: toTimestamp(startMinute), endsAt: toTimestamp(startMinute + durationMinutes) }
      : undefined,
  };
}
