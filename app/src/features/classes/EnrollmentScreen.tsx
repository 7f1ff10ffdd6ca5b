import { useTranslation } from 'react-i18next';
import { addToCalendar } from '../../api/addToCalendar';
import { findCachedItem } from '../../api/useApiList';
import { useApiQuery } from '../../api/useApiQuery';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { ParticipantCard } from '../lessons/ParticipantCard';
import { StudentOrderScreen } from '../lessons/StudentOrderScreen';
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
  return (
    <StudentOrderScreen
      title={t('classes.spot')}
      order={order}
      venue={enrollment}
      coachCard={
        <ParticipantCard person={enrollment.coach} description={t('coaches.coach')}>
          <ClassLinkRow enrollment={enrollment} />
        </ParticipantCard>
      }
      onAddToCalendar={() =>
        addToCalendar('GET /enrollments/:enrollmentId/calendar-event', input, 'class.ics')
      }
    />
  );
}
