// How the kinds of order differ for readers. The server's `OrderHandler` holds how they differ for writers.
import type { NotificationCategory } from '../enums.ts';
import {
  isSaleKind,
  type OrderKind,
  RESERVING_ORDER_KINDS,
  type ReservingOrderKind,
} from './orders.ts';

export type OrderTrait =
  | 'occupiesCustomer'
  | 'occupiesCoach'
  | 'paysCoach'
  | 'countsInClubLimit'
  | 'countsInHoursLimit';

type OrderKindRules = Readonly<{
  /** The first segment of its screen's path. */
  collection: string;
  notificationCategory: NotificationCategory;
  traits: readonly OrderTrait[];
}>;

export const ORDER_KIND_RULES: Readonly<Record<ReservingOrderKind, OrderKindRules>> = {
  booking: {
    collection: 'bookings',
    notificationCategory: 'bookings',
    traits: ['occupiesCustomer', 'countsInClubLimit', 'countsInHoursLimit'],
  },
  lesson: {
    collection: 'lessons',
    notificationCategory: 'lessons',
    traits: [
      'occupiesCustomer',
      'occupiesCoach',
      'paysCoach',
      'countsInClubLimit',
      'countsInHoursLimit',
    ],
  },
  class: { collection: 'classes', notificationCategory: 'lessons', traits: ['occupiesCoach'] },
  enrollment: {
    collection: 'enrollments',
    notificationCategory: 'lessons',
    traits: ['occupiesCustomer', 'paysCoach'],
  },
  tournament: {
    collection: 'tournaments',
    notificationCategory: 'tournaments',
    traits: ['countsInClubLimit'],
  },
};

export function listOrderKinds(trait: OrderTrait): OrderKind[] {
  return RESERVING_ORDER_KINDS.filter((kind) => ORDER_KIND_RULES[kind].traits.includes(trait));
}

/** Returns the path of the screen on which its customer sees an order. A sale has none of its own. */
export function getOrderPath({ id, kind }: { id: string; kind: OrderKind }): string {
  return isSaleKind(kind) ? '/profile' : `/${ORDER_KIND_RULES[kind].collection}/${id}`;
}
