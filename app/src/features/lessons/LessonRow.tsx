import type { Lesson, TaughtLesson } from '@padel/core/contract/lessons.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { Badge } from '../../ui/Badge';
import { useFormat } from '../../ui/useFormat';
import { OrderRow } from '../orders/OrderRow';

/** A lesson in its student's bookings, or in its coach's schedule. */
export function LessonRow({
  lesson,
  children,
}: {
  lesson: Lesson | TaughtLesson;
  children?: ReactNode;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatName } = useFormat();
  const isTaught = 'student' in lesson;
  return (
    <OrderRow
      order={lesson}
      description={joinDetails(
        formatName(isTaught ? lesson.student : lesson.coach),
        lesson.club.name,
      )}
      badge={<Badge tone="lesson" label={t(`lessons.kinds.${lesson.kind}`)} />}
      onPress={() =>
        navigation.navigate(isTaught ? 'TaughtLesson' : 'Lesson', { lessonId: lesson.id })
      }
    >
      {children}
    </OrderRow>
  );
}
