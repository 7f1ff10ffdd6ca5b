// What each player of a booking's match owes, has paid and can pay.
import { MINUTES_PER_DAY } from '../dates.ts';
import { computeSeatShare, type SeatCount } from '../matches.ts';
import type { StoredOrderStatus } from '../orders.ts';
import {
  computeBalance,
  type Ledger,
  returnsAutomatically,
  type ShareStatus,
  type StoredShare,
  sumAmounts,
} from './ledger.ts';
import {
  computeKeptAmount,
  computeKeptBalance,
  findReplacedShare,
  listPayerEntries,
} from './shareMoney.ts';

/** After a move, the players can leave with their shares for this long. */
export const FREE_LEAVE_MINUTES = MINUTES_PER_DAY;

type Holder = Readonly<{
  occupantId: string;
  userId: string | null;
  displayName: string | null;
  photoId: string | null;
}>;

type Seat = Holder & Readonly<{ seatIndex: number; freeLeaveUntil: string | null }>;

export type Seating = Readonly<{ matchId: string; seatCount: SeatCount; seats: readonly Seat[] }>;

type SharedOrder = Pick<Ledger, 'charges' | 'entries'> &
  Readonly<{
    /** The booker's account. */
    userId: string | null;
    status: StoredOrderStatus;
    isNoShow: boolean;
    startsAt: Date;
    endsAt: Date;
    freeCancellationUntil: Date;
    shares: readonly (StoredShare & Holder)[];
    /** Null unless the booking has a match that is not cancelled. */
    seating: Seating | null;
  }>;

/** The contract's `Share` describes the fields. */
type Share = Holder &
  Readonly<{
    id: string | null;
    seatIndex: number | null;
    status: ShareStatus;
    isBooker: boolean;
    isPaidDirectly: boolean;
    amountTetri: number;
    paidTetri: number;
    unpaidTetri: number;
    payableTetri: number;
    dueTetri: number;
  }>;

/** Returns a share of which nothing is unpaid. */
function buildShare(
  order: SharedOrder,
  { occupantId, userId, displayName, photoId }: Holder,
  seatCount: SeatCount,
  storedShare: StoredShare | undefined,
): Share {
  return {
    occupantId,
    userId,
    displayName,
    photoId,
    id: storedShare?.id ?? null,
    seatIndex: null,
    status: storedShare?.status ?? 'active',
    isBooker: false,
    isPaidDirectly: storedShare?.isPaidDirectly ?? false,
    amountTetri: computeSeatShare(computeBalance(order).priceTetri, seatCount),
    paidTetri: storedShare ? sumAmounts(listPayerEntries(order, storedShare.id)) : 0,
    unpaidTetri: 0,
    payableTetri: 0,
    dueTetri: 0,
  };
}

/** The booker's share includes the remainder of the division. */
function computeBookerAmounts(order: SharedOrder, share: Share, seatCount: SeatCount) {
  const { priceTetri, dueTetri } = computeBalance(order);
  const amountTetri = priceTetri - (seatCount - 1) * share.amountTetri;
  const paidTetri = Math.min(amountTetri, sumAmounts(listPayerEntries(order, null)));
  const unpaidTetri = Math.min(amountTetri - paidTetri, Math.max(0, dueTetri));
  return { isBooker: true, amountTetri, paidTetri, unpaidTetri, payableTetri: unpaidTetri };
}

/**
 * A share can take the place of the booker's card money or credit, and of the share that it replaces.
 * It never takes the place of what the booker paid in person.
 */
function computePlayerAmounts(order: SharedOrder, share: Share) {
  const unpaidTetri = share.isPaidDirectly ? 0 : Math.max(0, share.amountTetri - share.paidTetri);
  const capacityTetri =
    computeKeptBalance(order).dueTetri +
    sumAmounts(listPayerEntries(order, null).filter(({ method }) => returnsAutomatically(method))) +
    computeKeptAmount(order, findReplacedShare(order, share.occupantId));
  return { unpaidTetri, payableTetri: unpaidTetri <= capacityTetri ? unpaidTetri : 0 };
}

function computeSeatShares(order: SharedOrder, { seatCount, seats }: Seating): Share[] {
  return seats.map((seat) => {
    const storedShare = order.shares.find(
      ({ occupantId, status }) => occupantId === seat.occupantId && status === 'active',
    );
    const share = buildShare(order, seat, seatCount, storedShare);
    const amounts =
      !storedShare && seat.occupantId === order.userId
        ? computeBookerAmounts(order, share, seatCount)
        : computePlayerAmounts(order, share);
    return {
      ...share,
      ...amounts,
      seatIndex: seat.seatIndex,
      payableTetri: order.isNoShow ? 0 : amounts.payableTetri,
    };
  });
}

/** Assigns the amount due to as many of the other players' shares as it covers. The rest is the booker's. */
function assignAmountDue(order: SharedOrder, shares: readonly Share[]): Share[] {
  let remainingTetri = computeBalance(order).dueTetri;
  return shares.map((share) => {
    if (
      share.isBooker ||
      share.payableTetri > remainingTetri ||
      findReplacedShare(order, share.occupantId)
    )
      return share;
    remainingTetri -= share.payableTetri;
    return { ...share, dueTetri: share.payableTetri };
  });
}

/**
 * Returns the share of each occupied seat, and then any other that has had a payment. No seat has a
 * share once a no-show, a waiver or a write-off has lowered the total below the price. After the end,
 * no share is payable in the app, but the desk still takes its `dueTetri`.
 */
export function computeShares(order: SharedOrder, now: Date): Share[] {
  const { totalTetri, priceTetri } = computeBalance(order);
  const seatShares =
    order.seating && order.status === 'confirmed' && totalTetri >= priceTetri
      ? assignAmountDue(order, computeSeatShares(order, order.seating))
      : [];
  const formerShares = order.shares
    .filter(
      ({ id }) =>
        seatShares.every((share) => share.id !== id) && listPayerEntries(order, id).length > 0,
    )
    .map((share) => buildShare(order, share, share.seatCount, share));
  const shares = [...seatShares, ...formerShares];
  return now < order.endsAt ? shares : shares.map((share) => ({ ...share, payableTetri: 0 }));
}

/** Returns what the desk can take for `share`. */
export function getDeskAmount(share: Pick<Share, 'payableTetri' | 'dueTetri'>): number {
  return share.payableTetri || share.dueTetri;
}

/** Returns the share of the seat that `occupantId` has now. */
export function findSeatShare<Item extends Pick<Share, 'occupantId' | 'seatIndex'>>(
  shares: readonly Item[],
  occupantId: string | undefined,
): Item | undefined {
  return shares.find((share) => share.occupantId === occupantId && share.seatIndex !== null);
}

/** Returns the last instant at which `occupantId` can leave their seat with their share. */
export function computeLeaveDeadline(
  {
    seating,
    startsAt,
    freeCancellationUntil,
  }: Pick<SharedOrder, 'seating' | 'startsAt' | 'freeCancellationUntil'>,
  occupantId: string,
): Date {
  const freeLeaveUntil = seating?.seats.find(
    (seat) => seat.occupantId === occupantId,
  )?.freeLeaveUntil;
  const deadlineMs = Math.max(
    freeCancellationUntil.getTime(),
    freeLeaveUntil ? Date.parse(freeLeaveUntil) : 0,
  );
  return new Date(Math.min(deadlineMs, startsAt.getTime()));
}
