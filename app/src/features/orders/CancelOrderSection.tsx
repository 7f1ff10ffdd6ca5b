import type { Order } from '@padel/core/contract/orderViews.ts';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/useApiMutation';
import { getCustomerCancellation } from '../../components/texts/orderText';
import { useIsOnline } from '../../state/connection';
import { useNow } from '../../state/serverTime';
import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/feedback/Notice';
import { Stack } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { getTextSection } from './getTextSection';

const CANCELLATION_ROUTES = {
  bookings: 'POST /bookings/:bookingId/cancellation',
  lessons: 'POST /lessons/:lessonId/cancellation',
  classes: 'POST /enrollments/:enrollmentId/cancellation',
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

/** The customer's cancellation terms and button. */
export function CancelOrderSection({ order }: { order: Order }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const now = new Date(useNow(1000));
  const textSection = getTextSection(order.kind);
  const cancellation = useApiMutation(CANCELLATION_ROUTES[textSection], { isErrorInline: true });
  if (order.status === 'cancelled' || now >= new Date(order.startsAt)) return null;

  const requestCancellation = () =>
    cancellation.sendRequest(
      { params: { bookingId: order.id, lessonId: order.id, enrollmentId: order.id } },
      {
        title: t(`${textSection}.cancelTitle`),
        confirmLabel: t(`${textSection}.cancel`),
        dismissLabel: t(`${textSection}.keep`),
        isDestructive: true,
      },
    );
  return (
    <Stack gap={8}>
      <ErrorNotice error={cancellation.error} />
      <Text variant="caption" color="textMuted" isCentered>
        {describeTerms(t, order, now)}
      </Text>
      <Button
        variant="secondaryDestructive"
        label={t(`${textSection}.cancel`)}
        isDisabled={!isOnline}
        isPending={cancellation.isPending}
        onPress={requestCancellation}
      />
    </Stack>
  );
}
