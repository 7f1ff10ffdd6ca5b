import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { countRequiredCourts, getFixedSettings } from '@padel/core/domain/tournaments/formats.ts';
import { TOURNAMENT_LIMITS } from '@padel/core/domain/tournaments/setup.ts';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Flag from 'lucide-react-native/icons/flag';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { showToast } from '../../../state/overlays';
import { ListCard, ListRow } from '../../../ui/layout/List';
import { OrganiserActions } from '../details/OrganiserActions';
import { useViewer } from '../useViewer';
import { CourtsSheet } from './CourtsSheet';
import { ScoreLogSheet } from './ScoreLogSheet';
import { useRoundControl } from './useRoundControl';

export function LiveActions({ tournament }: { tournament: Tournament }) {
  const { t } = useTranslation();
  const { isOrganiser } = useViewer(tournament);
  const { canUndo, finishTournament } = useRoundControl(tournament);
  const [openSheet, setOpenSheet] = useState<'log' | 'courts'>();
  const sheetProps = { tournament, onClose: () => setOpenSheet(undefined) };
  const extension = useApiMutation('PATCH /tournaments/:tournamentId', {
    onSuccess: (updatedTournament) =>
      showToast(t('tournaments.live.roundAdded', { roundNumber: updatedTournament.roundCount })),
  });
  const undo = useApiMutation('DELETE /tournaments/:tournamentId/rounds/:roundNumber');
  const { id: tournamentId, status, roundCount, currentRound: roundNumber } = tournament;
  const canControlRounds = isOrganiser && status === 'running';
  const maxRoundCount = getFixedSettings(tournament).roundCount ?? TOURNAMENT_LIMITS.roundCount;
  const hasSpareCourt =
    tournament.courts.length > countRequiredCourts(tournament, tournament.entries);
  const undoLabel = t(
    roundNumber === 1 ? 'tournaments.live.undoStart' : 'tournaments.live.undoRound',
  );
  const undoRound = () =>
    undo.sendRequest(
      { params: { tournamentId, roundNumber } },
      { title: undoLabel, message: t('tournaments.live.undoMessage'), confirmLabel: undoLabel },
    );
  return (
    <>
      <ListCard>
        <ListRow
          icon={ListChecks}
          label={t('tournaments.scores.log')}
          onPress={() => setOpenSheet('log')}
        />
        {canControlRounds && roundCount < maxRoundCount && (
          <ListRow
            icon={Plus}
            label={t('tournaments.live.addRound')}
            onPress={() =>
              extension.sendRequest({
                params: { tournamentId },
                body: { roundCount: roundCount + 1, expected: { roundCount } },
              })
            }
          />
        )}
        {canControlRounds && hasSpareCourt && (
          <ListRow
            icon={CloudRain}
            label={t('tournaments.courts.title')}
            onPress={() => setOpenSheet('courts')}
          />
        )}
        {isOrganiser && canUndo && <ListRow icon={Undo2} label={undoLabel} onPress={undoRound} />}
        {canControlRounds && (
          <ListRow
            icon={Flag}
            label={t('tournaments.live.finishEarly')}
            onPress={finishTournament}
          />
        )}
      </ListCard>
      {isOrganiser && status === 'finished' && <OrganiserActions tournament={tournament} />}
      {openSheet === 'log' && <ScoreLogSheet {...sheetProps} />}
      {openSheet === 'courts' && <CourtsSheet {...sheetProps} />}
    </>
  );
}
