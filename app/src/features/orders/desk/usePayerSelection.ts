import type { Order } from '@padel/core/contract/orderViews.ts';
import { hasAmount, sumAmounts } from '@padel/core/domain/billing/ledger.ts';
import { getDeskAmount } from '@padel/core/domain/billing/shares.ts';
import { useState } from 'react';

/** A null `occupantId` is the customer, who has whatever of the amount due no share has. */
function listPayers({ shares, dueTetri }: Order) {
  const customerTetri = shares.reduce(
    (restTetri, share) => restTetri - share.dueTetri,
    Math.max(0, dueTetri),
  );
  const players = shares
    .filter(({ isBooker }) => !isBooker)
    .map((share) => ({
      occupantId: share.occupantId,
      amountTetri: getDeskAmount(share),
      isDue: share.dueTetri > 0,
    }));
  return [{ occupantId: null, amountTetri: customerTetri, isDue: true }, ...players].filter(
    hasAmount,
  );
}

/**
 * Who pays the next desk payment of an order that has shares. After each payment, it is again
 * everyone who has a part of the amount due.
 */
export function usePayerSelection(order: Order | undefined) {
  const [choiceByKey, setChoiceByKey] = useState<Record<string, boolean>>({});
  if (!order?.shares.length) return undefined;

  // A payment in the app must not change what staff have just selected.
  const deskTransferCount = order.transfers.filter(({ payer }) => !payer).length;
  const payers = listPayers(order).map((payer) => {
    const key = [order.id, deskTransferCount, payer.occupantId].join();
    const isSelected = choiceByKey[key] ?? payer.isDue;
    return {
      ...payer,
      isSelected,
      onToggle: () => setChoiceByKey({ ...choiceByKey, [key]: !isSelected }),
    };
  });
  const selectedPayers = payers.filter(({ isSelected }) => isSelected);
  return {
    findPayer: (id: string | null) => payers.find(({ occupantId }) => occupantId === id),
    payment: {
      amountTetri: sumAmounts(selectedPayers),
      occupantIds: selectedPayers.flatMap(({ occupantId }) => occupantId ?? []),
    },
  };
}

export type PayerSelection = NonNullable<ReturnType<typeof usePayerSelection>>;
