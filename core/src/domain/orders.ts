import { addDays, DAY_MS, getWallDate } from './dates.ts';

/** A `class` is its coach's own order of the court. */
const COURT_ORDER_KINDS = ['booking', 'lesson', 'class', 'tournament'] as const;
export type CourtOrderKind = (typeof COURT_ORDER_KINDS)[number];

/** An `enrollment` reserves a spot in a class. */
export const RESERVING_ORDER_KINDS = [...COURT_ORDER_KINDS, 'enrollment'] as const;
export type ReservingOrderKind = (typeof RESERVING_ORDER_KINDS)[number];

/** These reserve nothing. They start, end and are paid in full when they are created. */
export const SALE_KINDS = ['sale', 'credit_purchase'] as const;
export type SaleKind = (typeof SALE_KINDS)[number];

/** The kinds that a club charges for, and that its staff see. */
export const CLUB_ORDER_KINDS = [...COURT_ORDER_KINDS, ...SALE_KINDS] as const;
export type ClubOrderKind = (typeof CLUB_ORDER_KINDS)[number];

export const ORDER_KINDS = [...RESERVING_ORDER_KINDS, ...SALE_KINDS] as const;
export type OrderKind = (typeof ORDER_KINDS)[number];

export function isSaleKind(kind: OrderKind): kind is SaleKind {
  return SALE_KINDS.some((saleKind) => saleKind === kind);
}

/** `held` awaits a card payment, and `requested` a coach's answer. */
export type StoredOrderStatus = 'held' | 'requested' | 'confirmed' | 'cancelled';

type DerivedOrderStatus = StoredOrderStatus | 'completed';

export const CANCELLATION_REASONS = [
  'player',
  'club',
  'coach',
  'declined',
  'coach_unavailable',
  'request_expired',
  'hold_expired',
  'hold_replaced',
  'payment_failed',
  'account_suspended',
  'below_minimum',
] as const;
export type CancellationReason = (typeof CANCELLATION_REASONS)[number];

export type StoredOrderState = Readonly<{
  status: StoredOrderStatus;
  cancellationReason: CancellationReason | null;
  holdExpiresAt: Date | null;
  endsAt: Date;
}>;

/** Returns the reason to cancel a hold or a request that has expired, but is not yet stored as cancelled. */
export function findExpiryReason({ status, holdExpiresAt }: StoredOrderState, now: Date) {
  if (!holdExpiresAt || holdExpiresAt > now) return undefined;
  return status === 'held' ? 'hold_expired' : 'request_expired';
}

/** Applies the clock to the stored status, so that no reader waits for a periodic job. */
export function deriveOrderStatus(
  order: StoredOrderState,
  now: Date,
): { status: DerivedOrderStatus; cancellationReason: CancellationReason | null } {
  const expiryReason = findExpiryReason(order, now);
  if (expiryReason) return { status: 'cancelled', cancellationReason: expiryReason };
  const { status, cancellationReason, endsAt } = order;
  return {
    status: status === 'confirmed' && endsAt <= now ? 'completed' : status,
    cancellationReason,
  };
}

/** Whether the stored status is `confirmed`, which reads as `completed` after the order's end. */
export function isOrderConfirmed({ status }: { status: string }): boolean {
  return status === 'confirmed' || status === 'completed';
}

/** From then on, its amount due is a debt. */
export function isOrderClosed({ status }: { status: DerivedOrderStatus }): boolean {
  return status === 'completed' || status === 'cancelled';
}

/** A cancelled or missed booking has its products reversed, and a hold has a checkout for its price. */
export function canEditProducts(order: {
  kind: OrderKind;
  status: DerivedOrderStatus;
  isNoShow: boolean;
}): boolean {
  return order.kind === 'booking' && isOrderConfirmed(order) && !order.isNoShow;
}

/** Returns the short form of a record's or an account's id, which names its money after a deletion. */
export function formatReference(id: string): string {
  return id.slice(0, 8);
}

/** Returns the next future start at the same weekday and time. A cancelled order's own start counts. */
export function getRepeatStart(
  { startsAt, status }: { startsAt: string; status: string },
  nowMs: number,
): string {
  const elapsedWeeks = Math.floor((nowMs - Date.parse(startsAt)) / (7 * DAY_MS));
  const weekCount = Math.max(elapsedWeeks + 1, status === 'cancelled' ? 0 : 1);
  return addDays(getWallDate(startsAt), 7 * weekCount) + startsAt.slice(10);
}
