import { randomUUID } from 'node:crypto';
import {
  addDays,
  addMinutes,
  createTimeSpan,
  listDates,
  MINUTES_PER_DAY,
  type TimeSpan,
} from '@padel/core/domain/dates.ts';
import { getOpeningIntervals, GRID_STEP_MINUTES } from '@padel/core/domain/openingHours.ts';
import { resolveInstant } from '@padel/core/domain/timeZones.ts';
import type { Context } from '../../src/context.ts';
import { runTransaction } from '../../src/database/transaction.ts';
import { findCourtPrice } from '../../src/features/availability/quoteCourtTime.ts';
import type { Club } from '../../src/features/clubs/clubSnapshots.ts';
import { lockCourts } from '../../src/features/reservations/lockCourts.ts';
import { reserveFreeCourts } from '../../src/features/reservations/writeReservations.ts';
import { PLAYER_NAMES } from './accounts.ts';
import type { DemoData } from './demoData.ts';

type DemoBooking = TimeSpan & { courtId: string; userId?: string; customerName?: string };

const REFERENCE_HISTORY_DAYS = 35;

/** Inserts those of `bookings` whose time is free. */
async function insertBookings(
  context: Context,
  club: Club,
  bookings: readonly DemoBooking[],
): Promise<void> {
  await runTransaction(context, async (transaction) => {
    const rows = bookings.map((booking) => ({
      ...booking,
      id: randomUUID(),
      clubId: club.id,
      source: booking.userId ? ('app' as const) : ('staff' as const),
      status: 'confirmed' as const,
      paymentMethod: 'cash' as const,
      priceTetri: findCourtPrice(club, booking.courtId, booking) ?? 0,
      freeCancellationUntil: addMinutes(booking.startsAt, -MINUTES_PER_DAY),
      createdAt: addMinutes(
        booking.startsAt < transaction.now ? booking.startsAt : transaction.now,
        -2 * MINUTES_PER_DAY,
      ),
    }));
    await lockCourts(
      transaction,
      club.courts.map(({ id }) => id),
    );
    const reserved = await reserveFreeCourts(
      transaction,
      club.id,
      rows.map((row) => ({ ...row, kind: 'booking', ownerId: row.id, debtorId: row.userId })),
    );
    const reservedRows = rows.filter(({ id }) => reserved.some(({ ownerId }) => ownerId === id));
    if (reservedRows.length > 0)
      await transaction.db.insertInto('bookings').values(reservedRows).execute();
  });
}

/** Evenings fill first, and demand falls with the number of days ahead. */
function getBookingProbability(minute: number, dayOffset: number): number {
  const isEvening = minute >= 1080 && minute < 1350;
  return (isEvening ? 0.55 : 0.17) / (1 + Math.max(0, dayOffset) * 0.4);
}

function generateDay(
  club: Club,
  date: string,
  dayOffset: number,
  { getRandom }: DemoData,
): DemoBooking[] {
  const bookings: DemoBooking[] = [];
  for (const { id: courtId } of club.courts) {
    for (const { start, end } of getOpeningIntervals(club, date)) {
      for (let minute = start; minute < end; minute += GRID_STEP_MINUTES) {
        const durationMinutes = getRandom() < 0.5 ? 60 : 90;
        if (
          minute + durationMinutes > end ||
          getRandom() > getBookingProbability(minute, dayOffset)
        )
          continue;
        const customerName = PLAYER_NAMES[Math.floor(getRandom() * PLAYER_NAMES.length)];
        bookings.push({
          courtId,
          customerName,
          ...createTimeSpan(resolveInstant(date, minute, club.timeZone), durationMinutes),
        });
        minute += durationMinutes - GRID_STEP_MINUTES;
      }
    }
  }
  return bookings;
}

export async function seedOccupancy(context: Context, demo: DemoData): Promise<void> {
  async function fillClub(club: Club, firstDayOffset: number, lastDayOffset: number) {
    const lastDate = addDays(demo.today, lastDayOffset);
    const latestEnd = resolveInstant(lastDate, MINUTES_PER_DAY, club.timeZone);
    for (const [index, date] of listDates(
      addDays(demo.today, firstDayOffset),
      lastDate,
    ).entries()) {
      const bookings = generateDay(club, date, firstDayOffset + index, demo);
      await insertBookings(
        context,
        club,
        bookings.filter(({ endsAt }) => endsAt <= latestEnd),
      );
    }
  }
  await fillClub(demo.referenceClub, -REFERENCE_HISTORY_DAYS, 1);
  for (const club of demo.busyClubs) await fillClub(club, -1, club.bookingHorizonDays);
}

/** Gives the demo player one past and one upcoming booking. */
export async function seedPlayerBookings(
  context: Context,
  { accounts, busyClubs: [club], today }: DemoData,
): Promise<void> {
  const courtId = club?.courts[0]?.id;
  if (!club || !courtId) throw new Error('busyClubs[0] must have a court');
  const spans = [-3, 2].map((dayOffset) =>
    createTimeSpan(resolveInstant(addDays(today, dayOffset), 1140, club.timeZone), 90),
  );
  await insertBookings(
    context,
    club,
    spans.map((span) => ({ ...span, courtId, userId: accounts.player.id })),
  );
}
