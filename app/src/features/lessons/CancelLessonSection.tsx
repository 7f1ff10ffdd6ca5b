import type { Lesson } from '@padel/core/contract/lessons.ts';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/useApiMutation';
import { useNow } from '../../state/serverTime';
import { CancellationControl } from '../payments/CancellationControl';

export function CancelLessonSection({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation();
  const now = new Date(useNow(1000));
  const cancellation = useApiMutation('POST /lessons/:lessonId/cancellation', {
    isErrorInline: true,
  });
  if (now >= new Date(lesson.startsAt)) return null;

  const { status, freeCancellationUntil: deadline } = lesson;
  const freeCancellationUntil = new Date(deadline);
  return (
    <CancellationControl
      texts={{
        action: t('lessons.cancel'),
        question: t('lessons.cancelTitle'),
        dismissal: t('lessons.keep'),
        freeOutcome: t('lessons.freeOutcome'),
        freeTerms:
          now <= freeCancellationUntil
            ? t('bookings.freeCancellationUntil', { deadline })
            : t('lessons.freeUntilAccepted'),
      }}
      isFree={isLessonCancellationFree({ status, freeCancellationUntil }, now)}
      payment={lesson.payment}
      mutation={cancellation}
      onConfirm={(body) => cancellation.sendRequest({ params: { lessonId: lesson.id }, body })}
    />
  );
}
