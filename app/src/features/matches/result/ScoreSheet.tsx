import type { Match } from '@padel/core/contract/matchViews.ts';
import { findPlayerSeat, getTeamIndex } from '@padel/core/domain/matches.ts';
import {
  areScoresEqual,
  canAddSet,
  findScoreProblem,
  type MatchScore,
} from '@padel/core/domain/matchScore.ts';
import { arrangeTeams, hasTeamA, listTeamAIds } from '@padel/core/domain/matchTeams.ts';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RequestError } from '../../../api/RequestError';
import {
  createDraftSet,
  type DraftSet,
  SetEditor,
  toDraftSet,
} from '../../../components/fields/SetEditor';
import { useUserId } from '../../../state/session';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/overlays/Sheet';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import { useSeatNames } from '../useSeatNames';
import { PartnerField } from './PartnerField';
import { SetScoreCard } from './SetScoreCard';

function toDraftSets({ sets, isLastSetUnfinished }: MatchScore): DraftSet[] {
  return sets.map((score, index) => {
    if (isLastSetUnfinished && index === sets.length - 1) return { kind: 'unfinished', score };
    return toDraftSet(score);
  });
}

function toScore(sets: readonly DraftSet[]): MatchScore {
  return {
    sets: sets.map(({ score }) => score),
    isLastSetUnfinished: sets.at(-1)?.kind === 'unfinished',
  };
}

type ScoreSheetProps = {
  match: Match;
  submission: { isPending: boolean; error: RequestError | undefined };
  disabledReason?: string;
  onSubmit: (score: MatchScore & { teamA: string[] }) => unknown;
  onClose: () => void;
};

/** Enters a score and its teams with no keyboard, starting from the match's result if it has one. */
export function ScoreSheet({
  match,
  submission,
  disabledReason,
  onSubmit,
  onClose,
}: ScoreSheetProps) {
  const { t } = useTranslation();
  const [result] = useState(match.result);
  const [teamA, setTeamA] = useState(listTeamAIds(match.seats));
  const seats = arrangeTeams(match.seats, teamA) ?? match.seats;
  const { formatTeam, formatResult } = useSeatNames(seats);
  const ownSeat = findPlayerSeat(seats, useUserId());
  const newSet = createDraftSet('regular', getTeamIndex(ownSeat?.seatIndex ?? 0));
  const initialSets = result ? toDraftSets(result) : [newSet];
  const [sets, setSets] = useState(initialSets);
  const score = toScore(sets);
  const problem = findScoreProblem(score);
  return (
    <Sheet
      title={t(result ? 'results.actions.correct' : 'results.actions.report')}
      isDirty={!areScoresEqual(score, toScore(initialSets)) || !hasTeamA(match.seats, teamA)}
      onClose={onClose}
      footer={
        <PrimaryAction
          label={t('results.submit', { result: formatResult(score) })}
          disabledReason={
            disabledReason ?? (problem && t(`errors.${problem.code}`, { replace: problem }))
          }
          isPending={submission.isPending}
          error={submission.error}
          onPress={() => onSubmit({ ...score, teamA: listTeamAIds(seats) })}
        />
      }
    >
      <PartnerField seats={seats} onChange={(newSeats) => setTeamA(listTeamAIds(newSeats))} />
      {sets.map((set, setIndex) => (
        <SetEditor
          key={setIndex}
          setIndex={setIndex}
          teamNames={[formatTeam(0, '\n'), formatTeam(1, '\n')]}
          value={set}
          onChange={(changedSet) =>
            setSets(sets.map((otherSet, index) => (index === setIndex ? changedSet : otherSet)))
          }
          onRemove={
            setIndex > 0 && setIndex === sets.length - 1
              ? () => setSets(sets.slice(0, -1))
              : undefined
          }
        />
      ))}
      {canAddSet(score) && (
        <Button
          icon={Plus}
          label={t('results.addSet')}
          onPress={() => setSets([...sets, newSet])}
        />
      )}
      <SetScoreCard seats={seats} score={score} />
    </Sheet>
  );
}
