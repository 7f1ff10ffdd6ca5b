import { LIMITS } from '../limits.ts';
import { definePage, Id, PageQuery, UserSummary } from './primitives.ts';
import type { ErrorTable, RouteTable } from './route.ts';

export const InviteeIds = Id.array().atMostLength(LIMITS.inviteesPerSubject);

export const invitationRoutes = {
  'GET /me/co-players': {
    summary: 'The players whom the caller can invite, those with the most shared games first',
    query: PageQuery,
    response: definePage(UserSummary.merge({ sharedGameCount: 'number' })),
  },
} as const satisfies RouteTable;

export const invitationErrors = {
  invitation_required: 403,
  co_player_required: 403,
  invitee_limit_reached: 409,
} as const satisfies ErrorTable;
