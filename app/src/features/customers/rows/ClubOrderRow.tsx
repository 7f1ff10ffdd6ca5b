import type { OrderSummary } from '@padel/core/contract/orderViews.ts';
import { describeReturns } from '@padel/core/i18n/cancellations.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { describeOrderStatus } from '../../../components/texts/calendarEntryText';
import { getCustomerContact } from '../../../components/texts/customerText';
import { describeOrderSubject } from '../../../components/texts/orderText';
import { Text } from '../../../ui/Text';
import { TONES } from '../../../ui/theme';
import { useFormat } from '../../../ui/useFormat';
import { ContactRow, type RowProps } from './ContactRow';

export function ClubOrderRow({ order, ...row }: RowProps & { order: OrderSummary }) {
  const { t } = useTranslation();
  const { formatDayAndTimeRange } = useFormat();
  const { status, tone } = describeOrderStatus(t, order);
  const lines = [
    joinDetails(describeOrderSubject(t, order), formatDayAndTimeRange(order)),
    describeReturns(
      t,
      order.pendingReturns.filter(({ receivedBy }) => receivedBy !== 'club'),
    ),
  ];
  return (
    <ContactRow
      {...row}
      contact={getCustomerContact(order)}
      description={lines.filter(Boolean).join('\n')}
      balance={
        <Text variant="bodyStrong" color={TONES[tone].color}>
          {status}
        </Text>
      }
    />
  );
}
