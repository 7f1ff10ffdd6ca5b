import type { Booking } from '@padel/core/contract/bookings.ts';
import { findMoveProblem } from '@padel/core/domain/bookingMoves.ts';
import { getBusinessMinute } from '@padel/core/domain/calendarDay.ts';
import { parseCourtSearch } from '@padel/core/domain/courtSearch.ts';
import { ACCOUNT_LIMITS } from '@padel/core/limits.ts';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestError, translateError } from '../../api/RequestError';
import { useApiQuery } from '../../api/useApiQuery';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { showToast } from '../../state/overlays';
import { useNow } from '../../state/serverTime';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/feedback/StateViews';
import { Stack } from '../../ui/layout/Layout';
import { PlaceholderScreen, Screen } from '../../ui/layout/Screen';
import { Heading } from '../../ui/Text';
import { ClubAvailability } from '../availability/ClubAvailability';
import type { SearchParams } from '../availability/useCourtSearch';
import { useOrderWithSubject } from '../orders/usePolledOrder';
import { CurrentSlotText, MoveSheet, type MoveTarget } from './MoveSheet';

/** `date` is the booking's business date. */
type MoveGridProps = { booking: Booking; date: string; onMoved: () => void };

function buildInitialSearch({ startsAt, durationMinutes }: Booking, date: string): SearchParams {
  const startMinute = getBusinessMinute(date, startsAt);
  return {
    date,
    from: String(startMinute),
    to: String(startMinute + durationMinutes),
    duration: String(durationMinutes),
  };
}

/** The club's grid for the booking's sport, which opens at its time and counts that time as free. */
function MoveGrid({ booking, date, onMoved }: MoveGridProps) {
  const [params, setParams] = useState(() => buildInitialSearch(booking, date));
  const [target, setTarget] = useState<MoveTarget>();
  const search = parseCourtSearch(params);
  const { durationMinutes } = search;
  const clubId = booking.club.id;
  const gridQuery = useApiQuery('GET /clubs/:clubId/availability', {
    params: { clubId },
    query: { date: search.date, durationMinutes, movedBookingId: booking.id },
  });
  const courts = gridQuery.data?.courts.filter(({ sport }) => sport === booking.court.sport) ?? [];

  function findTarget(courtId: string, startsAt: string): MoveTarget | undefined {
    const court = courts.find(({ id }) => id === courtId);
    const slot = court?.slots.find((candidate) => candidate.startsAt === startsAt);
    return court && slot && { ...slot, court, durationMinutes };
  }
  return (
    <>
      <Stack gap={2}>
        <Heading>{booking.club.name}</Heading>
        <CurrentSlotText booking={booking} />
      </Stack>
      <ClubAvailability
        clubId={clubId}
        search={search}
        gridQuery={{ ...gridQuery, data: gridQuery.data && { ...gridQuery.data, courts } }}
        onChange={(change) => setParams({ ...params, ...change })}
        onSelectSlot={({ courtId, startsAt }) => setTarget(findTarget(courtId, startsAt))}
      />
      {target && (
        <MoveSheet
          booking={booking}
          // The price follows the grid. A slot that has left it stays, with the server's refusal.
          target={findTarget(target.court.id, target.startsAt) ?? target}
          onMoved={onMoved}
          onClose={() => setTarget(undefined)}
        />
      )}
    </>
  );
}

export function MoveBookingScreen({ bookingId }: ScreenProps<'MoveBooking'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = new Date(useNow());
  const bookingQuery = useApiQuery('GET /bookings/:bookingId', { params: { bookingId } });
  const query = useOrderWithSubject(bookingId, bookingQuery);
  if (!query.data) return <PlaceholderScreen title={t('bookingMoves.title')} query={query} />;

  const { order, subject: booking } = query.data;
  const problem = findMoveProblem(booking, now);
  const openBooking = () => navigation.popTo('Booking', { bookingId });

  function finishMove() {
    showToast(t('bookingMoves.done'));
    openBooking();
  }
  return (
    <Screen title={t('bookingMoves.title')}>
      {problem ? (
        <EmptyState
          icon={CalendarX}
          title={translateError(
            new RequestError(problem, { limit: ACCOUNT_LIMITS.movesPerBooking }),
          )}
        >
          <Button label={t('bookingMoves.openBooking')} onPress={openBooking} />
        </EmptyState>
      ) : (
        <MoveGrid booking={booking} date={order.date} onMoved={finishMove} />
      )}
    </Screen>
  );
}
