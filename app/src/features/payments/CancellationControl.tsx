import type { Payment } from '@padel/core/contract/payments.ts';
import { useTranslation } from 'react-i18next';
import type { RequestError } from '../../api/RequestError';
import { useIsOnline } from '../../state/connection';
import { confirmAction } from '../../state/overlays';
import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/feedback/Notice';
import { Stack } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';

type CancellationControlProps = {
  texts: Record<'action' | 'question' | 'dismissal' | 'freeOutcome' | 'freeTerms', string>;
  /** A further consequence, which the dialog states after the outcome for the payment. */
  sideEffect?: string;
  isFree: boolean;
  payment: Payment | null;
  mutation: { isPending: boolean; error: RequestError | undefined };
  onConfirm: (body: { isRefundExpected: boolean }) => Promise<unknown>;
};

/** Cancels a booking or a lesson, after stating what happens to its payment. */
export function CancellationControl({
  texts,
  sideEffect,
  isFree,
  payment,
  mutation,
  onConfirm,
}: CancellationControlProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const paidTetri = getCardPaidTetri({ payment });

  function describeOutcome(): string {
    if (paidTetri > 0)
      return t(isFree ? 'bookings.outcomes.refunded' : 'bookings.outcomes.kept', { paidTetri });
    return isFree ? texts.freeOutcome : t('bookings.outcomes.late');
  }

  async function requestCancellation() {
    const isConfirmed = await confirmAction({
      title: texts.question,
      message: [describeOutcome(), sideEffect].filter(Boolean).join(' '),
      confirmLabel: texts.action,
      dismissLabel: texts.dismissal,
      isDestructive: true,
    });
    if (isConfirmed) await onConfirm({ isRefundExpected: isFree && paidTetri > 0 });
  }
  return (
    <Stack gap={8}>
      <ErrorNotice error={mutation.error} />
      <Button
        variant="secondaryDestructive"
        label={texts.action}
        isDisabled={!isOnline}
        isPending={mutation.isPending}
        onPress={requestCancellation}
      />
      <Text variant="caption" color="textMuted" isCentered>
        {isFree ? texts.freeTerms : t('bookings.freeCancellationEnded')}
      </Text>
    </Stack>
  );
}
