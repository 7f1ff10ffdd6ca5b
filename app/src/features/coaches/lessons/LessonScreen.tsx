import { joinDetails } from '@padel/core/i18n/format.ts';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { downloadFile } from '../../../api/downloadFile';
import { useApiQuery } from '../../../api/useApiQuery';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { ListCard, ListRow } from '../../../ui/List';
import { PlaceholderScreen, Screen } from '../../../ui/Screen';
import { SlotSummary } from '../../bookings/SlotSummary';
import { ClubInfoRow } from '../../courts/ClubInfoRow';
import { DirectionsRow } from '../../courts/DirectionsRow';
import { HoldCountdown } from '../../payments/HoldCountdown';
import type { CoachParams } from '../screens';
import { CancelLessonSection } from './CancelLessonSection';
import { HeldLessonFooter } from './HeldLessonFooter';
import { LessonPrice } from './LessonPrice';
import { LessonStatusNotice } from './LessonStatus';
import { ParticipantCard } from './ParticipantCard';

export function LessonScreen({ lessonId }: CoachParams['Lesson']) {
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
        <HoldCountdown expiresAt={expiresAt} onPoll={query.refresh} />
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
                downloadFile('GET /lessons/:lessonId/calendar-event', input, 'lesson.ics')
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
