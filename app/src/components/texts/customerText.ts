import type { OrderCustomer } from '@padel/core/contract/orderViews.ts';
import { WALK_IN_NAME } from '@padel/core/domain/customers.ts';
import { formatReference } from '@padel/core/domain/orders.ts';
import type { TFunction } from 'i18next';

export type CustomerContact = Readonly<{
  id: string | null;
  name: string | null;
  phone: string | null;
}>;

export function getCustomerContact(order: OrderCustomer): CustomerContact {
  return { id: order.customerId, name: order.customerName, phone: order.customerPhone };
}

/** An erased record is named by the reference that its customer saw when deleting their account. */
export function formatCustomerName(t: TFunction, { id, name }: CustomerContact): string {
  if (name === WALK_IN_NAME) return t('sales.walkIn');
  if (name !== null) return name;
  return id
    ? t('customers.deleted', { reference: formatReference(id) })
    : t('common.unnamedPlayer');
}
