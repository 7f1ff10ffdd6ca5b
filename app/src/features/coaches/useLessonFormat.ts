import type { LessonType } from '@padel/core/contract/coachViews.ts';
import type { Lesson } from '@padel/core/contract/lessons.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../ui/useFormat';

export function useLessonFormat() {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  return {
    describeLesson: ({
      kind,
      sport,
      extraStudentCount,
    }: Pick<Lesson, 'kind' | 'sport' | 'extraStudentCount'>) =>
      joinDetails(
        t(`lessons.kinds.${kind}`),
        t(`sports.${sport}`),
        extraStudentCount > 0 && t('lessons.students', { studentCount: extraStudentCount + 1 }),
      ),
    toLessonTypeOption: ({
      id,
      kind,
      sport,
      durationMinutes,
      priceTetri,
      extraStudentPriceTetri,
    }: LessonType) => ({
      value: id,
      label: t(`lessons.kinds.${kind}`),
      description: joinDetails(
        t(`sports.${sport}`),
        formatDuration(durationMinutes),
        t('coaches.pricePlusCourt', { priceTetri }),
        extraStudentPriceTetri !== null &&
          t('lessons.extraStudentPrice', { priceTetri: extraStudentPriceTetri }),
      ),
    }),
  };
}
