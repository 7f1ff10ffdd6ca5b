import type { ClassDetails } from '@padel/core/contract/classes.ts';
import { getDurationMinutes } from '@padel/core/domain/dates.ts';
import { computeLessonCancellationDeadline } from '@padel/core/domain/lessonSchedule.ts';
import { findPaymentRefusals } from '@padel/core/domain/orderLimits.ts';
import { getBusinessDate } from '@padel/core/domain/schedule.ts';
import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { attachClubs, getCourt } from '../clubs/clubSnapshots.ts';
import { hasSeatSubscription } from '../invitations/seatSubscriptions.ts';
import { getBookerStanding } from '../orders/bookerStanding.ts';
import { hasOrderId } from '../orders/orderRows.ts';
import { selectStudents } from './classRows.ts';
import { isScheduledAfter, selectClassSummaries, toClassSummary } from './listClasses.ts';

type ViewerParams = { userId: string; now: Date };

const selectDetails = prepareQuery(
  (db, bindParameter: ParameterBinder<ViewerParams & { classId: string }>) => {
    const now = bindParameter('now');
    return selectClassSummaries(db, bindParameter('userId'), now)
      .select(['seriesId', 'courtId', 'minStudents', 'minimumCheckAt', 'ignoresMinimum'])
      .select(selectStudents({ hasTypedNames: false }).as('students'))
      .select(
        hasSeatSubscription(sql.ref('classes.id'), bindParameter('userId')).as(
          'hasSeatSubscription',
        ),
      )
      .where(hasOrderId(bindParameter('classId')));
  },
);

const selectWeeks = prepareQuery(
  (db, bindParameter: ParameterBinder<ViewerParams & { seriesId: string }>) => {
    const now = bindParameter('now');
    return selectClassSummaries(db, bindParameter('userId'), now)
      .where('seriesId', '=', bindParameter('seriesId'))
      .where(isScheduledAfter(now, now))
      .orderBy('startsAt');
  },
);

export async function getClassDetails(
  { db, clock }: Context,
  userId: string,
  classId: string,
): Promise<ClassDetails> {
  const now = clock.getTime();
  const { rows } = await selectDetails(db, { userId, now, classId });
  const [row] = await attachClubs(db, rows);
  if (!row) throw createNotFoundError('classId');

  const { club, seriesId, courtId, minimumCheckAt } = row;
  const formatInstant = (instant: Date) => formatTimestamp(instant, club.timeZone);
  const weeks = seriesId ? (await selectWeeks(db, { userId, now, seriesId })).rows : [];
  const kind = 'enrollment';
  const standing = await getBookerStanding({ db, now }, club, { kind, userId });
  return {
    ...row,
    ...toClassSummary(row, now),
    date: getBusinessDate(club, row.startsAt),
    court: courtId ? getCourt(club, courtId) : null,
    minimumCheckAt: minimumCheckAt && minimumCheckAt > now ? formatInstant(minimumCheckAt) : null,
    freeCancellationUntil: formatInstant(
      computeLessonCancellationDeadline(row.startsAt, club.timeZone),
    ),
    weeks: weeks.map((week) => ({ ...week, startsAt: formatInstant(week.startsAt) })),
    refusals: findPaymentRefusals(standing, { kind, durationMinutes: getDurationMinutes(row) }),
  };
}
