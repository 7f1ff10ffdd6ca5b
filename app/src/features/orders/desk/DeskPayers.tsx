import type { Order } from '@padel/core/contract/orderViews.ts';
import { sumAmounts } from '@padel/core/domain/billing/ledger.ts';
import { getDeskAmount } from '@padel/core/domain/billing/shares.ts';
import Check from 'lucide-react-native/icons/check';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { formatCustomerName, getCustomerContact } from '../../../components/texts/customerText';
import { Avatar } from '../../../ui/Avatar';
import { Button } from '../../../ui/Button';
import { CheckboxMark } from '../../../ui/fields/CheckboxMark';
import { Icon } from '../../../ui/Icon';
import { Stack } from '../../../ui/layout/Layout';
import { Touchable } from '../../../ui/Touchable';
import {
  describePaidAmount,
  describeShare,
  listShareReturns,
  type NamedShare,
  nameShares,
} from '../shares/describeShares';
import { SHARE_AVATAR_SIZE, ShareRow } from '../shares/ShareRow';
import { describeDeskTransfer, DESK_TRANSFER_ROUTES, listDeskReturns } from './deskTransfers';
import { PaymentProgress } from './PaymentProgress';
import type { PayerSelection } from './usePayerSelection';

type DeskPayersProps = { order: Order; selection: PayerSelection };

type PayerRowProps = ComponentProps<typeof ShareRow> & {
  payer: ReturnType<PayerSelection['findPayer']>;
};

/** With a `payer`, the row is the checkbox that includes them in the next payment. */
function PayerRow({ payer, ...row }: PayerRowProps) {
  if (!payer) {
    const isPaid = row.color === 'success';
    return (
      <ShareRow
        {...row}
        amountColor={isPaid ? 'success' : undefined}
        trailing={isPaid && <Icon icon={Check} color="success" />}
      />
    );
  }
  return (
    <Touchable role="checkbox" aria-checked={payer.isSelected} onPress={payer.onToggle}>
      <ShareRow
        {...row}
        color="textMuted"
        amountTetri={payer.amountTetri}
        trailing={<CheckboxMark isChecked={payer.isSelected} />}
      />
    </Touchable>
  );
}

function CustomerRow({ order, selection }: DeskPayersProps) {
  const { t } = useTranslation();
  const payer = selection.findPayer(null);
  const paidTetri = sumAmounts(order.transfers.filter(({ shareId }) => !shareId));
  if (!payer && paidTetri === 0) return null;
  const owesOnlyShare = order.shares.some(
    ({ isBooker, unpaidTetri }) => isBooker && unpaidTetri === payer?.amountTetri,
  );
  return (
    <PayerRow
      {...describePaidAmount(t, order, null)}
      {...(payer && { status: t(owesOnlyShare ? 'shares.desk.dueShare' : 'shares.desk.dueRest') })}
      leading={
        <Avatar
          user={{ id: order.customerId, displayName: order.customerName }}
          size={SHARE_AVATAR_SIZE}
        />
      }
      name={formatCustomerName(t, getCustomerContact(order))}
      amountTetri={paidTetri}
      payer={payer}
    />
  );
}

function PlayerRow({ order, selection, share }: DeskPayersProps & { share: NamedShare }) {
  const { t } = useTranslation();
  const { sendRequest, isPending } = useApiMutation(DESK_TRANSFER_ROUTES.return);
  const payer = getDeskAmount(share) > 0 ? selection.findPayer(share.occupantId) : undefined;
  const isCovered = share.unpaidTetri > 0 && order.dueTetri <= 0;
  const params = { clubId: order.clubId, orderId: order.id };
  return (
    <>
      <PayerRow
        {...describeShare(t, order, share)}
        {...(payer && { status: t('shares.desk.dueShare') })}
        {...(!payer &&
          share.unpaidTetri > 0 && { status: t('shares.desk.dueFromBooker'), color: 'textMuted' })}
        {...(isCovered && { status: t('shares.desk.covered'), color: 'textMuted' })}
        leading={<Avatar user={share} size={SHARE_AVATAR_SIZE} />}
        name={share.name}
        amountTetri={share.paidTetri}
        payer={payer}
      />
      {listDeskReturns(listShareReturns(order, share)).map(({ direction, ...amount }) => (
        <Button
          key={amount.method}
          variant="subtle"
          label={`${describeDeskTransfer(t, { direction, ...amount })}: ${share.name}`}
          isPending={isPending}
          onPress={() =>
            sendRequest({ params, body: { ...amount, shareId: share.id ?? undefined } })
          }
        />
      ))}
    </>
  );
}

/** The players of a booking's match: who has paid, who pays now, and who gets money back. */
export function DeskPayers({ order, selection }: DeskPayersProps) {
  const { t } = useTranslation();
  const shares = order.shares.filter(
    ({ isBooker, seatIndex, paidTetri }) => !isBooker && (seatIndex !== null || paidTetri > 0),
  );
  return (
    <Stack gap={2} role="group" aria-label={t('shares.desk.title')}>
      <PaymentProgress order={order} title={t('shares.desk.title')} />
      <CustomerRow order={order} selection={selection} />
      {nameShares(t, shares).map((share) => (
        <PlayerRow
          key={`${share.occupantId} ${share.status}`}
          order={order}
          selection={selection}
          share={share}
        />
      ))}
    </Stack>
  );
}
