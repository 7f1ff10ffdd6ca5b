import type { Lesson } from '@padel/core/contract/lessons.ts';
import type { Order } from '@padel/core/contract/orderViews.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ClubInfoRow } from '../../components/ClubInfoRow';
import { DirectionsRow } from '../../components/DirectionsRow';
import { ListCard, ListRow } from '../../ui/layout/List';
import { Screen } from '../../ui/layout/Screen';
import { CancelOrderSection } from '../orders/CancelOrderSection';
import { HoldFooter } from '../orders/HoldFooter';
import { OrderCard } from '../orders/OrderCard';
import { OrderHeader } from '../orders/OrderHeader';

type StudentOrderScreenProps = {
  title: string;
  order: Order;
  venue: Pick<Lesson, 'club' | 'court'>;
  coachCard: ReactNode;
  priceNote?: string;
  onAddToCalendar: () => unknown;
  /** Further rows of the list of actions. */
  children?: ReactNode;
};

/** A student's lesson or spot in a class. */
export function StudentOrderScreen({
  title,
  order,
  venue: { club, court },
  coachCard,
  priceNote,
  onAddToCalendar,
  children,
}: StudentOrderScreenProps) {
  const { t } = useTranslation();
  const { status } = order;
  return (
    <Screen
      scrollKey={status}
      title={title}
      footer={status === 'held' && <HoldFooter order={order} />}
    >
      <OrderHeader order={order} venue={joinDetails(club.name, court?.name)} />
      {coachCard}
      <OrderCard order={order} note={priceNote} />
      <ListCard>
        {status === 'confirmed' && (
          <>
            <ListRow
              icon={CalendarPlus}
              label={t('bookings.addToCalendar')}
              onPress={onAddToCalendar}
            />
            <DirectionsRow club={club} />
          </>
        )}
        <ClubInfoRow club={club} />
        {children}
      </ListCard>
      <CancelOrderSection order={order} />
    </Screen>
  );
}
