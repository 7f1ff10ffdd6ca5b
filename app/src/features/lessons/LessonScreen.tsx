import { joinDetails } from '@padel/core/i18n/format.ts';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { addToCalendar } from '../../api/addToCalendar';
import { useApiQuery } from '../../api/useApiQuery';
import { ClubInfoRow } from '../../components/ClubInfoRow';
import { DirectionsRow } from '../../components/DirectionsRow';
import { SlotSummary } from '../../components/SlotSummary';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { ListCard, ListRow } from '../../ui/layout/List';
import { PlaceholderScreen, Screen } from '../../ui/layout/Screen';
import { HoldCountdown } from '../payments/HoldCountdown';
import { CancelLessonSection } from './CancelLessonSection';
import { HeldLessonFooter } from './HeldLessonFooter';
import { LessonPrice } from './LessonPrice';
import { LessonStatusNotice } from './LessonStatus';
import { ParticipantCard } from './ParticipantCard';

export function LessonScreen({ lessonId }: ScreenProps<'Lesson'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const input = { params: { lessonId } };
  const query = useApiQuery('GET /lessons/:lessonId', input);
  const lesson = query.data;
  if (!lesson) return <PlaceholderScreen title={t('lessons.title')} query={query} />;

  const { status, expiresAt, coach, club, court } = lesson;
  return (
    <Screen
      scrollKey={status}
      title={t('lessons.title')}
      footer={status === 'held' && <HeldLessonFooter lesson={lesson} />}
    >
      {status === 'held' && expiresAt ? (
        <HoldCountdown expiresAt={expiresAt} onPoll={query.refetchData} />
      ) : (
        <LessonStatusNotice lesson={lesson} viewer="student" />
      )}
      <SlotSummary {...lesson} venue={joinDetails(club.name, court?.name)} />
      <ParticipantCard person={coach} lesson={lesson} />
      <LessonPrice lesson={lesson} />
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
        <ListRow
          icon={Repeat}
          label={t('lessons.otherTimes')}
          onPress={() => navigation.navigate('Coach', { coachId: coach.id })}
        />
      </ListCard>
      {status !== 'cancelled' && <CancelLessonSection lesson={lesson} />}
    </Screen>
  );
}
