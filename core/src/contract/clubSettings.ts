import { type } from 'arktype';
import { AMENITIES } from '../domain/clubPage.ts';
import { BOOKING_POLICY_RANGES } from '../domain/clubSetup.ts';
import { normalizeUrl } from '../domain/links.ts';
import { LIMITS } from '../limits.ts';
import { Amenities } from './clubs.ts';
import { ClubSettings, ClubTeam, OwnClubs, ReservationOutsideHours } from './clubSettingsViews.ts';
import {
  AmountTetri,
  ClubRoleSchema,
  DayIntervals,
  definePage,
  FreeText,
  GridMinute,
  Id,
  LocalDate,
  Name,
  PageQuery,
  Period,
  PhoneText,
  Precondition,
  SportSchema,
} from './primitives.ts';
import type { ErrorTable, RouteTable } from './route.ts';

/** A reservation lasts at most 24 hours, so its price stays within `LIMITS.amountTetri`. */
const MAX_HOURLY_RATE_TETRI = 400_000;

function defineInteger({ min, max }: { min: number; max: number }) {
  return type('number.integer').atLeast(min).atMost(max);
}

export const WebsiteUrl = type.string.pipe(
  normalizeUrl,
  type('string.url')
    .atMostLength(200)
    .matching(
      /^https:\/\/[\p{L}\d-]+(?:\.[\p{L}\d-]+)+(?::\d+)?(?:[/?#][^\s\p{C}]*)?$/u,
      'must be an https URL without credentials',
    ),
);

/** Accepts "Blue Ridge" for `blue-ridge`. */
const ClubSlug = type.string.pipe(
  (text) => text.trim().toLowerCase().replace(/\s+/g, '-'),
  type('3 <= string <= 40').matching(
    /^[a-z\d]+(?:-[a-z\d]+)*$/,
    'must be Latin letters and digits, joined by single hyphens',
  ),
);

export const NewClub = type({ name: Name, cityId: Id, address: Name });
export const CreatedResource = type({ id: 'string' });

const WeekdayIndexes = defineInteger({ min: 0, max: 6 }).array().atLeastLength(1).atMostLength(7);
const DateParams = type({ clubId: Id, date: LocalDate });
const CourtInput = type({ name: Name, sport: SportSchema, isIndoor: 'boolean' });

export const clubSettingsRoutes = {
  'POST /clubs': {
    summary: 'Applies with a club, which is pending and managed by the caller',
    body: NewClub.merge({ phone: PhoneText }),
    response: CreatedResource,
    status: 201,
  },
  'GET /clubs/:clubId/settings': {
    summary: "A club's whole configuration, and what it lacks to be listed",
    response: ClubSettings,
  },
  'PATCH /clubs/:clubId/settings': {
    summary: 'Changes the profile, short address, pin, time zone or booking policy',
    body: NewClub.merge({
      description: FreeText,
      slug: ClubSlug,
      amenities: Amenities.atMostLength(AMENITIES.length),
      phone: PhoneText.or('null'),
      isPhoneHidden: 'boolean',
      websiteUrl: WebsiteUrl.or('null'),
      pin: { latitude: '-90 <= number <= 90', longitude: '-180 <= number <= 180' },
      timeZone: 'string <= 64',
      bookingHorizonDays: defineInteger(BOOKING_POLICY_RANGES.bookingHorizonDays),
      freeCancellationHours: defineInteger(BOOKING_POLICY_RANGES.freeCancellationHours),
      chargesLateCancellations: 'boolean',
      avoidsGaps: 'boolean',
      maxUnpaidBookings: defineInteger(BOOKING_POLICY_RANGES.maxUnpaidBookings),
    })
      .partial()
      .merge(Precondition),
  },
  'GET /time-zones': {
    summary: 'The IANA time zones that a club can use',
    response: type({ names: 'string[]' }),
  },
  'POST /clubs/:clubId/photos': {
    summary: 'Appends a photo to the gallery',
    skipsDryRun: true,
    maxUploadBytes: LIMITS.photoBytes,
  },
  'PUT /clubs/:clubId/photos/:photoId/index': {
    summary: 'Moves a photo within the gallery; index 0 is the cover',
    body: Precondition.merge({ index: defineInteger({ min: 0, max: LIMITS.photosPerClub - 1 }) }),
  },
  'DELETE /clubs/:clubId/photos/:photoId': { summary: 'Deletes a photo of the gallery' },
  'POST /clubs/:clubId/courts': {
    summary: 'Adds a court, which has no prices yet',
    body: CourtInput,
    response: CreatedResource,
    status: 201,
  },
  'PATCH /clubs/:clubId/courts/:courtId': {
    summary: 'Changes, archives or restores a court',
    body: CourtInput.merge({ isArchived: 'boolean' }).partial().merge(Precondition),
  },
  'PATCH /clubs/:clubId/weekly-hours': {
    summary: 'Replaces the opening hours of some weekdays; index 0 is Monday',
    /** `expected.weekdayHours` lists the hours of each of `weekdayIndexes`. */
    body: Precondition.merge({ weekdayIndexes: WeekdayIndexes, intervals: DayIntervals }),
  },
  'PUT /clubs/:clubId/hours-overrides/:date': {
    summary: 'Replaces the weekly hours on a range of dates; no intervals is a closure',
    params: DateParams,
    /** `expected.hoursByDate` holds the overrides on the dates that the request changes. */
    body: Precondition.merge({
      /** Null restores the weekly hours. */
      intervals: DayIntervals.or('null'),
      /** The default is `date`. */
      'lastDate?': LocalDate,
      /** The range that is being edited. Its dates outside the new range get the weekly hours again. */
      'replacedPeriod?': Period,
    }),
  },
  'DELETE /clubs/:clubId/hours-overrides/:date': {
    summary: 'Restores the weekly hours on one date that has not passed',
    params: DateParams,
  },
  'GET /clubs/:clubId/reservations-outside-hours': {
    summary: 'Upcoming reservations that are outside opening hours or on an archived court',
    query: PageQuery,
    response: definePage(ReservationOutsideHours).merge({ totalCount: 'number' }),
  },
  'PATCH /clubs/:clubId/prices': {
    summary: 'Sets one hourly rate on many courts and weekdays, from a date on or for a period',
    /** `expected.hourlyRatesTetri` is the result of `listReplacedRates`. */
    body: Precondition.merge({
      courtIds: Id.array().atLeastLength(1).atMostLength(LIMITS.courtsPerClub),
      weekdayIndexes: WeekdayIndexes,
      start: GridMinute,
      end: GridMinute,
      /** Null removes the price. */
      hourlyRateTetri: AmountTetri.atMost(MAX_HOURLY_RATE_TETRI).or('null'),
      /** The default is the current business date. */
      'effectiveDate?': LocalDate,
      /** The earlier price returns after this date. */
      'lastDate?': LocalDate.or('null'),
    }),
  },
  'PATCH /clubs/:clubId/prices/:date': {
    summary: 'Gives a price change other dates. One that has begun keeps its first date',
    params: DateParams,
    query: type({ 'lastDate?': LocalDate }),
    body: type({ firstDate: LocalDate, lastDate: LocalDate.or('null') }),
  },
  'DELETE /clubs/:clubId/prices/:date': {
    summary: 'Deletes a price change that has not begun, or ends one that has a last date',
    params: DateParams,
    query: type({ 'lastDate?': LocalDate }),
  },
  'GET /clubs/:clubId/team': { summary: 'Staff and open invitations', response: ClubTeam },
  'PATCH /clubs/:clubId/staff/:userId': {
    summary: "Changes a staff member's role; the last manager keeps theirs",
    body: Precondition.merge({ role: ClubRoleSchema }),
  },
  'DELETE /clubs/:clubId/managers/:userId': {
    summary:
      'Removes a staff member; only an administrator removes the last manager of an active club',
  },
  'POST /clubs/:clubId/invitations': {
    summary: 'Invites a phone number to the staff, whether or not it has an account',
    body: type({ phone: PhoneText, role: ClubRoleSchema.default('manager') }),
  },
  'DELETE /clubs/:clubId/invitations/:invitationId': { summary: 'Revokes an invitation' },
  'GET /me/clubs': {
    summary: 'The clubs where the caller is on the staff, or is invited to it',
    response: OwnClubs,
  },
  'PUT /me/club-invitations/:clubId': {
    summary: "Accepts or declines a club's invitation",
    body: type({ isAccepted: 'boolean' }),
  },
} as const satisfies RouteTable;

export const clubSettingsErrors = {
  club_application_limit_reached: 409,
  club_photo_limit_reached: 409,
  club_court_limit_reached: 409,
  club_invitation_limit_reached: 409,
  daily_invitation_limit_reached: 409,
  club_not_listed: 409,
  club_page_unlisted: 409,
  club_slug_taken: 409,
  club_slug_limit_reached: 409,
  price_table_limit_reached: 409,
  time_zone_locked: 409,
  court_name_taken: 409,
  court_sport_locked: 409,
  last_club_manager: 409,
} as const satisfies ErrorTable;
