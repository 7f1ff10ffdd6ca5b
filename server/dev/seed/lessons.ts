import { addDays, addMinutes, MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { resolveInstant } from '@padel/core/domain/timeZones.ts';
import type { PaymentMethod } from '@padel/core/enums.ts';
import type { Context } from '../../src/context.ts';
import { setCashPayment } from '../../src/features/lessons/coachActions.ts';
import { createLesson } from '../../src/features/lessons/createLesson.ts';
import { recordPaymentStatus } from '../../src/features/payments/paymentStatus.ts';
import type { SessionUser } from '../../src/http/defineRoute.ts';
import { backdateContext } from './backdateContext.ts';
import type { DemoData } from './demoData.ts';

const START_MINUTE = 600;
/** The reference club's price of the hour from `START_MINUTE`. */
const COURT_PRICE_TETRI = 5000;
const PAST_DAY_OFFSETS = [-33, -19, -12, -5];

/** Gives the demo coach some finished lessons, and the demo player's card-paid lesson tomorrow. */
export async function seedLessons(
  context: Context,
  { accounts, players, referenceClub: club, today }: DemoData,
  lessonType: { id: string; priceTetri: number },
): Promise<void> {
  async function insertPaidLesson(
    student: SessionUser,
    dayOffset: number,
    paymentMethod: PaymentMethod,
  ) {
    const startsAt = resolveInstant(addDays(today, dayOffset), START_MINUTE, club.timeZone);
    const bookedAt = addMinutes(startsAt, -2 * MINUTES_PER_DAY);
    const pastContext = backdateContext(context, bookedAt);
    const { id: lessonId, payment } = await createLesson(pastContext, student, {
      lessonTypeId: lessonType.id,
      clubId: club.id,
      startsAt,
      paymentMethod,
      expectedPriceTetri: lessonType.priceTetri + COURT_PRICE_TETRI,
    });
    if (payment)
      await recordPaymentStatus(pastContext, { ...payment, payerId: student.id }, 'paid');
    else
      await setCashPayment(
        context,
        { coachId: accounts.coach.id, lessonId },
        { isPaidInCash: true },
      );
  }

  for (const [index, dayOffset] of PAST_DAY_OFFSETS.entries())
    await insertPaidLesson(
      players[index] ?? accounts.player,
      dayOffset,
      index % 2 ? 'cash' : 'card',
    );
  await insertPaidLesson(accounts.player, 1, 'card');
}
