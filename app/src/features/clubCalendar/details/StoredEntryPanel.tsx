import type { CalendarDay, CalendarEntry } from '@padel/core/contract/clubCalendar.ts';
import { useTranslation } from 'react-i18next';
import {
  describeEntryStatus,
  formatEntryNote,
  formatEntryTitle,
} from '../../../components/calendarEntryText';
import { PhoneLink } from '../../../components/PhoneLink';
import { SlotSummary } from '../../../components/SlotSummary';
import { useNow } from '../../../state/serverTime';
import { Badge } from '../../../ui/Badge';
import { OfflineBanner } from '../../../ui/feedback/OfflineBanner';
import { SidePanel } from '../../../ui/layout/SidePanel';
import { Text } from '../../../ui/Text';

type StoredEntryPanelProps = { day: CalendarDay; entry: CalendarEntry; onClose: () => void };

/** What the stored calendar knows about an entry whose details cannot be loaded. */
export function StoredEntryPanel({ day, entry, onClose }: StoredEntryPanelProps) {
  const { t } = useTranslation();
  const { status, tone } = describeEntryStatus(t, entry, useNow());
  const note = formatEntryNote(t, entry);
  const phone = 'customerPhone' in entry && entry.customerPhone;
  const court = day.courts.find(({ id }) => id === entry.courtId);
  return (
    <SidePanel title={formatEntryTitle(t, entry)} onClose={onClose}>
      <OfflineBanner />
      <SlotSummary startsAt={entry.startsAt} endsAt={entry.endsAt} venue={court?.name ?? ''}>
        <Badge label={status} tone={tone} />
      </SlotSummary>
      {phone ? <PhoneLink phone={phone} /> : null}
      {note ? <Text>{note}</Text> : null}
    </SidePanel>
  );
}
