import type { CalendarDay } from '@padel/core/contract/clubCalendar.ts';
import { useTranslation } from 'react-i18next';
import { hasEntryEnded } from '../../components/texts/calendarEntryText';
import { useNow } from '../../state/serverTime';
import { Text } from '../../ui/Text';

/** Returns the part of `summary.dueTetri` whose orders have ended. */
function sumUnpaidAmounts({ entries, rows }: CalendarDay, nowMs: number): number {
  const dayStartMs = Date.parse(rows[0]?.startsAt ?? '');
  const endedEntries = entries
    .filter((entry) => entry.kind !== 'block')
    .filter((entry) => Date.parse(entry.startsAt) >= dayStartMs && hasEntryEnded(entry, nowMs));
  // Each entry of a tournament repeats its whole balance.
  const dueById = new Map(endedEntries.map(({ id, dueTetri }) => [id, dueTetri]));
  return [...dueById.values()].reduce((totalTetri, dueTetri) => totalTetri + dueTetri, 0);
}

/** The content of the header's caption: occupancy, what is still to collect, and what has ended unpaid. */
export function DaySummary({ day }: { day: CalendarDay }) {
  const { t } = useTranslation();
  const unpaidTetri = sumUnpaidAmounts(day, useNow());
  return (
    <>
      {t('calendar.summary', { ...day.summary, dueTetri: day.summary.dueTetri - unpaidTetri })}
      {unpaidTetri > 0 && (
        <>
          {' · '}
          <Text variant="captionStrong" color="danger">
            {t('calendar.unpaid', { dueTetri: unpaidTetri })}
          </Text>
        </>
      )}
    </>
  );
}
