import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useTranslation } from 'react-i18next';
import { addToCalendar } from '../../api/addToCalendar';
import { findCachedItem } from '../../api/useApiList';
import { useApiQuery } from '../../api/useApiQuery';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { ListRow } from '../../ui/layout/List';
import { useLessonFormat } from '../coaches/useLessonFormat';
import { OrderPlaceholderScreen } from '../orders/OrderPlaceholderScreen';
import { useOrderWithSubject } from '../orders/usePolledOrder';
import { BookAgainRow } from './BookAgainRow';
import { ParticipantCard } from './ParticipantCard';
import { StudentOrderScreen } from './StudentOrderScreen';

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
  const { coach, court } = lesson;
  return (
    <StudentOrderScreen
      title={t('lessons.title')}
      order={order}
      venue={lesson}
      coachCard={<ParticipantCard person={coach} description={describeLesson(lesson)} />}
      priceNote={court ? undefined : t('coaches.externalClubHint')}
      onAddToCalendar={() =>
        addToCalendar('GET /lessons/:lessonId/calendar-event', input, 'lesson.ics')
      }
    >
      <BookAgainRow lesson={lesson} date={order.date} />
      <ListRow
        icon={GraduationCap}
        label={t('lessons.otherTimes')}
        onPress={() => navigation.navigate('Coach', { coachId: coach.id })}
      />
    </StudentOrderScreen>
  );
}
