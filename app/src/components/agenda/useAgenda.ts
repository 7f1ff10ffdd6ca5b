import type { AgendaItem } from '@padel/core/contract/agenda.ts';
import type { Channel } from '@padel/core/contract/live.ts';
import { hasItemEnded } from '@padel/core/domain/agenda.ts';
import { useApiList } from '../../api/useApiList';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { useNow } from '../../state/serverTime';
import { useUserId } from '../../state/session';

export type AgendaSummary = Readonly<{
  nextItem: AgendaItem | undefined;
  pendingCount: number;
}>;

/** Reads everything ahead of the user. `data` stays undefined without a session. */
export function useAgenda() {
  const now = new Date(useNow(60_000));
  const query = useApiList('GET /me/agenda', useUserId() ? {} : null, { shouldLoadAll: true });
  const agenda = query.data;
  const items = agenda?.items.filter((item) => !hasItemEnded(item, now)) ?? [];
  return { ...query, data: agenda && { ...agenda, items } };
}

/** Returns `undefined` until the device has an agenda, or has failed to load one. */
export function useAgendaSummary(): AgendaSummary | undefined {
  const { data, error } = useAgenda();
  if (useUserId() && !data && !error) return undefined;
  return {
    nextItem: data?.items.find(isSecured),
    pendingCount: Object.values(data?.pendingActions ?? {}).flat().length,
  };
}

/** False for an unfinished checkout, an unanswered request and a place on a waitlist. */
export function isSecured({ status, role }: AgendaItem): boolean {
  return status === 'confirmed' && role !== 'waitlisted';
}

function findItemChannel({ kind, id, classId }: AgendaItem): Channel | undefined {
  if (classId) return `class:${classId}`;
  return kind === 'tournament' ? `tournament:${id}` : undefined;
}

/** Refetches the agenda when others join or leave `item`, where the account's channel does not report that. */
export function useItemUpdates(item: AgendaItem | undefined): void {
  const channel = item && findItemChannel(item);
  useApiList('GET /me/agenda', channel ? {} : null, { shouldLoadAll: true, channel });
}

export function useItemOpener(): (item: AgendaItem) => void {
  const navigation = useAppNavigation();
  return ({ kind, id, role }) =>
    ({
      booking: () => navigation.navigate('Booking', { bookingId: id }),
      lesson: () =>
        navigation.navigate(role === 'coach' ? 'TaughtLesson' : 'Lesson', { lessonId: id }),
      class: () => navigation.navigate('Class', { classId: id }),
      enrollment: () => navigation.navigate('Enrollment', { enrollmentId: id }),
      match: () => navigation.navigate('Match', { matchId: id }),
      tournament: () => navigation.navigate('Tournament', { tournamentId: id }),
    })[kind]();
}
