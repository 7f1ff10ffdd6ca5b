import {
  addMinutes,
  type CourtSpan,
  createTimeSpan,
  doSpansOverlap,
  MINUTES_PER_DAY,
} from '@padel/core/domain/dates.ts';
import { listGridMinutes } from '@padel/core/domain/openingHours.ts';
import { resolveInstant } from '@padel/core/domain/timeZones.ts';
import type { Context } from '../../src/context.ts';
import { createCourtBlock } from '../../src/features/clubCalendar/courtBlocks/createCourtBlock.ts';
import { createStaffBooking } from '../../src/features/clubCalendar/createStaffBooking.ts';
import { listReservations } from '../../src/features/reservations/readReservations.ts';
import type { Staff } from '../../src/http/defineRoute.ts';
import { backdateContext } from './backdateContext.ts';
import { type DemoData, getDemoStaff } from './demoData.ts';

const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;
const SERIES_WEEK_COUNT = 4;
const DURATION_MINUTES = 60;

/** Returns today's spans on every court, nearest to `preferredMinute` first, and a test for free time. */
async function readSchedule(
  { db, clock }: Context,
  { referenceClub, today }: DemoData,
  preferredMinute: number,
) {
  const courtIds = referenceClub.courts.map(({ id }) => id).toReversed();
  const resolveMinute = (minute: number) => resolveInstant(today, minute, referenceClub.timeZone);
  const period = {
    startsAt: resolveMinute(-SERIES_WEEK_COUNT * MINUTES_PER_WEEK),
    endsAt: resolveMinute(MINUTES_PER_DAY),
  };
  const reservations = await listReservations(db, courtIds, period, clock.getTime());
  const isFree = (span: CourtSpan) =>
    !reservations.some((row) => row.courtId === span.courtId && doSpansOverlap(row, span));
  const spans = listGridMinutes({ start: 480, end: 1380 })
    .sort((first, second) => Math.abs(first - preferredMinute) - Math.abs(second - preferredMinute))
    .flatMap((minute) =>
      courtIds.map((courtId) => ({
        courtId,
        ...createTimeSpan(resolveMinute(minute), DURATION_MINUTES),
      })),
    );
  return { spans, isFree };
}

/** The last week of the series is today. */
async function seedSeries(context: Context, demo: DemoData, staff: Staff): Promise<void> {
  const { spans, isFree } = await readSchedule(context, demo, 1140);
  const listWeeks = ({ courtId, startsAt }: CourtSpan) =>
    Array.from({ length: SERIES_WEEK_COUNT }, (_, weeksAgo) => ({
      courtId,
      ...createTimeSpan(addMinutes(startsAt, -weeksAgo * MINUTES_PER_WEEK), DURATION_MINUTES),
    }));
  const firstWeek = spans
    .map(listWeeks)
    .find((weeks) => weeks.every(isFree))
    ?.at(-1);
  if (!firstWeek) return;
  const bookedAt = addMinutes(firstWeek.startsAt, -2 * MINUTES_PER_DAY);
  await createStaffBooking(backdateContext(context, bookedAt), staff, {
    ...firstWeek,
    durationMinutes: DURATION_MINUTES,
    weekCount: SERIES_WEEK_COUNT,
    customerName: 'Vakho R.',
    customerPhone: '+995555000901',
    note: 'Rents two rackets',
  });
}

async function seedCourtBlock(context: Context, demo: DemoData, staff: Staff): Promise<void> {
  const { spans, isFree } = await readSchedule(context, demo, 840);
  const span = spans.find(isFree);
  if (span)
    await createCourtBlock(context, staff, {
      ...span,
      courtIds: [span.courtId],
      reason: 'Net repair',
    });
}

export async function seedClubCalendar(context: Context, demo: DemoData): Promise<void> {
  const staff = getDemoStaff(demo, 'manager');
  await seedSeries(context, demo, staff);
  await seedCourtBlock(context, demo, staff);
}
