import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { Section } from '../../../ui/layout/Layout';
import { ListCard } from '../../../ui/layout/List';
import { useEntryNames } from '../useEntryNames';
import { useViewer } from '../useViewer';
import { PlayerRow } from './PlayerRow';

/** The players whose entry a substitute continues. The organiser can put one back. */
export function ReplacedPlayers({ tournament }: { tournament: Tournament }) {
  const { t } = useTranslation();
  const { formatPlayer, formatEntries } = useEntryNames(tournament);
  const canPutBack = useViewer(tournament).isOrganiser && tournament.status === 'running';
  const substitution = useApiMutation(
    'POST /tournaments/:tournamentId/entries/:entryId/substitutions',
  );
  const players = tournament.substitutions.filter(({ hasReturned }) => !hasReturned);
  if (players.length === 0) return null;

  function restorePlayer(player: Tournament['substitutions'][number]) {
    const { id: substitutionId, entryId } = player;
    const { userId, displayName } = tournament.entries.find(({ id }) => id === entryId) ?? {};
    return substitution.sendRequest(
      {
        params: { tournamentId: tournament.id, entryId },
        body: { substitutionId, expected: { userId, displayName } },
      },
      {
        title: t('tournaments.entries.putBackTitle', { name: formatPlayer(player) }),
        message: t('tournaments.entries.putBackMessage', { name: formatEntries([entryId]) }),
        confirmLabel: t('tournaments.entries.putBack'),
      },
    );
  }
  return (
    <Section title={t('tournaments.entries.replaced')}>
      <ListCard>
        {players.map((player) => (
          <PlayerRow
            key={player.id}
            player={player}
            name={formatPlayer(player)}
            description={canPutBack ? t('tournaments.entries.putBack') : undefined}
            onPress={canPutBack ? () => restorePlayer(player) : undefined}
          />
        ))}
      </ListCard>
    </Section>
  );
}
