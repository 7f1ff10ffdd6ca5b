import type { Payment } from '@padel/core/contract/payments.ts';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../ui/layout/List';
import { useFormat } from '../../ui/useFormat';

export function PaymentRow({ payment: { status, amountTetri } }: { payment: Payment }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  return <DetailRow label={t(`payments.statuses.${status}`)} value={formatPrice(amountTetri)} />;
}
