import type { EventEntry } from '@padel/core/contract/clubCalendar.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/useApiList';
import { describeEntry } from '../../components/calendarEntryText';
import { PhoneRow } from '../../components/PhoneLink';
import { Card, Section } from '../../ui/layout/Layout';
import { DetailRow } from '../../ui/layout/List';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { DeskPaymentControls } from '../payments/desk/DeskPaymentControls';
import { useReservationPayments } from '../payments/desk/useReservationPayments';

function OverpaidReservationCard({ clubId, event }: { clubId: string; event: EventEntry }) {
  const { t } = useTranslation();
  const { formatDayAndTime, formatName } = useFormat();
  const payments = useReservationPayments(clubId, event.id);
  return (
    <Card gap={8}>
      <Text variant="bodyStrong">
        {joinDetails(describeEntry(t, event).title, formatDayAndTime(event.startsAt))}
      </Text>
      <DetailRow
        label={t(`calendar.${event.kind}.customer`)}
        value={formatName({ displayName: event.customerName })}
      />
      <PhoneRow phone={event.customerPhone} />
      <DeskPaymentControls clubId={clubId} entry={event} history={payments} />
    </Card>
  );
}

/** The lessons and tournaments whose desk payments the club has to hand back. */
export function OverpaidReservations({ clubId }: { clubId: string }) {
  const { t } = useTranslation();
  const events = useApiList(
    'GET /clubs/:clubId/overpaid-events',
    { params: { clubId } },
    { channel: `club:${clubId}`, shouldLoadAll: true },
  ).data?.items;
  if (!events?.length) return null;
  return (
    <Section title={t('calendar.returns.title')}>
      {events.map((event) => (
        <OverpaidReservationCard key={event.id} clubId={clubId} event={event} />
      ))}
    </Section>
  );
}
