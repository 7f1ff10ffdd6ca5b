import type { DeskBalance } from '../contract/clubBookings.ts';

/** `deskPriceTetri` is the part of the price that the front desk collects. */
export function computeDeskBalance(deskPriceTetri: number, deskPaidTetri: number): DeskBalance {
  return {
    deskPaidTetri,
    dueTetri: Math.max(0, deskPriceTetri - deskPaidTetri),
    overpaidTetri: Math.max(0, deskPaidTetri - deskPriceTetri),
  };
}
