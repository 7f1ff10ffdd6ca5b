import type { Order } from '@padel/core/contract/orderViews.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { findCachedItem } from '../../api/useApiList';
import { useApiQuery } from '../../api/useApiQuery';
import { ShareButton } from '../../components/ShareButton';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { useNow } from '../../state/serverTime';
import { Button } from '../../ui/Button';
import { LoadBoundary } from '../../ui/feedback/LoadBoundary';
import { Notice } from '../../ui/feedback/Notice';
import { Screen } from '../../ui/layout/Screen';
import { CancelOrderSection } from '../orders/CancelOrderSection';
import { HoldFooter } from '../orders/HoldFooter';
import { OrderCard } from '../orders/OrderCard';
import { OrderHeader } from '../orders/OrderHeader';
import { OrderPlaceholderScreen } from '../orders/OrderPlaceholderScreen';
import { getDisplayedStatus } from '../orders/orderStatus';
import { useOrderWithSubject } from '../orders/usePolledOrder';
import { BookingActions } from './BookingActions';
import { BookingCover } from './BookingCover';
import { BookingTicket } from './BookingTicket';
import { matchChunk } from './matchChunk';

const BookingMatchFooter = matchChunk.getComponent('BookingMatchFooter');
const BookingMatchSection = matchChunk.getComponent('BookingMatchSection');

function CancelBookingSection({
  order,
  tournamentId,
}: {
  order: Order;
  tournamentId: string | null;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!tournamentId) return <CancelOrderSection order={order} />;

  const { feeTetri } = order.cancellationOutcomes.late;
  const feeText = feeTetri > 0 ? ` ${t('orders.lateFee', { feeTetri })}` : '';
  return (
    <Notice message={t('errors.booking_in_tournament') + feeText}>
      <Button
        label={t('tournaments.openPage')}
        onPress={() => navigation.navigate('Tournament', { tournamentId })}
      />
    </Notice>
  );
}

export function BookingScreen({ bookingId }: ScreenProps<'Booking'>) {
  const { t } = useTranslation();
  const nowMs = useNow();
  const bookingQuery = useApiQuery('GET /bookings/:bookingId', { params: { bookingId } });
  const query = useOrderWithSubject(bookingId, bookingQuery);
  if (!query.data) {
    const listItem = findCachedItem('GET /me/agenda', bookingId);
    return <OrderPlaceholderScreen kind="booking" query={query} listItem={listItem} />;
  }

  const { order, subject: booking } = query.data;
  const { status, startsAt, endsAt } = order;
  const venue = joinDetails(booking.club.name, booking.court.name);
  const isConfirmed = getDisplayedStatus(order) === 'confirmed';
  const isUpcoming = Date.parse(startsAt) > nowMs;
  const canHaveMatch = (isConfirmed || status === 'completed') && !booking.tournamentId;

  function renderFooter() {
    if (status === 'held') return <HoldFooter order={order} />;
    if (!canHaveMatch || !isUpcoming) return null;
    return (
      <LoadBoundary
        placeholder={
          <Button
            variant="primary"
            isPending
            label={t('common.loading')}
            onPress={matchChunk.loadModule}
          />
        }
        renderFailure={(_, retryLoad) => <Button label={t('common.retry')} onPress={retryLoad} />}
      >
        <BookingMatchFooter booking={booking} />
      </LoadBoundary>
    );
  }
  return (
    <Screen
      scrollKey={[status, booking.startsAt, booking.endsAt, booking.court.id].join()}
      title={t('bookings.title')}
      actions={
        status === 'confirmed' && (
          <ShareButton
            text={t('bookings.shareText', { venue, startsAt, endsAt })}
            path={`/clubs/${booking.club.id}?section=info`}
          />
        )
      }
      cover={isConfirmed && <BookingCover order={order} />}
      footer={renderFooter()}
    >
      {isConfirmed ? (
        <BookingTicket booking={booking} order={order} />
      ) : (
        <>
          <OrderHeader
            order={order}
            venue={joinDetails(venue, t(`sports.${booking.court.sport}`))}
          />
          <OrderCard order={order} />
        </>
      )}
      {canHaveMatch && (
        <LoadBoundary renderFailure={() => null}>
          <BookingMatchSection booking={booking} isUpcoming={isUpcoming} />
        </LoadBoundary>
      )}
      {status !== 'held' && <BookingActions booking={{ ...booking, status }} />}
      {(status === 'held' || status === 'confirmed') && (
        <CancelBookingSection order={order} tournamentId={booking.tournamentId} />
      )}
    </Screen>
  );
}
