import { formatPhone, joinDetails } from '@padel/core/i18n/format.ts';
import Phone from 'lucide-react-native/icons/phone';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findCachedItem } from '../../../api/useApiList';
import { useApiQuery } from '../../../api/useApiQuery';
import { openExternalUrl } from '../../../platform/links';
import type { ScreenProps } from '../../../screenPaths/screenParams';
import { Button } from '../../../ui/Button';
import { ListRow } from '../../../ui/layout/List';
import { Screen } from '../../../ui/layout/Screen';
import { OrderHeader } from '../../orders/OrderHeader';
import { OrderPlaceholderScreen } from '../../orders/OrderPlaceholderScreen';
import { useOrderWithSubject } from '../../orders/usePolledOrder';
import { ParticipantCard } from '../ParticipantCard';
import { CancelLessonSheet } from './CancelLessonSheet';
import { CashButton, getCoachCashTetri } from './CashButton';
import { NoShowButton } from './NoShowButton';
import { AcceptLessonButton, DeclineLessonButton } from './RequestActions';
import { TaughtOrderCard } from './TaughtOrderCard';

export function TaughtLessonScreen({ lessonId }: ScreenProps<'TaughtLesson'>) {
  const { t } = useTranslation();
  const [isCancelling, setIsCancelling] = useState(false);
  const lessonQuery = useApiQuery('GET /me/coach/lessons/:lessonId', { params: { lessonId } });
  const query = useOrderWithSubject(lessonId, lessonQuery);
  if (!query.data) {
    const listItem = findCachedItem('GET /me/coach/lessons', lessonId);
    return <OrderPlaceholderScreen kind="lesson" query={query} listItem={listItem} />;
  }

  const { order, subject: lesson } = query.data;
  const { status } = order;
  const { student, club, court, note } = lesson;
  return (
    <Screen
      scrollKey={status}
      title={t('lessons.title')}
      footer={
        status === 'requested' ? (
          <AcceptLessonButton lessonId={lessonId} />
        ) : (
          getCoachCashTetri(order) !== 0 && <CashButton order={order} variant="primary" />
        )
      }
    >
      <OrderHeader order={order} venue={joinDetails(club.name, court?.name)} isCoachView />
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
      <TaughtOrderCard order={order} />
      <NoShowButton order={order} />
      {status === 'requested' && <DeclineLessonButton lessonId={lessonId} />}
      {status === 'confirmed' && (
        <Button
          variant="secondaryDestructive"
          label={t('lessons.cancel')}
          onPress={() => setIsCancelling(true)}
        />
      )}
      {status === 'confirmed' && isCancelling && (
        <CancelLessonSheet lesson={lesson} onClose={() => setIsCancelling(false)} />
      )}
    </Screen>
  );
}
