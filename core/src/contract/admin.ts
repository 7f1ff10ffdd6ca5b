import { type } from 'arktype';
import { ClubKind, ClubStatus, ClubSummary } from './clubs.ts';
import { CreatedResource, NewClub, WebsiteUrl } from './clubSettings.ts';
import { SetupSteps } from './clubSettingsViews.ts';
import {
  definePage,
  PageQuery,
  PhoneText,
  Precondition,
  ShortText,
  UserSummary,
} from './primitives.ts';
import type { ErrorTable, RouteTable } from './route.ts';

const AdminClub = ClubSummary.merge({
  status: ClubStatus,
  photoId: 'string | null',
  missingSteps: SetupSteps,
});
export type AdminClub = typeof AdminClub.infer;

const AdminCity = type({
  id: 'string',
  names: { en: 'string', ka: 'string', ru: 'string', uk: 'string' },
  isActive: 'boolean',
  activeClubCount: 'number',
});
export type AdminCity = typeof AdminCity.infer;

/** An item of `conflicts` in the error `courts_not_reservable`. `name` is the coach's or the organiser's. */
export type CourtConflict = {
  kind: 'lesson' | 'class' | 'tournament';
  name: string | null;
  startsAt: string;
};

const AccountPhone = type({ phone: PhoneText });

export const adminRoutes = {
  'GET /admin/clubs': {
    summary: 'Clubs of any status: applications first, then those without a manager',
    query: PageQuery.merge({ 'status?': ClubStatus, 'search?': ShortText }),
    response: definePage(AdminClub),
  },
  'POST /admin/clubs': {
    summary: 'Adds a pending external club',
    body: NewClub.merge({ 'phone?': PhoneText.or('null'), 'websiteUrl?': WebsiteUrl.or('null') }),
    response: CreatedResource,
    status: 201,
  },
  'PATCH /admin/clubs/:clubId': {
    summary: 'Approves or hides a club, or switches it between managed and external',
    body: Precondition.merge({ 'status?': "'active' | 'hidden'", 'kind?': ClubKind }),
  },
  'POST /admin/clubs/:clubId/managers': {
    summary: 'Makes the account of a phone number a manager, with no invitation',
    body: AccountPhone,
  },
  'GET /admin/cities': {
    summary: 'The bundled cities, active or not',
    query: PageQuery,
    response: definePage(AdminCity),
  },
  'PATCH /admin/cities/:cityId': {
    summary: 'Activates or deactivates a city',
    body: type({ isActive: 'boolean' }),
  },
  'GET /admin/administrators': {
    summary: 'The administrators',
    query: PageQuery,
    response: definePage(UserSummary.merge({ phone: 'string | null' })),
  },
  'POST /admin/administrators': {
    summary: 'Makes the account of a phone number an administrator',
    body: AccountPhone,
  },
  'DELETE /admin/administrators/:userId': {
    summary: "Revokes an administrator's role, unless no other administrator remains",
  },
} as const satisfies RouteTable;

export const adminErrors = {
  phone_has_no_account: 422,
  club_setup_incomplete: 409,
  club_has_reservations: 409,
  courts_not_reservable: 409,
  last_active_city: 409,
  last_administrator: 409,
} as const satisfies ErrorTable;
