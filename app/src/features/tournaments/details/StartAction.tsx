import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { countMissingPlayers } from '@padel/core/domain/tournaments/setup.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { confirmAction } from '../../../state/overlays';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import { Text } from '../../../ui/Text';

type StartActionProps = {
  tournament: Tournament;
  /** The action while there are too few players to start. */
  inviteButton: ReactNode;
};

export function StartAction({
  tournament: { id, entries, startsAt },
  inviteButton,
}: StartActionProps) {
  const { t } = useTranslation();
  const firstRoundCreation = useApiMutation('PUT /tournaments/:tournamentId/rounds/:roundNumber', {
    isErrorInline: true,
  });
  const missingCount = countMissingPlayers(entries.length);

  async function startTournament() {
    const isConfirmed = await confirmAction({
      title: t('tournaments.startTitle'),
      message: t('tournaments.startMessage', { startsAt }),
      confirmLabel: t('tournaments.startNow'),
    });
    if (isConfirmed)
      await firstRoundCreation.sendRequest({ params: { tournamentId: id, roundNumber: 1 } });
  }
  if (missingCount > 0)
    return (
      <>
        <Text variant="caption" color="textMuted" isCentered>
          {t('tournaments.playersMissing', { count: missingCount })}
        </Text>
        {inviteButton}
      </>
    );
  return (
    <PrimaryAction
      label={t('tournaments.start')}
      isPending={firstRoundCreation.isPending}
      error={firstRoundCreation.error}
      onPress={startTournament}
    />
  );
}
