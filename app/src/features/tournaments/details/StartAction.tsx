import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { findStartRefusal, listUnusedCourts } from '@padel/core/domain/tournaments/formats.ts';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreviewedMutation } from '../../../api/usePreviewedMutation';
import { useNow } from '../../../state/serverTime';
import { EffectList } from '../../../ui/feedback/EffectList';
import { SwitchRow } from '../../../ui/fields/SwitchRow';
import { ListCard } from '../../../ui/layout/List';
import { FormSheet } from '../../../ui/overlays/FormSheet';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import { Text } from '../../../ui/Text';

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
  const start = usePreviewedMutation('PUT /tournaments/:tournamentId/rounds/:roundNumber', input, {
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title={t('tournaments.startTitle')}
      form={start}
      submitLabel={t('tournaments.startNow')}
      onSubmit={start.sendRequest}
      onClose={onClose}
    >
      <Text color="textMuted">{t('tournaments.startMessage')}</Text>
      <EffectList effects={start.effects} />
      {canRelease && (
        <ListCard>
          <SwitchRow
            label={t('tournaments.releaseUnusedCourts')}
            value={shouldRelease}
            onChange={setShouldRelease}
          />
        </ListCard>
      )}
    </FormSheet>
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
