import type { CalendarDay, CalendarEntry } from '@padel/core/contract/clubCalendar.ts';
import type { OrderSummary } from '@padel/core/contract/orderViews.ts';
import { returnsAutomatically, sumAmounts } from '@padel/core/domain/billing/ledger.ts';
import { isOrderClosed } from '@padel/core/domain/orders.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import type { TFunction } from 'i18next';
import type { Tone } from '../../ui/theme';
import { formatCustomerName, getCustomerContact } from './customerText';

type Status = { status: string; tone: Tone };

/** `dueTetri` is negative if money has to be returned. */
type OrderBalance = Pick<OrderSummary, 'status' | 'dueTetri' | 'isWrittenOff'> & {
  isNoShow?: boolean;
  pendingReturns?: OrderSummary['pendingReturns'];
};

/** Card money and credit return by themselves, so staff must not be told to hand them back. */
function sumManualReturns({ dueTetri, pendingReturns }: OrderBalance): number {
  return pendingReturns
    ? sumAmounts(pendingReturns.filter(({ method }) => !returnsAutomatically(method)))
    : -dueTetri;
}

/** Returns the words and the color that tell staff what is left to do about an order's money. */
export function describeOrderStatus(t: TFunction, order: OrderBalance): Status {
  const { status, dueTetri, isNoShow, isWrittenOff } = order;
  if (status === 'held') return { status: t('bookings.statuses.held'), tone: 'neutral' };
  const isCancelled = status === 'cancelled';
  const outcome = isCancelled ? t('bookings.statuses.cancelled') : isNoShow && t('calendar.noShow');
  const returnTetri = dueTetri < 0 ? sumManualReturns(order) : 0;
  if (returnTetri > 0)
    return {
      status: joinDetails(outcome, t('desk.toReturn', { amountTetri: returnTetri })),
      tone: 'warning',
    };
  if (dueTetri <= 0 && isWrittenOff)
    return { status: joinDetails(outcome, t('debts.writtenOff')), tone: 'neutral' };
  if (dueTetri <= 0)
    return outcome
      ? { status: outcome, tone: 'neutral' }
      : { status: t('calendar.paid'), tone: 'success' };
  return isOrderClosed(order)
    ? { status: joinDetails(outcome, t('calendar.unpaid', { dueTetri })), tone: 'danger' }
    : { status: joinDetails(outcome, t('calendar.due', { dueTetri })), tone: 'primary' };
}

export function formatEntryTitle(t: TFunction, entry: CalendarEntry): string {
  if (entry.kind === 'block') return t('calendar.block.title');
  const customerName = formatCustomerName(t, getCustomerContact(entry));
  switch (entry.kind) {
    case 'booking':
      return joinDetails(
        customerName,
        entry.seriesId && t('calendar.series.weekly'),
        entry.tournamentId && t('calendar.tournament.title'),
      );
    case 'lesson':
      return joinDetails(t('calendar.lesson.title'), customerName);
    case 'class':
      return customerName;
    case 'tournament':
      return entry.title ?? t('calendar.tournament.title');
  }
}

/** Returns the staff's note on a booking, a lesson's coach, or the player count of a class or a tournament. */
export function formatEntryNote(t: TFunction, entry: CalendarEntry): string {
  switch (entry.kind) {
    case 'block':
      return '';
    case 'booking':
      return entry.note;
    case 'lesson':
      return entry.title ? t('calendar.lesson.coach', { coachName: entry.title }) : '';
    case 'class':
    case 'tournament':
      return t(entry.kind === 'class' ? 'calendar.class.students' : 'calendar.tournament.players', {
        playerCount: entry.playerCount,
        maxPlayers: entry.maxPlayers,
      });
  }
}

/** A court block has no `status`, and never counts as ended. */
export function hasEntryEnded(
  { status, endsAt }: { status?: OrderSummary['status']; endsAt: string },
  nowMs: number,
): boolean {
  return status === 'completed' || (status === 'confirmed' && Date.parse(endsAt) <= nowMs);
}

/** Returns what the customer of an entry that has yet to end owes for earlier orders. */
export function getEarlierDebtTetri(day: CalendarDay, entry: CalendarEntry, nowMs: number): number {
  if (entry.kind === 'block' || !entry.customerId || hasEntryEnded(entry, nowMs)) return 0;
  return day.unpaidTetriByCustomerId[entry.customerId] ?? 0;
}

/** A lesson or a class keeps its own color unless it has ended unpaid. */
export function describeEntryStatus(t: TFunction, entry: CalendarEntry, hasEnded: boolean): Status {
  if (entry.kind === 'block') return { status: entry.reason, tone: 'neutral' };
  const dueTetri = entry.dueTetri - entry.overpaidTetri;
  const { status, tone } = describeOrderStatus(t, {
    ...entry,
    dueTetri,
    status: hasEnded ? 'completed' : entry.status,
  });
  if (entry.kind === 'tournament' && tone === 'primary')
    return { status: t('calendar.tournament.due', { dueTetri }), tone };
  const isCoaching = entry.kind === 'lesson' || entry.kind === 'class';
  return { status, tone: isCoaching && tone !== 'danger' ? 'lesson' : tone };
}
