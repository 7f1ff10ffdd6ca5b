import type { Agenda, AgendaItem, UnpaidShare } from '@padel/core/contract/agenda.ts';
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

/** A share can be paid only until its match ends. */
function removeEndedItems({ pendingActions, ...agenda }: Agenda, now: Date): Agenda {
  const items = agenda.items.filter((item) => !hasItemEnded(item, now));
  const isListed = ({ matchId }: UnpaidShare) => items.some(({ id }) => id === matchId);
  return {
    ...agenda,
    items,
    pendingActions: pendingActions && {
      ...pendingActions,
      shares: pendingActions.shares.filter(isListed),
    },
  };
}

/** Reads every upcoming item. `data` stays undefined without a session. */
export function useAgenda() {
  const now = new Date(useNow(60_000));
  const query = useApiList('GET /me/agenda', useUserId() ? {} : null, { shouldLoadAll: true });
  return { ...query, data: query.data && removeEndedItems(query.data, now) };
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

/** False for an unfinished checkout, an unanswered request and a waitlisted entry. */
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
  useApiList('GET /me/agenda', channel ? {} : null, {
    shouldLoadAll: true,
    channels: channel && [channel],
  });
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
