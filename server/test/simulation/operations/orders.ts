// The clients' view of orders, which every operation that moves money shares.
import { readBody, sendWrite } from '../requests.ts';

/** Adds a new order to the clients' view. `customer` is the account for which it was placed. */
export function storeOrder({ orders }, order) {
  orders.storeItem({ paidTetri: 0, feeTetri: 0, transfers: [], pendingReturns: [], ...order });
}

export function readOrder(simulation, orderId) {
  const actor = simulation.admins.pickItem();
  return readBody(simulation, { actor, routeKey: 'GET /orders/:orderId', params: { orderId } });
}

export async function refreshOrder(simulation, orderId) {
  simulation.orders.updateItem(await readOrder(simulation, orderId));
}

/** Prefers an order that holds money, since changing it can cause a fee or a return. */
export function pickOrder({ orders, random }, predicate) {
  const paidOrder =
    random.pickBoolean() && orders.pickItem((order) => order.paidTetri > 0 && predicate(order));
  return paidOrder || orders.pickItem(predicate);
}

/** Whether `party`, which is `customer`, `club` or `coach`, can see `order`. */
export function isVisibleTo(party, { kind, isAtExternalClub }) {
  if (kind === 'enrollment') return party !== 'club';
  return { customer: true, club: !isAtExternalClub, coach: kind === 'lesson' }[party];
}

/** Picks the kind first, so that the few tournaments are paid as well. */
export function pickPayableOrder({ orders, random }, party) {
  const kind = random.pickItem(['booking', 'booking', 'booking', 'lesson', 'lesson', 'tournament']);
  return orders.pickItem(
    (order) => order.kind === kind && order.dueTetri > 0 && isVisibleTo(party, order),
  );
}

export function pickScope({ random }) {
  return random.pickItem(['single', 'following']);
}

export function pickManager({ clubs, random }, clubId) {
  return random.pickItem(clubs.getItem(clubId).managers);
}

/** Sends a write as the order's `party`, and then reads the order again, as the app does. */
export async function changeOrder(simulation, order, party, { params, ...write }) {
  const { id, clubId } = order;
  const outcome = await sendWrite(simulation, {
    actor: party === 'club' ? pickManager(simulation, clubId) : order[party],
    params: {
      clubId,
      orderId: id,
      bookingId: id,
      lessonId: id,
      classId: id,
      enrollmentId: id,
      ownerId: id,
      ...params,
    },
    ...write,
  });
  await refreshOrder(simulation, id);
  return outcome;
}
