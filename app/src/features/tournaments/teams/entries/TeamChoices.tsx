import type { Tournament, TournamentEntry } from '@padel/core/contract/tournamentViews.ts';
import { getGroupIndex } from '@padel/core/domain/tournaments/teams/seeding.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../../api/useApiMutation';
import { ListCard, ListRow } from '../../../../ui/layout/List';
import { Sheet } from '../../../../ui/overlays/Sheet';
import { PlayerRows } from '../../details/PlayerRows';
import { useDrawView } from '../useDrawView';

type ChoiceProps = { tournament: Tournament; teamId: string; onClose: () => void };

/** Completes `teamId` with one of `entries`. */
export function PairChoice({
  tournament,
  teamId,
  entries,
  onClose,
}: ChoiceProps & { entries: TournamentEntry[] }) {
  const { t } = useTranslation();
  const pairing = useApiMutation('PUT /tournaments/:tournamentId/teams/:teamId/entries/:entryId', {
    onSuccess: onClose,
  });
  const bindPairing = (entry: TournamentEntry) => () =>
    void pairing.sendRequest({
      params: { tournamentId: tournament.id, teamId, entryId: entry.id },
    });
  return (
    <Sheet title={t('teams.entry.pairWith')} onClose={onClose}>
      <PlayerRows tournament={tournament} entries={entries} bindEntryPress={bindPairing} />
    </Sheet>
  );
}

/** Exchanges the seed of `teamId`, and so its group, with another team's. */
export function SwapChoice({ tournament, teamId, onClose }: ChoiceProps) {
  const { t } = useTranslation();
  const { formatTeam, formatGroup } = useDrawView(tournament, { maxNameLength: Infinity });
  const seeding = useApiMutation('PUT /tournaments/:tournamentId/seeds', { onSuccess: onClose });
  const { id: tournamentId, teams, groupCount } = tournament;

  function swapWith(otherId: string) {
    const seenIds = teams.map(({ id }) => id);
    const replacements = { [teamId]: otherId, [otherId]: teamId };
    const teamIds = seenIds.map((id) => replacements[id] ?? id);
    return seeding.sendRequest({
      params: { tournamentId },
      body: { teamIds, expected: { teamIds: seenIds } },
    });
  }
  return (
    <Sheet title={t('teams.entry.swap')} onClose={onClose}>
      <ListCard>
        {teams.map(({ id, seed }) => (
          <ListRow
            key={id}
            label={formatTeam(seed)}
            description={joinDetails(
              t('teams.seed', { seed }),
              groupCount > 0 && formatGroup(getGroupIndex(seed, groupCount)),
            )}
            {...(id === teamId
              ? { isStrong: true, color: 'primary' }
              : { onPress: () => swapWith(id) })}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
