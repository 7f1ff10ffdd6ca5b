import type { HoldFilter } from '@padel/core/domain/cancellation.ts';
import { findOrderRefusal, type ProposedOrder } from '@padel/core/domain/orderLimits.ts';
import type { Transaction } from '../../context.ts';
import { assertNoRefusal } from '../../http/ApiError.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { linkCustomerAccount } from '../customers/findOrCreateCustomer.ts';
import { getBookerStanding, type StandingRequest } from './bookerStanding.ts';
import type { OrderDraft } from './createOrders.ts';
import { replaceHolds } from './holds.ts';

type OrderRequest = ProposedOrder & StandingRequest;

/** Applies the club's bans and the account's limits. The user's lock serializes the counts. */
export async function assertCanOrder(
  transaction: Transaction,
  club: Club,
  request: OrderRequest,
): Promise<void> {
  assertNoRefusal(findOrderRefusal(await getBookerStanding(transaction, club, request), request));
}

/** Applies `assertCanOrder`, ends the card holds that the order replaces, and returns the user's record. */
export async function admitBooker(
  transaction: Transaction,
  club: Club,
  request: OrderRequest & { isReplaced: HoldFilter },
): Promise<OrderDraft['customer'] & { discountPercent: number; unquotedDiscountPercent: number }> {
  const { userId, owner = { clubId: club.id } } = request;
  const standing = await getBookerStanding(transaction, club, { ...request, owner });
  assertNoRefusal(findOrderRefusal(standing, request));
  const record = standing.customerId
    ? { id: standing.customerId, unquotedDiscountPercent: 0 }
    : await linkCustomerAccount(transaction, owner, userId);
  if (standing.hasCheckout) await replaceHolds(transaction, userId, request.isReplaced);
  return { ...record, userId, discountPercent: standing.discountPercent };
}
