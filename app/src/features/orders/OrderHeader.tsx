import type { Order } from '@padel/core/contract/orderViews.ts';
import { CARD_HOLD_MINUTES } from '@padel/core/domain/cancellation.ts';
import type { CancellationReason, OrderKind } from '@padel/core/domain/orders.ts';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { SlotSummary } from '../../components/SlotSummary';
import { useNow } from '../../state/serverTime';
import { Notice } from '../../ui/feedback/Notice';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { PaletteContext } from '../../ui/theme';
import { getTextSection } from './getTextSection';
import { getDisplayedStatus, STATUS_TONES } from './orderStatus';

const TONE_ICONS = { warning: Timer, danger: CircleX, neutral: CircleCheck };

function HoldCountdown({ expiresAt }: { expiresAt: string }) {
  const { t } = useTranslation();
  const remainingMs = Date.parse(expiresAt) - useNow(1000);
  const remainingSeconds = Math.min(
    CARD_HOLD_MINUTES * 60,
    Math.max(0, Math.floor(remainingMs / 1000)),
  );
  const time = `${Math.floor(remainingSeconds / 60)}:${String(remainingSeconds % 60).padStart(2, '0')}`;
  return (
    <Notice
      tone="warning"
      icon={Timer}
      title={t('payments.heldFor', { time })}
      message={t('payments.holdHint')}
    />
  );
}

function getReasonKey(kind: OrderKind, reason: CancellationReason, isCoachView?: boolean) {
  const section = getTextSection(kind);
  if (section === 'classes' && (reason === 'player' || reason === 'coach'))
    return `classes.cancellationReasons.${reason}` as const;
  if (
    reason === 'hold_expired' ||
    reason === 'hold_replaced' ||
    reason === 'payment_failed' ||
    (section === 'bookings' && (reason === 'player' || reason === 'club'))
  )
    return `bookings.cancellationReasons.${reason}` as const;
  return reason === 'player' && !isCoachView
    ? 'lessons.cancelledByYou'
    : (`lessons.cancellationReasons.${reason}` as const);
}

type OrderHeaderProps = {
  order: Pick<
    Order,
    'kind' | 'status' | 'isNoShow' | 'startsAt' | 'endsAt' | 'cancellationReason'
  > &
    Partial<Pick<Order, 'holdExpiresAt'>>;
  venue: string;
  isCoachView?: boolean;
};

/** The status, time and place of a booking, a lesson or a spot in a class. A confirmed one is drawn in court blue. */
export function OrderHeader({ order, venue, isCoachView }: OrderHeaderProps) {
  const { t } = useTranslation();
  const { kind, startsAt, endsAt, cancellationReason, holdExpiresAt: expiresAt } = order;
  const status = getDisplayedStatus(order);
  const slot = { startsAt, endsAt, venue };
  if (status === 'confirmed')
    return (
      <PaletteContext value="court">
        <SlotSummary {...slot}>
          <Row>
            <Icon icon={CircleCheck} color="primary" />
            <Text variant="bodyStrong" color="primary">
              {t(`${getTextSection(kind)}.confirmed`)}
            </Text>
          </Row>
        </SlotSummary>
      </PaletteContext>
    );

  const expiryText = expiresAt ? t('lessons.requestExpires', { expiresAt }) : undefined;
  return (
    <>
      {status === 'held' && expiresAt ? (
        <HoldCountdown expiresAt={expiresAt} />
      ) : (
        <Notice
          tone={STATUS_TONES[status]}
          icon={TONE_ICONS[STATUS_TONES[status]]}
          title={t(`bookings.statuses.${status}`)}
          message={
            cancellationReason ? t(getReasonKey(kind, cancellationReason, isCoachView)) : expiryText
          }
        />
      )}
      <SlotSummary {...slot} />
    </>
  );
}
