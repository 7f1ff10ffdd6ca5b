import type { PaymentRefusals } from '@padel/core/contract/refusals.ts';
import { findPaymentRefusals } from '@padel/core/domain/orderLimits.ts';
import type { Context } from '../../context.ts';
import { getActiveClub } from '../clubs/clubSnapshots.ts';
import { getBookerStanding } from '../orders/bookerStanding.ts';
import { getLessonType } from './lessonDraft.ts';

export async function getLessonQuote(
  { db, clock }: Context,
  userId: string,
  { clubId, lessonTypeId }: { clubId: string; lessonTypeId: string },
): Promise<{ refusals: PaymentRefusals }> {
  const club = await getActiveClub(db, clubId);
  const { durationMinutes } = await getLessonType(db, { id: lessonTypeId });
  const kind = 'lesson';
  const standing = await getBookerStanding({ db, now: clock.getTime() }, club, { kind, userId });
  return { refusals: findPaymentRefusals(standing, { kind, durationMinutes }) };
}
