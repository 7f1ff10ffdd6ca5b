import type { Lesson } from '@padel/core/contract/lessons.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/layout/Layout';
import { DetailRow } from '../../ui/layout/List';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { PaymentRow } from '../payments/PaymentRow';

type PriceBreakdownProps = Pick<Lesson, 'club' | 'priceTetri' | 'coachPriceTetri'> & {
  children?: ReactNode;
};

export function PriceBreakdown({
  club,
  priceTetri,
  coachPriceTetri,
  children,
}: PriceBreakdownProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const courtPriceTetri = priceTetri - coachPriceTetri;
  return (
    <Card gap={4}>
      <DetailRow label={t('common.price')} value={formatPrice(priceTetri)} />
      <Text variant="caption" color="textMuted">
        {club.kind === 'managed'
          ? t('lessons.priceShares', { coachPriceTetri, courtPriceTetri })
          : t('coaches.externalClubHint')}
      </Text>
      {children}
    </Card>
  );
}

export function LessonPrice({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const { status, payment, dueTetri, isPaidInCash } = lesson;
  return (
    <PriceBreakdown {...lesson}>
      {payment && (payment.status !== 'pending' || status === 'held') && (
        <PaymentRow payment={payment} />
      )}
      {isPaidInCash && (
        <DetailRow label={t('lessons.paidInCash')} value={formatPrice(lesson.priceTetri)} />
      )}
      {dueTetri > 0 && <DetailRow label={t('payments.dueAtClub')} value={formatPrice(dueTetri)} />}
    </PriceBreakdown>
  );
}
