import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { splitAmountDue } from '@padel/core/domain/billing/ledger.ts';
import { formatTimeRange, joinDetails } from '@padel/core/i18n/format.ts';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/useApiQuery';
import { store } from '../../state/store';
import { Badge } from '../../ui/Badge';
import { QueryView } from '../../ui/feedback/QueryView';
import { Section } from '../../ui/layout/Layout';
import { ListCard, ListRow } from '../../ui/layout/List';
import { Sheet } from '../../ui/overlays/Sheet';
import { checkoutOrderIdAtom } from '../payments/checkout';
import { OrderCard } from './OrderCard';
import { useOrderWithSubject, usePolledOrder } from './usePolledOrder';
import { useTournamentOrder } from './useTournamentOrder';

function OwnOrder({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  return (
    <Section title={t('payments.tournamentCourts')}>
      <QueryView query={usePolledOrder(orderId)} cardCount={1}>
        {(order) => <OrderCard order={order} />}
      </QueryView>
    </Section>
  );
}

function LinkedBookingOrder({ bookingId }: { bookingId: string }) {
  const bookingQuery = useApiQuery('GET /bookings/:bookingId', { params: { bookingId } });
  return (
    <QueryView query={useOrderWithSubject(bookingId, bookingQuery)} cardCount={1}>
      {({ order, subject: booking }) => (
        <Section title={joinDetails(booking.court.name, formatTimeRange(order))}>
          <OrderCard order={order} />
        </Section>
      )}
    </QueryView>
  );
}

/** What the organiser owes for all of a tournament's courts, with each order in a sheet. Others see nothing. */
export function TournamentOrders({ tournament }: { tournament: Tournament }) {
  const { t } = useTranslation();
  const { id, courtOrderIds, courtDueTetri } = tournament;
  const { overpaidTetri } = splitAmountDue(useTournamentOrder(tournament)?.dueTetri ?? 0);
  // On return from the bank, the sheet shows the payment's outcome.
  const [isOpen, setIsOpen] = useState(() => store.get(checkoutOrderIdAtom) === id);
  if (courtDueTetri === null || courtOrderIds.length === 0) return null;

  function closeSheet() {
    store.set(checkoutOrderIdAtom, null);
    setIsOpen(false);
  }
  return (
    <ListCard>
      <ListRow
        icon={Wallet}
        label={t('payments.courtCosts')}
        badge={
          courtDueTetri > 0 ? (
            <Badge label={t('orders.badges.due', { amountTetri: courtDueTetri })} />
          ) : (
            overpaidTetri > 0 && (
              <Badge
                tone="warning"
                label={t('orders.badges.overpaid', { amountTetri: overpaidTetri })}
              />
            )
          )
        }
        isStrong
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('payments.courtCosts')} onClose={closeSheet}>
          {courtOrderIds.includes(id) && <OwnOrder orderId={id} />}
          {courtOrderIds
            .filter((orderId) => orderId !== id)
            .map((bookingId) => (
              <LinkedBookingOrder key={bookingId} bookingId={bookingId} />
            ))}
        </Sheet>
      )}
    </ListCard>
  );
}
