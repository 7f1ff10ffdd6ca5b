import { useTranslation } from 'react-i18next';
import { Notice } from '../../../ui/feedback/Notice';
import { DetailRow } from '../../../ui/layout/List';
import { useFormat } from '../../../ui/useFormat';

export function ReservationBalance({ entry }: { entry: EventEntry }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const { courtPriceTetri, deskPaidTetri, dueTetri, lessonPayment } = entry;
  return (
    <>
      <DetailRow label={t('calendar.courtPrice')} value={formatPrice(courtPriceTetri)} />
      {lessonPayment === 'card' && (
        <DetailRow label={t('payments.statuses.paid')} value={formatPrice(courtPriceTetri)} />
      )}
      {deskPaidTetri > 0 && (
        <DetailRow label={t('calendar.payment.paidAtDesk')} value={formatPrice(deskPaidTetri)} />
      )}
      {lessonPayment === 'cash' && dueTetri > 0 && (
        <Notice message={t('calendar.lesson.paidToCoach')} />
      )}
    </>
  );
}
