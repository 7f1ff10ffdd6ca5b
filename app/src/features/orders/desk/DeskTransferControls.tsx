import type { Order } from '@padel/core/contract/orderViews.ts';
import { sumAmounts } from '@padel/core/domain/billing/ledger.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApiMutation } from '../../../api/useApiMutation';
import { InlineAction } from '../../../ui/InlineAction';
import { Row } from '../../../ui/layout/Layout';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import { Text } from '../../../ui/Text';
import { DeskMethodField } from './DeskMethodField';
import { describeDeskTransfer, type DeskTransfer, DESK_TRANSFER_ROUTES } from './deskTransfers';
import { OtherAmountSheet } from './OtherAmountSheet';

/** Takes what is due, or records a return, in one press. `deskTransfers` has one item per method. */
export function DeskTransferControls({
  order,
  deskTransfers,
  creditTetri,
}: {
  order: Order;
  deskTransfers: readonly DeskTransfer[];
  creditTetri: number | undefined;
}) {
  const { t } = useTranslation();
  const [chosenMethod, setChosenMethod] = useState<DeskTransfer['method']>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const deskTransfer =
    deskTransfers.find(({ method }) => method === chosenMethod) ?? deskTransfers[0];
  const mutation = useApiMutation(DESK_TRANSFER_ROUTES[deskTransfer?.direction ?? 'payment']);
  if (!deskTransfer) return null;

  const { direction, ...body } = deskTransfer;
  const { method, amountTetri } = body;
  // Another amount is the customer's payment, whoever is selected.
  const maxTetri = 'occupantIds' in body ? order.dueTetri : amountTetri;
  const params = { clubId: order.clubId, orderId: order.id };
  const methodField = deskTransfers.length > 1 && (
    <DeskMethodField
      methods={deskTransfers.map((transfer) => transfer.method)}
      creditTetri={creditTetri}
      value={method}
      onChange={setChosenMethod}
    />
  );
  return (
    <>
      <Row justify="space-between" isWrapping style={styles.summary}>
        <Text variant="heading">
          {direction === 'payment'
            ? t('calendar.due', { dueTetri: Math.max(order.dueTetri, amountTetri) })
            : t('desk.toReturn', { amountTetri: sumAmounts(deskTransfers) })}
        </Text>
        {maxTetri > 0 && (
          <InlineAction label={t('desk.otherAmount')} onPress={() => setIsSheetOpen(true)} />
        )}
      </Row>
      {methodField}
      <PrimaryAction
        label={describeDeskTransfer(t, deskTransfer)}
        disabledReason={amountTetri > 0 ? undefined : t('shares.desk.choosePayers')}
        isPending={mutation.isPending}
        onPress={() => mutation.sendRequest({ params, body })}
      />
      {isSheetOpen && (
        <OtherAmountSheet
          order={order}
          deskTransfer={{ ...deskTransfer, amountTetri: maxTetri }}
          methodField={methodField}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ summary: { paddingBottom: 4 } });
