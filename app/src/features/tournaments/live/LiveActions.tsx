import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { getFixedSettings } from '@padel/core/domain/tournaments/formats.ts';
import { TOURNAMENT_LIMITS } from '@padel/core/domain/tournaments/setup.ts';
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
import { ScoreLogSheet } from './ScoreLogSheet';
import { useRoundControl } from './useRoundControl';

export function LiveActions({ tournament }: { tournament: Tournament }) {
  const { t } = useTranslation();
  const { isOrganiser } = useViewer(tournament);
  const { canUndo, finishTournament } = useRoundControl(tournament);
  const [isLogOpen, setIsLogOpen] = useState(false);
  const extension = useApiMutation('PATCH /tournaments/:tournamentId', {
    onSuccess: (updatedTournament) =>
      showToast(t('tournaments.live.roundAdded', { roundNumber: updatedTournament.roundCount })),
  });
  const undo = useApiMutation('DELETE /tournaments/:tournamentId/rounds/:roundNumber');
  const { id: tournamentId, status, roundCount, currentRound: roundNumber } = tournament;
  const canControlRounds = isOrganiser && status === 'running';
  const maxRoundCount = getFixedSettings(tournament).roundCount ?? TOURNAMENT_LIMITS.roundCount;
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
          onPress={() => setIsLogOpen(true)}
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
      {isLogOpen && <ScoreLogSheet tournament={tournament} onClose={() => setIsLogOpen(false)} />}
    </>
  );
}
