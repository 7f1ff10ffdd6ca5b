import type { Tournament, TournamentGame } from '@padel/core/contract/tournamentViews.ts';
import { FORMAT_RULES } from '@padel/core/domain/tournaments/formats.ts';
import { hasScore } from '@padel/core/domain/tournaments/games.ts';
import { findScoreViolation } from '@padel/core/domain/tournaments/scoring.ts';
import { TOURNAMENT_LIMITS } from '@padel/core/domain/tournaments/setup.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createRandomId } from '../../../platform/randomId';
import { showToast } from '../../../state/overlays';
import { useUserId } from '../../../state/session';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/layout/Layout';
import { Sheet } from '../../../ui/overlays/Sheet';
import { Text } from '../../../ui/Text';
import { enqueueScore } from '../scoreQueue';
import { getCourtName } from '../useTournamentText';
import { PointsGrid } from './PointsGrid';
import { type Side, SIDES, TeamRow } from './TeamRow';

type ScoreSheetProps = {
  tournament: Tournament;
  game: TournamentGame;
  side: Side;
  onClose: () => void;
};

export function ScoreSheet({ tournament, game, side: initialSide, onClose }: ScoreSheetProps) {
  const { t } = useTranslation();
  const userId = useUserId();
  const { format, pointsPerGame } = tournament;
  const { hasFixedTotal } = FORMAT_RULES[format];
  const [operationId] = useState(createRandomId);
  const [draft, setDraft] = useState(game);
  const [activeSide, setActiveSide] = useState(initialSide);
  const [chosenSides, setChosenSides] = useState<Side[]>([]);
  const [maxPoints, setMaxPoints] = useState(pointsPerGame);
  const { id: gameId, roundNumber } = game;
  const courtName = getCourtName(tournament, game);
  const violation = hasScore(draft) ? findScoreViolation(draft, tournament) : undefined;
  const hintKey = hasFixedTotal ? 'oneSideHint' : 'bothSidesHint';

  /** Fills in the other side, or moves to it, unless its points were chosen too. */
  function choosePoints(points: number) {
    const otherSide = activeSide === 'A' ? 'B' : 'A';
    const nextDraft = { ...draft, [`score${activeSide}`]: points };
    if (!chosenSides.includes(otherSide)) {
      if (hasFixedTotal) nextDraft[`score${otherSide}`] = pointsPerGame - points;
      else setActiveSide(otherSide);
    }
    setDraft(nextDraft);
    setChosenSides([...chosenSides, activeSide]);
  }

  async function saveScore() {
    if (!userId || !hasScore(draft)) return;
    const params = { tournamentId: tournament.id, gameId };
    const body = { scoreA: draft.scoreA, scoreB: draft.scoreB, operationId };
    await enqueueScore(userId, { params, body, roundNumber, courtName }).then(onClose, () =>
      showToast(t('errors.internal_error')),
    );
  }
  return (
    <Sheet
      title={joinDetails(t('tournaments.round', { roundNumber }), courtName)}
      onClose={onClose}
      footer={
        <>
          <Text
            aria-live="polite"
            variant="caption"
            color={violation ? 'danger' : 'textMuted'}
            isCentered
          >
            {t(violation ? `errors.${violation}` : `tournaments.scores.${hintKey}`, {
              pointsPerGame,
            })}
          </Text>
          <Button
            variant="primary"
            label={t('tournaments.scores.save')}
            isDisabled={!hasScore(draft) || Boolean(violation)}
            onPress={saveScore}
          />
        </>
      }
    >
      <Card role="radiogroup" aria-label={t('tournaments.scores.team')} gap={4} padding={12}>
        {SIDES.map((side) => (
          <TeamRow
            key={side}
            scoreboard={tournament}
            game={draft}
            side={side}
            isSelected={side === activeSide}
            onPress={() => setActiveSide(side)}
          />
        ))}
      </Card>
      <PointsGrid max={maxPoints} value={draft[`score${activeSide}`]} onChange={choosePoints} />
      {!hasFixedTotal && maxPoints < TOURNAMENT_LIMITS.points && (
        <Button
          variant="plain"
          label={t('common.showMore')}
          onPress={() => setMaxPoints(TOURNAMENT_LIMITS.points)}
        />
      )}
    </Sheet>
  );
}
