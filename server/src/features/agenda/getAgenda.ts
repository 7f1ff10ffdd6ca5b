import type { Agenda, PendingActions } from '@padel/core/contract/agenda.ts';
import type { RouteQuery } from '@padel/core/contract/types.ts';
import type { Context } from '../../context.ts';
import type { SessionUser } from '../../http/defineRoute.ts';
import { listLinkRequests } from '../customers/accountLinks.ts';
import { listUnpaidShares } from '../orders/shares/readShares.ts';
import { listAgendaItems } from './listAgendaItems.ts';
import { listMatchActions } from './listMatchActions.ts';
import { listPartnerInvitations } from './listPartnerInvitations.ts';

async function listPendingActions(
  context: Context,
  user: SessionUser,
  now: Date,
): Promise<PendingActions> {
  const { db } = context;
  const params = { userId: user.id, now };
  const { invitations, scores } = await listMatchActions(db, params);
  return {
    scores,
    invitations: [...invitations, ...(await listPartnerInvitations(db, params))].toSorted(
      (first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt),
    ),
    shares: await listUnpaidShares(db, user.id, now),
    linkRequests: await listLinkRequests(context, user),
  };
}

export async function getAgenda(
  context: Context,
  user: SessionUser,
  query: RouteQuery<'GET /me/agenda'>,
): Promise<Agenda> {
  const now = context.clock.getTime();
  const hasPendingActions = query.period === 'upcoming' && !query.cursor;
  return {
    ...(await listAgendaItems(context.db, { userId: user.id, now }, query)),
    pendingActions: hasPendingActions ? await listPendingActions(context, user, now) : null,
  };
}
