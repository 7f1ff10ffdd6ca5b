import { formatTimeRange } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { describeCalendarEntry } from '../../../components/calendarEntryText';
import { PhoneRow } from '../../../components/PhoneLink';
import { confirmAction } from '../../../state/overlays';
import { useNow } from '../../../state/serverTime';
import { Badge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { Stack } from '../../../ui/layout/Layout';
import { DetailRow } from '../../../ui/layout/List';
import { SidePanel } from '../../../ui/layout/SidePanel';
import { useFormat } from '../../../ui/useFormat';
import { BanButton } from '../../customers/BanButton';
import { DeskPaymentControls } from '../../payments/desk/DeskPaymentControls';
import { useReservationPayments } from '../../payments/desk/useReservationPayments';
import { BookingHistory } from './BookingHistory';
import type { DetailsProps } from './DetailsProps';
import { ReservationBalance } from './ReservationBalance';

/** A lesson or a tournament. The panel disappears with its calendar entries. */
export function ReservationDetails({ day, id, onClose }: DetailsProps) {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const nowMs = useNow();
  const { clubId } = day;
  const payments = useReservationPayments(clubId, id);
  const revocation = useApiMutation('POST /clubs/:clubId/reservations/:ownerId/revocation', {
    onSuccess: onClose,
  });
  const entries = day.entries.filter((entry): entry is EventEntry => entry.id === id);
  const [entry] = entries;
  if (!entry) return null;

  const { kind, customerId, customerName: displayName, deskPaidTetri } = entry;
  const { title, status, tone } = describeCalendarEntry(t, entry);

  async function cancelReservation() {
    const outcomes = [
      t(`calendar.${kind}.cancelMessage`),
      deskPaidTetri > 0 && t('calendar.returns.hint', { deskPaidTetri }),
    ];
    const isConfirmed = await confirmAction({
      title,
      message: outcomes.filter(Boolean).join(' '),
      confirmLabel: t(`calendar.${kind}.cancel`),
      isDestructive: true,
    });
    if (isConfirmed) await revocation.sendRequest({ params: { clubId, ownerId: id } });
  }
  return (
    <SidePanel title={title} onClose={onClose}>
      <Stack gap={8}>
        {status ? <Badge label={status} tone={tone} /> : null}
        {day.courts.map((court) =>
          entries
            .filter(({ courtId }) => courtId === court.id)
            .map((courtEntry) => (
              <DetailRow
                key={courtEntry.startsAt}
                label={court.name}
                value={formatTimeRange(courtEntry)}
              />
            )),
        )}
        <DetailRow label={t(`calendar.${kind}.customer`)} value={formatName({ displayName })} />
        <PhoneRow phone={entry.customerPhone} />
        <ReservationBalance entry={entry} />
      </Stack>
      <DeskPaymentControls clubId={clubId} entry={entry} history={payments} />
      {entries.some(({ endsAt }) => Date.parse(endsAt) > nowMs) && (
        <Button
          variant="secondaryDestructive"
          label={t(`calendar.${kind}.cancel`)}
          isPending={revocation.isPending}
          onPress={cancelReservation}
        />
      )}
      {payments && payments.length > 0 && <BookingHistory history={payments} />}
      {customerId && <BanButton clubId={clubId} player={{ id: customerId, displayName }} />}
    </SidePanel>
  );
}
