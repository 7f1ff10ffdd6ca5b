import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { formatDistinctNames } from '@padel/core/domain/names.ts';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { Avatar } from '../../../ui/Avatar';
import { Section } from '../../../ui/layout/Layout';
import { ListCard, ListRow } from '../../../ui/layout/List';
import { useFormat } from '../../../ui/useFormat';

/** For the organiser: those whom they removed, and who can enter again only if invited back. */
export function RemovedPlayers({ tournament }: { tournament: Tournament }) {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const invitation = useApiMutation('DELETE /tournaments/:tournamentId/removed-players/:userId');
  const { id: tournamentId, removedPlayers } = tournament;
  if (removedPlayers.length === 0) return null;

  const names = formatDistinctNames(removedPlayers.map(formatName));
  const label = t('tournaments.entries.inviteBack');
  return (
    <Section title={t('tournaments.entries.removed')}>
      <ListCard>
        {removedPlayers.map((player, index) => (
          <ListRow
            key={player.id}
            leading={<Avatar user={player} size={36} />}
            label={names[index] ?? ''}
            description={label}
            onPress={() =>
              invitation.sendRequest(
                { params: { tournamentId, userId: player.id } },
                { title: label, message: names[index], confirmLabel: t('invitations.invite') },
              )
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
