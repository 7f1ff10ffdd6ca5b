import type { BookingPaymentMethod, PaymentMethod } from '../enums.ts';
import { ACCOUNT_LIMITS } from '../limits.ts';
import { findCountRefusal, findDailyRefusal, type Refusal } from './refusals.ts';

/** An account as one club sees it. The counts omit the proposed order, and clubs where it is exempt. */
export type BookerStanding = Readonly<{
  isBanned: boolean;
  /** True for the club's staff and its trusted customers. */
  isExempt: boolean;
  maxUnpaidBookings: number;
  /** What the account can spend of its credit at the club. */
  creditTetri: number;
  /** Null if a card checkout may start now. */
  checkoutWaitMinutes: number | null;
  orders: {
    clubUnpaidCount: number;
    unpaidMinutes: number;
    unpaidEnrollmentCount: number;
    dailyCount: number;
  };
  /** The lessons that the account has entered as a coach, or its classes. */
  coaching: { totalMinutes: number; dailyCount: number };
  /** The court time that its unfilled classes have released late since one last took place. */
  lapsedClassMinutes: number;
  tournaments: {
    upcomingCount: number;
    clubCount: number;
    withCourtsCount: number;
    dailyCount: number;
  };
}>;

/** What a player orders in the app, by card or otherwise. */
export const CHECKOUT_KINDS = ['booking', 'lesson', 'enrollment'] as const;
type CheckoutKind = (typeof CHECKOUT_KINDS)[number];

const COACHING_LIMITS = {
  enteredLesson: {
    hours: 'enteredLessonHours',
    perDay: 'enteredLessonsPerDay',
    code: 'entered_lesson_limit_reached',
  },
  class: { hours: 'classHours', perDay: 'classesPerDay', code: 'class_limit_reached' },
  classAfterLapses: {
    hours: 'classHoursAfterLapses',
    perDay: 'classesPerDay',
    code: 'lapsed_class_limit_reached',
  },
} as const;

export type ProposedOrder = Readonly<
  | { kind: CheckoutKind; paymentMethod: BookingPaymentMethod; durationMinutes: number }
  /** What a coach schedules, with the minutes of all its weeks that count towards the limit. */
  | { kind: 'enteredLesson' | 'class'; totalMinutes: number }
  | { kind: 'tournament'; hasCourts: boolean; isUnpaid: boolean }
>;

export function findCheckoutRefusal(waitMinutes: number | null): Refusal | null {
  if (waitMinutes === null) return null;
  const limit = ACCOUNT_LIMITS.checkoutsPerHour;
  return { code: 'checkout_limit_reached', details: { limit, waitMinutes } };
}

export function hasTooManyLapses(lapsedClassMinutes: number): boolean {
  return lapsedClassMinutes >= ACCOUNT_LIMITS.lapsedClassHours * 60;
}

function findClubCountRefusal({ orders, maxUnpaidBookings }: BookerStanding): Refusal | null {
  return orders.clubUnpaidCount >= maxUnpaidBookings
    ? { code: 'unpaid_limit_reached', details: { maxUnpaidBookings } }
    : null;
}

function findHoursRefusal(totalMinutes: number, limit: number, code: Refusal['code']) {
  return totalMinutes > limit * 60 ? { code, details: { limit } } : null;
}

function findTournamentRefusal(
  { clubCount, withCourtsCount, upcomingCount, dailyCount }: BookerStanding['tournaments'],
  hasCourts: boolean,
): Refusal | null {
  const maxTournaments = ACCOUNT_LIMITS.tournamentsPerClub;
  if (clubCount >= maxTournaments)
    return { code: 'tournament_limit_reached', details: { maxTournaments } };
  const courtRefusal = hasCourts
    ? findCountRefusal(withCourtsCount, 'tournamentsWithCourts', 'court_tournament_limit_reached')
    : null;
  return (
    courtRefusal ??
    findCountRefusal(upcomingCount, 'organisedTournaments', 'organised_tournament_limit_reached') ??
    findDailyRefusal(dailyCount, 'tournamentsPerDay')
  );
}

/** Returns the first rule that forbids `order`. */
export function findOrderRefusal(standing: BookerStanding, order: ProposedOrder): Refusal | null {
  const { orders, coaching, tournaments } = standing;
  if (standing.isBanned) return { code: 'banned_from_club', details: {} };
  if ('paymentMethod' in order && order.paymentMethod === 'card')
    return findCheckoutRefusal(standing.checkoutWaitMinutes);
  if (standing.isExempt) return null;

  if (order.kind === 'tournament') {
    return (
      (order.isUnpaid ? findClubCountRefusal(standing) : null) ??
      findTournamentRefusal(tournaments, order.hasCourts)
    );
  }
  if ('totalMinutes' in order) {
    const isRestricted = order.kind === 'class' && hasTooManyLapses(standing.lapsedClassMinutes);
    const { hours, perDay, code } = COACHING_LIMITS[isRestricted ? 'classAfterLapses' : order.kind];
    const totalMinutes = order.totalMinutes && coaching.totalMinutes + order.totalMinutes;
    return (
      findHoursRefusal(totalMinutes, ACCOUNT_LIMITS[hours], code) ??
      findDailyRefusal(coaching.dailyCount, perDay)
    );
  }
  const dailyRefusal = findDailyRefusal(orders.dailyCount, 'ordersPerDay');
  if (order.paymentMethod === 'credit') return dailyRefusal;
  if (order.kind === 'enrollment') {
    const usedCount = orders.unpaidEnrollmentCount;
    return (
      findCountRefusal(usedCount, 'unpaidEnrollments', 'enrollment_limit_reached') ?? dailyRefusal
    );
  }
  const totalMinutes = orders.unpaidMinutes + order.durationMinutes;
  return (
    findClubCountRefusal(standing) ??
    findHoursRefusal(totalMinutes, ACCOUNT_LIMITS.unpaidHours, 'unpaid_hours_limit_reached') ??
    dailyRefusal
  );
}

/** Returns the refusal of `order` for each way of paying. */
export function findPaymentRefusals(
  standing: BookerStanding,
  order: { kind: CheckoutKind; durationMinutes: number },
): Record<PaymentMethod, Refusal | null> & { credit?: Refusal | null } {
  const hasCreditOption = order.kind === 'booking' && standing.creditTetri > 0;
  return {
    cash: findOrderRefusal(standing, { ...order, paymentMethod: 'cash' }),
    card: findOrderRefusal(standing, { ...order, paymentMethod: 'card' }),
    ...(hasCreditOption && {
      credit: findOrderRefusal(standing, { ...order, paymentMethod: 'credit' }),
    }),
  };
}
