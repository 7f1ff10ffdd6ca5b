import { joinDetails } from '@padel/core/i18n/format.ts';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useTranslation } from 'react-i18next';
import { findCachedItem } from '../../../api/useApiList';
import { useApiQuery } from '../../../api/useApiQuery';
import type { ScreenProps } from '../../../screenPaths/screenParams';
import { ListRow } from '../../../ui/layout/List';
import { Screen } from '../../../ui/layout/Screen';
import { useLessonFormat } from '../../coaches/useLessonFormat';
import { OrderHeader } from '../../orders/OrderHeader';
import { OrderPlaceholderScreen } from '../../orders/OrderPlaceholderScreen';
import { useOrderWithSubject } from '../../orders/usePolledOrder';
import { ParticipantCard } from '../ParticipantCard';
import { CancelTaughtOrderButton } from './CancelTaughtOrderButton';
import { CashButton, getCoachCashTetri } from './CashButton';
import { NoShowButton } from './NoShowButton';
import { AcceptLessonButton, DeclineLessonButton } from './RequestActions';
import { TaughtOrderCard } from './TaughtOrderCard';

export function TaughtLessonScreen({ lessonId }: ScreenProps<'TaughtLesson'>) {
  const { t } = useTranslation();
  const { describeLesson } = useLessonFormat();
  const lessonQuery = useApiQuery('GET /me/coach/lessons/:lessonId', { params: { lessonId } });
  const query = useOrderWithSubject(lessonId, lessonQuery);
  if (!query.data) {
    const listItem =
      findCachedItem('GET /me/coach/lessons', lessonId) ??
      findCachedItem('GET /me/agenda', lessonId);
    return <OrderPlaceholderScreen kind="lesson" query={query} listItem={listItem} isCoachView />;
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
      <ParticipantCard person={student} description={describeLesson(lesson)}>
        {note ? <ListRow icon={StickyNote} label={note} /> : null}
      </ParticipantCard>
      <TaughtOrderCard order={order} />
      <NoShowButton order={order} />
      {status === 'requested' && <DeclineLessonButton lessonId={lessonId} />}
      {status === 'confirmed' && <CancelTaughtOrderButton kind="lesson" subject={lesson} />}
    </Screen>
  );
}
