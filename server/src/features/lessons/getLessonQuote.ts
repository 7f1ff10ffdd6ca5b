import type { PaymentRefusals } from '@padel/core/contract/refusals.ts';
import { findOrderRefusal, findPaymentRefusals } from '@padel/core/domain/orderLimits.ts';
import type { Context } from '../../context.ts';
import { getActiveClub } from '../clubs/clubSnapshots.ts';
import { getBookerStanding } from '../orders/bookerStanding.ts';
import { proposeEnteredLesson } from './enterLesson.ts';
import { getLessonType } from './lessonDraft.ts';

/** Returns the refusals of a student's booking or, for the lesson's own coach, of an entered lesson. */
export async function getLessonQuote(
  { db, clock }: Context,
  userId: string,
  { clubId, lessonTypeId }: { clubId: string; lessonTypeId: string },
): Promise<{ refusals: PaymentRefusals }> {
  const club = await getActiveClub(db, clubId);
  const { coachId, durationMinutes } = await getLessonType(db, { id: lessonTypeId });
  const kind = coachId === userId ? 'enteredLesson' : 'lesson';
  const standing = await getBookerStanding({ db, now: clock.getTime() }, club, { kind, userId });
  if (kind === 'lesson')
    return { refusals: findPaymentRefusals(standing, { kind, durationMinutes }) };
  const refusal = findOrderRefusal(standing, proposeEnteredLesson(club, durationMinutes));
  return { refusals: { cash: refusal, card: refusal } };
}
