import { buildRouteUrl } from '@padel/core/contract/route.ts';
import type { Scoreboard, Tournament } from '@padel/core/contract/tournamentViews.ts';
import { DAY_MS } from '@padel/core/domain/dates.ts';
import { isActive } from '@padel/core/domain/tournaments/setup.ts';
import { useTranslation } from 'react-i18next';
import { listCachedResponses } from '../../api/responseCache';
import { useNow } from '../../state/serverTime';
import { Section } from '../../ui/layout/Layout';
import { toSummary } from './toSummary';
import { TournamentCard } from './TournamentCard';

/** The unfinished tournaments that were opened on this device, for reaching them offline. */
export function CachedTournaments({ excludedIds }: { excludedIds: readonly string[] }) {
  const { t } = useTranslation();
  const nowMs = useNow();
  const responses = listCachedResponses(`${buildRouteUrl('GET /tournaments')}/`) as Scoreboard[];
  const tournaments = responses
    .filter((response): response is Tournament => 'organiser' in response && isActive(response))
    .filter(({ id, endsAt }) => !excludedIds.includes(id) && Date.parse(endsAt) > nowMs - DAY_MS)
    .sort((first, second) =>
      (first.startsAt + first.id).localeCompare(second.startsAt + second.id),
    );
  if (tournaments.length === 0) return null;
  return (
    <Section title={t('tournaments.cached')}>
      {tournaments.map((tournament) => (
        <TournamentCard key={tournament.id} tournament={toSummary(tournament)} />
      ))}
    </Section>
  );
}
