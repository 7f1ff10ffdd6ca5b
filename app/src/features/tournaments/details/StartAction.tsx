import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { findStartRefusal, listUnusedCourts } from '@padel/core/domain/tournaments/formats.ts';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEffectPreview } from '../../../api/effects';
import { useApiMutation } from '../../../api/useApiMutation';
import { useNow } from '../../../state/serverTime';
import { EffectList } from '../../../ui/feedback/EffectList';
import { SwitchRow } from '../../../ui/fields/SwitchRow';
import { ListCard } from '../../../ui/layout/List';
import { Sheet } from '../../../ui/overlays/Sheet';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import { Text } from '../../../ui/Text';

const ROUND_ROUTE = 'PUT /tournaments/:tournamentId/rounds/:roundNumber';

function StartSheet({ tournament, onClose }: { tournament: Tournament; onClose: () => void }) {
  const { t } = useTranslation();
  const { id: tournamentId, courts, entries, startsAt } = tournament;
  const [shouldRelease, setShouldRelease] = useState(false);
  const canRelease =
    useNow() < Date.parse(startsAt) && listUnusedCourts(tournament, courts, entries).length > 0;
  const input = {
    params: { tournamentId, roundNumber: 1 },
    body: { releasesUnusedCourts: canRelease && shouldRelease },
  };
  const { preview, error } = useEffectPreview(ROUND_ROUTE, input);
  const start = useApiMutation(ROUND_ROUTE, { isErrorInline: true, onSuccess: onClose });
  return (
    <Sheet
      title={t('tournaments.startTitle')}
      onClose={onClose}
      footer={
        <PrimaryAction
          label={t('tournaments.startNow')}
          disabledReason={preview || error ? undefined : t('common.loading')}
          isPending={start.isPending}
          error={start.error ?? error}
          onPress={() => start.sendRequest(input, preview)}
        />
      }
    >
      <Text color="textMuted">{t('tournaments.startMessage')}</Text>
      <EffectList effects={preview?.effects} />
      {canRelease && (
        <ListCard>
          <SwitchRow
            label={t('tournaments.releaseUnusedCourts')}
            value={shouldRelease}
            onChange={setShouldRelease}
          />
        </ListCard>
      )}
    </Sheet>
  );
}

type StartActionProps = {
  tournament: Tournament;
  /** The action while there are too few players to start. */
  inviteButton: ReactNode;
};

export function StartAction({ tournament, inviteButton }: StartActionProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const refusal = findStartRefusal(tournament, tournament.entries);
  return (
    <>
      {refusal ? (
        <>
          <Text variant="caption" color="textMuted" isCentered>
            {refusal.code === 'tournament_players_missing'
              ? t('tournaments.playersMissing', { count: refusal.details.missingCount })
              : t(`errors.${refusal.code}`, refusal.details)}
          </Text>
          {inviteButton}
        </>
      ) : (
        <PrimaryAction label={t('tournaments.start')} onPress={() => setIsSheetOpen(true)} />
      )}
      {isSheetOpen && <StartSheet tournament={tournament} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
