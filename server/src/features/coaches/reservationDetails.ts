import { computeDeskBalance } from '@padel/core/domain/deskBalance.ts';
import { isAnyOf } from '../../database/expressions.ts';
import type { Database } from '../../database/schema.ts';
import type { ReservationDetails } from '../reservations/readReservations.ts';
import { selectLessons } from './lessons/lessonViews.ts';

export async function listLessonDetails(
  db: Database,
  ownerIds: readonly string[],
): Promise<ReservationDetails[]> {
  const lessons = await selectLessons(db).where(isAnyOf('lessons.id', ownerIds)).execute();
  return lessons.map((lesson) => {
    const isPayableAtDesk = lesson.status === 'confirmed' && lesson.paymentMethod === 'cash';
    const isPaid = lesson.isPaidInCash || lesson.payment?.status === 'paid';
    return {
      kind: 'lesson',
      id: lesson.id,
      title: lesson.coach.displayName,
      customerId: lesson.userId,
      customerName: lesson.studentName,
      customerPhone: lesson.studentPhone,
      courtPriceTetri: lesson.courtPriceTetri,
      ...computeDeskBalance(isPayableAtDesk ? lesson.courtPriceTetri : 0, lesson.deskPaidTetri),
      lessonPayment: isPaid ? lesson.paymentMethod : null,
    };
  });
}
