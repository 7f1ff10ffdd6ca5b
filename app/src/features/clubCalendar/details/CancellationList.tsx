import type { Cancellation } from '@padel/core/contract/clubCalendar.ts';
import { formatTimeRange, joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { describeCalendarEntry } from '../../../components/calendarEntryText';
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

  function describePayments(entry: Cancellation['entry']): string {
    const payment = entry.kind === 'booking' && entry.payment;
    const { deskPaidTetri } = entry;
    return joinDetails(
      payment && `${t(`payments.statuses.${payment.status}`)}: ${formatPrice(payment.amountTetri)}`,
      deskPaidTetri > 0 && `${t('calendar.payment.paidAtDesk')}: ${formatPrice(deskPaidTetri)}`,
    );
  }
  return (
    <Section title={title}>
      <ListCard role="group" aria-label={title}>
        {cancellations.map(({ entry, courtName }) => (
          <ListRow
            key={entry.id}
            label={describeCalendarEntry(t, entry).title}
            isStrong
            description={joinDetails(
              formatDay(entry.startsAt),
              formatTimeRange(entry),
              courtName,
              describePayments(entry),
              hasPhoneLinks && !entry.customerPhone && t('calendar.block.noPhone'),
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
