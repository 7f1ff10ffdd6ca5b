import { isAnyOf } from '../../database/expressions.ts';
import type { Database } from '../../database/schema.ts';
import type { ReservationDetails } from '../reservations/readReservations.ts';
import { selectLessons } from './lessons/lessonViews.ts';

export async function listLessonDetails(
  db: Database,
  ownerIds: readonly string[],
): Promise<ReservationDetails[]> {
  if (ownerIds.length === 0) return [];
  const lessons = await selectLessons(db).where(isAnyOf('lessons.id', ownerIds)).execute();
  return lessons.map((lesson) => ({
    ownerId: lesson.id,
    title: lesson.coach.displayName,
    customerId: lesson.userId,
    customerName: lesson.studentName,
    customerPhone: lesson.studentPhone,
    courtPriceTetri: lesson.courtPriceTetri,
  }));
}
