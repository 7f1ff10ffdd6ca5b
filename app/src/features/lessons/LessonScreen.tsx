import { joinDetails } from '@padel/core/i18n/format.ts';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useTranslation } from 'react-i18next';
import { addToCalendar } from '../../api/addToCalendar';
import { findCachedItem } from '../../api/useApiList';
import { useApiQuery } from '../../api/useApiQuery';
import { ClubInfoRow } from '../../components/ClubInfoRow';
import { DirectionsRow } from '../../components/DirectionsRow';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { ListCard, ListRow } from '../../ui/layout/List';
import { Screen } from '../../ui/layout/Screen';
import { useLessonFormat } from '../coaches/useLessonFormat';
import { CancelOrderSection } from '../orders/CancelOrderSection';
import { HoldFooter } from '../orders/HoldFooter';
import { OrderCard } from '../orders/OrderCard';
import { OrderHeader } from '../orders/OrderHeader';
import { OrderPlaceholderScreen } from '../orders/OrderPlaceholderScreen';
import { useOrderWithSubject } from '../orders/usePolledOrder';
import { BookAgainRow } from './BookAgainRow';
import { ParticipantCard } from './ParticipantCard';

export function LessonScreen({ lessonId }: ScreenProps<'Lesson'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { describeLesson } = useLessonFormat();
  const input = { params: { lessonId } };
  const query = useOrderWithSubject(lessonId, useApiQuery('GET /lessons/:lessonId', input));
  if (!query.data) {
    const listItem = findCachedItem('GET /me/agenda', lessonId);
    return <OrderPlaceholderScreen kind="lesson" query={query} listItem={listItem} />;
  }

  const { order, subject: lesson } = query.data;
  const { status } = order;
  const { coach, club, court } = lesson;
  return (
    <Screen
      scrollKey={status}
      title={t('lessons.title')}
      footer={status === 'held' && <HoldFooter order={order} />}
    >
      <OrderHeader order={order} venue={joinDetails(club.name, court?.name)} />
      <ParticipantCard person={coach} description={describeLesson(lesson)} />
      <OrderCard order={order} note={court ? undefined : t('coaches.externalClubHint')} />
      <ListCard>
        {status === 'confirmed' && (
          <>
            <ListRow
              icon={CalendarPlus}
              label={t('bookings.addToCalendar')}
              onPress={() =>
                addToCalendar('GET /lessons/:lessonId/calendar-event', input, 'lesson.ics')
              }
            />
            <DirectionsRow club={club} />
          </>
        )}
        <ClubInfoRow club={club} />
        <BookAgainRow lesson={lesson} date={order.date} />
        <ListRow
          icon={GraduationCap}
          label={t('lessons.otherTimes')}
          onPress={() => navigation.navigate('Coach', { coachId: coach.id })}
        />
      </ListCard>
      <CancelOrderSection order={order} />
    </Screen>
  );
}
