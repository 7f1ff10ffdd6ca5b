import { joinDetails } from '@padel/core/i18n/format.ts';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useTranslation } from 'react-i18next';
import { addToCalendar } from '../../api/addToCalendar';
import { findCachedItem } from '../../api/useApiList';
import { useApiQuery } from '../../api/useApiQuery';
import { ClubInfoRow } from '../../components/ClubInfoRow';
import { DirectionsRow } from '../../components/DirectionsRow';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { ListCard, ListRow } from '../../ui/layout/List';
import { Screen } from '../../ui/layout/Screen';
import { ParticipantCard } from '../lessons/ParticipantCard';
import { CancelOrderSection } from '../orders/CancelOrderSection';
import { HoldFooter } from '../orders/HoldFooter';
import { OrderCard } from '../orders/OrderCard';
import { OrderHeader } from '../orders/OrderHeader';
import { OrderPlaceholderScreen } from '../orders/OrderPlaceholderScreen';
import { useOrderWithSubject } from '../orders/usePolledOrder';
import { ClassLinkRow } from './ClassLinkRow';

export function EnrollmentScreen({ enrollmentId }: ScreenProps<'Enrollment'>) {
  const { t } = useTranslation();
  const input = { params: { enrollmentId } };
  const query = useOrderWithSubject(
    enrollmentId,
    useApiQuery('GET /enrollments/:enrollmentId', input),
  );
  if (!query.data) {
    const listItem = findCachedItem('GET /me/agenda', enrollmentId);
    return <OrderPlaceholderScreen kind="enrollment" query={query} listItem={listItem} />;
  }

  const { order, subject: enrollment } = query.data;
  const { status } = order;
  const { coach, club, court } = enrollment;
  return (
    <Screen
      scrollKey={status}
      title={t('classes.spot')}
      footer={status === 'held' && <HoldFooter order={order} />}
    >
      <OrderHeader order={order} venue={joinDetails(club.name, court?.name)} />
      <ParticipantCard person={coach} description={t('coaches.coach')}>
        <ClassLinkRow enrollment={enrollment} />
      </ParticipantCard>
      <OrderCard order={order} />
      <ListCard>
        {status === 'confirmed' && (
          <>
            <ListRow
              icon={CalendarPlus}
              label={t('bookings.addToCalendar')}
              onPress={() =>
                addToCalendar('GET /enrollments/:enrollmentId/calendar-event', input, 'class.ics')
              }
            />
            <DirectionsRow club={club} />
          </>
        )}
        <ClubInfoRow club={club} />
      </ListCard>
      <CancelOrderSection order={order} />
    </Screen>
  );
}
