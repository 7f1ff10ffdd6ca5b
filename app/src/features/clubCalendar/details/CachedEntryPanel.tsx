import type { CalendarDay, CalendarEntry } from '@padel/core/contract/clubCalendar.ts';
import { useTranslation } from 'react-i18next';
import { PhoneLink } from '../../../components/PhoneLink';
import { SlotSummary } from '../../../components/SlotSummary';
import {
  describeEntryStatus,
  formatEntryNote,
  formatEntryTitle,
  hasEntryEnded,
} from '../../../components/texts/calendarEntryText';
import { useNow } from '../../../state/serverTime';
import { Badge } from '../../../ui/Badge';
import { OfflineBanner } from '../../../ui/feedback/OfflineBanner';
import { SidePanel } from '../../../ui/layout/SidePanel';
import { Text } from '../../../ui/Text';

type CachedEntryPanelProps = { day: CalendarDay; entry: CalendarEntry; onClose: () => void };

/** Shows an entry of the cached calendar, whose details cannot be loaded. */
export function CachedEntryPanel({ day, entry, onClose }: CachedEntryPanelProps) {
  const { t } = useTranslation();
  const { status, tone } = describeEntryStatus(t, entry, hasEntryEnded(entry, useNow()));
  const note = formatEntryNote(t, entry);
  const phone = 'customerPhone' in entry && entry.customerPhone;
  // A tournament or a court block has an entry on each of its courts.
  const courtEntries = day.entries.filter(({ id }) => id === entry.id);
  const courtNames = day.courts
    .filter(({ id }) => courtEntries.some(({ courtId }) => courtId === id))
    .map(({ name }) => name);
  const timestamps = courtEntries.flatMap(({ startsAt, endsAt }) => [startsAt, endsAt]).sort();
  return (
    <SidePanel title={formatEntryTitle(t, entry)} onClose={onClose}>
      <OfflineBanner />
      <SlotSummary
        startsAt={timestamps[0] ?? entry.startsAt}
        endsAt={timestamps.at(-1) ?? entry.endsAt}
        venue={courtNames.join(', ')}
      >
        {status ? <Badge label={status} tone={tone} /> : null}
      </SlotSummary>
      {phone ? <PhoneLink phone={phone} /> : null}
      {note ? <Text>{note}</Text> : null}
    </SidePanel>
  );
}
