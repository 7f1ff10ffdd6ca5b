import type { ClubKind } from '../contract/clubs.ts';
import type { OpeningHours } from './openingHours.ts';
import { listUpcomingSegments } from './priceEditing.ts';
import type { PriceLayer } from './pricing.ts';

/** How far ahead a price change or an hours override can be dated. */
export const MAX_SCHEDULE_DAYS = 730;

export const BOOKING_POLICY_RANGES = {
  bookingHorizonDays: { min: 1, max: 90 },
  freeCancellationHours: { min: 0, max: 168 },
  // Paying at the club is always available, so the minimum is 1.
  maxUnpaidBookings: { min: 1, max: 20 },
} as const;

export const SETUP_STEPS = ['pin', 'contact', 'courts', 'hours', 'prices', 'manager'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

/** What a club needs before an administrator can list it. */
export const REQUIRED_SETUP_STEPS: Record<ClubKind, readonly SetupStep[]> = {
  managed: ['manager', 'pin', 'courts', 'hours', 'prices'],
  external: ['contact', 'pin', 'courts', 'hours'],
};

type SetupState = Pick<OpeningHours, 'weeklyHours'> &
  Readonly<{
    kind: ClubKind;
    isPinPlaced: boolean;
    phone: string | null;
    isPhoneHidden: boolean;
    websiteUrl: string | null;
    courts: readonly { isArchived: boolean; priceLayers: readonly PriceLayer[] }[];
    hasManager: boolean;
  }>;

export function listOpenCourts<Court extends { isArchived: boolean }>(club: {
  courts: readonly Court[];
}): Court[] {
  return club.courts.filter(({ isArchived }) => !isArchived);
}

export function listMissingSetupSteps(club: SetupState, businessDate: string): SetupStep[] {
  const courts = listOpenCourts(club);
  const isDone: Record<SetupStep, boolean> = {
    pin: club.isPinPlaced,
    contact: club.websiteUrl !== null || (club.phone !== null && !club.isPhoneHidden),
    courts: courts.length > 0,
    hours: club.weeklyHours.some((intervals) => intervals.length > 0),
    prices: listUpcomingSegments(club, courts, businessDate).some(
      ({ hourlyRateTetri }) => hourlyRateTetri !== null,
    ),
    manager: club.hasManager,
  };
  return REQUIRED_SETUP_STEPS[club.kind].filter((step) => !isDone[step]);
}
