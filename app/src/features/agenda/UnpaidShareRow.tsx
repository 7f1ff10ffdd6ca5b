import type { UnpaidShare } from '@padel/core/contract/agenda.ts';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { useConfig } from '../../api/account';
import { useApiMutation } from '../../api/useApiMutation';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { startCheckout } from '../payments/checkout';
import { AnswerButton, IconDisc, PendingActionRow } from './PendingActionRow';
import { useGameText } from './useGameText';

/** Pays by card. The match's screen reports the outcome, and offers the other ways to pay. */
export function UnpaidShareRow({ share }: { share: UnpaidShare }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasCardPayments = useConfig().data?.hasCardPayments;
  const { orderId, matchId, amountTetri } = share;
  const { timeAndClub } = useGameText(share);
  const openMatch = () => navigation.navigate('Match', { matchId });
  const { sendRequest, isPending } = useApiMutation('POST /orders/:orderId/payments', {
    onSuccess: ({ payment }) => {
      openMatch();
      void startCheckout({ id: matchId, payment });
    },
  });
  const payByCard = () =>
    sendRequest({
      params: { orderId },
      body: { method: 'card', scope: 'share', expectedAmountTetri: amountTetri },
    });
  return (
    <PendingActionRow
      leading={<IconDisc icon={Wallet} />}
      title={t('agenda.unpaidShare', { amountTetri })}
      description={timeAndClub}
      onOpen={openMatch}
    >
      <AnswerButton
        label={t('agenda.pay')}
        isPending={isPending}
        onPress={hasCardPayments ? payByCard : openMatch}
      />
    </PendingActionRow>
  );
}
