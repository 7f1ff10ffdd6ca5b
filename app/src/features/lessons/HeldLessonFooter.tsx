import type { Lesson } from '@padel/core/contract/lessons.ts';
import { useApiMutation } from '../../api/useApiMutation';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { HoldActions } from '../payments/HoldActions';

export function HeldLessonFooter({ lesson }: { lesson: Lesson }) {
  const navigation = useAppNavigation();
  const cashBooking = useApiMutation('POST /lessons', {
    isErrorInline: true,
    onSuccess: ({ id }) => navigation.replace('Lesson', { lessonId: id }),
  });
  const { lessonTypeId, club, startsAt, priceTetri } = lesson;
  const slot = { clubId: club.id, startsAt, expectedPriceTetri: priceTetri };
  const bookForCash = lessonTypeId
    ? () => cashBooking.sendRequest({ body: { ...slot, lessonTypeId, paymentMethod: 'cash' } })
    : undefined;
  return <HoldActions {...lesson} cashBooking={cashBooking} onBookForCash={bookForCash} />;
}
