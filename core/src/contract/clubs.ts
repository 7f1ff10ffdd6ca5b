import { type } from 'arktype';
import { AMENITIES } from '../domain/clubPage.ts';
import { IntervalView, SportSchema } from './primitives.ts';
import type { RouteTable } from './route.ts';

export const ClubKind = type("'managed' | 'external'");
export type ClubKind = typeof ClubKind.infer;

export const ClubStatus = type("'pending' | 'active' | 'hidden'");
export type ClubStatus = typeof ClubStatus.infer;

export const Amenities = type.enumerated(...AMENITIES).array();

export const CourtSummary = type({
  id: 'string',
  name: 'string',
  sport: SportSchema,
  isIndoor: 'boolean',
});
export type CourtSummary = typeof CourtSummary.infer;

export const ClubSummary = type({
  id: 'string',
  name: 'string',
  kind: ClubKind,
  address: 'string',
  latitude: 'number',
  longitude: 'number',
});
export type ClubSummary = typeof ClubSummary.infer;

const ClubDetails = ClubSummary.merge({
  /** The page's short address is `/c/<slug>`. */
  slug: 'string | null',
  amenities: Amenities,
  cityId: 'string',
  description: 'string',
  /** Null if the club hides it. */
  phone: 'string | null',
  websiteUrl: 'string | null',
  photoIds: 'string[]',
  utcOffsetMinutes: 'number',
  weeklyHours: IntervalView.array().array(),
  /** Overrides from the current business date on. */
  hoursByDate: { '[string]': IntervalView.array() },
  bookingHorizonDays: 'number',
  freeCancellationHours: 'number',
  /** Whether a late cancellation or a no-show of a court booking costs its whole price. */
  chargesLateCancellations: 'boolean',
  courts: CourtSummary.array(),
});
export type ClubDetails = typeof ClubDetails.infer;

export const clubRoutes = {
  'GET /clubs/:clubId': { summary: 'The public profile of an active club', response: ClubDetails },
} as const satisfies RouteTable;
