import type { AgendaItem } from '@padel/core/contract/agenda.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import type { TFunction } from 'i18next';

/** Says what `item` is, and names its sport. */
export function formatItemTitle(t: TFunction, item: AgendaItem): string {
  const { kind, sport, capacity, people, title = '', format } = item;
  const sportName = t(`sports.${sport}`);
  if (kind === 'booking') return t(`agenda.courts.${sport}`);
  if (kind === 'match') return joinDetails(sportName, capacity && t('agenda.players', capacity));
  if (kind === 'lesson') {
    const name = people[0]?.displayName ?? t('common.unnamedPlayer');
    return joinDetails(t('agenda.lessonWith', { name }), sportName);
  }
  return joinDetails(
    title || t(format ? `tournaments.formats.${format}` : 'classes.class'),
    sportName,
  );
}

/** At an external club, the app cannot know whether a match has a court. */
export function formatItemVenue(t: TFunction, { kind, club, court }: AgendaItem): string {
  const needsCourt = kind === 'match' && club.kind === 'managed';
  return joinDetails(club.name, court?.name ?? (needsCourt && t('matches.courtNotBooked')));
}
