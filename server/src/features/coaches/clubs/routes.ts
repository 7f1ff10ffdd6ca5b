import { defineRoute } from '../../../http/defineRoute.ts';
import { listClubCoaches } from './listClubCoaches.ts';
import { acceptMembership, endMembership, requestMembership } from './membership.ts';
import { changeWorkingHours, replaceWorkingHours } from './workingHours.ts';

export const membershipRoutes = [
  defineRoute('PUT /me/coach/clubs/:clubId', {
    access: 'user',
    handler: ({ context, user, params }) =>
      requestMembership(context, { ...params, coachId: user.id }),
  }),
  defineRoute('DELETE /me/coach/clubs/:clubId', {
    access: 'user',
    handler: ({ context, user, params }) =>
      endMembership(context, { ...params, coachId: user.id }, user.id),
  }),
  defineRoute('PUT /me/coach/clubs/:clubId/hours', {
    access: 'user',
    handler: ({ context, user, params, body }) =>
      replaceWorkingHours(context, { ...params, coachId: user.id }, body),
  }),
  defineRoute('PATCH /me/coach/hours', {
    access: 'user',
    handler: ({ context, user, body }) => changeWorkingHours(context, user.id, body.changes),
  }),
  defineRoute('GET /clubs/:clubId/coaches', {
    access: 'manageTeam',
    handler: ({ context, params, query }) => listClubCoaches(context, params, query),
  }),
  defineRoute('PUT /clubs/:clubId/coaches/:coachId', {
    access: 'manageTeam',
    handler: ({ context, user, params }) => acceptMembership(context, params, user.id),
  }),
  defineRoute('DELETE /clubs/:clubId/coaches/:coachId', {
    access: 'manageTeam',
    handler: ({ context, user, params }) => endMembership(context, params, user.id),
  }),
  defineRoute('GET /admin/coach-requests', {
    access: 'admin',
    handler: ({ context, query }) =>
      listClubCoaches(context, { kind: 'external', isAccepted: false }, query),
  }),
];
