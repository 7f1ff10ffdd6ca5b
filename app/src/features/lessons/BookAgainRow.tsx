import type { Lesson } from '@padel/core/contract/lessons.ts';
import { addDays, countDaysBetween, getWallDate } from '@padel/core/domain/dates.ts';
import { getRepeatStart } from '@padel/core/domain/orders.ts';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { useNow } from '../../state/serverTime';
import { ListRow } from '../../ui/layout/List';

/** Opens the same lesson at the next such weekday and time. `date` is its business date. */
export function BookAgainRow({ lesson, date }: { lesson: Lesson; date: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const startsAt = getRepeatStart(lesson, useNow());
  const { lessonTypeId, coach, club, extraStudentCount } = lesson;
  if (!lessonTypeId) return null;

  const dayCount = countDaysBetween(getWallDate(lesson.startsAt), getWallDate(startsAt));
  return (
    <ListRow
      icon={Repeat}
      label={t('bookings.bookAgain')}
      description={t('common.dateAndTime', { timestamp: startsAt })}
      onPress={() =>
        navigation.push('ConfirmLesson', {
          coachId: coach.id,
          clubId: club.id,
          lessonTypeId,
          date: addDays(date, dayCount),
          startsAt,
          extraStudents: String(extraStudentCount),
        })
      }
    />
  );
}
