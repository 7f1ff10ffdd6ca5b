import { type } from 'arktype';
import { SETUP_STEPS } from '../domain/clubSetup.ts';
import { Amenities, ClubKind, ClubStatus, ClubSummary, CourtSummary } from './clubs.ts';
import { ClubRoleSchema, IntervalView, UserSummary } from './primitives.ts';

export const SetupSteps = type.enumerated(...SETUP_STEPS).array();

const CourtSettings = CourtSummary.merge({
  isArchived: 'boolean',
  /** The price changes that have not ended. Each overrides those before it in the hours that it sets. */
  priceLayers: type({
    firstDate: 'string',
    lastDate: 'string | null',
    weeklySegments: IntervalView.merge({ hourlyRateTetri: 'number | null' }).array().array(),
  }).array(),
  /** The result of `priceLayers` on `businessDate`, and on each later date on which it changes. */
  priceTables: type({
    effectiveDate: 'string',
    weeklyRules: IntervalView.merge({ hourlyRateTetri: 'number' }).array().array(),
  }).array(),
});
export type CourtSettings = typeof CourtSettings.infer;

export const ClubSettings = ClubSummary.merge({
  status: ClubStatus,
  missingSteps: SetupSteps,
  /** Null until the club is first listed. */
  slug: 'string | null',
  amenities: Amenities,
  cityId: 'string',
  description: 'string',
  phone: 'string | null',
  isPhoneHidden: 'boolean',
  websiteUrl: 'string | null',
  /** While false, `latitude` and `longitude` are the city center. */
  isPinPlaced: 'boolean',
  timeZone: 'string',
  businessDate: 'string',
  photoIds: 'string[]',
  weeklyHours: IntervalView.array().array(),
  /** Overrides from `businessDate` on. */
  hoursByDate: { '[string]': IntervalView.array() },
  bookingHorizonDays: 'number',
  freeCancellationHours: 'number',
  /** Whether a late cancellation or a no-show of a court booking costs its whole price. */
  chargesLateCancellations: 'boolean',
  maxUnpaidBookings: 'number',
  /** Whether players are refused a start that would leave an unsellable half hour. */
  avoidsGaps: 'boolean',
  courts: CourtSettings.array(),
});
export type ClubSettings = typeof ClubSettings.infer;

export const ReservationOutsideHours = type({
  kind: "'booking' | 'lesson' | 'class' | 'tournament'",
  /** The id of the booking, lesson or tournament. */
  ownerId: 'string',
  courtName: 'string',
  isCourtArchived: 'boolean',
  businessDate: 'string',
  startsAt: 'string',
  endsAt: 'string',
  customerName: 'string | null',
});
export type ReservationOutsideHours = typeof ReservationOutsideHours.infer;

/** `phone` is null unless the caller is an administrator. */
const StaffMember = UserSummary.merge({ phone: 'string | null' });

export const ClubTeam = type({
  /** How many more invitations the caller's account may send now, at any club. */
  remainingInvitationCount: 'number',
  managers: StaffMember.array(),
  receptionists: StaffMember.array(),
  invitations: type({
    id: 'string',
    phone: 'string',
    role: ClubRoleSchema,
    expiresAt: 'string',
  }).array(),
});
export type ClubTeam = typeof ClubTeam.infer;

export const OwnClubs = type({
  clubs: type({
    id: 'string',
    name: 'string',
    kind: ClubKind,
    status: ClubStatus,
    role: ClubRoleSchema,
  }).array(),
  invitations: type({
    clubId: 'string',
    clubName: 'string',
    role: ClubRoleSchema,
    inviter: UserSummary,
  }).array(),
});
export type OwnClubs = typeof OwnClubs.infer;
