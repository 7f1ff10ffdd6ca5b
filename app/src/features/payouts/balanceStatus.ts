import type { CoachBalance } from '@padel/core/contract/payouts.ts';
import { isSettled } from '@padel/core/domain/billing/settlements.ts';

/** Returns who pays whom to settle `balanceTetri`. */
export function getDebtDirection(balanceTetri: number) {
  if (balanceTetri === 0) return 'equal';
  return balanceTetri > 0 ? 'clubOwes' : 'coachOwes';
}

export function getBalanceStatus(balance: CoachBalance) {
  return isSettled(balance) ? 'settled' : getDebtDirection(balance.balanceTetri);
}
