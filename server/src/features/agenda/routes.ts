import { defineRoute } from '../../http/defineRoute.ts';
import { getAgenda } from './getAgenda.ts';

export const agendaRoutes = [
  defineRoute('GET /me/agenda', {
    access: 'user',
    handler: ({ context, user, query }) => getAgenda(context, user, query),
  }),
];
