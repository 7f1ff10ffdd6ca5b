import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { countMissingPlayers } from '@padel/core/domain/tournaments/setup.ts';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { confirmAction } from '../../../state/overlays';
import { PrimaryAction } from '../../../ui/PrimaryAction';

export function StartAction({ tournament: { id, entries, startsAt } }: { tournament: Tournament }) {
  const { t } = useTranslation();
  const start = useApiMutation('PUT /tournaments/:tournamentId/rounds/:roundNumber', {
    isErrorInline: true,
  });
  const missingCount = countMissingPlayers(entries.length);

  async function startTournament() {
    const isConfirmed = await confirmAction({
      title: t('tournaments.startTitle'),
      message: t('tournaments.startMessage', { startsAt }),
      confirmLabel: t('tournaments.startNow'),
    });
    if (isConfirmed) await start.send({ params: { tournamentId: id, roundNumber: 1 } });
  }
  return (
    <PrimaryAction
      label={t('tournaments.start')}
      disabledReason={
        missingCount > 0 ? t('tournaments.playersMissing', { count: missingCount }) : undefined
      }
      isPending={start.isPending}
      error={start.error}
      onPress={startTournament}
    />
  );
}
