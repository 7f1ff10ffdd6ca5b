import { randomUUID } from 'node:crypto';
import {
  addDays,
  addMinutes,
  createTimeSpan,
  doSpansOverlap,
  listDates,
  MINUTES_PER_DAY,
  type TimeSpan,
} from '@padel/core/domain/dates.ts';
import { getOpeningIntervals, GRID_STEP_MINUTES } from '@padel/core/domain/openingHours.ts';
import { resolveInstant } from '@padel/core/domain/timeZones.ts';
import type { Context, Transaction } from '../../src/context.ts';
import { runTransaction } from '../../src/database/transaction.ts';
import { findCourtPrice } from '../../src/features/availability/quoteCourtTime.ts';
import { insertBookings } from '../../src/features/bookings/insertBookings.ts';
import { lockClubCourts } from '../../src/features/clubCalendar/staffLocks.ts';
import type { Club } from '../../src/features/clubs/clubSnapshots.ts';
import { resolvePeriod } from '../../src/features/clubs/period.ts';
import {
  attachCustomers,
  type Contact,
  linkCustomerAccount,
} from '../../src/features/customers/findOrCreateCustomer.ts';
import { listReservations } from '../../src/features/reservations/readReservations.ts';
import { PLAYER_NAMES } from './accounts.ts';
import { backdateContext } from './backdateContext.ts';
import type { DemoData } from './demoData.ts';

type DemoBooking = TimeSpan & { courtId: string };

const REFERENCE_HISTORY_DAYS = 35;

/** Runs `callback` two days before the earlier of now and `instant`, with every court of `club` locked. */
function runBackdatedTransaction(
  context: Context,
  club: Club,
  instant: Date,
  callback: (transaction: Transaction) => Promise<unknown>,
) {
  const now = context.clock.getTime();
  const bookedAt = addMinutes(instant < now ? instant : now, -2 * MINUTES_PER_DAY);
  return runTransaction(backdateContext(context, bookedAt), async (transaction) => {
    await lockClubCourts(transaction, club);
    await callback(transaction);
  });
}

function toDraft<Booking extends DemoBooking>(club: Club, booking: Booking) {
  return {
    ...booking,
    id: randomUUID(),
    priceTetri: findCourtPrice(club, booking.courtId, booking) ?? 0,
  };
}

/** Enters those of one date's `bookings` whose time is free. */
function insertStaffBookings(
  context: Context,
  club: Club,
  date: string,
  bookings: readonly (DemoBooking & Contact)[],
  createdBy: string,
) {
  const daySpan = resolvePeriod(club, { firstDate: date, lastDate: date });
  return runBackdatedTransaction(context, club, daySpan.startsAt, async (transaction) => {
    const reservations = await listReservations(
      transaction.db,
      club.courts.map(({ id }) => id),
      daySpan,
      transaction.now,
    );
    const freeBookings = bookings.filter(
      (booking) =>
        !reservations.some(
          (row) => row.courtId === booking.courtId && doSpansOverlap(row, booking),
        ),
    );
    if (freeBookings.length === 0) return;
    const drafts = await attachCustomers(
      transaction,
      { clubId: club.id },
      freeBookings.map((booking) => toDraft(club, booking)),
    );
    await insertBookings(transaction, club, { source: 'staff', createdBy }, drafts);
  });
}

/** Evenings fill first, and demand falls with the number of days ahead. */
function getBookingProbability(minute: number, dayOffset: number): number {
  const isEvening = minute >= 1080 && minute < 1350;
  return (isEvening ? 0.55 : 0.17) / (1 + Math.max(0, dayOffset) * 0.4);
}

export function getRegularContact(index: number): Contact {
  return { customerName: PLAYER_NAMES[index] ?? null, customerPhone: `+995555000${700 + index}` };
}

function generateDay(
  club: Club,
  date: string,
  dayOffset: number,
  { getRandom }: DemoData,
): (DemoBooking & Contact)[] {
  const bookings: (DemoBooking & Contact)[] = [];
  for (const { id: courtId } of club.courts) {
    for (const { start, end } of getOpeningIntervals(club, date)) {
      for (let minute = start; minute < end; minute += GRID_STEP_MINUTES) {
        const durationMinutes = getRandom() < 0.5 ? 60 : 90;
        if (
          minute + durationMinutes > end ||
          getRandom() > getBookingProbability(minute, dayOffset)
        )
          continue;
        const customerIndex = Math.floor(getRandom() * PLAYER_NAMES.length);
        bookings.push({
          courtId,
          ...getRegularContact(customerIndex),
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
      await insertStaffBookings(
        context,
        club,
        date,
        bookings.filter(({ endsAt }) => endsAt <= latestEnd),
        demo.accounts.manager.id,
      );
    }
  }
  await fillClub(demo.referenceClub, -REFERENCE_HISTORY_DAYS, 1);
  for (const club of demo.busyClubs) await fillClub(club, -1, club.bookingHorizonDays);
}

/** Enters a booking with the demo player's number at a club where they have never booked in the app. */
export async function seedLinkRequest(
  context: Context,
  { accounts, busyClubs, today }: DemoData,
): Promise<void> {
  const club = busyClubs.at(-1);
  const courtId = club?.courts[0]?.id;
  if (!club || !courtId) throw new Error('busyClubs.at(-1) must have a court');
  const date = addDays(today, 3);
  const booking = {
    courtId,
    customerName: 'Nino',
    customerPhone: accounts.player.phone,
    ...createTimeSpan(resolveInstant(date, 1080, club.timeZone), 60),
  };
  await insertStaffBookings(context, club, date, [booking], accounts.manager.id);
}

/** Gives the demo player one past and one upcoming booking. */
export async function seedPlayerBookings(
  context: Context,
  { accounts, busyClubs: [club], today }: DemoData,
): Promise<void> {
  const courtId = club?.courts[0]?.id;
  if (!club || !courtId) throw new Error('busyClubs[0] must have a court');
  const userId = accounts.player.id;
  for (const dayOffset of [-3, 2]) {
    const span = createTimeSpan(resolveInstant(addDays(today, dayOffset), 1140, club.timeZone), 90);
    await runBackdatedTransaction(context, club, span.startsAt, async (transaction) => {
      const customer = {
        userId,
        id: (await linkCustomerAccount(transaction, { clubId: club.id }, userId)).id,
      };
      const author = { source: 'app', bookerId: userId, paymentMethod: 'cash' } as const;
      await insertBookings(transaction, club, author, [
        toDraft(club, { ...span, courtId, customer }),
      ]);
    });
  }
}
