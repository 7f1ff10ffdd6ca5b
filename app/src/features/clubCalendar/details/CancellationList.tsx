import type { Cancellation } from '@padel/core/contract/clubCalendar.ts';
import { describeReturns } from '@padel/core/i18n/cancellations.ts';
import { formatTimeRange, joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { formatEntryTitle } from '../../../components/calendarEntryText';
import { PhoneLink } from '../../../components/PhoneLink';
import { Section } from '../../../ui/layout/Layout';
import { ListCard, ListRow } from '../../../ui/layout/List';
import { useFormat } from '../../../ui/useFormat';

type CancellationListProps = {
  title: string;
  cancellations: readonly Cancellation[];
  hasPhoneLinks?: boolean;
};

export function CancellationList({ title, cancellations, hasPhoneLinks }: CancellationListProps) {
  const { t } = useTranslation();
  const { formatDay, formatPrice } = useFormat();
  if (cancellations.length === 0) return null;

  function describeRefund(entry: Cancellation['entry']) {
    const payment = entry.kind === 'booking' && entry.status === 'cancelled' && entry.payment;
    return (
      payment && `${t(`payments.statuses.${payment.status}`)}: ${formatPrice(payment.amountTetri)}`
    );
  }
  return (
    <Section title={title}>
      <ListCard role="group" aria-label={title}>
        {cancellations.map(({ entry, courtName, returns }) => (
          <ListRow
            key={entry.id}
            label={formatEntryTitle(t, entry)}
            isStrong
            description={joinDetails(
              formatDay(entry.startsAt),
              formatTimeRange(entry),
              courtName,
              describeRefund(entry),
              hasPhoneLinks && !entry.customerPhone && t('customers.noPhone'),
              describeReturns(t, returns),
            )}
            badge={
              hasPhoneLinks && entry.customerPhone && <PhoneLink phone={entry.customerPhone} />
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
