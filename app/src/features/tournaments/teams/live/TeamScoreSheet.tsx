import {
  canAddSet,
  MAX_SET_COUNT,
  orientSet,
  type SetScore,
} from '@padel/core/domain/matchScore.ts';
import {
  applyScore,
  type DrawChange,
  listRedrawnGames,
} from '@padel/core/domain/tournaments/teams/changeDraw.ts';
import type { ResolvedDraw } from '@padel/core/domain/tournaments/teams/resolveDraw.ts';
import {
  createResult,
  createWalkover,
  formatResult,
  listSets,
} from '@padel/core/domain/tournaments/teams/results.ts';
import {
  type GameResult,
  hasEnteredResult,
  listSeeds,
  NO_RESULT,
  type TeamGame,
} from '@padel/core/domain/tournaments/teams/teamGames.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createDraftSet,
  type DraftSet,
  getWinnerIndex,
  SetEditor,
  toDraftSet,
  WinnerField,
} from '../../../../components/fields/SetEditor';
import { createRandomId } from '../../../../platform/randomId';
import { confirmAction, showToast } from '../../../../state/overlays';
import { useUserId } from '../../../../state/session';
import { Button } from '../../../../ui/Button';
import { Notice } from '../../../../ui/feedback/Notice';
import { Field } from '../../../../ui/fields/Field';
import { SwitchRow } from '../../../../ui/fields/SwitchRow';
import { ListCard } from '../../../../ui/layout/List';
import { Sheet } from '../../../../ui/overlays/Sheet';
import { Text } from '../../../../ui/Text';
import { PointsGrid } from '../../live/PointsGrid';
import { enqueueScore } from '../../scoreQueue';
import type { DrawView } from '../useDrawView';

/** Returns a draft of every set that the game could have. */
function createDrafts({ gameLength, pointsPerGame }: ResolvedDraw, game: TeamGame): DraftSet[] {
  const sets = listSets(game);
  if (gameLength === 'points') return [{ kind: 'regular', score: sets[0] ?? [pointsPerGame, 0] }];
  return Array.from({ length: gameLength === 'one_set' ? 1 : MAX_SET_COUNT }, (_, index) => {
    const set = sets[index];
    return set ? toDraftSet(set) : createDraftSet('regular', 0);
  });
}

type TeamScoreSheetProps = {
  tournamentId: string;
  view: DrawView;
  /** As it was when the sheet opened. The score is refused for any other teams. */
  game: TeamGame;
  onClose: () => void;
};

export function TeamScoreSheet({ tournamentId, view, game, onClose }: TeamScoreSheetProps) {
  const { t } = useTranslation();
  const userId = useUserId();
  const { draw, viewer } = view;
  const [operationId] = useState(createRandomId);
  const [drafts, setDrafts] = useState(() => createDrafts(draw, game));
  const [isWalkover, setIsWalkover] = useState(game.isWalkover);
  const teamNames = [view.formatSide(game, 'A', '\n'), view.formatSide(game, 'B', '\n')] as const;
  const target = { gameId: game.id, expectedSeeds: listSeeds(game) };
  const courtName = view.formatCourt(game);

  const sets = drafts
    .map(({ score }) => score)
    .filter((_, index, scores) =>
      canAddSet({ sets: scores.slice(0, index), isLastSetUnfinished: false }),
    );
  const firstSet: SetScore = sets[0] ?? [0, 0];
  const result = isWalkover
    ? createWalkover(getWinnerIndex(firstSet), draw)
    : createResult(sets, draw);
  const winnerIndex = getWinnerIndex(listSets(result).at(-1) ?? firstSet);
  const change = applyScore(draw, { ...target, ...result }, viewer);
  const redrawnStages = new Set(listRedrawnGames(draw, change.draw ?? draw).map(view.formatStage));
  const summary = t('teams.scores.summary', {
    score: formatResult({
      ...result,
      sets: listSets(result).map((set) => orientSet(set, winnerIndex)),
    }),
    names: view.formatSide(game, winnerIndex === 0 ? 'A' : 'B'),
  });
  const setDraft = (setIndex: number, changedDraft: DraftSet) =>
    setDrafts(drafts.map((draft, index) => (index === setIndex ? changedDraft : draft)));
  const setFirstScore = (score: SetScore) => setDraft(0, { kind: 'regular', score });

  function formatRefusal({ refusal, laterGame }: DrawChange): string | undefined {
    const reason = refusal && t(`errors.${refusal}`);
    if (!laterGame) return reason;
    return `${reason}\n${view.formatStage(laterGame)}: ${view.formatPairing(laterGame)}`;
  }

  async function saveResult(savedResult: GameResult) {
    if (!userId) return;
    const params = { tournamentId, gameId: game.id };
    const body = { ...savedResult, expectedSeeds: target.expectedSeeds, operationId };
    const score = {
      params,
      body,
      roundNumber: 1,
      stage: game.stage,
      courtName,
      teamNames: view.formatPairing(game),
    };
    await enqueueScore(userId, score).then(onClose, () => showToast(t('errors.internal_error')));
  }

  async function clearResult() {
    const reason = formatRefusal(applyScore(draw, { ...target, ...NO_RESULT }, viewer));
    if (reason) return showToast(reason);
    const title = t('teams.scores.clear');
    const dialog = {
      title,
      message: t('teams.scores.clearMessage'),
      confirmLabel: title,
      isDestructive: true,
    };
    if (await confirmAction(dialog)) await saveResult(NO_RESULT);
  }
  return (
    <Sheet
      title={joinDetails(view.formatStage(game), courtName)}
      onClose={onClose}
      footer={
        <>
          {redrawnStages.size > 0 && (
            <Notice
              tone="warning"
              message={t('teams.scores.changesTeams', { stages: [...redrawnStages].join(', ') })}
            />
          )}
          <Text
            aria-live="polite"
            variant="caption"
            color={change.refusal ? 'danger' : 'textMuted'}
            isCentered
          >
            {formatRefusal(change) ?? summary}
          </Text>
          <Button
            variant="primary"
            label={t('tournaments.scores.save')}
            isDisabled={Boolean(change.refusal)}
            onPress={() => saveResult(result)}
          />
        </>
      }
    >
      {isWalkover || draw.gameLength === 'points' ? (
        <WinnerField teamNames={teamNames} value={firstSet} onChange={setFirstScore} />
      ) : (
        drafts
          .slice(0, sets.length)
          .map((draft, setIndex) => (
            <SetEditor
              key={setIndex}
              setIndex={setIndex}
              teamNames={teamNames}
              value={draft}
              onChange={(changedDraft) => setDraft(setIndex, changedDraft)}
            />
          ))
      )}
      {!isWalkover && draw.gameLength === 'points' && (
        <Field label={t('teams.scores.loserPoints')}>
          <PointsGrid
            max={draw.pointsPerGame - 1}
            value={Math.min(...firstSet)}
            onChange={(points) =>
              setFirstScore(orientSet([draw.pointsPerGame, points], winnerIndex))
            }
          />
        </Field>
      )}
      {viewer.isOrganiser && (
        <ListCard>
          <SwitchRow
            label={t('teams.games.walkover')}
            description={t('teams.scores.walkoverHint')}
            value={isWalkover}
            onChange={setIsWalkover}
          />
        </ListCard>
      )}
      {viewer.isOrganiser && hasEnteredResult(game) && (
        <Button
          variant="secondaryDestructive"
          label={t('teams.scores.clear')}
          onPress={clearResult}
        />
      )}
    </Sheet>
  );
}
