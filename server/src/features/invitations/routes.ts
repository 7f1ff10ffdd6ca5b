import { defineRoute } from '../../http/defineRoute.ts';
import { listCoPlayers } from './coPlayers.ts';

export const invitationRoutes = [
  defineRoute('GET /me/co-players', {
    access: 'user',
    handler: ({ context, user, query }) => listCoPlayers(context.db, user.id, query),
  }),
];
