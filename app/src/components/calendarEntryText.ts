import type { BookingEntry } from '@padel/core/contract/clubBookings.ts';
import type { CalendarEntry } from '@padel/core/contract/clubCalendar.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import type { TFunction } from 'i18next';
import type { Tone } from '../ui/theme';

type EntryStatus = { status: string; tone: Tone };

function describeBookingStatus(t: TFunction, booking: BookingEntry): EntryStatus {
  const { status, dueTetri } = booking;
  if (status === 'held' || status === 'cancelled')
    return { status: t(`bookings.statuses.${status}`), tone: 'neutral' };
  if (booking.isNoShow) return { status: t('calendar.noShow'), tone: 'danger' };
  if (dueTetri > 0) return { status: t('calendar.due', { dueTetri }), tone: 'primary' };
  const isPaidByCard = booking.payment?.status === 'paid';
  return { status: t(isPaidByCard ? 'payments.statuses.paid' : 'calendar.paid'), tone: 'success' };
}

/** Returns the two lines of text and the color with which `entry` appears everywhere. */
export function describeCalendarEntry(
  t: TFunction,
  entry: CalendarEntry,
): EntryStatus & { title: string } {
  if (entry.kind === 'block')
    return { title: t('calendar.block.title'), status: entry.reason, tone: 'neutral' };
  const customerName = entry.customerName ?? t('common.unnamedPlayer');
  switch (entry.kind) {
    case 'booking':
      return {
        title: joinDetails(
          customerName,
          entry.seriesId && t('calendar.series.weekly'),
          entry.tournamentId && t('calendar.tournament.title'),
        ),
        ...describeBookingStatus(t, entry),
      };
    case 'lesson':
      return {
        title: joinDetails(t('calendar.lesson.title'), customerName),
        status: entry.title ? t('calendar.lesson.coach', { coachName: entry.title }) : '',
        tone: 'lesson',
      };
    case 'tournament':
      return {
        title: entry.title ?? t('calendar.tournament.title'),
        status: t('calendar.tournament.players', {
          playerCount: entry.playerCount,
          maxPlayers: entry.maxPlayers,
        }),
        tone: 'warning',
      };
  }
}

/** Returns the third line of `entry` in the grid. A booking's status already names its amount due. */
export function getCalendarEntryNote(t: TFunction, entry: CalendarEntry): string {
  if (entry.kind === 'block') return '';
  if (entry.kind === 'booking') return entry.note;
  const { kind, dueTetri } = entry;
  if (dueTetri === 0) return '';
  return t(kind === 'lesson' ? 'calendar.due' : 'calendar.tournament.due', { dueTetri });
}
