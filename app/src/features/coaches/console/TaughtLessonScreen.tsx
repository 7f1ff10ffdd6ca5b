import { formatPhone, joinDetails } from '@padel/core/i18n/format.ts';
import Phone from 'lucide-react-native/icons/phone';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../api/useApiQuery';
import { openExternalUrl } from '../../../platform/links';
import { ListRow } from '../../../ui/List';
import { PlaceholderScreen, Screen } from '../../../ui/Screen';
import { SlotSummary } from '../../bookings/SlotSummary';
import { LessonPrice } from '../lessons/LessonPrice';
import { LessonStatusNotice } from '../lessons/LessonStatus';
import { ParticipantCard } from '../lessons/ParticipantCard';
import type { CoachParams } from '../screens';
import {
  AcceptLessonButton,
  CancelTaughtLessonButton,
  CashPaymentSwitch,
} from './TaughtLessonActions';

export function TaughtLessonScreen({ lessonId }: CoachParams['TaughtLesson']) {
  const { t } = useTranslation();
  const query = useApiQuery('GET /me/coach/lessons/:lessonId', { params: { lessonId } });
  const lesson = query.data;
  if (!lesson) return <PlaceholderScreen title={t('lessons.title')} query={query} />;

  const { status, student, club, court, note } = lesson;
  return (
    <Screen
      title={t('lessons.title')}
      footer={status === 'requested' && <AcceptLessonButton lesson={lesson} />}
    >
      <LessonStatusNotice lesson={lesson} viewer="coach" />
      <SlotSummary {...lesson} venue={joinDetails(club.name, court?.name)} />
      <ParticipantCard person={student} lesson={lesson}>
        {student.phone ? (
          <ListRow
            icon={Phone}
            label={formatPhone(student.phone)}
            onPress={() => openExternalUrl(`tel:${student.phone}`)}
          />
        ) : null}
        {note ? <ListRow icon={StickyNote} label={note} /> : null}
      </ParticipantCard>
      <LessonPrice lesson={lesson} />
      {lesson.paymentMethod === 'cash' && (status === 'confirmed' || status === 'completed') && (
        <CashPaymentSwitch lesson={lesson} />
      )}
      {(status === 'requested' || status === 'confirmed') && (
        <CancelTaughtLessonButton lesson={lesson} />
      )}
    </Screen>
  );
}
