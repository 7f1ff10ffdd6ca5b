import type { Lesson, TaughtLesson } from '@padel/core/contract/lessons.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { Badge } from '../../ui/Badge';
import { Row } from '../../ui/layout/Layout';
import { ListCard, ListRow } from '../../ui/layout/List';
import { useFormat } from '../../ui/useFormat';
import { LessonStatusBadge } from './LessonStatus';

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
  const { formatDayAndTimeRange, formatName, formatPrice } = useFormat();
  const { id: lessonId, status, club, priceTetri, dueTetri } = lesson;
  const isTaught = 'student' in lesson;
  return (
    <ListCard>
      <ListRow
        label={formatDayAndTimeRange(lesson)}
        description={joinDetails(
          formatName(isTaught ? lesson.student : lesson.coach),
          club.name,
          formatPrice(priceTetri),
        )}
        badge={
          <Row gap={4} isWrapping>
            <Badge tone="lesson" label={t(`lessons.kinds.${lesson.kind}`)} />
            <LessonStatusBadge status={status} />
            {isTaught && status !== 'requested' && dueTetri > 0 && (
              <Badge tone="warning" label={t('coachConsole.schedule.unpaid')} />
            )}
          </Row>
        }
        isStrong
        onPress={() => navigation.navigate(isTaught ? 'TaughtLesson' : 'Lesson', { lessonId })}
      />
      {children}
    </ListCard>
  );
}
