import { formatPhone, joinDetails } from '@padel/core/i18n/format.ts';
import Phone from 'lucide-react-native/icons/phone';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../api/useApiQuery';
import { SlotSummary } from '../../../components/SlotSummary';
import { openExternalUrl } from '../../../platform/links';
import type { ScreenProps } from '../../../screenPaths/screenParams';
import { ListRow } from '../../../ui/layout/List';
import { PlaceholderScreen, Screen } from '../../../ui/layout/Screen';
import { LessonPrice } from '../LessonPrice';
import { LessonStatusNotice } from '../LessonStatus';
import { ParticipantCard } from '../ParticipantCard';
import {
  AcceptLessonButton,
  CancelTaughtLessonButton,
  CashPaymentSwitch,
} from './TaughtLessonActions';

export function TaughtLessonScreen({ lessonId }: ScreenProps<'TaughtLesson'>) {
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
