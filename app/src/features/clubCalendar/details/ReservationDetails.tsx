import type { LessonOrTournamentEntry } from '@padel/core/contract/clubCalendar.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { useOrder } from '../../../api/useOrder';
import { formatEntryNote, formatEntryTitle } from '../../../components/texts/calendarEntryText';
import { useNow } from '../../../state/serverTime';
import { DeskCancellation } from '../../orders/desk/DeskCancellation';
import { OrderPanel } from '../../orders/desk/OrderPanel';
import type { DetailsProps } from './DetailsProps';

/** A lesson, a class or a tournament. The panel disappears with its calendar entries. */
export function ReservationDetails({ day, id, onClose }: DetailsProps) {
  const { t } = useTranslation();
  const nowMs = useNow();
  const { clubId } = day;
  const query = useOrder(id, clubId);
  const entries = day.entries.filter((entry): entry is LessonOrTournamentEntry => entry.id === id);
  const [entry] = entries;
  if (!entry) return null;

  const { kind } = entry;
  const courtNames = day.courts
    .filter((court) => entries.some(({ courtId }) => courtId === court.id))
    .map(({ name }) => name);
  return (
    <OrderPanel
      clubId={clubId}
      query={query}
      caption={joinDetails(
        courtNames.join(', '),
        kind === 'lesson'
          ? t('calendar.lesson.title')
          : (entry.title ?? formatEntryTitle(t, entry)),
        formatEntryNote(t, entry),
      )}
      onClose={onClose}
    >
      {query.data && entries.some(({ endsAt }) => Date.parse(endsAt) > nowMs) && (
        <DeskCancellation
          label={t(`calendar.${kind}.cancel`)}
          message={t(`calendar.${kind}.cancelMessage`)}
          order={query.data}
          onCancelled={onClose}
        />
      )}
    </OrderPanel>
  );
}
