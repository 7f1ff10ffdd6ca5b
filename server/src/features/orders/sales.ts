import type { DeskPayment } from '@padel/core/contract/orders.ts';
import { sumAmounts } from '@padel/core/domain/billing/ledger.ts';
import { hasClubPermission } from '@padel/core/domain/clubRoles.ts';
import { isSaleKind, type SaleKind } from '@padel/core/domain/orders.ts';
import type { Transaction } from '../../context.ts';
import { ApiError, createNotFoundError } from '../../http/ApiError.ts';
import type { Staff } from '../../http/defineRoute.ts';
import type { OrderRow } from '../../orderHandlers.ts';
import type { Club } from '../clubs/clubSnapshots.ts';
import { assertCanReverseTransfer } from '../ledger/shiftMembership.ts';
import type { TransferCorrection } from '../ledger/transfers.ts';
import { cancelOrder } from './cancelOrder.ts';
import { createOrder, type OrderDraft } from './createOrders.ts';
import { announceCreditChange } from './notifyCustomer.ts';
import { getOrderRow } from './orderRows.ts';
import { correctTransfer, type PayeeActor, takePayment } from './payeeActions.ts';

// What a sale of products and a credit purchase share. Neither ever has an amount due.

type SaleDraft = Pick<OrderDraft, 'id' | 'customer' | 'charges'> &
  Pick<DeskPayment, 'method'> & { kind: SaleKind };

export async function createPaidSale(
  transaction: Transaction,
  club: Club,
  { method, ...draft }: SaleDraft,
  actorId: string,
): Promise<void> {
  const { now } = transaction;
  const order = await createOrder(
    transaction,
    club,
    { createdBy: actorId },
    { ...draft, startsAt: now, endsAt: now, freeCancellationUntil: now },
  );
  const payment = { method, amountTetri: sumAmounts(draft.charges) };
  await takePayment(transaction, order, { payee: 'club', actorId }, payment);
}

/** Its money then returns like that of any cancelled order. */
export async function cancelSale(
  transaction: Transaction,
  order: OrderRow,
  { actorId }: PayeeActor,
  staff: Staff,
): Promise<void> {
  if (!isSaleKind(order.kind)) throw createNotFoundError('orderId');
  const isCreditPurchase = order.kind === 'credit_purchase';
  if (isCreditPurchase && !hasClubPermission(staff, 'correctCredit'))
    throw new ApiError('purchase_needs_manager');
  const amounts = await cancelOrder(transaction, order, { reason: 'club', actorId });
  if (amounts && isCreditPurchase)
    await announceCreditChange(transaction, order, 'bookings.creditCorrected', actorId);
}

/** Corrects a transfer of any order. A sale whose payment never happened is cancelled with it. */
export async function correctDeskTransfer(
  transaction: Transaction,
  order: OrderRow,
  actor: PayeeActor,
  { staff, ...correction }: TransferCorrection & { staff: Staff },
): Promise<void> {
  await assertCanReverseTransfer(transaction, staff, { ...correction, orderId: order.id });
  await correctTransfer(transaction, order, actor, correction);
  if (!isSaleKind(order.kind)) return;
  const sale = await getOrderRow(transaction.db, order.id);
  if (sale.dueTetri <= 0) return;
  if (correction.replacement) throw new ApiError('sale_paid_in_full', { field: 'amountTetri' });
  await cancelSale(transaction, sale, actor, staff);
}
