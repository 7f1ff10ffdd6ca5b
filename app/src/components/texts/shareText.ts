import type { Order, Share } from '@padel/core/contract/orderViews.ts';
import { formatReference } from '@padel/core/domain/orders.ts';
import type { TFunction } from 'i18next';

/** A deleted account has the reference that its owner was shown. A guest's name ends with their seat. */
export function formatHolderName(t: TFunction, { displayName, userId }: Share): string {
  return (
    displayName ??
    (userId ? `${t('common.unnamedPlayer')} ${formatReference(userId)}` : t('matches.guest'))
  );
}

/** Returns `undefined` for the customer's money. */
export function findHolderName(
  t: TFunction,
  { shares }: Order,
  shareId: string | null,
): string | undefined {
  const share = shareId ? shares.find(({ id }) => id === shareId) : undefined;
  return share && formatHolderName(t, share);
}
