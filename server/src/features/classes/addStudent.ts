import { randomUUID } from 'node:crypto';
import type { TaughtEnrollment } from '@padel/core/contract/classes.ts';
import type { RouteBody } from '@padel/core/contract/types.ts';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import { type IdempotentRequest, runIdempotentWrite } from '../../http/idempotency.ts';
import { recordSubjectEffect } from '../clubs/recordSubjectEffect.ts';
import { resolveCustomer } from '../customers/resolveCustomer.ts';
import { announceEnteredOrder } from '../orders/notifyCustomer.ts';
import { assertWithinDailyLimit } from '../users/dailyLimits.ts';
import { type ClassReference, lockOwnClasses } from './changeClass.ts';
import { assertClassOpen, getClassRow } from './classRows.ts';
import { insertEnrollment } from './createEnrollment.ts';
import { getTaughtEnrollment } from './readEnrollments.ts';
import { claimSeat } from './seats.ts';

export async function addStudent(
  context: Context,
  reference: ClassReference,
  request: RouteBody<'POST /me/coach/classes/:classId/enrollments'>,
  idempotency?: IdempotentRequest,
): Promise<TaughtEnrollment> {
  const { coachId, classId } = reference;
  const enrollmentId = await runIdempotentWrite(
    context,
    idempotency,
    async (transaction, firstId) => {
      const { now } = transaction;
      const weeks = await lockOwnClasses(transaction, reference, request.scope);
      const classRow = await getClassRow(transaction, classId);
      // A student who turns up can be added until the end.
      assertClassOpen({ ...classRow, startsAt: classRow.endsAt }, now);
      const isOwnEntry = sql<boolean>`coach_id = ${coachId} and kind = 'enrollment' and booker_id is null
      and starts_at > ${now}::timestamptz - interval '2 days'`;
      await assertWithinDailyLimit(transaction, 'enteredEnrollmentsPerDay', 'orders', isOwnEntry);
      const customer = await resolveCustomer(transaction, classRow.clubId, request, { coachId });

      const orders = [];
      const laterWeeks = weeks.filter(
        ({ id, isBelowMinimum }) => id !== classId && !isBelowMinimum,
      );
      for (const week of [classRow, ...laterWeeks]) {
        const seatIndex = await claimSeat(transaction, week, customer.id);
        if (typeof seatIndex === 'number') {
          const seat = { id: week === classRow ? firstId : randomUUID(), customer, seatIndex };
          orders.push(await insertEnrollment(transaction, week, { createdBy: coachId }, seat));
        } else if (week === classRow) throw new ApiError(seatIndex);
        else if (seatIndex === 'class_full')
          await recordSubjectEffect(transaction, week, 'fullClassSkipped');
      }
      if (!orders[0]) return;
      await announceEnteredOrder(transaction, orders[0], customer.phone, {
        type: orders.length > 1 ? 'lessons.addedToClasses' : 'lessons.addedToClass',
        actorId: coachId,
        params: { weekCount: orders.length },
      });
    },
  );
  return getTaughtEnrollment(context, coachId, enrollmentId);
}
