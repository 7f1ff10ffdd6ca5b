import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/useApiList';
import { describeCalendarEntry } from '../../components/calendarEntryText';
import { PhoneRow } from '../../components/PhoneLink';
import { Card, Section } from '../../ui/layout/Layout';
import { DetailRow } from '../../ui/layout/List';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { DeskPaymentControls } from '../payments/desk/DeskPaymentControls';
import { useReservationPayments } from '../payments/desk/useReservationPayments';

function OverpaidReservationCard({ clubId, entry }: { clubId: string; entry: EventEntry }) {
  const { t } = useTranslation();
  const { formatDayAndTime, formatName } = useFormat();
  const payments = useReservationPayments(clubId, entry.id);
  return (
    <Card gap={8}>
      <Text variant="bodyStrong">
        {joinDetails(describeCalendarEntry(t, entry).title, formatDayAndTime(entry.startsAt))}
      </Text>
      <DetailRow
        label={t(`calendar.${entry.kind}.customer`)}
        value={formatName({ displayName: entry.customerName })}
      />
      <PhoneRow phone={entry.customerPhone} />
      <DeskPaymentControls clubId={clubId} entry={entry} history={payments} />
    </Card>
  );
}

/** The lessons and tournaments whose desk payments the club has to refund. */
export function OverpaidReservations({ clubId }: { clubId: string }) {
  const { t } = useTranslation();
  const entries = useApiList(
    'GET /clubs/:clubId/overpaid-events',
    { params: { clubId } },
    { channel: `club:${clubId}`, shouldLoadAll: true },
  ).data?.items;
  if (!entries?.length) return null;
  return (
    <Section title={t('calendar.returns.title')}>
      {entries.map((entry) => (
        <OverpaidReservationCard key={entry.id} clubId={clubId} entry={entry} />
      ))}
    </Section>
  );
}
