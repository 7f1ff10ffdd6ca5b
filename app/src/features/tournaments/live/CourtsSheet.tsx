import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { countRequiredCourts, getFormatKind } from '@padel/core/domain/tournaments/formats.ts';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { SwitchRow } from '../../../ui/fields/SwitchRow';
import { ListCard } from '../../../ui/layout/List';
import { Sheet } from '../../../ui/overlays/Sheet';
import { Text } from '../../../ui/Text';
import { RedrawNotice } from './RedrawNotice';

/** Lets the organiser take a court out of play, and return it. */
export function CourtsSheet({
  tournament,
  onClose,
}: {
  tournament: Tournament;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const update = useApiMutation('PATCH /tournaments/:tournamentId/courts/:courtId');
  const { id: tournamentId, courts, pausedCourtIds, entries } = tournament;
  const canPause = courts.length - pausedCourtIds.length > countRequiredCourts(tournament, entries);
  return (
    <Sheet title={t('tournaments.courts.title')} onClose={onClose}>
      <Text color="textMuted">{t(`tournaments.courts.hints.${getFormatKind(tournament)}`)}</Text>
      <ListCard>
        {courts.map(({ id: courtId, name }) => {
          const isInPlay = !pausedCourtIds.includes(courtId);
          const isRequired = isInPlay && !canPause;
          return (
            <SwitchRow
              key={courtId}
              label={name}
              description={isRequired ? t('errors.tournament_court_required') : undefined}
              value={isInPlay}
              isDisabled={isRequired || update.isPending}
              onChange={(isOn) =>
                update.sendRequest({ params: { tournamentId, courtId }, body: { isPaused: !isOn } })
              }
            />
          );
        })}
      </ListCard>
      <RedrawNotice tournament={tournament} />
      <Text variant="caption" color="textMuted">
        {t('tournaments.courts.bookingStays')}
      </Text>
    </Sheet>
  );
}
