import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { isDrawOutdated } from '@padel/core/domain/tournaments/rounds.ts';
import { useTranslation } from 'react-i18next';
import { MutationButton } from '../../../components/MutationButton';
import { Notice } from '../../../ui/feedback/Notice';
import { useRoundControl } from './useRoundControl';

/** Offers the organiser a new draw of a round whose attendance has changed before its first score. */
export function RedrawNotice({ tournament }: { tournament: Tournament }) {
  const { t } = useTranslation();
  const { canUndo } = useRoundControl(tournament);
  const { id: tournamentId, currentRound: roundNumber, entries } = tournament;
  if (!canUndo || !isDrawOutdated(tournament, entries)) return null;
  return (
    <Notice tone="warning" message={t('tournaments.live.drawOutdated')}>
      <MutationButton
        label={t('tournaments.live.redraw')}
        routeKey="PUT /tournaments/:tournamentId/rounds/:roundNumber/draw"
        input={{ params: { tournamentId, roundNumber } }}
      />
    </Notice>
  );
}
