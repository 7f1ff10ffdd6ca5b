import type { Order } from '@padel/core/contract/orders.ts';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/useApiMutation';
import { describeCancellation, getCustomerCancellation } from '../../components/orderText';
import { useIsOnline } from '../../state/connection';
import { confirmAction } from '../../state/overlays';
import { useNow } from '../../state/serverTime';
import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/feedback/Notice';
import { Stack } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';

const CANCELLATION_ROUTES = {
  bookings: 'POST /bookings/:bookingId/cancellation',
  lessons: 'POST /lessons/:lessonId/cancellation',
} as const;

function describeTerms(t: TFunction, order: Order, now: Date): string {
  const { freeCancellationUntil: deadline, cancellationOutcomes } = order;
  const { feeTetri } = cancellationOutcomes.late;
  const feeText = feeTetri > 0 ? ` ${t('orders.lateFee', { feeTetri })}` : '';
  if (now <= new Date(deadline)) return t('bookings.freeCancellationUntil', { deadline }) + feeText;
  if (order.status === 'requested') return t('lessons.freeUntilAccepted') + feeText;
  const hasFee = getCustomerCancellation(order, now).feeTetri > 0;
  return t(hasFee ? 'bookings.freeCancellationEnded' : 'orders.freeWhileUnpaid') + feeText;
}

/** The customer's cancellation terms and button. Its dialog states the outcome, then `sideEffect`. */
export function CancelOrderSection({ order, sideEffect }: { order: Order; sideEffect?: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const now = new Date(useNow(1000));
  const scope = order.kind === 'lesson' ? 'lessons' : 'bookings';
  const cancellation = useApiMutation(CANCELLATION_ROUTES[scope], { isErrorInline: true });
  if (order.status === 'cancelled' || now >= new Date(order.startsAt)) return null;

  async function requestCancellation() {
    const outcome = getCustomerCancellation(order, now);
    const isConfirmed = await confirmAction({
      title: t(`${scope}.cancelTitle`),
      message: [describeCancellation(t, outcome), sideEffect].filter(Boolean).join(' '),
      confirmLabel: t(`${scope}.cancel`),
      dismissLabel: t(`${scope}.keep`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await cancellation.sendRequest({
      params: { bookingId: order.id, lessonId: order.id },
      body: { expectedFeeTetri: outcome.feeTetri },
    });
  }
  return (
    <Stack gap={8}>
      <ErrorNotice error={cancellation.error} />
      <Text variant="caption" color="textMuted" isCentered>
        {describeTerms(t, order, now)}
      </Text>
      <Button
        variant="secondaryDestructive"
        label={t(`${scope}.cancel`)}
        isDisabled={!isOnline}
        isPending={cancellation.isPending}
        onPress={requestCancellation}
      />
    </Stack>
  );
}
